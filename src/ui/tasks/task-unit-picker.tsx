import type { ReactNode } from 'react';
import { getUnits } from '../../core/units/get-unit';
import type { Unit } from '../../domain/entities/unit';
import { addUnitIds, removeUnitIds } from '../../domain/units/unit-selection';
import { useCommand, useCoreContext, useDeployment } from '../application';
import { UnitChecklist, type UnitChecklistProps } from '../units/unit-checklist';
import { useAvailabilityConfirmation } from './use-availability-confirmation';

/** Asks before it selects a unit that is in its rest period or not operational. */
export function TaskUnitPicker(checklistProps: UnitChecklistProps): ReactNode {
  const { selectedIds, onChange } = checklistProps;
  const { database } = useCoreContext();
  const { deployment } = useDeployment();
  const confirmAvailability = useAvailabilityConfirmation();

  async function addUnits(units: readonly Unit[]): Promise<void> {
    const unitIds = units.map(({ id }) => id);
    const declinedIds = await confirmAvailability(units);
    onChange(addUnitIds(selectedIds, removeUnitIds(unitIds, declinedIds)));
  }

  const formationCommand = useCommand(async (unitIds: string[]) =>
    addUnits(await getUnits(database, deployment.id, removeUnitIds(unitIds, selectedIds))),
  );
  return (
    <UnitChecklist
      {...checklistProps}
      assignment={{ onAddUnit: (unit) => void addUnits([unit]), onAddFormation: formationCommand.run }}
    />
  );
}
