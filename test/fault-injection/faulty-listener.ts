import { createNodeTcpListener } from '../../dev/host/node-tcp-listener';

/** Real sockets, of which one in five is closed at a random byte of the request or of the response. Records all bytes. */
export function createFaultyListener(getRandomInteger) {
  const faultCounts = { truncatedRequestCount: 0, lostConfirmationCount: 0 };
  const capturedChunks = [];

  function injectFault(connection) {
    const [faultKind, percentage] = [['request', 'response'][getRandomInteger(10)], getRandomInteger(100)];
    const truncateBytes = (bytes) => bytes.subarray(0, Math.floor((bytes.length * percentage) / 100));
    let isCommand = false;
    return {
      ...connection,
      onData: (listener) =>
        connection.onData((bytes) => {
          capturedChunks.push(Buffer.from(bytes));
          isCommand ||= capturedChunks.at(-1).includes('POST /api/commands');
          if (faultKind !== 'request') return listener(bytes);
          faultCounts.truncatedRequestCount++;
          listener(truncateBytes(bytes));
          connection.destroy();
        }),
      end(bytes) {
        capturedChunks.push(Buffer.from(bytes));
        if (faultKind !== 'response') return connection.end(bytes);
        if (isCommand && capturedChunks.at(-1).includes('200 OK')) faultCounts.lostConfirmationCount++;
        connection.end(truncateBytes(bytes));
      },
    };
  }

  return {
    faultCounts,
    getCapturedBytes: () => Buffer.concat(capturedChunks),
    listen: (options) =>
      createNodeTcpListener('127.0.0.1').listen({
        ...options,
        onConnection: (connection) => options.onConnection(injectFault(connection)),
      }),
  };
}
