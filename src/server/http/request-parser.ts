import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';
import { splitIntoChunks } from '../../domain/collections';
import { AppError } from '../../domain/errors/app-error';
import type { HttpRequest } from './http-message';

const MAX_HEADER_BYTES = 8 * 1024;
const MAX_BODY_BYTES = 64 * 1024;

/** The return value of `kOnHeadersComplete` that completes the message without its body. */
const SKIP_BODY = 2;

type RequestHead = Omit<HttpRequest, 'body'>;

function createSizeError(code: 'headers_too_large' | 'body_too_large', maxByteCount: number): AppError {
  return new AppError(code, `Request part exceeds maxByteCount=${maxByteCount}`, {
    parameters: { max_kib: maxByteCount / 1024 },
  });
}

function toRequestHead(info: { method: number; url: string; headers: string[] }): RequestHead {
  const headers = new Map(
    splitIntoChunks(info.headers, 2).map(([name, value]) => [name?.toLowerCase(), value]),
  );
  const [path = ''] = info.url.split('?', 1);
  return {
    method: HTTPParser.methods[info.method] ?? '',
    path,
    query: new URLSearchParams(info.url.slice(path.length + 1)),
    getHeader: (name) => headers.get(name.toLowerCase()),
  };
}

function findBodyError({ getHeader }: RequestHead): AppError | null {
  if (getHeader('Transfer-Encoding') !== undefined) {
    return new AppError('content_length_required', 'Transfer-Encoding is not supported');
  }
  const isTooLarge = Number(getHeader('Content-Length')) > MAX_BODY_BYTES;
  return isTooLarge ? createSizeError('body_too_large', MAX_BODY_BYTES) : null;
}

/**
 * Returns a function that takes a connection's chunks and gives its first request once that is complete, else null.
 * The function throws an `AppError` for a malformed or oversized head.
 */
export function createRequestParser(): (bytes: Uint8Array) => HttpRequest | null {
  const parser = new HTTPParser(HTTPParser.REQUEST);
  const bodyChunks: Uint8Array[] = [];
  let head: RequestHead | null = null;
  let request: HttpRequest | null = null;
  let receivedByteCount = 0;

  parser[HTTPParser.kOnHeadersComplete] = (info) => {
    head = toRequestHead(info);
    return findBodyError(head) ? SKIP_BODY : 0;
  };
  parser[HTTPParser.kOnBody] = (chunk) => void bodyChunks.push(chunk);
  parser[HTTPParser.kOnMessageComplete] = () => {
    request ??= head && { ...head, body: findBodyError(head) ?? Buffer.concat(bodyChunks) };
  };

  function parseBytes(bytes: Uint8Array): void {
    const result = parser.execute(Buffer.from(bytes));
    if (result instanceof Error && !request) {
      throw new AppError('request_malformed', 'Malformed HTTP request', { cause: result });
    }
  }

  return (bytes) => {
    // The parser checks its own header limit only after it has processed a whole chunk.
    const limitIndex = Math.max(0, MAX_HEADER_BYTES - receivedByteCount);
    receivedByteCount += bytes.length;
    parseBytes(bytes.subarray(0, limitIndex));
    if (!head && receivedByteCount >= MAX_HEADER_BYTES)
      throw createSizeError('headers_too_large', MAX_HEADER_BYTES);
    if (!request) parseBytes(bytes.subarray(limitIndex));
    return request;
  };
}
