/** @jsxImportSource preact */
import { type VNode } from 'preact';
import { buildStatusChart, CHART_SERIES, isChartable } from '../../domain/exports/status-chart';
import type { TimelineStep } from '../../domain/exports/status-timeline';
import type { Language } from '../../domain/language';
import { formatUtcOffset } from '../../domain/time/format-time';
import { forceReportMessages } from '../../i18n/force-report-messages';
import { statusMessages } from '../../i18n/status-messages';

/** In points; it fits a landscape page of either size. */
const CHART_SIZE = { width: 720, height: 130, fontSize: 8 };

export function StatusChart({
  steps,
  language,
}: {
  steps: readonly TimelineStep[];
  language: Language;
}): VNode | null {
  if (!steps[0] || !isChartable(steps)) return null;
  const { paths, labels } = buildStatusChart(steps, CHART_SIZE, language);
  return (
    <figure>
      <figcaption>
        <b>{`${forceReportMessages[language].chartTitle} (${formatUtcOffset(steps[0].time)})`}</b>
        {CHART_SERIES.map(({ status, opacity }) => (
          <span key={status}>
            <span className="swatch" style={{ opacity }} /> {statusMessages[language][status]}
          </span>
        ))}
      </figcaption>
      <svg
        viewBox={`0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}`}
        style={{ fontSize: `${CHART_SIZE.fontSize}px` }}
      >
        {paths.map(({ pathData, ...opacities }, index) => (
          <path key={index} d={pathData} stroke="currentColor" style={opacities} />
        ))}
        {labels.map(({ text, x, y, anchor }, index) => (
          <text key={index} x={x} y={y} style={{ textAnchor: anchor }}>
            {text}
          </text>
        ))}
      </svg>
    </figure>
  );
}
