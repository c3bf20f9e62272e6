import type { ErrorDescriptor, FieldErrors } from '../../domain/errors/app-error';
import { LAN_HEADERS } from '../../domain/lan/lan-api';
import { ENCRYPTED_MEDIA_TYPE, type ChannelCodec } from '../../domain/lan/station-channel';
import type { Timestamp } from '../../domain/time/timestamp';
import type { JsonStorage } from './json-storage';

const REQUEST_TIMEOUT_MS = 8000;
const REJECTED_TOKEN_KEY = 'rejected-token';

interface ApiRequest {
  query?: Record<string, string>;
  headers?: Record<string, string>;
  /** Makes the request an encrypted POST. */
  message?: { value: object; codec: ChannelCodec };
  /** An earlier result, whose value is reused if the server answers 304. */
  cachedResult?: ApiSuccess<unknown> | null;
}

export interface ApiSuccess<Value> {
  isOk: true;
  value: Value;
  etag: string;
  serverTime: Timestamp;
}

export type ApiError = ErrorDescriptor & { fields?: FieldErrors };

/** Status 0, without an error, means that no complete response arrived. */
export interface ApiFailure {
  isOk: false;
  status: number;
  error?: ApiError;
  /** The phone refuses this message, so the same request would fail again. */
  isRefusal?: boolean;
}

export type ApiResult<Value> = ApiSuccess<Value> | ApiFailure;

/** Never rejects. */
export type SendRequest = <Value>(path: string, request?: ApiRequest) => Promise<ApiResult<Value>>;

/** A locked phone or a full disk can recover. An `unexpected` error would block the queue if it were retried. */
function isTransient(status: number, { code }: ApiError): boolean {
  return status >= 500 && code !== 'unexpected';
}

function isTokenRejected({ error }: ApiFailure): boolean {
  return error?.code === 'token_invalid' || error?.code === 'token_required';
}

/**
 * A rejected token counts against the device's address, so it is not sent again until the page is reloaded, also not by
 * the other tabs that share `storage`.
 */
export function createApiClient(origin: string, token: string, storage: JsonStorage): SendRequest {
  let isRejected = false;
  if (storage.readValue(REJECTED_TOKEN_KEY) === token) storage.removeValue(REJECTED_TOKEN_KEY);

  async function fetchResult<Value>(
    path: string,
    { query, headers, message, cachedResult }: ApiRequest,
    signal: AbortSignal,
  ): Promise<ApiResult<Value>> {
    const requestBytes = message?.codec.encryptRequest(message.value) as Uint8Array<ArrayBuffer> | undefined;
    const response = await fetch(`${origin}${path}${query ? `?${new URLSearchParams(query)}` : ''}`, {
      method: message ? 'POST' : 'GET',
      body: requestBytes,
      signal,
      headers: {
        ...headers,
        Authorization: `Bearer ${token}`,
        ...(cachedResult && { 'If-None-Match': cachedResult.etag }),
      },
    });
    const { status } = response;
    const serverTime = response.headers.get(LAN_HEADERS.serverTime);
    if (requestBytes && response.headers.get('Content-Type') === ENCRYPTED_MEDIA_TYPE) {
      const envelope = message?.codec.decryptResponse(
        new Uint8Array(await response.arrayBuffer()),
        requestBytes,
      );
      if (envelope && 'error' in envelope)
        return {
          isOk: false,
          status,
          error: envelope.error,
          isRefusal: !isTransient(status, envelope.error),
        };
      if (!envelope || !serverTime) return { isOk: false, status: 0 };
      return { isOk: true, value: envelope.value as Value, serverTime, etag: '' };
    }
    const value = status === 304 ? cachedResult?.value : await response.json();
    // Only the phone's successful responses have `serverTime`, which distinguishes them from a captive portal's.
    if (!serverTime || message)
      return value.error?.parameters
        ? { isOk: false, status, error: value.error, isRefusal: value.error.code === 'body_too_large' }
        : { isOk: false, status: 0 };
    return { isOk: true, value, serverTime, etag: response.headers.get('ETag') ?? '' };
  }

  return async <Value>(path: string, request: ApiRequest = {}) => {
    isRejected ||= storage.readValue(REJECTED_TOKEN_KEY) === token;
    if (isRejected) return { isOk: false, status: 401, error: { code: 'token_invalid', parameters: {} } };
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const result = await fetchResult<Value>(path, request, controller.signal);
      isRejected = !result.isOk && isTokenRejected(result);
      if (isRejected) storage.writeValue(REJECTED_TOKEN_KEY, token);
      return result;
    } catch {
      return { isOk: false, status: 0 };
    } finally {
      clearTimeout(timer);
    }
  };
}
