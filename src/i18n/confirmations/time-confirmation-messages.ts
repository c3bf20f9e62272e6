import type { ErrorParameters } from '../../domain/errors/app-error';
import type { Language } from '../../domain/language';
import { formatDateTime, formatDuration } from '../../domain/time/format-time';
import type { TIME_CONFIRMATIONS } from '../../domain/time/time-confirmations';
import { DAY_MS, getDurationMs } from '../../domain/time/timestamp';
import { timeMessages } from '../time-messages';
import type { ConfirmationCatalog } from './confirmation-catalog';

function describeGap(parameters: ErrorParameters, language: Language): string {
  const { beforeStart, dayCount } = timeMessages[language];
  const time = String(parameters.time);
  const startedAt = String(parameters.started_at);
  const gapMs = getDurationMs(time, startedAt);
  return beforeStart(
    formatDateTime(time, language),
    gapMs < 2 * DAY_MS ? formatDuration(gapMs) : dayCount(Math.floor(gapMs / DAY_MS)),
    formatDateTime(startedAt, language),
  );
}

export const timeConfirmationMessages: ConfirmationCatalog<keyof typeof TIME_CONFIRMATIONS> = {
  en: {
    time_before_start: (parameters, language) => ({
      title: 'Did the deployment start earlier?',
      message: describeGap(parameters, language),
      answerLabels: { move_start: 'Save and move the start', keep_start: 'Save and keep the start' },
    }),
    time_long_before_start: (parameters, language) => ({
      title: 'Is the date right?',
      message: describeGap(parameters, language),
      answerLabels: { edit_time: 'No, change the date', move_start: 'Yes, move the start' },
    }),
    station_time_before_start: (parameters, language) => ({
      title: 'Is the time right?',
      message: describeGap(parameters, language),
      answerLabels: { confirmed: 'The time is right' },
    }),
    time_long_past: ({ time, day_count }, language) => ({
      title: 'Is the date right?',
      message: `${formatDateTime(String(time), language)} was ${day_count} days ago.`,
      answerLabels: { confirmed: 'The date is right' },
    }),
  },
  de: {
    time_before_start: (parameters, language) => ({
      title: 'Begann der Einsatz früher?',
      message: describeGap(parameters, language),
      answerLabels: { move_start: 'Speichern, Beginn vorverlegen', keep_start: 'Speichern, Beginn belassen' },
    }),
    time_long_before_start: (parameters, language) => ({
      title: 'Stimmt das Datum?',
      message: describeGap(parameters, language),
      answerLabels: { edit_time: 'Nein, Datum ändern', move_start: 'Ja, Beginn vorverlegen' },
    }),
    station_time_before_start: (parameters, language) => ({
      title: 'Stimmt die Zeit?',
      message: describeGap(parameters, language),
      answerLabels: { confirmed: 'Die Zeit stimmt' },
    }),
    time_long_past: ({ time, day_count }, language) => ({
      title: 'Stimmt das Datum?',
      message: `${formatDateTime(String(time), language)} war vor ${day_count} Tagen.`,
      answerLabels: { confirmed: 'Das Datum stimmt' },
    }),
  },
};
