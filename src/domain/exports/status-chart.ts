import type { PresentStatus } from '../entities/unit';
import type { Language } from '../language';
import { listTimeTicks, listValueTicks } from './chart-axes';
import { getStepTotal, type TimelineStep } from './status-timeline';

/** From bottom to top. All are drawn in the text color, so they differ in grey and in every theme. */
export const CHART_SERIES: readonly { status: PresentStatus; opacity: number }[] = [
  { status: 'deployed', opacity: 0.55 },
  { status: 'resting', opacity: 0.18 },
  { status: 'not_operational', opacity: 1 },
];

// In multiples of the font size.
const CHARACTER_WIDTH = 0.56;
const LINE_HEIGHT = 1.25;
const MIN_TIME_TICK_DISTANCE = 5.6;

export interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

/** SVG elements in one color. A path's stroke is one unit wide. */
export interface ChartGeometry {
  paths: { pathData: string; fillOpacity: number; strokeOpacity: number }[];
  labels: { text: string; x: number; y: number; anchor: 'middle' | 'end' }[];
}

/** False if `steps` are constant or all 0. */
export function isChartable(steps: readonly TimelineStep[]): boolean {
  return steps.length > 2 && steps.some((step) => getStepTotal(step) > 0);
}

/** Retains the maximum and the last step of each x coordinate, so the peak is preserved and the size is bounded. */
function downsampleSteps(
  steps: readonly TimelineStep[],
  getX: (step: TimelineStep) => number,
): TimelineStep[] {
  const stepsByX = new Map<number, [peakStep: TimelineStep, last: TimelineStep]>();
  for (const step of steps) {
    const [peakStep = step] = stepsByX.get(getX(step)) ?? [];
    stepsByX.set(getX(step), [getStepTotal(step) > getStepTotal(peakStep) ? step : peakStep, step]);
  }
  return [...new Set([...stepsByX.values()].flat())];
}

/** A stacked step chart of `steps`, which must be chartable. */
export function buildStatusChart(
  steps: readonly TimelineStep[],
  { width, height, fontSize }: ChartSize,
  language: Language,
): ChartGeometry {
  const [first, last] = [steps[0], steps.at(-1)] as [TimelineStep, TimelineStep];
  const valueTicks = listValueTicks(steps.reduce((max, step) => Math.max(max, getStepTotal(step)), 0));
  const maxValue = Math.max(...valueTicks);
  const getTextWidth = (text: string): number => text.length * CHARACTER_WIDTH * fontSize;
  const left = Math.ceil(getTextWidth(`${maxValue} `));
  const [right, top, bottom] = [width - 1, fontSize / 2, height - 3 * fontSize];
  const minutesPerUnit = (last.epochMinute - first.epochMinute) / (right - left);
  const getX = ({ epochMinute }: { epochMinute: number }): number =>
    left + Math.round((epochMinute - first.epochMinute) / minutesPerUnit);
  const getY = (value: number): number =>
    Math.round(10 * (bottom - ((bottom - top) * value) / maxValue)) / 10;
  const visibleSteps = downsampleSteps(steps, getX);

  /** The upper edge of the first `seriesCount` series, from left to right. */
  function listEdgePoints(seriesCount: number): string[] {
    const series = CHART_SERIES.slice(0, seriesCount);
    return visibleSteps.flatMap((step, index) => {
      const y = getY(series.reduce((sum, { status }) => sum + step[status], 0));
      return [`${getX(step)},${y}`, `${getX(visibleSteps[index + 1] ?? step)},${y}`];
    });
  }

  const areas = CHART_SERIES.map(({ opacity }, index) => ({
    pathData: `M${[...listEdgePoints(index + 1), ...listEdgePoints(index).reverse()].join('L')}Z`,
    fillOpacity: opacity,
    strokeOpacity: 0,
  }));
  const timeTicks = listTimeTicks(
    first.time,
    last.time,
    MIN_TIME_TICK_DISTANCE * fontSize * minutesPerUnit,
    language,
  );
  const grid = valueTicks.map((value) => `M${left},${getY(value)}H${right}`).join('');
  const outline = `M${left},${bottom}L${listEdgePoints(CHART_SERIES.length).join('L')}Z`;
  const tickMarks = timeTicks.map((tick) => `M${getX(tick)},${bottom}v${fontSize / 3}`).join('');
  const valueLabels = valueTicks.map((value) => ({
    text: String(value),
    x: left - fontSize / 3,
    y: getY(value) + fontSize / 3,
    anchor: 'end' as const,
  }));
  const timeLabels = timeTicks.flatMap((tick) =>
    // A label that is moved inwards would overlap its neighbor, so one that does not fit is omitted.
    tick.lines.some((text) => getX(tick) + getTextWidth(text) / 2 > width)
      ? []
      : tick.lines.map((text, index) => ({
          text,
          x: Math.max(getX(tick), getTextWidth(text) / 2),
          y: bottom + (index + 1.1) * LINE_HEIGHT * fontSize,
          anchor: 'middle' as const,
        })),
  );
  return {
    paths: [
      { pathData: grid, fillOpacity: 0, strokeOpacity: 0.15 },
      ...areas,
      { pathData: outline + tickMarks, fillOpacity: 0, strokeOpacity: 0.5 },
    ],
    labels: [...valueLabels, ...timeLabels],
  };
}
