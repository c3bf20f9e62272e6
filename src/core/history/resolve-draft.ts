import { AppError } from '../../domain/errors/app-error';
import { deriveDraftValues } from '../../domain/history/derive-draft-values';
import type { HistoryDraft } from '../../domain/history/history-draft';
import { listBlockers, omitRestoredViolations, type Blocker } from '../../domain/history/invariants';
import { reconcileDraft } from '../../domain/history/reconcile-draft';
import { createFieldError } from '../../domain/input/parse-input';
import type { CommandScope } from '../commands/command-transaction';
import { loadAffectedEntities } from './load-draft';
import { findLastChangeSeq, readEntityChanges } from './read-entity-changes';

/** Completes `draft` with all that follows from its changes, and returns what forbids it. */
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

export interface RefusalOptions {
  /** The input that a refusal is reported for. Without it, the error is not one of a field. */
  fieldPath?: string | null;
  /** Replaces the code of a refusal. */
  mapErrorCode?: (code: Blocker['code']) => Blocker['code'];
}

/** `resolveDraft` that throws the first blocker, with the blocking entry as the parameter `seq`. */
export async function resolveValidDraft(
  scope: CommandScope,
  draft: HistoryDraft,
  { fieldPath, mapErrorCode }: RefusalOptions,
): Promise<void> {
  const [blocker] = await resolveDraft(scope, draft);
  if (!blocker) return;
  const { unit, time, source } = blocker;
  const code = mapErrorCode?.(blocker.code) ?? blocker.code;
  const seq =
    typeof source === 'number'
      ? source
      : await findLastChangeSeq(scope.transaction, scope.deploymentId, source.taskId, [source.field]);
  const parameters = { seq, time, unit_id: unit.row.id, unit_number: unit.row.unit_number };
  if (fieldPath) throw createFieldError(fieldPath, code, parameters);
  throw new AppError(
    code,
    `Entry seq=${seq} blocks the change of unit_number=${parameters.unit_number}: ${blocker.code}`,
    { parameters },
  );
}
