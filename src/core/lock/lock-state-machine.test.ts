import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { PIN, setUpTestLock } from '../../../test/support/test-lock';
import { readDraft, saveDraft } from '../drafts/drafts';
import { getSettings, updateSettings } from '../settings/settings';

const DRAFT_KEY = { deploymentId: '', key: 'form' };

beforeEach(() => vi.useFakeTimers({ toFake: ['performance', 'setTimeout', 'clearTimeout'] }));
afterEach(() => vi.useRealTimers());

test('locks after idle_min without user activity, and leaves no timer @req:idle-lock', async () => {
  const { lock, context, clock } = await setUpTestLock();
  await updateSettings(context, { idle_min: 2 });
  await context.waitUntilIdle();
  vi.advanceTimersByTime(119_000);
  lock.recordUserActivity();
  clock.advanceMinutes(-60);
  vi.advanceTimersByTime(119_000);
  expect(lock.getState().status).toBe('unlocked');
  vi.advanceTimersByTime(1000);
  expect(lock.getState().status).toBe('locked');

  await lock.unlockWithPin(PIN);
  await lock.lock();
  expect(vi.getTimerCount()).toBe(0);
  await expect(getSettings(context.database)).rejects.toMatchObject({ code: 'app_locked' });
});

test.each([
  { seconds: 30, expectedStatus: 'unlocked' },
  { seconds: 31, expectedStatus: 'locked' },
  { seconds: -3600, expectedStatus: 'locked' },
])(
  'is $expectedStatus after $seconds s in the background with paused timers @req:idle-lock',
  async ({ seconds, expectedStatus }) => {
    const { lock, clock, setVisibility } = await setUpTestLock();
    setVisibility('background');
    clock.advanceMinutes(seconds / 60);
    setVisibility('foreground');
    expect(lock.getState().status).toBe(expectedStatus);
  },
);

test('kiosk mode keeps the database open after the idle timeout, but not in the background', async () => {
  const { lock, context, setVisibility } = await setUpTestLock();
  lock.setKioskEnabled(true);
  vi.advanceTimersByTime(3_600_000);
  lock.recordUserActivity();
  expect(lock.getState()).toEqual({ status: 'kiosk', context });
  await expect(lock.unlockWithPin('000000')).rejects.toMatchObject({ code: 'pin_incorrect' });
  await lock.unlockWithPin(PIN);
  await context.waitUntilIdle();
  expect(lock.getState().context).toBe(context);
  expect((await getSettings(context.database)).idle_min).toBe(5);

  vi.advanceTimersByTime(300_000);
  expect(lock.getState().status).toBe('kiosk');
  setVisibility('background');
  vi.advanceTimersByTime(30_001);
  expect(lock.getState().status).toBe('locked');
});

test('disabling kiosk mode in the kiosk state locks', async () => {
  const { lock } = await setUpTestLock();
  lock.setKioskEnabled(true);
  vi.advanceTimersByTime(300_000);
  lock.setKioskEnabled(false);
  expect(lock.getState().status).toBe('locked');
});

test('a draft that a listener saves on lock is written', async () => {
  const { lock, context } = await setUpTestLock();
  const unsubscribe = lock.subscribe(() => void saveDraft(context, DRAFT_KEY, { text: 'Half a sentence' }));
  await lock.lock();
  unsubscribe();
  await lock.unlockWithPin(PIN);
  expect(lock.getState().context).not.toBe(context);
  expect(await readDraft(lock.getState().context.database, DRAFT_KEY)).toEqual({ text: 'Half a sentence' });
});

test('lock and unlock take effect at once while tracked work runs on the only connection', async () => {
  const { ports, lock, context } = await setUpTestLock();
  const openConnection = vi.spyOn(ports.sqlDriver, 'openConnection');
  let resumeWork;
  const work = context.trackWork(async () => {
    await new Promise((resolve) => (resumeWork = resolve));
    await saveDraft(context, DRAFT_KEY, 'result');
  });

  const firstLock = lock.lock();
  expect(lock.getState()).toEqual({ status: 'locked' });
  await lock.unlockWithPin(PIN);
  expect(lock.getState().context).toBe(context);
  expect(openConnection).not.toHaveBeenCalled();

  resumeWork();
  await Promise.all([work, firstLock]);
  expect(await readDraft(context.database, DRAFT_KEY)).toBe('result');
  await lock.lock();
  await expect(readDraft(context.database, DRAFT_KEY)).rejects.toMatchObject({ code: 'app_locked' });
});
