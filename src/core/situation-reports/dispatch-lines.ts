import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { formatTacticalTime } from '../../domain/time/format-time';
import { sumForceCounts } from '../../domain/units/force-summary';
import { getStrengthTotal } from '../../domain/units/strength';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { formatForces } from '../../i18n/format-forces';
import { formatResources } from '../../i18n/format-request';
import { situationTextMessages } from '../../i18n/situation-text-messages';
import type { DestinationContacts, DestinationForce } from '../dashboard/destination-queries';
import type { PendingTask } from '../tasks/pending-tasks';
import { formatExamples, formatLine } from './format-report-line';

// Each `format…Line` function returns the empty string if the deployment has nothing to list.

const MAX_DESTINATION_COUNT = 12;
const MAX_TASK_COUNT = 5;

/** The named destinations with the highest strength, in their order in `forces`. */
export function selectReportedDestinations(forces: readonly DestinationForce[]): DestinationForce[] {
  const largestForces = forces
    .filter(({ key }) => key)
    .sort((first, second) => getStrengthTotal(second.strength) - getStrengthTotal(first.strength))
    .slice(0, MAX_DESTINATION_COUNT);
  return forces.filter((force) => largestForces.includes(force));
}

/** One row for each destination. The rows add up to the deployed forces. */
export function formatDestinationLine(forces: readonly DestinationForce[], language: Language): string {
  const { labels } = situationTextMessages[language];
  const reportedForces = selectReportedDestinations(forces);
  if (reportedForces.length === 0) return '';
  const otherForces = sumForceCounts(forces.filter((force) => !reportedForces.includes(force)));
  const rows = [...reportedForces, { ...otherForces, name: labels.otherDestinations }]
    .filter(({ unitCount }) => unitCount > 0)
    .map((force) => formatLine(`– ${force.name}`, formatForces(force, language)));
  return [`${labels.destinations}:`, ...rows].join('\n');
}

/** The missing resources and the destination: `3 Pumps · North dike`. The title is the fallback for a missing category. */
export function describeRequest({ task, missingCount }: PendingTask, language: Language): string {
  const { required_count, required_category, title, destination } = task;
  return joinTextParts([
    (required_count ?? required_category) !== null && formatResources(missingCount, task, language),
    !required_category && title,
    (required_category || !title.includes(destination ?? '')) && destination,
  ]);
}

/** Example: `2 units · North dike`. */
export function describeReservation({ task, reservedUnits }: PendingTask, language: Language): string {
  return joinTextParts([
    situationTextMessages[language].unitCount(reservedUnits.length),
    task.destination ?? task.title,
  ]);
}

export function formatPendingTaskLine(
  kind: 'requests' | 'reservations',
  pendingTasks: readonly PendingTask[],
  language: Language,
): string {
  if (pendingTasks.length === 0) return '';
  const describeTask = kind === 'requests' ? describeRequest : describeReservation;
  const examples = pendingTasks.slice(0, MAX_TASK_COUNT).map((pendingTask) => {
    const { due_at } = pendingTask.task;
    return joinTextParts([describeTask(pendingTask, language), due_at && formatTacticalTime(due_at)]);
  });
  return formatLine(
    situationTextMessages[language].labels[kind],
    formatExamples(pendingTasks.length, examples),
  );
}

/** For the shared text only. A logged text holds no phone number, because no entry can be changed later. */
export function appendContacts(
  text: string,
  contacts: readonly DestinationContacts[],
  language: Language,
): string {
  const rows = contacts.flatMap(({ name, units }) =>
    units.map((unit) => formatLine(name, joinTextParts([getUnitLabel(unit), unit.contact_phone]))),
  );
  return rows.length > 0 ? [text, '', situationTextMessages[language].contacts, ...rows].join('\n') : text;
}
