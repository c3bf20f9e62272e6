import { expect, test } from 'vitest';
import { formatTime } from '../time/format-time';
import { suggestActualTimes } from './suggest-actual-times';

test('keeps the intervals of one wrong clock, and not the jump to another', () => {
  const entries = ['2026-03-14T12:00', '2026-03-14T12:20', '2025-04-14T12:30', '2025-04-14T12:35'].map(
    (time) => ({
      time: `${time}:00+01:00`,
      suggestedTime: '2025-03-14T13:00:00+01:00',
    }),
  );
  expect(suggestActualTimes(entries).map(formatTime)).toEqual(['12:35', '12:55', '12:55', '13:00']);
});
