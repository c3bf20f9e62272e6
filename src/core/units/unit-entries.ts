import { splitIntoChunks } from '../../domain/collections';
import { HistoryDraft, type UnitDraft } from '../../domain/history/history-draft';
import { createBatchYield } from '../../domain/progress';
import { resolveEventTime } from '../../domain/time/event-time';
import type { Timestamp } from '../../domain/time/timestamp';
import type { ChangeTime } from '../../domain/units/change-times';
import { formatUnitGroup } from '../../i18n/format-unit-group';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import type { CommandScope } from '../commands/command-transaction';
import { appendDraftEntry, type DraftEntry } from '../history/append-draft-entry';
import { loadUnitRows } from '../history/load-draft';
import { getUnits } from './get-unit';

/** The entries that a command appended, for `revertEntries`. Empty if the command changed nothing. */
export interface ChangeReceipt {
  seqs: number[];
}

export interface UnitEntry extends Omit<DraftEntry, 'subject' | 'event'> {
  type: keyof (typeof unitLogMessages)['en']['subjects'];
}

/** Keeps an entry readable, and a checkout of thousands of units at a few dozen entries. */
export const MAX_UNITS_PER_ENTRY = 50;

export function resolveChangeTime(
  { now }: CommandScope,
  statedTime: Timestamp | null | undefined,
): ChangeTime {
  return { occurredAt: resolveEventTime(statedTime, now), now };
}

/** The entry's time. A refusal is an error of the field `occurred_at` if the change is backdated. */
export function toEntryTime({ occurredAt, now }: ChangeTime): Pick<DraftEntry, 'occurred_at' | 'fieldPath'> {
  return { occurred_at: occurredAt, fieldPath: occurredAt === now ? null : 'occurred_at' };
}

/** Logs `draft` under a subject that names `units`. */
export function appendUnitEntry(
  scope: CommandScope,
  draft: HistoryDraft,
  units: readonly UnitDraft[],
  { type, ...entry }: UnitEntry,
): Promise<void> {
  const { language } = scope;
  const group = formatUnitGroup(
    units.map(({ row }) => row),
    language,
  );
  return appendDraftEntry(scope, draft, {
    ...entry,
    subject: `${unitLogMessages[language].subjects[type]}: ${group}`,
    event: { type },
  });
}

/** Calls `changeUnits` for one chunk of the units at a time, logs what it changed, and yields between the chunks. */
export async function appendUnitEntries(
  scope: CommandScope,
  unitIds: readonly string[],
  entry: UnitEntry,
  changeUnits: (units: UnitDraft[]) => Promise<void> | void,
): Promise<void> {
  const { signal, onProgress } = scope.progress;
  const chunks = splitIntoChunks(
    await getUnits(scope.transaction, scope.deploymentId, unitIds),
    MAX_UNITS_PER_ENTRY,
  );
  const yieldIfExpired = createBatchYield(chunks.length, signal);
  for (const [index, rows] of chunks.entries()) {
    await yieldIfExpired();
    const draft = new HistoryDraft();
    const units = await loadUnitRows(scope, draft, rows);
    await yieldIfExpired();
    await changeUnits(units);
    await yieldIfExpired();
    // A correction of a split-off unit can change only its parent.
    const subjectUnits = units.some(({ change }) => change) ? units : draft.listUnits();
    await appendUnitEntry(
      scope,
      draft,
      subjectUnits.filter(({ change }) => change),
      entry,
    );
    onProgress?.((index + 1) / chunks.length);
  }
  await yieldIfExpired();
}
