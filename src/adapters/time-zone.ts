import { getCalendars } from 'expo-localization';

/** Hermes keeps the time zone of its start. Compares its local time with that of the system's zone. */
export function isTimeZoneOutdated(): boolean {
  const timeZone = getCalendars()[0]?.timeZone;
  if (!timeZone) return false;
  const now = new Date();
  try {
    const format = new Intl.DateTimeFormat('en-GB', { timeZone, hour: 'numeric', minute: 'numeric' });
    const [hours, minutes] = (format.format(now).match(/\d+/g) ?? []).map(Number);
    // The system's 12-hour setting can override the locale's hour cycle.
    return hours !== undefined && (hours % 12 !== now.getHours() % 12 || minutes !== now.getMinutes());
  } catch {
    // `timeZone` is unknown to `Intl`.
    return false;
  }
}
