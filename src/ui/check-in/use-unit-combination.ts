import type { Unit } from '../../domain/entities/unit';
import { AppError, hasErrorCode } from '../../domain/errors/app-error';
import { combineRecords, type FieldChoices } from '../../domain/identity/combine-records';
import type { UnitRecord } from '../../domain/identity/unit-identity';
import { pickChangedValues } from '../../domain/log/logged-fields';
import { toUnitDetailsInput } from '../../domain/units/unit-schemas';
import { checkInMessages } from '../../i18n/check-in-messages';
import { useMessages, useToast } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { useConfirm } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';
import { useChangeToast } from '../units/use-change-toast';

type CombineIntoUnit = (
  unit: Unit,
  candidate: UnitRecord,
  choices: FieldChoices,
  announcedUnitId?: string,
) => Promise<void>;

/** Saves the answer "Same unit" about a present unit: a change of that unit from now on, and no second check-in. */
export function useUnitCombination(): CombineIntoUnit {
  const executeCommand = useCommandExecutor();
  const messages = useMessages(checkInMessages);
  const requestConfirmation = useConfirm();
  const showChangeToast = useChangeToast();
  const showToast = useToast();

  /** Offers `releaseUnits` with `is_back`, since a deployed `unit` that is checked in again has usually returned. */
  async function confirmUnitReturn(unit: Unit): Promise<void> {
    const { message, ...labels } = messages.returnQuestion;
    if (!(await requestConfirmation({ ...labels, message: message(getUnitTitle(unit)) }))) return;
    const receipt = await executeCommand('releaseUnits', {
      task_id: unit.task_id,
      unit_ids: [unit.id],
      is_back: true,
    });
    showChangeToast(messages.returned(getUnitTitle(unit)), receipt);
  }

  return async (unit, candidate, choices, announcedUnitId) => {
    const combinedUnit = combineRecords(unit, candidate, choices);
    const details = toUnitDetailsInput(combinedUnit);
    const changes = pickChangedValues(toUnitDetailsInput(unit), details);
    const { vehicle, plate, is_trailer, additional_vehicles } = details;
    const input = {
      ...changes,
      ...('vehicles' in changes && { vehicle, plate, is_trailer, additional_vehicles }),
      unit_id: unit.id,
      announced_unit_id: announcedUnitId,
      mode: 'change' as const,
    };
    const receipt = await executeCommand('updateUnit', input).catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'duplicate_unit')) throw error;
      const isConfirmed = await requestConfirmation({
        title: messages.duplicateTitle,
        message: messages.duplicateOf(Number(error.parameters.unit_number)),
        confirmLabel: messages.updateAnyway,
      });
      if (!isConfirmed) throw new AppError('cancelled', `Duplicate not confirmed for unit_id=${unit.id}`);
      return executeCommand('updateUnit', { ...input, confirm_duplicate: true });
    });
    if (receipt.seqs.length > 0) showChangeToast(messages.updated(getUnitTitle(combinedUnit)), receipt);
    else showToast({ message: messages.unchanged(getUnitTitle(unit)) });
    if (unit.status === 'deployed') await confirmUnitReturn(unit);
  };
}
