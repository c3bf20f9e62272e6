import { splitIntoChunks } from '../../domain/collections';
import type { Unit } from '../../domain/entities/unit';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import type { EntityChange, InsertedStatus } from '../../domain/log/log-entry';
import { resolveEventTime } from '../../domain/time/event-time';
import { formatDateTime } from '../../domain/time/format-time';
import type { Timestamp } from '../../domain/time/timestamp';
import type { ChangeTime } from '../../domain/units/change-times';
import type { UnitValues } from '../../domain/units/status-transitions';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { formatUnitGroup } from '../../i18n/format-unit-group';
import { statusMessages } from '../../i18n/status-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import type { CommandScope } from '../commands/command-transaction';
import { getTasks } from '../tasks/task-queries';
import { attachPeriodCorrections, type DescribedCorrection } from './period-corrections';

/** The entries that a command appended, for `undoChange`. Empty if the command changed nothing. */
export interface ChangeReceipt {
  seqs: number[];
}

export interface UnitUpdate {
  unit: Unit;
  values: UnitValues;
  /** Appended to the unit's line in the entry's text. */
  remark?: string;
  corrections?: DescribedCorrection[];
  insertedStatus?: InsertedStatus;
}

type UnitEventType = keyof (typeof unitLogMessages)['en']['subjects'];

/** Keeps an entry readable, and a checkout of thousands of units at a few dozen entries. */
export const MAX_UNITS_PER_ENTRY = 50;

export function resolveChangeTime(
  { now }: CommandScope,
  statedTime: Timestamp | null | undefined,
): ChangeTime {
  return { occurredAt: resolveEventTime(statedTime, now), now };
}

export function toUnitChange({ unit, values, insertedStatus }: UnitUpdate): EntityChange {
  return { entity_type: 'unit', entity_id: unit.id, field_values: values, inserted_status: insertedStatus };
}

/** Example: `#3 Heros 22/51 · Resting → Deployed`. */
export function describeUnitUpdate(
  { unit, values, remark, insertedStatus }: UnitUpdate,
  language: Language,
): string {
  const statusNames = statusMessages[language];
  if (insertedStatus)
    return joinTextParts([
      getUnitLabel(unit),
      statusNames[insertedStatus.status],
      unitLogMessages[language].untilNextChange,
    ]);
  const { status = unit.status, rest_until } = values;
  return joinTextParts([
    getUnitLabel(unit),
    status === unit.status ? statusNames[status] : `${statusNames[unit.status]} → ${statusNames[status]}`,
    rest_until && unitLogMessages[language].restUntil(formatDateTime(rest_until, language)),
    remark,
  ]);
}

/** Logs and applies `updates`. A unit whose `task_id` is cleared leaves that task in the same entry. */
export async function appendUnitEntries(
  scope: CommandScope,
  eventType: UnitEventType,
  updates: readonly UnitUpdate[],
  occurredAt: Timestamp,
  relatedChanges: readonly EntityChange[] = [],
): Promise<ChangeReceipt> {
  const messages = unitLogMessages[scope.language];
  const seqs: number[] = [];
  for (const chunk of splitIntoChunks(updates, MAX_UNITS_PER_ENTRY)) {
    const taskIdByUnitId = new Map(
      chunk.flatMap(({ unit, values }) =>
        unit.task_id && values.task_id === null ? [[unit.id, unit.task_id]] : [],
      ),
    );
    const tasks = await getTasks(scope.transaction, scope.deploymentId, [...taskIdByUnitId.values()]);
    const taskChanges = tasks.map((task): EntityChange => ({
      entity_type: 'task',
      entity_id: task.id,
      field_values: { unit_ids: task.unit_ids.filter((unitId) => !taskIdByUnitId.has(unitId)) },
    }));
    const lines = chunk.map((update) => {
      const task = tasks.find(({ id }) => id === taskIdByUnitId.get(update.unit.id));
      return joinTextParts([
        describeUnitUpdate(update, scope.language),
        task && messages.releasedFrom(task.task_number),
      ]);
    });
    const units = chunk.map(({ unit }) => unit);
    const corrections = chunk.flatMap((update) => update.corrections ?? []);
    const unitChanges = attachPeriodCorrections(chunk.map(toUnitChange), corrections);
    const { seq } = await scope.appendLogEntry({
      subject: `${messages.subjects[eventType]}: ${formatUnitGroup(units, scope.language)}`,
      text: [...lines, ...corrections.map(({ text }) => text)].join('\n'),
      occurred_at: occurredAt,
      event: { type: eventType, changes: [...unitChanges, ...taskChanges, ...relatedChanges] },
    });
    seqs.push(seq);
  }
  return { seqs };
}
