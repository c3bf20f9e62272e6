import { applyMerge, previewMerge } from '../../src/core/merge/merge-backup';
import { chooseAllFields } from '../../src/domain/identity/combine-records';
import { listUnansweredPairs } from '../../src/domain/merge/merge-review';
import { createSourceDevice, createTargetDevice } from './backup-devices';
import { addLogEntry } from './commands';
import { createBackupBytes, previewBytes, restoreBytes } from './test-backups';
import { bindUnitScenario } from './unit-scenario';

/** The spare device is restored from a backup that is created after `prepareDevice`, and then appends an entry. */
export async function setUpSpareDevice(prepareDevice) {
  const first = bindUnitScenario(await createSourceDevice());
  const unitIds = (await first.listUnits()).units.map(({ id }) => id);
  await prepareDevice?.(first);
  const spare = bindUnitScenario(await createTargetDevice(first));
  await restoreBytes(spare.context, await createBackupBytes(first.context));
  await addLogEntry(spare.context, first.deploymentId, { text: 'Spare phone in use' });
  return { first, spare, unitIds, deploymentId: first.deploymentId };
}

/** The first review, which can have unanswered pairs. */
export async function reviewMerge(source, target) {
  const [branch] = (await previewBytes(target.context, await createBackupBytes(source.context))).branches;
  return { branch, review: await previewMerge(target.context, branch) };
}

/** Answers every question with `choices`, which is null for "Another unit". Returns the merge's result. */
export async function mergeBranch(context, branch, choices = chooseAllFields('candidate'), answers = {}) {
  const review = await previewMerge(context, branch, answers);
  const newAnswers = listUnansweredPairs(review.pairs).map(({ key }) => [key, choices]);
  return newAnswers.length > 0
    ? mergeBranch(context, branch, choices, { ...answers, ...Object.fromEntries(newAnswers) })
    : applyMerge(context, branch, review);
}

export async function mergeEntries(source, target, choices) {
  const [branch] = (await previewBytes(target.context, await createBackupBytes(source.context))).branches;
  return mergeBranch(target.context, branch, choices);
}

export async function mergeAndListConflicts(source, target) {
  return (await mergeEntries(source, target)).conflicts.map(({ reason, title }) => `${reason} ${title}`);
}
