import type { Task } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { formatTaskLabel } from '../../i18n/format-task-label';
import { useApplication, useCommand, useLanguage } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { getUnitTitle } from '../identity/get-unit-title';
import { useChangeToast } from '../units/use-change-toast';

interface ReservationActions {
  dispatchUnits: (task: Task, units: readonly Unit[]) => void;
  cancelReservation: (unit: Unit) => void;
}

/** Both apply at once, offer Undo, and remove the control that was tapped. */
export function useReservationActions(): ReservationActions {
  const { repeatedTaps } = useApplication();
  const language = useLanguage();
  const executeCommand = useCommandExecutor();
  const showChangeToast = useChangeToast();
  const options = { onSuccess: () => repeatedTaps.blockRepeatedTap() };
  return {
    dispatchUnits: useCommand(async (task: Task, units: readonly Unit[]) => {
      const receipt = await executeCommand('dispatchUnits', {
        task_id: task.id,
        unit_ids: units.map(({ id }) => id),
      });
      showChangeToast(formatTaskLabel(task, language, 'task_units_dispatched'), receipt);
    }, options).run,
    cancelReservation: useCommand(async (unit: Unit) => {
      const receipt = await executeCommand('cancelReservations', { unit_ids: [unit.id] });
      showChangeToast(dispatchMessages[language].reservationCancelled(getUnitTitle(unit)), receipt);
    }, options).run,
  };
}
