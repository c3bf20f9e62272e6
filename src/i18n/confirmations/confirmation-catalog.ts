import type { ConfirmationAnswer, ConfirmationReason } from '../../domain/commands/confirmations';
import type { ErrorParameters } from '../../domain/errors/app-error';
import type { Language } from '../../domain/language';
import type { MessageDefinitions } from '../define-messages';

export interface ConfirmationText<Answer extends string = string> {
  title: string;
  message: string;
  answerLabels: Record<Answer, string>;
}

export type ConfirmationCatalog<Reasons extends ConfirmationReason> = MessageDefinitions<{
  [Reason in Reasons]: (
    parameters: ErrorParameters,
    language: Language,
  ) => ConfirmationText<ConfirmationAnswer<Reason>>;
}>;
