import type { ErrorParameters } from '../../domain/errors/app-error';
import type { Language } from '../../domain/language';
import type { MessageDefinitions } from '../define-messages';

export type ErrorMessage = string | ((parameters: ErrorParameters, language: Language) => string);

export type ErrorCatalog<Code extends string> = MessageDefinitions<Record<Code, ErrorMessage>>;
