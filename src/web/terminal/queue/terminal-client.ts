import { createEventEmitter } from '../../../domain/event-emitter';
import type { CheckInReceipt, LanDeployment, TerminalConfig } from '../../../domain/lan/lan-api';
import type { ApiFailure } from '../../shared/api-client';
import type { PageServices } from '../../shared/page-services';
import { resolveReading } from '../../shared/server-clock';
import type { Store } from '../../shared/use-store-state';
import { createCheckInQueue } from './check-in-queue';
import { createRandomId, type QueuedInput, type QueueEntry } from './queue-entry';
import { decodeQueueFile } from './queue-file';
import { createTerminalConnection, isRejection } from './terminal-connection';

const STATION_NAME_KEY = 'station-name';
const MAX_DELIVERY_COUNT = 20;

export interface TerminalState {
  config: TerminalConfig | null;
  failure: ApiFailure | null;
  isPinRequired: boolean;
  stationName: string;
  entries: QueueEntry[];
  /** False while an entry exists only in this tab's memory. */
  isQueuePersisted: boolean;
  /** This tab's latest deliveries, newest first. They are never stored. */
  deliveries: (QueueEntry & CheckInReceipt)[];
}

/**
 * Delivers each check-in exactly once. An entry is stored before its first attempt and removed only by the phone's
 * confirmation or by the operator, and the phone ignores a repeated key.
 */
export interface TerminalClient extends Store<TerminalState> {
  /** Returns the entry's key. `arrivalMs` is on the phone's clock and defaults to now. */
  enqueueCheckIn(deployment: LanDeployment, input: QueuedInput, arrivalMs?: number): string;
  /** Sends a rejected entry again, with the operator's changes. */
  resubmitEntry(key: string, input: QueuedInput, arrivalMs?: number): void;
  discardEntry(key: string): void;
  /** Returns the number of entries that were not queued yet. Throws `queue_file_invalid`. */
  importEntries(fileText: string): number;
  setStationPin(stationPin: string): void;
  setStationName(stationName: string): void;
  /** Contacts the phone and sends the waiting entries in order, up to the first failure. Calls must not overlap. */
  synchronize: () => Promise<ApiFailure | null>;
}

export function createTerminalClient(services: PageServices): TerminalClient {
  const { deviceStorage, clock } = services;
  const connection = createTerminalConnection(services);
  const queue = createCheckInQueue(deviceStorage);
  const changes = createEventEmitter();
  const getStationName = (): string => deviceStorage.readValue(STATION_NAME_KEY) ?? '';
  let deliveries: TerminalState['deliveries'] = [];
  let wasConnected = false;

  function listDeploymentEntries(): QueueEntry[] {
    return queue
      .listEntries()
      .filter(({ deployment }) => deployment.id === connection.getConfig()?.deployment_id);
  }

  async function sendHeartbeat(): Promise<boolean> {
    // Sampling on each poll distinguishes a clock change from elapsed time.
    clock.readTime();
    // An entry that is about to be sent on a working connection would only make the leader's warning flicker.
    const delayedEntries = listDeploymentEntries().filter(({ rejection }) => rejection || !wasConnected);
    const report = { station_name: getStationName(), queue_length: String(delayedEntries.length) };
    const serverTime = await connection.refreshConfig(report);
    if (serverTime === null) return false;
    const errorMs = clock.synchronize(serverTime);
    for (const { key, arrival } of queue.listEntries()) {
      if (arrival.lowerBoundMs !== null)
        queue.updateEntry(key, { arrival: resolveReading(arrival, errorMs) });
    }
    return true;
  }

  /** Returns whether an entry was sent and the phone responded. */
  async function sendNextEntry(): Promise<boolean> {
    const entry = listDeploymentEntries().find(({ rejection }) => !rejection);
    if (!entry) return false;
    // The phone's own clock may have been set back since the arrival.
    const result = await connection.sendEntry(entry, Math.min(entry.arrival.timeMs, clock.readTime().timeMs));
    if (result.isOk) {
      queue.removeEntry(entry.key);
      const otherDeliveries = deliveries.filter(({ key }) => key !== entry.key);
      deliveries = [{ ...entry, ...result.value }, ...otherDeliveries].slice(0, MAX_DELIVERY_COUNT);
    } else if (!isRejection(result)) {
      return false;
    } else if (JSON.stringify(queue.findEntry(entry.key)) === JSON.stringify(entry)) {
      // Otherwise another tab has resubmitted the entry, and this response refers to its previous content.
      queue.updateEntry(entry.key, { rejection: result.error });
    }
    changes.emit();
    return true;
  }

  return {
    getState: () => ({
      config: connection.getConfig(),
      failure: connection.getFailure(),
      isPinRequired: connection.isPinRequired(),
      stationName: getStationName(),
      entries: queue.listEntries(),
      isQueuePersisted: queue.persistEntries(),
      deliveries,
    }),
    subscribe: changes.subscribe,
    enqueueCheckIn({ id, name }, input, arrivalMs) {
      const key = createRandomId();
      queue.appendEntry({
        key,
        deployment: { id, name },
        input: { ...input, station_name: getStationName() },
        arrival: arrivalMs ? { timeMs: arrivalMs, lowerBoundMs: null } : clock.readTime(),
      });
      changes.emit();
      return key;
    },
    resubmitEntry(key, input, arrivalMs) {
      queue.updateEntry(key, {
        input: { station_name: getStationName(), ...input },
        rejection: null,
        ...(arrivalMs && { arrival: { timeMs: arrivalMs, lowerBoundMs: null } }),
      });
      changes.emit();
    },
    discardEntry(key) {
      queue.removeEntry(key);
      changes.emit();
    },
    importEntries(fileText) {
      const newEntries = decodeQueueFile(fileText).filter(({ key }) => !queue.findEntry(key));
      for (const entry of newEntries) queue.appendEntry(entry);
      changes.emit();
      return newEntries.length;
    },
    setStationPin: connection.setStationPin,
    setStationName(stationName) {
      deviceStorage.writeValue(STATION_NAME_KEY, stationName);
      changes.emit();
    },
    async synchronize() {
      let responseCount = 0;
      if (await sendHeartbeat()) {
        while (await sendNextEntry()) responseCount++;
      }
      // Reports the new queue length, which ends the leader's warning.
      if (responseCount > 0 && !connection.getFailure()) await sendHeartbeat();
      wasConnected = !connection.getFailure();
      changes.emit();
      return connection.getFailure();
    },
  };
}
