import type { CoreContext } from '../core/context';
import { listKnownTerminals, saveKnownTerminals, type KnownTerminal } from '../core/share/known-terminals';
import type { TerminalStatus } from '../domain/share/share-state';
import { toTimestamp } from '../domain/time/timestamp';
import type { ConnectionAddresses } from './http/connection-handler';

const CONTACT_TIMEOUT_MS = 15_000;
const MAX_TERMINAL_COUNT = 32;

type TerminalReport = KnownTerminal & Partial<Pick<TerminalStatus, 'stationName' | 'queueLength'>>;

interface TerminalRecord extends TerminalReport {
  lastContactMs?: number;
  /** Whether it has made contact since the server last started listening. */
  hasReconnected?: boolean;
}

/** Derives who is connected from the times of their requests, since clients poll. */
export interface ClientRegistry {
  /** The database that stores the known terminals. */
  readonly fileName: string;
  recordClient(addresses: ConnectionAddresses): void;
  /** A property that `report` omits keeps its value. */
  recordTerminal(report: TerminalReport): void;
  removeTerminal(terminalId: string): void;
  /** Returns whether a terminal had made contact since the previous call. */
  disconnectAll(): boolean;
  getClientCount(): number;
  /** The phone's address as a connected client reached it. */
  getConfirmedAddress(): string | null;
  listTerminals(): TerminalStatus[];
}

/** The registry outlives a lock, so it asks for the current context on each write. */
export async function loadClientRegistry(
  getOpenContext: () => CoreContext,
  onChange: () => void,
): Promise<ClientRegistry> {
  const { ports, database, fileName } = getOpenContext();
  const knownTerminals = await listKnownTerminals(database);
  const clientsByAddress = new Map<string, { localAddress: string; lastContactMs: number }>();
  const terminalsById = new Map<string, TerminalRecord>(
    knownTerminals.map((terminal) => [terminal.id, terminal]),
  );
  const getNowMs = (): number => ports.clock.getNow().getTime();
  const isRecent = ({ lastContactMs = 0 }): boolean =>
    Math.abs(getNowMs() - lastContactMs) < CONTACT_TIMEOUT_MS;

  function toTerminalStatus({
    lastContactMs,
    hasReconnected = false,
    ...report
  }: TerminalRecord): TerminalStatus {
    const isConnected = hasReconnected && isRecent({ lastContactMs });
    const disconnectedAt = !isConnected && lastContactMs ? toTimestamp(lastContactMs) : null;
    return { stationName: null, queueLength: 0, ...report, isConnected, disconnectedAt };
  }

  async function saveTerminals(): Promise<void> {
    try {
      await saveKnownTerminals(getOpenContext(), [...terminalsById.values()]);
    } catch {
      // A failed write must not fail a request. The terminals stay known until the app restarts.
    }
  }

  return {
    fileName,
    recordClient({ remoteAddress, localAddress }) {
      clientsByAddress.set(remoteAddress, { localAddress, lastContactMs: getNowMs() });
      onChange();
    },
    recordTerminal(report) {
      const previousRecord = terminalsById.get(report.id);
      terminalsById.set(report.id, {
        ...previousRecord,
        ...report,
        lastContactMs: getNowMs(),
        hasReconnected: true,
      });
      onChange();
      if (previousRecord?.deploymentId === report.deploymentId) return;
      for (const terminalId of [...terminalsById.keys()].slice(0, -MAX_TERMINAL_COUNT))
        terminalsById.delete(terminalId);
      void saveTerminals();
    },
    removeTerminal(terminalId) {
      terminalsById.delete(terminalId);
      onChange();
      void saveTerminals();
    },
    disconnectAll() {
      const connectedTerminals = [...terminalsById.values()].filter(({ hasReconnected }) => hasReconnected);
      for (const terminal of connectedTerminals) terminal.hasReconnected = false;
      clientsByAddress.clear();
      return connectedTerminals.length > 0;
    },
    getClientCount: () => [...clientsByAddress.values()].filter(isRecent).length,
    getConfirmedAddress: () => [...clientsByAddress.values()].find(isRecent)?.localAddress || null,
    listTerminals: () => [...terminalsById.values()].map(toTerminalStatus),
  };
}
