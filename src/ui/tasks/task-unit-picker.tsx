import type { ReactNode } from 'react';
import { getUnits } from '../../core/units/get-unit';
import type { Unit } from '../../domain/entities/unit';
import type { Language } from '../../domain/language';
import { formatDateTime } from '../../domain/time/format-time';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { addUnitIds } from '../../domain/units/unit-selection';
import { needsAssignmentConfirmation } from '../../domain/units/unit-state';
import { statusMessages } from '../../i18n/status-messages';
import { taskMessages } from '../../i18n/task-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useCommand, useCoreContext, useDeployment, useLanguage } from '../application';
import { useConfirm } from '../components';
import { UnitChecklist, type UnitChecklistProps } from '../units/unit-checklist';

function describeUnavailability(unit: Unit, language: Language): string {
  const cause =
    unit.status === 'resting' && unit.rest_until
      ? unitListMessages[language].restUntil(formatDateTime(unit.rest_until, language))
      : statusMessages[language][unit.status];
  return `${getUnitLabel(unit)}: ${cause}`;
}

/** Asks before it selects a unit that is in its rest period or not operational. */
export function TaskUnitPicker(checklistProps: UnitChecklistProps): ReactNode {
  const { selectedIds, onChange } = checklistProps;
  const { database, ports } = useCoreContext();
  const { deployment } = useDeployment();
  const language = useLanguage();
  const messages = taskMessages[language];
  const requestConfirmation = useConfirm();

  async function addUnits(units: readonly Unit[]): Promise<void> {
    const now = ports.clock.getNow();
    const unavailableUnits = units.filter(
      (unit) => needsAssignmentConfirmation(unit, now) && !selectedIds.includes(unit.id),
    );
    const takesAll =
      unavailableUnits.length === 0 ||
      (await requestConfirmation({
        title: messages.unavailableTitle,
        message: unavailableUnits.map((unit) => describeUnavailability(unit, language)).join('\n'),
        confirmLabel: messages.takeAnyway,
        cancelLabel: units.length > unavailableUnits.length ? messages.takeOthersOnly : undefined,
      }));
    const addedIds = units.filter((unit) => takesAll || !unavailableUnits.includes(unit)).map(({ id }) => id);
    onChange(addUnitIds(selectedIds, addedIds));
  }

  const formationCommand = useCommand(async (unitIds: string[]) =>
    addUnits(await getUnits(database, deployment.id, unitIds)),
  );
  return (
    <UnitChecklist
      {...checklistProps}
      assignment={{ onAddUnit: (unit) => void addUnits([unit]), onAddFormation: formationCommand.run }}
    />
  );
}
