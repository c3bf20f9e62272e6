import type { ErrorCode } from './error-codes';

/** Values that the user text of an error interpolates. Never a key, PIN or personal value. */
export type ErrorParameters = Readonly<Record<string, string | number>>;

export interface ErrorDescriptor {
  readonly code: ErrorCode;
  readonly parameters: ErrorParameters;
}

/** Keyed by the dotted input path, for example `vehicles.0.plate`. */
export type FieldErrors = Readonly<Record<string, ErrorDescriptor>>;

interface AppErrorOptions {
  parameters?: ErrorParameters;
  fields?: FieldErrors;
  cause?: unknown;
}

/** `message` is technical English; `formatError` maps `code` and `parameters` to user text. */
export class AppError extends Error implements ErrorDescriptor {
  readonly code: ErrorCode;
  readonly parameters: ErrorParameters;
  readonly fields: FieldErrors | undefined;

  constructor(code: ErrorCode, message: string, { parameters = {}, fields, cause }: AppErrorOptions = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.parameters = parameters;
    this.fields = fields;
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is AppError {
  return error instanceof AppError && error.code === code;
}

export function toAppError(error: unknown): AppError {
  return error instanceof AppError ? error : new AppError('unexpected', 'Unexpected error', { cause: error });
}
