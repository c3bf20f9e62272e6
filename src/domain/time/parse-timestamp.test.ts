import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import timeCases from '../../../test/fixtures/time-cases.json';
import { describeTimeQuestion, formatRelativeTime } from '../../i18n/format-relative-time';
import { formatDateTime, formatDuration, formatTacticalTime, formatTime } from './format-time';
import { parseTimestamp } from './parse-timestamp';
import { DAY_MS, getDurationMs, MINUTE_MS, toTimestamp } from './timestamp';
import { createTimestampInput, resolveTimestampInput } from './timestamp-input';

const NOW = new Date('2025-03-14T16:00:00+01:00');

describe('parseTimestamp', () => {
  test.each(timeCases)('$input gives $expected', ({ input, expected }) => {
    if (/^\d/.test(expected)) expect(parseTimestamp(input, NOW)).toBe(expected);
    else expect(() => parseTimestamp(input, NOW)).toThrow(new RegExp(`^${expected}`, 'i'));
  });

  test.each([
    ' 15.30 Uhr ',
    '15,30',
    '15 30',
    '15h30',
    '1530h',
    '１５：３０',
    '3:30\u202fPM',
    '3.30 p.m.',
    '1430Z',
    '1530A',
    '141530J',
    '141530MRZ25',
    '141530 März 2025',
    '141530mar',
    '14.3 15:30',
    '14.3. 1530',
    '14.03.25 1530',
    '14. 3. 2025, 15:30',
    '14. März 2025 um 15:30 Uhr',
    '14 March 1530',
    '3/14/25 3:30 pm',
    '14/03/2025 15:30',
    'heute 15:30',
    '2025-03-14 15:30',
    '2025-03-14T14:30:00.000Z',
    '2025-03-14T09:30-05:00',
  ])('reads %j as 15:30 today', (text) => {
    expect(parseTimestamp(text, NOW)).toBe('2025-03-14T15:30:00+01:00');
  });

  test.each([
    ['', 'timestamp_invalid'],
    ['soon', 'timestamp_invalid'],
    ['15:3', 'timestamp_invalid'],
    ['14153', 'timestamp_invalid'],
    ['14.03.2025', 'time_of_day_missing'],
    ['14 March 2025', 'time_of_day_missing'],
    ['14.03. 2025', 'time_of_day_missing'],
    ['8h', 'time_is_duration'],
    ['2 hrs', 'time_is_duration'],
    ['in 2 Std.', 'time_is_duration'],
    ['2401', 'time_of_day_invalid'],
    ['13:30 pm', 'time_of_day_invalid'],
    ['321200', 'date_invalid'],
    ['14.13. 12:00', 'date_invalid'],
  ])('refuses %j with %s', (text, code) => {
    expect(() => parseTimestamp(text, NOW)).toThrow(expect.objectContaining({ code }));
  });

  test.each([
    ['0600', '2025-03-14T22:00:00+01:00', 'future', '2025-03-15T06:00:00+01:00'],
    ['600', '2025-03-29T22:00:00+01:00', 'future', '2025-03-30T06:00:00+02:00'],
    ['010600', '2025-12-31T22:00:00+01:00', 'future', '2026-01-01T06:00:00+01:00'],
    ['311200', '2025-03-14T16:00:00+01:00', 'past', '2025-01-31T12:00:00+01:00'],
    ['31.12. 23:50', '2026-01-01T00:10:00+01:00', 'past', '2025-12-31T23:50:00+01:00'],
    ['2400', '2025-03-14T00:10:00+01:00', 'past', '2025-03-14T00:00:00+01:00'],
    ['0230', '2024-10-27T02:45:00+02:00', 'past', '2024-10-27T02:30:00+02:00'],
    ['0230', '2025-03-30T01:00:00+01:00', 'past', '2025-03-29T02:30:00+01:00'],
  ])('resolves %s at %s toward the %s', (text, now, direction, expected) => {
    expect(parseTimestamp(text, new Date(now), direction)).toBe(expected);
  });

  test('a repeated hour names two spellings, and each is accepted', () => {
    const now = new Date('2024-10-27T04:00:00+01:00');
    const parameters = { first: '02:30 UTC+02:00', second: '02:30 UTC+01:00' };
    expect(() => parseTimestamp('0230', now)).toThrow(expect.objectContaining({ parameters }));
    expect(parseTimestamp(parameters.first, now)).toBe('2024-10-27T02:30:00+02:00');
    expect(parseTimestamp(parameters.second, now)).toBe('2024-10-27T02:30:00+01:00');
  });

  test('a time range is not read as a UTC offset', () => {
    expect(() => parseTimestamp('10:00-11:00', NOW)).toThrow(/no known format/);
  });

  test('reads back every format that the app displays', () => {
    const summerStartMs = Date.parse('2025-04-02T00:00:00Z');
    fc.assert(
      fc.property(fc.nat(200 * 1440), fc.nat(DAY_MS - 1), (minuteCount, ageMs) => {
        const expected = toTimestamp(summerStartMs + minuteCount * MINUTE_MS);
        const now = new Date(Date.parse(expected) + ageMs);
        for (const formatTimestamp of [formatTacticalTime, formatTime, formatDateTime])
          for (const language of ['de', 'en'])
            expect(parseTimestamp(formatTimestamp(expected, language), now)).toBe(expected);
      }),
      { seed: 1 },
    );
  });
});

describe('resolveTimestampInput', () => {
  const typedAt = '2025-03-14T16:00:10+01:00';

  test('an empty field leaves the time to the command', () => {
    expect(resolveTimestampInput(null)).toBeUndefined();
    expect(resolveTimestampInput({ text: ' ', typedAt, direction: 'past' })).toBeUndefined();
  });

  test('a clock skew of one minute does not resolve to yesterday', () => {
    expect(resolveTimestampInput({ text: '1601', typedAt, direction: 'past' })).toBe(
      '2025-03-14T16:01:00+01:00',
    );
  });

  test.each([
    ['2024-10-27T03:40:30+01:00', '03:40'],
    ['2024-10-25T03:40:00+02:00', '25.10.2024 03:40'],
    ['2024-10-27T02:30:00+02:00', '27.10.2024 02:30 UTC+02:00'],
  ])('a field prefilled with %s shows %s', (timestamp, expectedText) => {
    const input = createTimestampInput(timestamp, new Date('2024-10-27T04:00:00+01:00'), 'de');
    expect(input.text).toBe(expectedText);
    expect(resolveTimestampInput(input)).toBe(timestamp.replace(':30+', ':00+'));
  });

  test.each([
    ['gestern 22:00', '2025-03-14T23:59:00+01:00', 'past', '2025-03-13T22:00:00+01:00'],
    ['heute 06:00', '2025-03-15T00:01:00+01:00', 'future', '2025-03-15T06:00:00+01:00'],
    ['0000', '2025-03-14T23:59:00+01:00', 'past', '2025-03-15T00:00:00+01:00'],
  ])('the tolerance does not shift the day of %j typed at %s', (text, typedAt, direction, expected) => {
    expect(resolveTimestampInput({ text, typedAt, direction })).toBe(expected);
  });

  test.each([
    ['0848', '2025-03-14T08:44:00+01:00', 'past', ['Today 08:44', 'Yesterday 08:48']],
    ['0944', '2025-03-14T08:44:00+01:00', 'past', ['Today 08:44', 'Yesterday 09:44']],
    ['0010', '2025-03-14T23:50:00+01:00', 'past', ['Today 23:50', 'Today 00:10']],
    ['140848', '2025-03-14T08:44:00+01:00', 'past', ['Today 08:44', 'Friday, 2025-02-14 08:48']],
    ['14.3. 08:48', '2025-03-14T08:44:00+01:00', 'past', ['Today 08:44', 'Thursday, 2024-03-14 08:48']],
    ['0840', '2025-03-14T08:47:00+01:00', 'future', ['Today 08:40', 'Tomorrow 08:40']],
    ['0600', '2025-03-14T08:47:00+01:00', 'due', ['Today 06:00', 'Tomorrow 06:00']],
  ])('%j typed at %s in a %s field is ambiguous', (text, typedAt, direction, expectedLabels) => {
    const input = { text, typedAt, direction };
    const now = new Date(typedAt);
    expect(() => resolveTimestampInput(input)).toThrow(/day_ambiguous/);
    const { choices } = describeTimeQuestion(input, now, 'en');
    expect(choices.map(({ label }) => label)).toEqual(expectedLabels);
    for (const choice of choices)
      expect(formatRelativeTime(resolveTimestampInput(choice.input), now, 'en')).toContain(choice.label);
  });

  test.each([
    ['0840', 'due', '2025-03-14T08:40:00+01:00'],
    ['0100', 'due', '2025-03-15T01:00:00+01:00'],
    ['0948', 'past', '2025-03-13T09:48:00+01:00'],
    ['gestern 0850', 'past', '2025-03-13T08:50:00+01:00'],
  ])('%j typed at 08:47 in a %s field is unambiguous', (text, direction, expected) => {
    const input = { text, typedAt: '2025-03-14T08:47:00+01:00', direction };
    expect(resolveTimestampInput(input)).toBe(expected);
    expect(describeTimeQuestion(input, new Date(input.typedAt), 'en')).toBeNull();
  });

  test('a time in the first pass of a repeated hour is unambiguous', () => {
    const input = { text: '0220', typedAt: '2024-10-27T02:40:00+02:00', direction: 'past' };
    expect(resolveTimestampInput(input)).toBe('2024-10-27T02:20:00+02:00');
  });

  test('an unreadable text is an error of its field', () => {
    expect(() => resolveTimestampInput({ text: '2560', typedAt, direction: 'future' }, 'rest_until')).toThrow(
      expect.objectContaining({ fields: { rest_until: { code: 'time_of_day_invalid', parameters: {} } } }),
    );
  });
});

describe('time display', () => {
  test.each([
    ['2025-03-14T14:30:00Z', '141530MAR25'],
    ['2025-05-01T06:05:00Z', '010805MAY25'],
    ['2025-10-09T22:00:00Z', '100000OCT25'],
    ['2025-12-31T22:59:59Z', '312359DEC25'],
    ['2025-12-31T23:00:00Z', '010000JAN26'],
  ])('@req:tactical-clock %s reads %s in local time with an English month code', (instant, expected) => {
    expect(formatTacticalTime(toTimestamp(new Date(instant)))).toBe(expected);
  });

  test('a duration is not negative after the clock was set back', () => {
    expect(formatDuration(getDurationMs('2025-03-14T17:00:00+01:00', NOW))).toBe('0\u00a0min');
  });
});
