import { expect, test, vi } from 'vitest';
import { createSourceDevice } from '../../../test/support/backup-devices';
import { createBackupBytes, dumpTables, PASSWORD, toPickedFile } from '../../../test/support/test-backups';
import { PIN, setUpTestLock } from '../../../test/support/test-lock';
import { createRestoreController } from './restore-controller';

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
