import type { CoreContext } from '../core/context';
import { listKnownStations, saveKnownStations, type KnownStation } from '../core/share/known-stations';
import type { StationStatus } from '../domain/share/share-state';
import { toTimestamp } from '../domain/time/timestamp';
import type { ConnectionAddresses } from './http/connection-handler';

const CONTACT_TIMEOUT_MS = 15_000;
const MAX_STATION_COUNT = 32;

type StationUpdate = KnownStation & Partial<Omit<StationStatus, 'isConnected' | 'disconnectedAt'>>;

const DEFAULT_STATION_VALUES = {
  level: 'terminal',
  stationName: null,
  operatorName: null,
  queueLength: 0,
  refusedCount: 0,
  refusals: [],
} satisfies Partial<StationStatus>;

interface StationRecord extends StationUpdate {
  lastContactMs?: number;
  /** Whether it has made contact since the server last started listening. */
  hasReconnected?: boolean;
}

/** Derives who is connected from the times of their requests, since clients poll. */
export interface ClientRegistry {
  /** The database that stores the known stations. */
  readonly fileName: string;
  recordClient(addresses: ConnectionAddresses): void;
  /** A property that `report` omits keeps its value. */
  recordStation(report: StationUpdate): void;
  removeStation(stationId: string): void;
  /** Returns whether a station had made contact since the previous call. */
  disconnectAll(): boolean;
  getClientCount(): number;
  /** The phone's address as a connected client reached it. */
  getConfirmedAddress(): string | null;
  listStations(): StationStatus[];
}

/** The registry persists across a lock, so it calls `getOpenContext` for each write. */
export async function loadClientRegistry(
  getOpenContext: () => CoreContext,
  onChange: () => void,
): Promise<ClientRegistry> {
  const { ports, database, fileName } = getOpenContext();
  const knownStations = await listKnownStations(database);
  const clientsByAddress = new Map<string, { localAddress: string; lastContactMs: number }>();
  const stationsById = new Map<string, StationRecord>(knownStations.map((station) => [station.id, station]));
  const getNowMs = (): number => ports.clock.getNow().getTime();
  const isRecent = ({ lastContactMs = 0 }): boolean =>
    Math.abs(getNowMs() - lastContactMs) < CONTACT_TIMEOUT_MS;

  function toStationStatus({
    lastContactMs,
    hasReconnected = false,
    ...report
  }: StationRecord): StationStatus {
    const isConnected = hasReconnected && isRecent({ lastContactMs });
    const disconnectedAt = !isConnected && lastContactMs ? toTimestamp(lastContactMs) : null;
    return { ...DEFAULT_STATION_VALUES, ...report, isConnected, disconnectedAt };
  }

  async function saveStations(): Promise<void> {
    try {
      await saveKnownStations(getOpenContext(), [...stationsById.values()]);
    } catch {
      // A failed write must not fail a request. The stations stay known until the app restarts.
    }
  }

  return {
    fileName,
    recordClient({ remoteAddress, localAddress }) {
      clientsByAddress.set(remoteAddress, { localAddress, lastContactMs: getNowMs() });
      onChange();
    },
    recordStation(report) {
      const previousRecord = stationsById.get(report.id);
      stationsById.set(report.id, {
        ...previousRecord,
        ...report,
        lastContactMs: getNowMs(),
        hasReconnected: true,
      });
      onChange();
      if (previousRecord?.deploymentId === report.deploymentId) return;
      for (const stationId of [...stationsById.keys()].slice(0, -MAX_STATION_COUNT))
        stationsById.delete(stationId);
      void saveStations();
    },
    removeStation(stationId) {
      stationsById.delete(stationId);
      onChange();
      void saveStations();
    },
    disconnectAll() {
      const connectedStations = [...stationsById.values()].filter(({ hasReconnected }) => hasReconnected);
      for (const station of connectedStations) station.hasReconnected = false;
      clientsByAddress.clear();
      return connectedStations.length > 0;
    },
    getClientCount: () => [...clientsByAddress.values()].filter(isRecent).length,
    getConfirmedAddress: () => [...clientsByAddress.values()].find(isRecent)?.localAddress || null,
    listStations: () => [...stationsById.values()].map(toStationStatus),
  };
}
