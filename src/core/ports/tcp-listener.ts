/** Every method is a no-op once the connection is closed. */
export interface TcpConnection {
  readonly remoteAddress: string;
  readonly localAddress: string;
  onData(listener: (bytes: Uint8Array) => void): void;
  /** Fires once, whichever side closes. Android emits nothing for a reset, so callers need a deadline. */
  onClose(listener: () => void): void;
  /** Sends `bytes`, then closes. */
  end(bytes: Uint8Array): void;
  destroy(): void;
}

export interface TcpServer {
  readonly port: number;
  /** Stops listening and destroys all open connections. Idempotent. */
  close(): Promise<void>;
}

export interface TcpListenOptions {
  port: number;
  onConnection: (connection: TcpConnection) => void;
  /** The server failed after it had started, and is closed. */
  onFailure: () => void;
}

export interface TcpListener {
  /** Rejects if listening fails. The phone's errors have no code. */
  listen(options: TcpListenOptions): Promise<TcpServer>;
}
