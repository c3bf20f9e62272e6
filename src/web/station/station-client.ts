import { AppError } from '../../domain/errors/app-error';
import { createEventEmitter } from '../../domain/event-emitter';
import { LAN_PATHS } from '../../domain/lan/lan-api';
import { hasAccess, HEARTBEAT_QUERY, type StationLevel } from '../../domain/lan/station-api';
import { KEEP_START_CONFIRMATION } from '../../domain/time/deployment-start';
import type { PageServices } from '../shared/page-services';
import { openCommandQueue } from './queue/command-queue';
import { buildStationReport } from './queue/describe-refusal';
import {
  createRandomId,
  listSendableEntries,
  resolveEntryTime,
  type CommandDraft,
  type QueueEntry,
} from './queue/queue-entry';
import { decodeQueueFile } from './queue/queue-file';
import { createQueueSender } from './queue/queue-sender';
import { createStationConnection } from './station-connection';
import { openIdentityStore } from './station-identity';
import type { DataLoader, StationClient } from './station-state';

/** Leaves time for the queries, so that a change on another device shows within 1 s. */
export const STATION_POLL_INTERVAL_MS = 500;

export function createStationClient(services: PageServices, level: StationLevel): StationClient {
  const { clock } = services;
  const connection = createStationConnection(services);
  const identityStore = openIdentityStore(services, level);
  const queue = openCommandQueue(services.deviceStorage);
  const sender = createQueueSender(queue, connection);
  const changes = createEventEmitter();
  const revisionsByLoader = new Map<DataLoader, string | null>();
  let wasConnected = false;

  const listPageEntries = (): QueueEntry[] => queue.listEntries().filter((entry) => entry.level === level);
  const listDeploymentEntries = (): QueueEntry[] =>
    listPageEntries().filter(({ deployment }) => deployment.id === identityStore.getDeployment()?.id);
  const sendQuery: StationClient['sendQuery'] = ({ name }, input) =>
    connection.sendMessage(LAN_PATHS.queries, {
      query_name: name,
      station: identityStore.getIdentity(),
      input,
    });

  /** Resolves to the phone's revision, or to null on a failure. */
  async function sendHeartbeat(): Promise<string | null> {
    // Sampling on each poll distinguishes a clock change from elapsed time.
    const sentMs = clock.readTime().timeMs;
    const entries = listDeploymentEntries();
    // An entry that is about to be sent on a working connection would only make the leader's warning flicker.
    const omittedEntries = new Set(wasConnected ? listSendableEntries(entries) : []);
    const delayedEntries = entries.filter((entry) => !omittedEntries.has(entry));
    const result = await sendQuery(
      HEARTBEAT_QUERY,
      buildStationReport(delayedEntries, services.getLanguage()),
    );
    if (!result.isOk) return null;
    identityStore.saveDeployment(result.value.deployment);
    identityStore.saveRegion(result.value.region);
    const deviation = clock.synchronize(result.serverTime, clock.getNowMs() - sentMs);
    // The page of the other level is not told of the same clock change again.
    for (const entry of deviation.isServerClockChanged ? queue.listEntries() : listPageEntries()) {
      const time = resolveEntryTime(entry, deviation, clock.getNowMs());
      if (time !== entry.time) queue.updateEntry(entry.commandId, { time });
    }
    return result.value.revision;
  }

  /** Resolves to the revision after the last delivery, or to null on a failure. */
  async function deliverEntries(): Promise<string | null> {
    const revision = await sendHeartbeat();
    let [entry] = listSendableEntries(listDeploymentEntries());
    if (revision === null || !entry) return revision;
    while (entry) {
      if (!(await sender.sendEntry(entry))) return null;
      changes.emit();
      [entry] = listSendableEntries(listDeploymentEntries());
    }
    return sendHeartbeat();
  }

  function enqueueCommand({ commandId = createRandomId(), timeMs, ...draft }: CommandDraft): string {
    const deployment = identityStore.getDeployment();
    if (!deployment) throw new Error(`Cannot queue commandName=${draft.commandName} while deployment=null`);
    queue.appendEntries([
      {
        ...draft,
        commandId,
        level,
        deployment: { id: deployment.id, name: deployment.name },
        station: identityStore.getIdentity(),
        time: timeMs ? { timeMs, lowerBoundMs: null } : clock.readTime(),
        isTimeTyped: !!timeMs,
        // Only a typed time can lie before the deployment's start by mistake.
        confirmations: draft.hasEventTime && !timeMs ? [KEEP_START_CONFIRMATION] : [],
        isAttempted: false,
        refusal: null,
      },
    ]);
    changes.emit();
    return commandId;
  }

  function discardEntry(commandId: string): void {
    for (const entry of listPageEntries())
      if ([entry.commandId, entry.input.reverted_command_id].includes(commandId))
        queue.removeEntry(entry.commandId);
    changes.emit();
  }

  return {
    getState: () => ({
      deployment: identityStore.getDeployment(),
      region: identityStore.getRegion(),
      identity: identityStore.getIdentity(),
      failure: connection.getFailure(),
      pinPrompt: connection.getPinPrompt(),
      entries: listPageEntries(),
      isQueuePersisted: queue.persistEntries(),
      deliveries: sender.listDeliveries(),
    }),
    subscribe: changes.subscribe,
    sendQuery,
    enqueueCommand,
    discardEntry,
    resubmitEntry(commandId, { timeMs, ...entryChanges } = {}) {
      queue.updateEntry(commandId, {
        ...entryChanges,
        // The operator has seen the refusal of a future time, so repeating the entry means the current time.
        ...((queue.findEntry(commandId)?.time.timeMs ?? 0) > clock.getNowMs() && { time: clock.readTime() }),
        ...(timeMs && { time: { timeMs, lowerBoundMs: null }, isTimeTyped: true }),
        // An entry of 0.2.0 names no operator.
        ...(!queue.findEntry(commandId)?.station.operator_name && { station: identityStore.getIdentity() }),
        refusal: null,
      });
      changes.emit();
    },
    revertCommand(commandId, label) {
      const entry = queue.findEntry(commandId);
      if (entry && (entry.refusal || !entry.isAttempted)) {
        discardEntry(commandId);
        return null;
      }
      const input = { reverted_command_id: commandId };
      return enqueueCommand({
        commandName: 'revertEntries',
        input,
        label,
        orderingKeys: [commandId],
        hasEventTime: false,
      });
    },
    importEntries(fileText) {
      const newEntries = decodeQueueFile(fileText).filter(({ commandId }) => !queue.findEntry(commandId));
      if (!newEntries.every((entry) => hasAccess(level, entry.level)))
        throw new AppError('desk_token_required', `The file has entries above level=${level}`);
      queue.appendEntries(newEntries.map((entry) => ({ ...entry, level })));
      changes.emit();
      return newEntries.length;
    },
    submitPin(stationPin) {
      connection.submitPin(stationPin);
      changes.emit();
    },
    setNames(names) {
      identityStore.saveNames(names);
      changes.emit();
    },
    addDataLoader(loadData) {
      revisionsByLoader.set(loadData, null);
      return () => void revisionsByLoader.delete(loadData);
    },
    async synchronize() {
      const revision = await deliverEntries();
      wasConnected = revision !== null;
      for (const [loadData, loadedRevision] of revisionsByLoader) {
        if (!wasConnected || connection.getFailure() || loadedRevision === revision) continue;
        if ((await loadData()) && revisionsByLoader.has(loadData)) revisionsByLoader.set(loadData, revision);
      }
      changes.emit();
      return connection.getFailure();
    },
  };
}
