import type { ConfirmationReason } from '../../domain/commands/confirmations';
import type { ErrorParameters } from '../../domain/errors/app-error';
import type { Language } from '../../domain/language';
import { selectMessages } from '../define-messages';
import { announcementConfirmationMessages } from './announcement-confirmation-messages';
import { archiveConfirmationMessages } from './archive-confirmation-messages';
import type { ConfirmationText } from './confirmation-catalog';
import { historyConfirmationMessages } from './history-confirmation-messages';
import { timeConfirmationMessages } from './time-confirmation-messages';

/** `parameters` are those of a `confirmation_required` error. */
export function describeConfirmation(parameters: ErrorParameters, language: Language): ConfirmationText {
  const messages: Record<
    ConfirmationReason,
    (parameters: ErrorParameters, language: Language) => ConfirmationText
  > = {
    ...selectMessages(archiveConfirmationMessages, language),
    ...selectMessages(announcementConfirmationMessages, language),
    ...selectMessages(historyConfirmationMessages, language),
    ...selectMessages(timeConfirmationMessages, language),
  };
  return messages[parameters.reason as ConfirmationReason](parameters, language);
}
