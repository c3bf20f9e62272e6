import type { CryptoProvider } from '../../src/core/ports/crypto-provider';
import type { LocalNetwork } from '../../src/core/ports/local-network';
import type { PdfPrinter } from '../../src/core/ports/pdf-printer';
import type { SecureStore } from '../../src/core/ports/secure-store';
import type { SqlDriver, SqlRow, SqlValue } from '../../src/core/ports/sql-driver';

export const HOST_SOCKET_PATH = '/_host';
/** The WebSocket close code that a page receives when a newer page takes over. */
export const SUPERSEDED_CLOSE_CODE = 4000;

export interface SqlMethods extends Pick<SqlDriver, 'listDatabases' | 'deleteDatabase'> {
  openConnection(connectionId: number, fileName: string): Promise<void>;
  executeQuery(connectionId: number, sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  closeConnection(connectionId: number): Promise<void>;
}

export interface TcpMethods {
  /** Resolves to the bound port. */
  startServer(serverId: number, port: number): Promise<number>;
  closeServer(serverId: number): Promise<void>;
  endSocket(socketId: number, bytes: Uint8Array): Promise<void>;
  destroySocket(socketId: number): Promise<void>;
}

/** The host's methods, which the page calls. */
export interface HostMethods extends SqlMethods, TcpMethods, SecureStore, PdfPrinter {
  deriveScryptKey: CryptoProvider['deriveScryptKey'];
  getLanAddress: LocalNetwork['getAddress'];
}

/** The page's methods, which the host calls. */
export interface PageMethods {
  handleSocketOpen(serverId: number, socketId: number, remoteAddress: string, localAddress: string): void;
  handleSocketData(socketId: number, bytes: Uint8Array): void;
  handleSocketClose(socketId: number): void;
  handleServerFailure(serverId: number): void;
}
