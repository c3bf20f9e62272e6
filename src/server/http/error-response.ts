import type { AppError, ErrorDescriptor } from '../../domain/errors/app-error';
import { HTTP_STATUS_BY_ERROR_CODE } from '../../domain/errors/error-codes';
import type { LanError } from '../../domain/lan/lan-api';
import { resolveLanguage, type Language } from '../../domain/language';
import { formatError } from '../../i18n/errors/format-error';
import {
  addHeaders,
  createJsonResponse,
  createTextResponse,
  type HttpRequest,
  type HttpResponse,
} from './http-message';

function describeError({ code, parameters }: ErrorDescriptor, language: Language): LanError {
  return { code, message: formatError({ code, parameters }, language), parameters };
}

export function toLanError(error: AppError, request?: HttpRequest): LanError {
  const language = resolveLanguage(request?.getHeader('Accept-Language') ?? null);
  const fields = Object.entries(error.fields ?? {}).map(([path, cause]) => [
    path,
    describeError(cause, language),
  ]);
  return { ...describeError(error, language), fields: error.fields && Object.fromEntries(fields) };
}

function getStatusHeaders(status: number, { parameters }: AppError): Record<string, string> {
  if (status === 401) return { 'WWW-Authenticate': 'Bearer' };
  if (status === 405) return { Allow: String(parameters.method) };
  if (status === 429 || status === 503) return { 'Retry-After': String(parameters.retry_after_seconds ?? 1) };
  return {};
}

/** JSON, except for a browser's navigation, which gets the message as text. */
export function createErrorResponse(error: AppError, request?: HttpRequest): HttpResponse {
  const status = HTTP_STATUS_BY_ERROR_CODE[error.code];
  const lanError = toLanError(error, request);
  const response = request?.getHeader('Accept')?.startsWith('text/html')
    ? createTextResponse(status, 'text/plain', lanError.message)
    : createJsonResponse(status, { error: lanError });
  return addHeaders(response, getStatusHeaders(status, error));
}
