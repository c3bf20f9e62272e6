import { Linking, Platform } from 'react-native';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createNotificationScheduler } from '../../src/adapters/notification-scheduler';
import { system } from './fakes/expo-notifications';

vi.mock('react-native', () => ({ Platform: {}, Linking: {} }));
vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-DE' }] }));
vi.mock('expo-notifications', () => import('./fakes/expo-notifications'));

const createNotification = (id, triggerAt) => ({ id, title: 'Report due', body: 'Open the app', triggerAt });

describe.each(['android', 'ios'])('on %s', (platform) => {
  let scheduler;

  beforeEach(() => {
    Platform.OS = platform;
    Linking.openSettings = vi.fn();
    system.reset();
    scheduler = createNotificationScheduler();
  });

  test('obtains both permissions', async () => {
    await scheduler.requestPermission();
    expect(await scheduler.getPermission()).toEqual({ isGranted: true, isExact: platform === 'ios' });
    await scheduler.requestExactAlarms();
    expect(await scheduler.getPermission()).toEqual({ isGranted: true, isExact: true });
  });

  test('opens the settings once the system no longer prompts', async () => {
    system.isDenied = true;
    await scheduler.requestPermission();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('schedules an audible alarm that also shows in the foreground @req:notifications', async () => {
    await scheduler.scheduleNotification(createNotification('report', new Date(Date.now() + 3_600_000)));
    const { content, trigger } = system.requestsById.get('report');
    expect(content).toEqual({ title: 'Report due', body: 'Open the app', sound: true });
    expect(trigger.delivery).toBe('alarmClock');
    expect(system.channelsById.get(trigger.channelId)?.name).toBe(
      platform === 'android' ? 'Erinnerungen und Warnungen' : undefined,
    );
    expect(await system.handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
    expect(await scheduler.listScheduledIds()).toEqual(['report']);
    await scheduler.cancelNotification('report');
    expect(await scheduler.listScheduledIds()).toEqual([]);
  });

  test('shows a notification at once if it has no time or its time has just passed', async () => {
    await scheduler.scheduleNotification(createNotification('immediate', null));
    await scheduler.scheduleNotification(createNotification('late', new Date()));
    expect(system.shownRequests.map(({ identifier }) => identifier)).toEqual(['immediate', 'late']);
  });

  test('only a dismissal removes a notification that has been shown', async () => {
    await scheduler.scheduleNotification(createNotification('immediate', null));
    await scheduler.cancelNotification('immediate');
    expect(system.shownRequests).toHaveLength(1);
    await scheduler.dismissNotification('immediate');
    expect(system.shownRequests).toEqual([]);
  });
});
