import {
  buildContinuedUnit,
  findStateBeforeArchiving,
  omitPlaceholders,
} from '../../domain/archive/continued-unit';
import { splitIntoChunks } from '../../domain/collections';
import type { Task } from '../../domain/entities/task';
import type { Unit, UnitFields } from '../../domain/entities/unit';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { ANONYMISED_PLACEHOLDER } from '../../domain/log/log-entry';
import { omitNullValues } from '../../domain/log/logged-fields';
import { createTimeSlicer } from '../../domain/progress';
import { countMissingResources } from '../../domain/tasks/task-requests';
import { formatDateTime } from '../../domain/time/format-time';
import type { Timestamp } from '../../domain/time/timestamp';
import { formatStrength } from '../../domain/units/strength';
import { formatVehicles, getUnitLabel } from '../../domain/units/unit-labels';
import { archiveLogMessages } from '../../i18n/archive-log-messages';
import { checkInLogMessages } from '../../i18n/check-in-log-messages';
import { removeCorrectionTitle } from '../../i18n/format-entry-version';
import { statusMessages } from '../../i18n/status-messages';
import { appendAnnouncementEntries } from '../announced-units/announcement-entries';
import type { CommandScope } from '../commands/command-transaction';
import { toAnnouncedUnit } from '../database/row-mappers';
import { loadUnits } from '../history/load-draft';
import { listOpenEntries } from '../logbook/open-entry-queries';
import { appendTaskCreationEntry } from '../tasks/task-commands';
import { findUnits } from '../units/get-unit';
import { MAX_UNITS_PER_ENTRY } from '../units/unit-entries';
import { getUnitHistories } from '../units/unit-history-queries';
import { listContinuableUnits, listInterruptedTasks } from './successor-queries';

const OPEN_ENTRY_PAGE_SIZE = 40;

interface Succession {
  scope: CommandScope;
  predecessorId: string;
  startedAt: Timestamp;
}

interface ContinuedUnit {
  id: string;
  /** In the predecessor. */
  reservedTaskId: string | null | undefined;
}

function describeContinuedUnit(unit: UnitFields, language: Language): string {
  return joinTextParts([
    getUnitLabel(unit),
    unit.org_name,
    formatVehicles(unit.vehicles),
    checkInLogMessages[language].strength(formatStrength(unit)),
    statusMessages[language][unit.status],
  ]);
}

async function continueUnits(
  { scope, predecessorId, startedAt }: Succession,
  previousUnits: readonly Unit[],
  interruptedTaskIds: ReadonlySet<string>,
): Promise<ContinuedUnit[]> {
  const histories = await getUnitHistories(
    scope.transaction,
    predecessorId,
    previousUnits.map(({ id }) => id),
  );
  const units = previousUnits.map((unit) => {
    const state = findStateBeforeArchiving(histories.get(unit.id), interruptedTaskIds);
    return {
      id: scope.createId(),
      reservedTaskId: state?.reserved_task_id,
      fields: buildContinuedUnit(unit, state, startedAt),
    };
  });
  await scope.appendLogEntry({
    subject: archiveLogMessages[scope.language].continuedUnits(units.length),
    text: units.map(({ fields }) => describeContinuedUnit(fields, scope.language)).join('\n'),
    occurred_at: startedAt,
    event: {
      type: 'unit_checked_in',
      changes: units.map(({ id, fields }) => ({
        entity_type: 'unit',
        entity_id: id,
        field_values: omitNullValues(fields),
      })),
    },
  });
  return units;
}

/** The new request keeps its number and its reservations, and requires the resources that were not dispatched yet. */
async function continueRequest(
  { scope, predecessorId, startedAt }: Succession,
  task: Task,
  units: readonly ContinuedUnit[],
): Promise<void> {
  const missingCount = countMissingResources(
    task,
    await findUnits(scope.transaction, predecessorId, task.dispatched_unit_ids),
  );
  if (missingCount === 0) return;
  const details = { ...omitPlaceholders(task), required_count: task.required_count && missingCount };
  const unitIds = units.filter(({ reservedTaskId }) => reservedTaskId === task.id).map(({ id }) => id);
  await appendTaskCreationEntry(
    scope,
    details,
    { occurredAt: startedAt, now: scope.now },
    async (draft, { id }) => {
      for (const unit of await loadUnits(scope, draft, unitIds))
        unit.addFact({ attribute: 'reservation', valid_from: startedAt, field_values: { task_id: id } });
    },
  );
}

async function continueAnnouncements({ scope, predecessorId }: Succession): Promise<void> {
  const rows = await scope.transaction
    .selectFrom('announced_units')
    .selectAll()
    .where('deployment_id', '=', predecessorId)
    .where('state', '=', 'expected')
    .execute();
  await appendAnnouncementEntries(scope, 'units_announced', rows, (chunk) =>
    chunk.map((row) => {
      const { id, deployment_id, ...unit } = omitPlaceholders(toAnnouncedUnit(row));
      return { id: scope.createId(), unit, values: omitNullValues(unit) };
    }),
  );
}

/** Copies the latest version of each open entry, with a citation of it. */
async function continueOpenEntries({ scope, predecessorId, startedAt }: Succession): Promise<void> {
  const { transaction, language } = scope;
  const slicer = createTimeSlicer(scope.progress.signal);
  let cursor: number | null = 0;
  while (cursor !== null) {
    const page = await listOpenEntries(transaction, predecessorId, { cursor, limit: OPEN_ENTRY_PAGE_SIZE });
    for (const { seq, occurred_at, hash, sender, recipient, ...entry } of page.items) {
      const citation = archiveLogMessages[language].continuedEntry(
        seq,
        formatDateTime(occurred_at, language),
        hash,
      );
      await scope.appendLogEntry({
        kind: 'manual',
        subject: removeCorrectionTitle(entry.subject),
        text: [entry.text, citation].filter(Boolean).join('\n'),
        sender: sender === ANONYMISED_PLACEHOLDER ? null : sender,
        recipient: recipient === ANONYMISED_PLACEHOLDER ? null : recipient,
        medium: entry.medium,
        control_mark: entry.control_mark,
        flagged_names: entry.flagged_names,
        occurred_at: startedAt,
        event: { type: 'entry_added', changes: [] },
      });
      if (slicer.isExpired()) await slicer.yieldToEventLoop();
    }
    cursor = page.nextCursor;
  }
}

/** Continues the units that archiving checked out. The first successor also gets the requests, announced units and open entries. */
export async function continueRecords(
  succession: Succession,
  includesUnits: boolean,
  isFirstSuccessor: boolean,
): Promise<void> {
  const { scope, predecessorId } = succession;
  const slicer = createTimeSlicer(scope.progress.signal);
  const tasks = await listInterruptedTasks(scope.transaction, predecessorId);
  const taskIds = new Set(tasks.map(({ id }) => id));
  const previousUnits = includesUnits ? await listContinuableUnits(scope.transaction, predecessorId) : [];
  const units: ContinuedUnit[] = [];
  for (const chunk of splitIntoChunks(previousUnits, MAX_UNITS_PER_ENTRY)) {
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
    units.push(...(await continueUnits(succession, chunk, taskIds)));
  }
  if (!isFirstSuccessor) return;
  for (const task of tasks) {
    await continueRequest(succession, task, units);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  await continueAnnouncements(succession);
  await continueOpenEntries(succession);
}
