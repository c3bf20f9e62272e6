import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { createSourceDevice, createTargetDevice } from '../../../test/support/backup-devices';
import { addLogEntry, archiveDeployment } from '../../../test/support/commands';
import {
  createBackupBytes,
  listEntries,
  previewBytes,
  restoreBytes,
} from '../../../test/support/test-backups';
import { START_TIME } from '../../../test/support/test-context';
import { formatError } from '../../i18n/errors/format-error';
import { COMMANDS } from '../commands/command-registry';
import { createCommandExecutor } from '../commands/execute-command';
import { writeDeploymentState } from '../deployments/deployment-state';
import { verifyChain } from '../hash-chain/verify-chain';
import { applyMerge, previewMerge } from '../merge/merge-backup';
import { createProfile } from '../profiles/profile-commands';

function listCommandNames(scope) {
  return Object.keys(COMMANDS).filter((name) => COMMANDS[name].scope === scope);
}

async function expectLogUnchangedBy({ context, deploymentId }, attemptWrites) {
  await archiveDeployment(context, deploymentId);
  const expectedEntries = await listEntries(context, deploymentId);
  await attemptWrites(createCommandExecutor(context, deploymentId));
  expect(await listEntries(context, deploymentId)).toEqual(expectedEntries);
  expect((await verifyChain(context, deploymentId)).chainBreak).toBeNull();
}

test('only commands, merge, restore and anonymisation write to a log @req:sealed-archive', () => {
  const directories = readdirSync('src', { recursive: true })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .filter((fileName) =>
      /\b(runCommandTransaction|runLogRewrite)\(/.test(readFileSync(path.join('src', fileName), 'utf8')),
    )
    .map((fileName) => path.basename(path.dirname(fileName)));
  expect(new Set(directories)).toEqual(new Set(['anonymisation', 'backup', 'commands', 'merge']));
});

test('every command of a deployment fails with "Deployment sealed" @req:sealed-archive', async () => {
  await expectLogUnchangedBy(await createSourceDevice(), async (executeCommand) => {
    for (const name of listCommandNames('deployment')) {
      const outcome = await executeCommand(name, {}).catch((error) => formatError(error, 'en'));
      expect.soft(outcome, name).toBe('Deployment sealed');
    }
  });
});

test('no command of the device changes an archive @req:sealed-archive', async () => {
  const device = await createSourceDevice();
  const { context, deploymentId } = device;
  const nextWriter = await createProfile(context, { name: 'Next Writer' });
  const casesByName = {
    createDeployment: [{ name: 'Storm' }, 'accepted'],
    createSuccessorDeployment: [{ name: 'Flood 2', predecessor_id: deploymentId }, 'accepted'],
    updateWriter: [{ writer_id: nextWriter.id, name: 'Next Author' }, 'accepted'],
    handOverShift: [{ writer_id: nextWriter.id }, 'accepted'],
    markTransferred: [{ deployment_id: deploymentId }, 'deployment_sealed'],
    resumeDeployment: [{ deployment_id: deploymentId }, 'deployment_sealed'],
  };
  expect(Object.keys(casesByName).sort()).toEqual(listCommandNames('device').sort());
  await expectLogUnchangedBy(device, async (executeCommand) => {
    for (const [name, [input, expectedOutcome]] of Object.entries(casesByName)) {
      // `resumeDeployment` does nothing unless the deployment is transferred.
      const transferred_at = name === 'resumeDeployment' ? START_TIME : null;
      await context.runTransaction([], (transaction) =>
        writeDeploymentState(transaction, deploymentId, { transferred_at }),
      );
      const outcome = await executeCommand(name, input).then(
        () => 'accepted',
        ({ code }) => code,
      );
      expect.soft(outcome, name).toBe(expectedOutcome);
    }
  });
});

test('a merge into an archive is refused @req:sealed-archive', async () => {
  const device = await createSourceDevice();
  const { context, deploymentId } = device;
  const spare = await createTargetDevice(device);
  await restoreBytes(spare.context, await createBackupBytes(context));
  await addLogEntry(spare.context, deploymentId, { text: 'Written on the second device' });
  await expectLogUnchangedBy(device, async () => {
    const [branch] = (await previewBytes(context, await createBackupBytes(spare.context))).branches;
    const review = await previewMerge(context, branch);
    expect(review).toMatchObject({ isWritable: false, entries: { length: 2 } });
    await expect(applyMerge(context, branch, review)).rejects.toMatchObject({ code: 'deployment_sealed' });
  });
});
