import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toTimestamp } from '../time/timestamp';
import { listTimeTicks, listValueTicks } from './chart-axes';
import { toEpochMinutes } from './epoch-minutes';
import { buildStatusChart } from './status-chart';

const START_TIME = '2025-03-14T22:10:00+01:00';
const SIZE = { width: 336, height: 200, fontSize: 14 };

function createStep(offsetMin, [resting, deployed, not_operational]) {
  const epochMinute = toEpochMinutes(START_TIME) + offsetMin;
  return { epochMinute, time: toTimestamp(epochMinute * 60_000), resting, deployed, not_operational };
}

function listPoints({ pathData }) {
  return [...pathData.matchAll(/[ML]([^,]+),([^A-Zv]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

test.each([
  [1, [0, 1]],
  [9, [0, 2, 4, 6, 8, 10]],
  [385, [0, 100, 200, 300, 400]],
])('the value axis up to %d has round ticks', (maxValue, expectedTicks) => {
  expect(listValueTicks(maxValue)).toEqual(expectedTicks);
});

test('the time axis has round local times, and the date where it changes', () => {
  const listLabels = (end, minIntervalMin) =>
    listTimeTicks('2025-03-14T17:10:00+05:30', end, minIntervalMin, 'de').map(({ lines }) => lines.join(' '));

  expect(listLabels('2025-03-15T07:00:00+05:30', 300)).toEqual([
    '18:00 14.03.2025',
    '00:00 15.03.2025',
    '06:00',
  ]);
  expect(listLabels('2025-03-16T07:00:00+05:30', 800)).toEqual(['15.03.2025', '16.03.2025']);
});

test('a peak of one minute among 20,000 steps stays visible in a path of bounded size', () => {
  const steps = Array.from({ length: 20_000 }, (_, index) =>
    createStep(index, [index === 7777 ? 100 : index % 9, 0, 0]),
  );

  const points = listPoints(buildStatusChart(steps, SIZE, 'en').paths.at(-1));

  expect(Math.min(...points.map(({ y }) => y))).toBe(SIZE.fontSize / 2);
  expect(points.length).toBeLessThan(5 * SIZE.width);
});

test('every point and label lies within the chart', () => {
  const counts = fc.tuple(fc.integer({ min: 1, max: 9000 }), fc.nat(9000), fc.nat(50));
  const offsets = fc.uniqueArray(fc.tuple(fc.nat(100_000), counts), {
    minLength: 3,
    selector: ([offset]) => offset,
  });
  const property = fc.property(offsets, (items) => {
    const steps = items.sort(([first], [second]) => first - second).map((item) => createStep(...item));
    const { paths, labels } = buildStatusChart(steps, SIZE, 'de');
    const isInside = ({ x, y }) => x >= 0 && x <= SIZE.width && y >= 0 && y <= SIZE.height;
    expect([...paths.flatMap(listPoints), ...labels].filter((point) => !isInside(point))).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
