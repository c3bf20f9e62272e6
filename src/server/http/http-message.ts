import { Buffer } from 'buffer';
import type { AppError } from '../../domain/errors/app-error';

export interface HttpRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  /** Ignores the case of `name`. */
  getHeader: (name: string) => string | undefined;
  /** An error if the body was refused unread; the route reports it after authentication. */
  body: Uint8Array | AppError;
}

export interface HttpResponse {
  status: number;
  headers: Record<string, string>;
  body?: Uint8Array;
}

const REASON_PHRASES: Readonly<Record<number, string>> = {
  200: 'OK',
  201: 'Created',
  304: 'Not Modified',
  400: 'Bad Request',
  401: 'Unauthorized',
  403: 'Forbidden',
  404: 'Not Found',
  405: 'Method Not Allowed',
  409: 'Conflict',
  411: 'Length Required',
  413: 'Content Too Large',
  423: 'Locked',
  429: 'Too Many Requests',
  431: 'Request Header Fields Too Large',
  500: 'Internal Server Error',
  503: 'Service Unavailable',
};

const DEFAULT_HEADERS = {
  Connection: 'close',
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

export function createTextResponse(status: number, mediaType: string, text: string): HttpResponse {
  return {
    status,
    headers: { 'Content-Type': `${mediaType}; charset=utf-8` },
    body: new TextEncoder().encode(text),
  };
}

export function createJsonResponse(status: number, value: unknown): HttpResponse {
  return createTextResponse(status, 'application/json', JSON.stringify(value));
}

export function addHeaders(response: HttpResponse, headers: Record<string, string>): HttpResponse {
  return { ...response, headers: { ...response.headers, ...headers } };
}

/** One buffer, because the phone's socket can drop writes that precede `end`. */
export function encodeResponse({ status, headers, body }: HttpResponse, requestMethod?: string): Uint8Array {
  const allHeaders = { ...DEFAULT_HEADERS, ...headers, ...(body && { 'Content-Length': body.length }) };
  const headerLines = Object.entries(allHeaders).map(([name, value]) => `${name}: ${value}\r\n`);
  const head = Buffer.from(
    `HTTP/1.1 ${status} ${REASON_PHRASES[status] ?? ''}\r\n${headerLines.join('')}\r\n`,
  );
  return body && requestMethod !== 'HEAD' ? Buffer.concat([head, body]) : head;
}
