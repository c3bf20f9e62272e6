import { Linking, Platform } from 'react-native';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createNotificationScheduler } from '../../src/adapters/notification-scheduler';

const system = vi.hoisted(() => ({}));

vi.mock('react-native', () => ({ Platform: {}, Linking: {} }));
vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-DE' }] }));
vi.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: (handler) => (system.handler = handler),
  setNotificationChannelAsync: async (id, channel) => system.channelsById.set(id, channel),
  getPermissionsAsync: async () => ({ granted: system.isGranted, canAskAgain: !system.isDenied }),
  requestPermissionsAsync: async () =>
    (system.isGranted = Platform.OS === 'ios' || system.channelsById.size > 0),
  getExactAlarmPermissionsAsync: async () => ({ granted: system.isExact }),
  requestExactAlarmPermissionsAsync: async () => (system.isExact = true),
  getAllScheduledNotificationsAsync: async () => [...system.requestsById.values()],
  cancelScheduledNotificationAsync: async (id) => system.requestsById.delete(id),
  async scheduleNotificationAsync(request) {
    const { date } = request.trigger;
    if (!date) system.shownRequests.push(request);
    else if (Math.floor(date / 1000) * 1000 > Date.now())
      system.requestsById.set(request.identifier, request);
    else if (Platform.OS === 'ios') throw new Error('time interval must be greater than 0');
  },
}));

const createNotification = (id, triggerAt) => ({ id, title: 'Report due', body: 'Open the app', triggerAt });

describe.each(['android', 'ios'])('on %s', (platform) => {
  let scheduler;

  beforeEach(() => {
    Platform.OS = platform;
    Linking.openSettings = vi.fn();
    Object.assign(system, { isGranted: false, isDenied: false, isExact: platform === 'ios' });
    Object.assign(system, { channelsById: new Map(), requestsById: new Map(), shownRequests: [] });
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
});
