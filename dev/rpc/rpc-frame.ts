/** At most one of `values` may be a `Uint8Array`; the others must be JSON values. */
export type RpcMessage = { callId: number; values: unknown[] } & (
  { type: 'call'; methodName: string } | { type: 'result' | 'error' }
);

const LENGTH_BYTE_COUNT = 4;
const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

/** A frame is the length of the JSON as a uint32, the JSON, and the binary value unencoded. */
export function encodeFrame(message: RpcMessage): Uint8Array<ArrayBuffer> {
  const binaryIndex = message.values.findIndex((value) => value instanceof Uint8Array);
  const binaryValue = (message.values[binaryIndex] ?? []) as ArrayLike<number>;
  const values = message.values.map((value, index) => (index === binaryIndex ? null : value));
  const json = textEncoder.encode(JSON.stringify({ ...message, values, binaryIndex }));
  const frame = new Uint8Array(LENGTH_BYTE_COUNT + json.length + binaryValue.length);
  new DataView(frame.buffer).setUint32(0, json.length);
  frame.set(json, LENGTH_BYTE_COUNT);
  frame.set(binaryValue, LENGTH_BYTE_COUNT + json.length);
  return frame;
}

export function decodeFrame(frame: ArrayBuffer): RpcMessage {
  const jsonLength = new DataView(frame).getUint32(0);
  const json = textDecoder.decode(new Uint8Array(frame, LENGTH_BYTE_COUNT, jsonLength));
  const { binaryIndex, ...message } = JSON.parse(json) as RpcMessage & { binaryIndex: number };
  if (binaryIndex >= 0) message.values[binaryIndex] = new Uint8Array(frame, LENGTH_BYTE_COUNT + jsonLength);
  return message;
}
