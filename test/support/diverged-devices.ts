import { mergeExtraEntries } from '../../src/core/merge/merge-entries';
import { createSourceDevice, createTargetDevice } from './backup-devices';
import { addLogEntry } from './commands';
import { createBackupBytes, previewBytes, restoreBytes } from './test-backups';
import { bindUnitScenario } from './unit-scenario';

/** The spare device continues from a backup that lacks whatever the first device writes after `prepareDevice`. */
export async function setUpSpareDevice(prepareDevice) {
  const first = bindUnitScenario(await createSourceDevice());
  const unitIds = (await first.listUnits()).units.map(({ id }) => id);
  await prepareDevice?.(first);
  const spare = bindUnitScenario(await createTargetDevice(first));
  await restoreBytes(spare.context, await createBackupBytes(first.context));
  await addLogEntry(spare.context, first.deploymentId, { text: 'Spare phone in use' });
  return { first, spare, unitIds, deploymentId: first.deploymentId };
}

async function previewExtraEntries(source, target) {
  const { backup, plans } = await previewBytes(target.context, await createBackupBytes(source.context));
  return { backup, extraEntries: plans[0].divergence.extraEntries };
}

/** `isSelected` receives each extra entry and its index. */
export async function mergeEntries(source, target, isSelected = () => true) {
  const { backup, extraEntries } = await previewExtraEntries(source, target);
  const seqs = new Set(extraEntries.filter(isSelected).map(({ seq }) => seq));
  const mergedCount = await mergeExtraEntries(target.context, backup, {
    deploymentId: target.deploymentId,
    seqs,
  });
  return { mergeActions: extraEntries.map(({ mergeAction }) => mergeAction), mergedCount };
}

/** Merges everything, and returns the subjects of the entries that a second preview marks as conflicts. */
export async function mergeAndListConflicts(source, target) {
  await mergeEntries(source, target);
  const { extraEntries } = await previewExtraEntries(source, target);
  return extraEntries.filter(({ mergeAction }) => mergeAction === 'conflict').map(({ subject }) => subject);
}
