import { STATUS_FIELDS } from '../../domain/history/arrival-fact';
import type { HistoryDraft, UnitDraft } from '../../domain/history/history-draft';
import { joinTextParts } from '../../domain/join-text-parts';
import type { LogEvent } from '../../domain/log/log-entry';
import { createBatchYield } from '../../domain/progress';
import type { CommandScope } from '../commands/command-transaction';
import type { LogEntryDraft } from '../hash-chain/append-log-entry';
import { describeCorrections, describeUnitChange } from './describe-draft';
import { resolveValidDraft, type BlockerErrorOptions } from './resolve-draft';

const UNITS_PER_TIME_SLICE = 25;

export interface DraftEntry extends BlockerErrorOptions, Omit<LogEntryDraft, 'text' | 'event'> {
  event: Omit<LogEvent, 'changes'>;
  /** Precedes the lines of the units. */
  text?: string | null;
  /** The task that `subject` names. */
  subjectTaskId?: string;
  /** Ends the line of a unit. */
  getRemark?: (unit: UnitDraft) => string | null | undefined;
}

function hasStatusLine({ change }: UnitDraft): boolean {
  return (
    !!change?.facts?.some(({ supersedes_seq }) => supersedes_seq === undefined) ||
    !!change?.retracts ||
    STATUS_FIELDS.some((field) => !field.endsWith('_since') && field in (change?.field_values ?? {}))
  );
}

/** Logs `draft` as one entry, with its derived changes. Skips an empty draft. Throws if it violates an invariant. */
export async function appendDraftEntry(
  scope: CommandScope,
  draft: HistoryDraft,
  entry: DraftEntry,
): Promise<void> {
  const { event, text, subjectTaskId, getRemark, fieldPath, mapErrorCode, ...content } = entry;
  if (draft.changes.size === 0) return;
  const yieldIfExpired = createBatchYield(Math.ceil(draft.units.size / UNITS_PER_TIME_SLICE));
  await resolveValidDraft(scope, draft, { fieldPath, mapErrorCode });
  await yieldIfExpired();
  const unitLines = draft.listUnits().flatMap((unit) => {
    const remark = unit.change && getRemark?.(unit);
    return remark || hasStatusLine(unit)
      ? joinTextParts([describeUnitChange(unit, scope.language, subjectTaskId), remark])
      : [];
  });
  await scope.appendLogEntry({
    ...content,
    text: [text, ...unitLines, ...describeCorrections(draft, scope.language)].filter(Boolean).join('\n'),
    event: { ...event, changes: [...draft.changes.values()] },
  });
}
