import { decodeFrame, encodeFrame, type RpcMessage } from './rpc-frame';

export interface RpcPeer<Remote> {
  /** A call never settles once the connection has closed, as if the process had been killed. */
  readonly remote: Remote;
  /** Settles a pending call, or runs the requested method of `localMethods`. */
  receiveFrame(frame: ArrayBuffer, localMethods: object): void;
}

interface PendingCall {
  resolve(value: unknown): void;
  reject(error: Error): void;
}

/** One end of a symmetric RPC connection. */
export function createRpcPeer<Remote extends object>(
  sendFrame: (frame: Uint8Array<ArrayBuffer>) => void,
): RpcPeer<Remote> {
  const pendingCalls = new Map<number, PendingCall>();
  const sendMessage = (message: RpcMessage): void => sendFrame(encodeFrame(message));
  let nextCallId = 0;

  function callMethod(methodName: string, values: unknown[]): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const callId = nextCallId++;
      pendingCalls.set(callId, { resolve, reject });
      sendMessage({ type: 'call', callId, methodName, values });
    });
  }

  async function handleCall(callId: number, runMethod: () => unknown): Promise<void> {
    try {
      sendMessage({ type: 'result', callId, values: [await runMethod()] });
    } catch (error) {
      sendMessage({ type: 'error', callId, values: [error instanceof Error ? error.message : error] });
    }
  }

  return {
    remote: new Proxy({} as Remote, {
      get:
        (_target, methodName: string) =>
        (...values: unknown[]) =>
          callMethod(methodName, values),
    }),
    receiveFrame(frame, localMethods) {
      const message = decodeFrame(frame);
      const { callId, values } = message;
      if (message.type === 'call') {
        void handleCall(callId, () => Reflect.get(localMethods, message.methodName)(...values));
        return;
      }
      const pendingCall = pendingCalls.get(callId);
      pendingCalls.delete(callId);
      if (message.type === 'result') pendingCall?.resolve(values[0]);
      else pendingCall?.reject(new Error(String(values[0])));
    },
  };
}
