import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { getArchiveTimeline } from '../../core/exports/get-archive-timeline';
import { buildStatusChart, CHART_SERIES, isChartable } from '../../domain/exports/status-chart';
import type { TimelineStep } from '../../domain/exports/status-timeline';
import { forceReportMessages } from '../../i18n/force-report-messages';
import { statusMessages } from '../../i18n/status-messages';
import { FONT_SIZES, SPACING } from '../../theme/scales';
import { useCoreQuery, useDeployment, useLanguage, useTheme } from '../application';
import { QueryView, Row, Text, Tile } from '../components';
import { FONT_FAMILIES } from '../components/fonts';

const CHART_HEIGHT = 200;
const FONT_SIZE = FONT_SIZES.caption;

function ChartDrawing({ steps, width }: { steps: readonly TimelineStep[]; width: number }): ReactNode {
  const language = useLanguage();
  const color = useTheme().colors.text;
  const { paths, labels } = useMemo(
    () => buildStatusChart(steps, { width, height: CHART_HEIGHT, fontSize: FONT_SIZE }, language),
    [steps, width, language],
  );
  return (
    <Svg aria-hidden width={width} height={CHART_HEIGHT}>
      {paths.map(({ pathData, ...opacities }, index) => (
        <Path key={index} d={pathData} fill={color} stroke={color} {...opacities} />
      ))}
      {labels.map(({ text, x, y, anchor }, index) => (
        <SvgText
          key={index}
          x={x}
          y={y}
          textAnchor={anchor}
          fill={color}
          fontFamily={FONT_FAMILIES.condensed}
          fontSize={FONT_SIZE}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
}

function ChartTile({ steps }: { steps: readonly TimelineStep[] }): ReactNode {
  const language = useLanguage();
  const messages = forceReportMessages[language];
  const swatchStyle = { width: SPACING.lg, height: SPACING.lg, backgroundColor: useTheme().colors.text };
  const [width, setWidth] = useState(0);
  const maxima = CHART_SERIES.map(({ status }) =>
    messages.statusMaximum(
      statusMessages[language][status],
      steps.reduce((max, step) => Math.max(max, step[status]), 0),
    ),
  );
  return (
    <Tile caption={messages.chartTitle} testID="status-chart">
      <View
        accessible
        role="img"
        aria-label={maxima.join(', ')}
        style={{ height: CHART_HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(Math.floor(nativeEvent.layout.width))}
      >
        {width > 0 && <ChartDrawing steps={steps} width={width} />}
      </View>
      <Row gap="md" isWrapping>
        {CHART_SERIES.map(({ status, opacity }) => (
          <Row key={status} gap="xs">
            <View style={[swatchStyle, { opacity }]} />
            <Text variant="tag">{statusMessages[language][status]}</Text>
          </Row>
        ))}
      </Row>
    </Tile>
  );
}

/** The persons in each status over the time of the selected, archived deployment. */
export function StatusChartTile(): ReactNode {
  const { id } = useDeployment().deployment;
  const query = useCoreQuery(['archive-timeline', id], [], (_reader, context) =>
    getArchiveTimeline(context, id),
  );
  return <QueryView query={query}>{(steps) => isChartable(steps) && <ChartTile steps={steps} />}</QueryView>;
}
