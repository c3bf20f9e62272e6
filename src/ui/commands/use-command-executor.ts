import { createCommandExecutor, type CommandExecutor } from '../../core/commands/execute-command';
import { formatConfirmation } from '../../domain/commands/confirmations';
import { AppError, toAppError } from '../../domain/errors/app-error';
import { formatConflictAnswer, type ConflictAnswer } from '../../domain/history/edit-conflict';
import { describeConfirmation } from '../../i18n/confirmations/describe-confirmation';
import { editConflictMessages } from '../../i18n/confirmations/edit-conflict-messages';
import { useCoreContext, useLanguage, useOptionalDeployment } from '../application';
import { useChoice } from '../components';

/**
 * Executes commands on the selected deployment. It shows each question of a command, and each `edit_conflict`, as a
 * dialog and repeats the command with the answer. Closing the dialog rejects with `cancelled`.
 */
export function useCommandExecutor(): CommandExecutor {
  const executeOnce = createCommandExecutor(useCoreContext(), useOptionalDeployment()?.deployment.id);
  const language = useLanguage();
  const requestChoice = useChoice();

  /** Rethrows `error` unless its code is `confirmation_required` or `edit_conflict`. */
  async function requestConfirmation(error: unknown): Promise<string> {
    const { code, parameters } = toAppError(error);
    const isConflict = code === 'edit_conflict';
    if (!isConflict && code !== 'confirmation_required') throw error;
    const answer = await requestChoice(
      isConflict ? editConflictMessages[language](parameters) : describeConfirmation(parameters, language),
    );
    if (answer === null)
      throw new AppError('cancelled', `No answer was given for code=${code}`, { cause: error });
    return isConflict
      ? formatConflictAnswer(String(parameters.field), answer as ConflictAnswer)
      : formatConfirmation(String(parameters.reason), answer);
  }

  return async (commandName, input, options) => {
    const confirmations = [...(options?.confirmations ?? [])];
    for (;;) {
      try {
        return await executeOnce(commandName, input, { ...options, confirmations });
      } catch (error) {
        confirmations.push(await requestConfirmation(error));
      }
    }
  };
}
