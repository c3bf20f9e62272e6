import type { TIME_ERROR_STATUSES } from '../../domain/errors/time-errors';
import type { ErrorCatalog } from './error-catalog';

export const timeErrorMessages: ErrorCatalog<keyof typeof TIME_ERROR_STATUSES> = {
  en: {
    timestamp_invalid: 'Enter a time such as 1530 or 14.3. 15:30.',
    time_of_day_missing: 'Add the time of day, for example 14.3. 15:30.',
    time_of_day_invalid: 'This time does not exist. Hours go up to 23 (12 with am or pm), minutes up to 59.',
    time_is_duration: 'This looks like a duration. Enter a time of day, such as 0800.',
    date_invalid: 'This date does not exist. Check the day and the month.',
    date_order_ambiguous: 'The order of day and month is unclear. Write day.month., for example 14.3. 15:30.',
    time_repeated: ({ first, second }) =>
      `The clocks go back, so this time occurs twice. Enter ${first} for the first or ${second} for the second.`,
    day_ambiguous: 'Which day is meant? Choose one, or add the date.',
    time_too_early: ({ max_days }) =>
      `This is more than ${max_days} days before the start of the deployment. Check the date.`,
    time_skipped: 'The clocks go forward and skip this time.',
    period_ends_before_start: 'This period must end after the previous one, and in the future.',
  },
  'en-US': {
    timestamp_invalid: 'Enter a time such as 1530 or 3/14 1530.',
    time_of_day_missing: 'Add the time of day, for example 3/14 1530.',
  },
  de: {
    timestamp_invalid: 'Bitte eine Zeit wie 1530 oder 14.3. 15:30 eingeben.',
    time_of_day_missing: 'Bitte die Uhrzeit ergänzen, zum Beispiel 14.3. 15:30.',
    time_of_day_invalid: 'Diese Uhrzeit gibt es nicht. Stunden gehen bis 23, Minuten bis 59.',
    time_is_duration: 'Das sieht wie eine Dauer aus. Bitte eine Uhrzeit wie 0800 eingeben.',
    date_invalid: 'Dieses Datum gibt es nicht. Bitte Tag und Monat prüfen.',
    date_order_ambiguous:
      'Die Reihenfolge von Tag und Monat ist unklar. Bitte Tag.Monat. schreiben, zum Beispiel 14.3. 15:30.',
    time_repeated: ({ first, second }) =>
      `Wegen der Zeitumstellung gibt es diese Uhrzeit zweimal. Bitte ${first} für die erste oder ${second} für die zweite eingeben.`,
    day_ambiguous: 'Welcher Tag ist gemeint? Bitte auswählen oder das Datum ergänzen.',
    time_too_early: ({ max_days }) =>
      `Das liegt mehr als ${max_days} Tage vor dem Einsatzbeginn. Bitte das Datum prüfen.`,
    time_skipped: 'Diese Uhrzeit entfällt wegen der Zeitumstellung.',
    period_ends_before_start: 'Dieser Zeitraum muss nach dem vorherigen und in der Zukunft enden.',
  },
};
