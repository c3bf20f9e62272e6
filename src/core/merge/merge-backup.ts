import { AppError } from '../../domain/errors/app-error';
import { listUnansweredPairs, type MergeAnswers, type MergeReview } from '../../domain/merge/merge-review';
import type { ProgressOptions } from '../../domain/progress';
import { runCommandTransaction } from '../commands/command-transaction';
import type { CoreContext } from '../context';
import { listWritableDeployments } from '../deployments/list-writable-deployments';
import { linkDuplicateEntities } from './link-duplicate-entities';
import { mergeBranches, type MergeResult } from './merge-branches';
import { listPendingEntries, readBranches, type FileBranch } from './read-branches';

const EMPTY_RESULT: MergeResult = { entries: [], addedUnits: [], conflicts: [] };

/** Thrown to roll back the transaction and still return `review`. */
class Rollback extends Error {
  readonly review: MergeReview;

  constructor(review: MergeReview) {
    super('Merge transaction rolled back');
    this.review = review;
  }
}

/** Merges in one transaction, which commits only if `shouldCommit` accepts the result. */
function runMerge(
  context: CoreContext,
  branch: FileBranch,
  answers: MergeAnswers,
  { shouldCommit, ...progress }: ProgressOptions & { shouldCommit: (review: MergeReview) => boolean },
): Promise<MergeReview> {
  const { deploymentId, alteredSeqs } = branch;
  return runCommandTransaction(context, {}, async ({ openScope }) => {
    const { scope } = await openScope(deploymentId);
    const branches = await readBranches(scope, branch);
    const pairs = await linkDuplicateEntities(scope, branches, answers);
    const result =
      listUnansweredPairs(pairs).length > 0
        ? EMPTY_RESULT
        : await mergeBranches(scope, branches, pairs, progress);
    const review = { ...result, deploymentId, answers, pairs, alteredSeqs, isWritable: true };
    if (!shouldCommit(review)) throw new Rollback(review);
    return review;
  }).catch((error: unknown) => {
    if (error instanceof Rollback) return error.review;
    throw error;
  });
}

/** Runs the merge and rolls it back, so the review shows exactly what `applyMerge` does. */
export async function previewMerge(
  context: CoreContext,
  branch: FileBranch,
  answers: MergeAnswers = {},
  progress: ProgressOptions = {},
): Promise<MergeReview> {
  const { deploymentId, alteredSeqs } = branch;
  if ((await listWritableDeployments(context.database)).some(({ id }) => id === deploymentId))
    return runMerge(context, branch, answers, { ...progress, shouldCommit: () => false });
  const entries = listPendingEntries(
    await readBranches({ transaction: context.database, deploymentId }, branch),
  );
  return { ...EMPTY_RESULT, deploymentId, answers, pairs: [], entries, alteredSeqs, isWritable: false };
}

/**
 * Merges all or nothing. Stations can write after the review; if that causes a pair or a conflict which `review` does not
 * show, it rejects with `restore_preview_outdated`.
 */
export async function applyMerge(
  context: CoreContext,
  branch: FileBranch,
  review: MergeReview,
  progress: ProgressOptions = {},
): Promise<MergeReview> {
  const listKeys = ({ pairs, conflicts }: MergeReview): string[] =>
    [...pairs, ...conflicts].map(({ key }) => key);
  const reviewedKeys = new Set(listKeys(review));
  const isReviewed = (result: MergeReview): boolean =>
    listUnansweredPairs(result.pairs).length === 0 && listKeys(result).every((key) => reviewedKeys.has(key));
  const result = await runMerge(context, branch, review.answers, { ...progress, shouldCommit: isReviewed });
  if (isReviewed(result)) return result;
  throw new AppError(
    'restore_preview_outdated',
    `The log changed after the review: deploymentId=${branch.deploymentId}`,
  );
}
