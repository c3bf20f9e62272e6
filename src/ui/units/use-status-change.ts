import type { PresentStatus, Unit } from '../../domain/entities/unit';
import { statusMessages } from '../../i18n/status-messages';
import { useCommand, useMessages } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { getUnitTitle } from '../identity/get-unit-title';
import { useChangeToast } from './use-change-toast';

/** Returns a function that changes one unit's status or checks it out at once. The toast offers Undo. */
export function useStatusChange(): (unit: Unit, status: PresentStatus | 'checked_out') => void {
  const executeCommand = useCommandExecutor();
  const labels = useMessages(statusMessages);
  const showChangeToast = useChangeToast();
  return useCommand(
    async (unit: Unit, status: PresentStatus | 'checked_out') => {
      const unit_ids = [unit.id];
      const receipt = await (status === 'checked_out'
        ? executeCommand('checkOutUnits', { unit_ids })
        : executeCommand('changeUnitStatus', { unit_ids, status }));
      // The second tap of a double tap changes nothing, and must not replace the toast with the Undo.
      if (receipt.seqs.length > 0) showChangeToast(`${getUnitTitle(unit)}: ${labels[status]}`, receipt);
    },
    { isRunningDelayed: true },
  ).run;
}
