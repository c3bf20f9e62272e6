import { requireConfirmation } from '../../domain/commands/confirmations';
import type { Unit } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import { correctAfterRetraction } from '../../domain/history/fact-corrections';
import { HistoryDraft, type UnitDraft } from '../../domain/history/history-draft';
import { revertSchema, type RevertSelection } from '../../domain/history/history-schemas';
import { retractChange } from '../../domain/history/retract-change';
import { joinTextParts } from '../../domain/join-text-parts';
import { createBatchYield } from '../../domain/progress';
import { findTransition } from '../../domain/units/unit-history';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { historyLogMessages } from '../../i18n/history-log-messages';
import type { CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { describeUnitEdit } from '../units/describe-unit-edit';
import { findNewDuplicate } from '../units/find-new-duplicate';
import { appendDraftEntry } from './append-draft-entry';
import { createForceQuestions } from './correct-facts';
import { loadUnits } from './load-draft';
import { findReportRedating } from './report-redating';
import { readRevertibleEntry, type RevertibleEntry } from './revertible-entry';

/** A check-in, split, join or voiding is reverted for all its entities, whichever of them was selected. */
function isAtomicEntry({ seq, event }: RevertibleEntry, units: readonly UnitDraft[]): boolean {
  if (units.some(({ history }) => history.facts.some((fact) => fact.seq === seq && fact.value.transfer)))
    return true;
  const entityTypes = event.changes.map(({ entity_type }) => entity_type);
  return units.length > 0 && entityTypes.includes('announced_unit');
}

async function buildRevertDraft(
  scope: CommandScope,
  entry: RevertibleEntry,
  { unit_ids, attribute }: RevertSelection,
): Promise<HistoryDraft> {
  const { seq, changesByEntityId, revertibleIds } = entry;
  const draft = new HistoryDraft();
  const isUnit = (id: string): boolean => changesByEntityId.get(id)?.[0]?.entity_type === 'unit';
  const isSelected = (id: string): boolean => unit_ids?.includes(id) ?? true;
  const selectedUnits = (await loadUnits(scope, draft, revertibleIds.filter(isUnit))).filter(({ row }) =>
    isSelected(row.id),
  );
  const isWholeEntry = isAtomicEntry(entry, selectedUnits);
  for (const id of revertibleIds.filter((entityId) => isWholeEntry || isSelected(entityId))) {
    const unit = draft.units.get(id);
    const fact = attribute && unit && findTransition(unit.history, { seq, attribute })?.fact;
    if (!attribute || isWholeEntry || fact?.attribute === 'arrival')
      retractChange(draft, changesByEntityId.get(id) ?? [], seq, scope.now);
    else if (fact) unit.retractFact(fact);
  }
  for (const unit of draft.listUnits().filter(({ change }) => change)) {
    const { shouldShift, shouldPropagate } = createForceQuestions(scope, unit);
    correctAfterRetraction(unit, shouldShift, shouldPropagate);
  }
  return draft;
}

function getRevertedRow({ row, change }: UnitDraft): Unit {
  return { ...row, ...change?.field_values } as Unit;
}

async function appendRevertEntry(
  scope: CommandScope,
  draft: HistoryDraft,
  entry: RevertibleEntry,
): Promise<void> {
  const { language } = scope;
  const messages = historyLogMessages[language];
  await appendDraftEntry(scope, draft, {
    subject: messages.reverted(entry.subject),
    text: messages.revertedEntry(entry.seq),
    event: { type: 'entry_reverted', reverts_seq: entry.seq },
    mapErrorCode: (code) => (code === 'time_after_task' ? 'task_closed' : 'revert_blocked'),
    getRemark(unit) {
      const { checked_in_at, checked_out_at } = unit.row;
      const revertedRow = {
        ...getRevertedRow(unit),
        checked_in_at,
        checked_out_at,
      };
      return joinTextParts(describeUnitEdit(unit.row, revertedRow, language));
    },
  });
}

/** Returns whether entry `seq` was an unreverted re-dating of a situation report. */
async function revertReportRedating(scope: CommandScope, seq: number): Promise<boolean> {
  const redating = await findReportRedating(scope.transaction, scope.deploymentId, seq);
  if (!redating || redating.revertedBySeqs.length > 0) return false;
  const messages = historyLogMessages[scope.language];
  await scope.appendLogEntry({
    subject: messages.reverted(redating.subject),
    text: messages.revertedEntry(seq),
    event: { type: 'entry_reverted', reverts_seq: seq, changes: [] },
  });
  return true;
}

/** Requires a confirmation if a restored unit, plate or callsign among `units` duplicates a present unit. */
async function confirmDuplicates(
  scope: CommandScope,
  units: readonly UnitDraft[],
  revertedIds: Set<string>,
): Promise<void> {
  for (const { row } of units) revertedIds.add(row.id);
  for (const unit of units) {
    const duplicateUnit = await findNewDuplicate(scope.transaction, unit.row, getRevertedRow(unit));
    if (duplicateUnit && !revertedIds.has(duplicateUnit.id))
      requireConfirmation(scope, 'revert_duplicate', { units: getUnitLabel(duplicateUnit) });
  }
}

/**
 * Makes the records read as if the entries had never been written, whatever their age and type. Later entries stay in
 * force. Throws `revert_blocked` with the `seq` of one that depends on a reverted entry.
 */
export const revertEntries = defineCommand({
  inputSchema: revertSchema,
  scope: 'deployment',
  accessLevel: 'terminal',
  async handleCommand(scope, { seqs, ...selection }) {
    const yieldIfExpired = createBatchYield(seqs.length, scope.progress.signal);
    const revertedIds = new Set<string>();
    let errorCode: 'entry_not_revertible' | 'entry_already_reverted' | null = 'entry_not_revertible';
    for (const seq of [...new Set(seqs)].sort((first, second) => second - first)) {
      const entry = await readRevertibleEntry(scope.transaction, scope.deploymentId, seq);
      if (!entry) {
        if (await revertReportRedating(scope, seq)) errorCode = null;
        continue;
      }
      await yieldIfExpired();
      const draft = await buildRevertDraft(scope, entry, selection);
      await yieldIfExpired();
      errorCode &&= draft.changes.size > 0 ? null : 'entry_already_reverted';
      await appendRevertEntry(scope, draft, entry);
      await yieldIfExpired();
      await confirmDuplicates(
        scope,
        draft.listUnits().filter(({ change }) => change),
        revertedIds,
      );
      await yieldIfExpired();
    }
    if (errorCode)
      throw new AppError(errorCode, `seqs=${seqs.join()} have no surviving change in the selection`);
  },
});
