import type { ErrorParameters } from '../../domain/errors/app-error';
import type { Catalog } from '../define-messages';

export type ErrorMessage = string | ((parameters: ErrorParameters) => string);

export type ErrorCatalog<Code extends string> = Catalog<Record<Code, ErrorMessage>>;
