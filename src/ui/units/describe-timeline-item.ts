import type { UnitDetail } from '../../core/units/get-unit-detail';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { formatDateTime } from '../../domain/time/format-time';
import { formatStrength } from '../../domain/units/strength';
import { formatVehicles } from '../../domain/units/unit-labels';
import { isRepeatedItem, type TimelineItem } from '../../domain/units/unit-timeline';
import { formatTaskLabel } from '../../i18n/format-task-label';
import { historyLogMessages } from '../../i18n/history-log-messages';
import { historyMessages } from '../../i18n/history-messages';
import { statusMessages } from '../../i18n/status-messages';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { getUnitTitle } from '../identity/get-unit-title';

export function getItemTitle(item: TimelineItem, { relatedUnits }: UnitDetail, language: Language): string {
  const { attribute, value } = item.fact;
  const { checkedIn, splitFrom, splitDone, strengthChanged } = unitDetailMessages[language];
  const messages = historyMessages[language];
  if (item.kind === 'status') return statusMessages[language][item.period.status];
  const otherUnit = relatedUnits.find(({ id }) => id === value.other_unit_id);
  if (otherUnit && value.transfer === 'join') return messages.joinedWith(getUnitTitle(otherUnit));
  if (otherUnit) return (item.kind === 'arrival' ? splitFrom : splitDone)(getUnitTitle(otherUnit));
  if (attribute === 'departure') return statusMessages[language].checked_out;
  if (item.kind !== 'fact') return item.kind === 'arrival' ? checkedIn : strengthChanged;
  if (attribute === 'reservation' && !value.task_id)
    return unitLogMessages[language].subjects.reservations_cancelled;
  if (attribute === 'rest_period' && !value.rest_until) return messages.restEnded;
  if (item.fact.originalValue.status_reason) return messages.reason;
  if (attribute === 'status' && value.status) return statusMessages[language][value.status];
  return historyLogMessages[language].attributes[attribute];
}

export function getItemDescription(item: TimelineItem, { tasks }: UnitDetail, language: Language): string {
  const { attribute, value, correctionSeqs } = item.fact;
  const correctionText = correctionSeqs.length > 0 && historyMessages[language].corrected;
  if (item.kind === 'arrival' || item.kind === 'strength')
    return joinTextParts([
      formatStrength(item.period.strength),
      formatVehicles(item.period.vehicles),
      correctionText,
    ]);
  const taskId = item.kind === 'status' ? item.period.taskId : value.task_id;
  const task = tasks.find(({ id }) => id === taskId);
  return joinTextParts([
    isRepeatedItem(item) && historyMessages[language].repeated,
    task && formatTaskLabel(task, language),
    value.status_reason,
    value.rest_until && unitLogMessages[language].restUntil(formatDateTime(value.rest_until, language)),
    attribute !== 'arrival' && correctionText,
  ]);
}
