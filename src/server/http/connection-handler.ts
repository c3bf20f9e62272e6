import type { TcpConnection } from '../../core/ports/tcp-listener';
import { AppError, toAppError } from '../../domain/errors/app-error';
import { createErrorResponse } from './error-response';
import { encodeResponse, type HttpRequest, type HttpResponse } from './http-message';
import { createRequestParser } from './request-parser';

const MAX_CONNECTION_COUNT = 64;
const CONNECTION_TIMEOUT_MS = 10_000;
/** At the connection limit, a connection that has waited this long for its client is evicted for a new one. */
const STALL_THRESHOLD_MS = 1000;

export type ConnectionAddresses = Pick<TcpConnection, 'remoteAddress' | 'localAddress'>;
export type RequestHandler = (request: HttpRequest, addresses: ConnectionAddresses) => Promise<HttpResponse>;

interface OpenConnection {
  isStalled: () => boolean;
  destroy: () => void;
}

/** Removes an IPv4-mapped prefix and an IPv6 zone, so that one client has one address. */
function normalizeAddress(address: string): string {
  return address.toLowerCase().replace(/^::ffff:|%.*$/g, '');
}

/** Answers one request. The timeout runs only while the connection waits for its client. */
function serveConnection(
  connection: TcpConnection,
  handleRequest: RequestHandler,
  onRelease: () => void,
): OpenConnection {
  const parseChunk = createRequestParser();
  let phase: 'reading' | 'handling' | 'writing' | 'closed' = 'reading';
  let phaseStartMs = performance.now();
  let timer = setTimeout(destroyConnection, CONNECTION_TIMEOUT_MS);

  function enterPhase(nextPhase: typeof phase): void {
    if (phase === 'closed') return;
    phase = nextPhase;
    phaseStartMs = performance.now();
    clearTimeout(timer);
    if (phase === 'writing') timer = setTimeout(destroyConnection, CONNECTION_TIMEOUT_MS);
    if (phase === 'closed') onRelease();
  }

  function destroyConnection(): void {
    enterPhase('closed');
    connection.destroy();
  }

  function sendResponse(response: HttpResponse, request?: HttpRequest): void {
    enterPhase('writing');
    connection.end(encodeResponse(response, request?.method));
  }

  async function processRequest(request: HttpRequest): Promise<void> {
    enterPhase('handling');
    const response = await handleRequest(request, {
      remoteAddress: normalizeAddress(connection.remoteAddress),
      localAddress: normalizeAddress(connection.localAddress),
    }).catch((error) => createErrorResponse(toAppError(error), request));
    sendResponse(response, request);
  }

  connection.onClose(() => enterPhase('closed'));
  connection.onData((bytes) => {
    if (phase !== 'reading') return;
    try {
      const request = parseChunk(bytes);
      if (request) void processRequest(request);
    } catch (error) {
      sendResponse(createErrorResponse(toAppError(error)));
    }
  });
  return {
    isStalled: () => phase !== 'handling' && performance.now() - phaseStartMs >= STALL_THRESHOLD_MS,
    destroy: destroyConnection,
  };
}

function refuseConnection(connection: TcpConnection): void {
  const error = new AppError('too_many_connections', `Connection count exceeds ${MAX_CONNECTION_COUNT}`, {
    parameters: { max: MAX_CONNECTION_COUNT },
  });
  const timer = setTimeout(() => connection.destroy(), STALL_THRESHOLD_MS);
  connection.onClose(() => clearTimeout(timer));
  // Closing a socket with unread data resets it, which can discard the response.
  connection.onData(() => undefined);
  connection.end(encodeResponse(createErrorResponse(error)));
}

/** HTTP/1.1 with one response per connection, for `TcpListener.listen`. */
export function createConnectionHandler(handleRequest: RequestHandler): (connection: TcpConnection) => void {
  const openConnections = new Map<TcpConnection, OpenConnection>();
  const isAtLimit = (): boolean => openConnections.size >= MAX_CONNECTION_COUNT;
  return (connection) => {
    if (isAtLimit()) [...openConnections.values()].find(({ isStalled }) => isStalled())?.destroy();
    if (isAtLimit()) return refuseConnection(connection);
    openConnections.set(
      connection,
      serveConnection(connection, handleRequest, () => openConnections.delete(connection)),
    );
  };
}
