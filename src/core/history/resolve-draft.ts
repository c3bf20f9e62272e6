import { AppError } from '../../domain/errors/app-error';
import { deriveDraftValues } from '../../domain/history/derive-draft-values';
import type { HistoryDraft } from '../../domain/history/history-draft';
import { listBlockers, omitRestoredViolations, type Blocker } from '../../domain/history/invariants';
import { reconcileDraft } from '../../domain/history/reconcile-draft';
import { createFieldError } from '../../domain/input/parse-input';
import type { CommandScope } from '../commands/command-transaction';
import { loadAffectedEntities } from './load-draft';
import { findLastChangeSeq, readEntityChanges } from './read-entity-changes';

/** Adds the derived changes to `draft`, and returns the invariant violations that block it. */
export async function resolveDraft(scope: CommandScope, draft: HistoryDraft): Promise<Blocker[]> {
  await loadAffectedEntities(scope, draft);
  reconcileDraft(draft);
  deriveDraftValues(draft, scope.now);
  const blockers = listBlockers(draft, scope.now);
  const revert = [...draft.changes.values()]
    .flatMap(({ retracts = [] }) => retracts)
    .find(({ attribute }) => !attribute);
  if (blockers.length === 0 || !revert) return blockers;
  const changesByTaskId = await readEntityChanges(scope.transaction, scope.deploymentId, [
    ...draft.storedTasks.keys(),
  ]);
  return omitRestoredViolations(draft, blockers, revert.seq, changesByTaskId);
}

/** The entry that made the statement `source`. */
export async function getBlockingSeq(
  { transaction, deploymentId }: CommandScope,
  source: Blocker['source'],
): Promise<number> {
  return typeof source === 'number'
    ? source
    : findLastChangeSeq(transaction, deploymentId, source.taskId, [source.field]);
}

export interface BlockerErrorOptions {
  /** The input path that a blocker is reported for. Without it, the error is not a field error. */
  fieldPath?: string | null;
  /** Maps the error code of a blocker. */
  mapErrorCode?: (code: Blocker['code']) => Blocker['code'];
}

/** `resolveDraft` that throws the first blocker, with the blocking entry as the parameter `seq`. */
export async function resolveValidDraft(
  scope: CommandScope,
  draft: HistoryDraft,
  { fieldPath, mapErrorCode }: BlockerErrorOptions,
): Promise<void> {
  const [blocker] = await resolveDraft(scope, draft);
  if (!blocker) return;
  const { unit, time, source } = blocker;
  const code = mapErrorCode?.(blocker.code) ?? blocker.code;
  const seq = await getBlockingSeq(scope, source);
  const parameters = { seq, time, unit_id: unit.row.id, unit_number: unit.row.unit_number };
  if (fieldPath) throw createFieldError(fieldPath, code, parameters);
  throw new AppError(
    code,
    `Entry seq=${seq} blocks the change of unit_number=${parameters.unit_number}: ${blocker.code}`,
    { parameters },
  );
}
