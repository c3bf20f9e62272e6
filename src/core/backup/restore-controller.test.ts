import { expect, test, vi } from 'vitest';
import { createSourceDevice } from '../../../test/support/backup-devices';
import { addLogEntry, createDeployment } from '../../../test/support/commands';
import { bindCheckIn } from '../../../test/support/core-access';
import { createBackupBytes, dumpTables, PASSWORD, toPickedFile } from '../../../test/support/test-backups';
import { PIN, setUpTestLock } from '../../../test/support/test-lock';
import { getSelectedDeployment } from '../deployments/deployment-queries';
import { createProfile } from '../profiles/profile-commands';
import { createRestoreController } from './restore-controller';
import { selectRestoredDeployment } from './select-restored-deployment';

async function setUpController() {
  const source = await createSourceDevice();
  const device = await setUpTestLock();
  const file = {
    ...toPickedFile(await createBackupBytes(source.context)),
    release: vi.fn(async () => undefined),
  };
  const pickFile = vi.spyOn(device.ports.filePicker, 'pickFile').mockResolvedValue(file);
  const restore = createRestoreController(device.ports, device.lock);
  await device.lock.lock();
  await device.lock.unlockWithPin(PIN);
  return { ...device, source, file, pickFile, restore, getContext: () => device.lock.getState().context };
}

test('a pending restore survives a lock at each step, and a double tap applies it once', async () => {
  const { lock, source, file, pickFile, restore, getContext } = await setUpController();
  pickFile.mockImplementation(() => lock.lock().then(() => file));
  await restore.pickFile();
  await lock.unlockWithPin(PIN);
  await Promise.all([restore.submitPassword(getContext(), PASSWORD), lock.lock()]);
  await lock.unlockWithPin(PIN);
  await Promise.all([restore.applyRestore(getContext()), restore.applyRestore(getContext()), lock.lock()]);
  await lock.unlockWithPin(PIN);

  expect(restore.getState()).toMatchObject({ isRestored: true, error: null, operation: null });
  expect(await dumpTables(getContext())).toEqual(await dumpTables(source.context));
});

test('another database does not inherit an opened file', async () => {
  const { lock, file, restore, getContext } = await setUpController();
  await restore.pickFile();
  await restore.submitPassword(getContext(), PASSWORD);
  await lock.lock();
  await lock.createNewDatabase('999999');
  expect(restore.getState()).toMatchObject({ file: null, preview: null });
  expect(file.release).toHaveBeenCalledOnce();
});

test('an unreadable file is refused and released when it is picked', async () => {
  const { file, restore } = await setUpController();
  file.readBytes = () => Promise.reject(new Error('ENOENT'));
  await restore.pickFile();
  expect(restore.getState()).toMatchObject({ file: null, error: { code: 'backup_unreadable' } });
  expect(file.release).toHaveBeenCalledOnce();
});

test('an outdated review is shown again, a double tap merges once, and the merged deployment is selected', async () => {
  const { source, pickFile, restore, getContext } = await setUpController();
  const [context, { deploymentId }] = [getContext(), source];
  const openFile = () => restore.pickFile().then(() => restore.submitPassword(context, PASSWORD));
  await createProfile(context, { name: 'Kim Spare' });
  await openFile();
  await restore.applyRestore(context);
  await addLogEntry(context, deploymentId, { text: 'Spare phone in use' });
  await createDeployment(context, { name: 'Exercise' });
  const unit = await source.checkInTestUnit({ plate: 'AW-7' });
  pickFile.mockResolvedValue(toPickedFile(await createBackupBytes(source.context)));
  await openFile();
  await restore.reviewMerge(context, deploymentId);
  const { org_name: org, leaders, subleaders, crew } = unit;
  await bindCheckIn(context, deploymentId, { org, leaders, subleaders, crew })({ plate: 'AW-7' });

  await restore.applyMerge(context);
  expect(restore.getState()).toMatchObject({
    error: { code: 'restore_preview_outdated' },
    review: { pairs: { length: 1 } },
  });
  await Promise.all([restore.applyMerge(context), restore.applyMerge(context)]);
  expect(restore.getState()).toMatchObject({
    error: null,
    review: null,
    isRestored: true,
    mergeResults: { [deploymentId]: { entries: { length: 1 } } },
  });
  await selectRestoredDeployment(context, restore.getState().preview.plans);
  expect((await getSelectedDeployment(context.database)).id).toBe(deploymentId);
});
