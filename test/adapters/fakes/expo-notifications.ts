import { Platform } from 'react-native';

// expo-notifications with each platform's rules for the permission prompt and for a date that has passed.

export const AndroidImportance = { HIGH: 'high' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const createInitialState = () => ({
  isGranted: false,
  isDenied: false,
  isExact: Platform.OS === 'ios',
  channelsById: new Map(),
  requestsById: new Map(),
  shownRequests: [],
});

export const system = { ...createInitialState(), reset: () => Object.assign(system, createInitialState()) };

export const setNotificationHandler = (handler) => (system.handler = handler);
export const setNotificationChannelAsync = async (id, channel) => system.channelsById.set(id, channel);
export const getPermissionsAsync = async () => ({ granted: system.isGranted, canAskAgain: !system.isDenied });
export const getExactAlarmPermissionsAsync = async () => ({ granted: system.isExact });
export const requestExactAlarmPermissionsAsync = async () => (system.isExact = true);
export const getAllScheduledNotificationsAsync = async () => [...system.requestsById.values()];
export const cancelScheduledNotificationAsync = async (id) => system.requestsById.delete(id);
export const dismissNotificationAsync = async (id) =>
  (system.shownRequests = system.shownRequests.filter(({ identifier }) => identifier !== id));

export async function requestPermissionsAsync() {
  system.isGranted = Platform.OS === 'ios' || system.channelsById.size > 0;
}

export async function scheduleNotificationAsync(request) {
  const { date } = request.trigger;
  if (!date) system.shownRequests.push(request);
  else if (Math.floor(date / 1000) * 1000 > Date.now()) system.requestsById.set(request.identifier, request);
  else if (Platform.OS === 'ios') throw new Error('time interval must be greater than 0');
}
