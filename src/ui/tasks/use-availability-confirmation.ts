import type { Unit } from '../../domain/entities/unit';
import type { Language } from '../../domain/language';
import { formatDateTime } from '../../domain/time/format-time';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { needsAssignmentConfirmation } from '../../domain/units/unit-state';
import { statusMessages } from '../../i18n/status-messages';
import { taskMessages } from '../../i18n/task-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useApplication, useLanguage } from '../application';
import { useConfirm } from '../components';

function describeUnavailability(unit: Unit, language: Language): string {
  const cause =
    unit.status === 'resting' && unit.rest_until
      ? unitListMessages[language].restUntil(formatDateTime(unit.rest_until, language))
      : statusMessages[language][unit.status];
  return `${getUnitLabel(unit)}: ${cause}`;
}

/** Returns a function that asks about units in their rest period or not operational, and resolves to the declined ids. */
export function useAvailabilityConfirmation(): (units: readonly Unit[]) => Promise<string[]> {
  const { clock } = useApplication().ports;
  const language = useLanguage();
  const messages = taskMessages[language];
  const requestConfirmation = useConfirm();
  return async (units) => {
    const unavailableUnits = units.filter((unit) => needsAssignmentConfirmation(unit, clock.getNow()));
    if (unavailableUnits.length === 0) return [];
    const isConfirmed = await requestConfirmation({
      title: messages.unavailableTitle,
      message: unavailableUnits.map((unit) => describeUnavailability(unit, language)).join('\n'),
      confirmLabel: messages.takeAnyway,
      cancelLabel: messages.leaveOut,
    });
    return isConfirmed ? [] : unavailableUnits.map(({ id }) => id);
  };
}
