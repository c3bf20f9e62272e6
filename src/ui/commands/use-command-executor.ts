import { createCommandExecutor, type CommandExecutor } from '../../core/commands/execute-command';
import { formatConfirmation } from '../../domain/commands/confirmations';
import { AppError, hasErrorCode } from '../../domain/errors/app-error';
import { describeConfirmation } from '../../i18n/confirmations/describe-confirmation';
import { useCoreContext, useLanguage, useOptionalDeployment } from '../application';
import { useChoice } from '../components';

/**
 * Executes commands on the selected deployment. It shows each question of a command as a dialog and repeats the command
 * with the answer. Closing the dialog rejects with `cancelled`.
 */
export function useCommandExecutor(): CommandExecutor {
  const executeOnce = createCommandExecutor(useCoreContext(), useOptionalDeployment()?.deployment.id);
  const language = useLanguage();
  const requestChoice = useChoice();
  return async (commandName, input, options) => {
    const confirmations = [...(options?.confirmations ?? [])];
    for (;;) {
      try {
        return await executeOnce(commandName, input, { ...options, confirmations });
      } catch (error) {
        if (!hasErrorCode(error, 'confirmation_required')) throw error;
        const reason = String(error.parameters.reason);
        const answer = await requestChoice(describeConfirmation(error.parameters, language));
        if (answer === null) throw new AppError('cancelled', `No answer was given for reason=${reason}`);
        confirmations.push(formatConfirmation(reason, answer));
      }
    }
  };
}
