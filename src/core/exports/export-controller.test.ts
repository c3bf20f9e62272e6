import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { PIN, setUpTestLock } from '../../../test/support/test-lock';
import { createExportController } from './export-controller';

async function setUpController() {
  const environment = await setUpTestLock();
  const sharedTexts = [];
  const shareSheet = { shareFile: async ({ uri }) => void sharedTexts.push(readFileSync(uri, 'utf8')) };
  return { ...environment, sharedTexts, controller: createExportController(shareSheet, environment.lock) };
}

function createJob(onCreateContent = () => undefined) {
  async function createContent() {
    onCreateContent();
    return { fileStem: 'file', chunks: ['content'] };
  }
  return { kind: 'logbook_json', deploymentIds: [], createContent };
}

test.each([
  ['a lock', ({ lock }) => void lock.lock()],
  ['an idle deadline that no timer has enforced', ({ clock }) => clock.advanceMinutes(6)],
])(
  'an export that %s interrupts is shared only after the unlock @req:share-sheet',
  async (_name, interruptExport) => {
    const environment = await setUpController();
    const { context, controller, lock, sharedTexts } = environment;
    const fileWrittenPromise = new Promise((resolve) => {
      controller.subscribe(() => controller.getState().status !== 'running' && resolve());
    });

    const exportPromise = controller.startExport(
      context,
      createJob(() => interruptExport(environment)),
    );
    await fileWrittenPromise;
    await expect.poll(() => lock.getState().status, { timeout: 60_000 }).toBe('locked');
    expect(sharedTexts).toEqual([]);

    await lock.unlockWithPin(PIN);
    await exportPromise;
    expect(sharedTexts).toEqual(['content']);
  },
);

test('a double tap exports once, a cancelled export is not shared, and a failure stays until dismissed', async () => {
  const { context, controller, sharedTexts } = await setUpController();

  await Promise.all([
    controller.startExport(context, createJob()),
    controller.startExport(context, createJob()),
  ]);
  await controller.startExport(context, createJob(controller.cancelExport));
  expect(sharedTexts).toEqual(['content']);
  expect(controller.getState()).toEqual({ status: 'idle' });

  await controller.startExport(context, {
    ...createJob(),
    createContent: () => Promise.reject(new Error('Failure')),
  });
  expect(controller.getState()).toMatchObject({ status: 'failed', error: { code: 'unexpected' } });
  controller.cancelExport();
  expect(controller.getState()).toEqual({ status: 'idle' });
});
