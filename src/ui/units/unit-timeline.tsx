import { Fragment, type ReactNode } from 'react';
import type { UnitDetail } from '../../core/units/get-unit-detail';
import { formatDuration } from '../../domain/time/format-time';
import { getDurationMs } from '../../domain/time/timestamp';
import { getDeployedDurationMs } from '../../domain/units/period-durations';
import { buildUnitTimeline, type TimelineItem } from '../../domain/units/unit-timeline';
import { formatWeekdayAndDate } from '../../i18n/format-relative-time';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { useDeploymentClockValue, useLanguage, useMessages } from '../application';
import { Column, FigureTile, IncrementalList, Text, Tile, TileRow } from '../components';
import { TimelineRow } from './timeline-row';

function DurationTiles({ detail: { unit, history } }: { detail: UnitDetail }): ReactNode {
  const messages = useMessages(unitDetailMessages);
  const deployedTime = useDeploymentClockValue((now) =>
    formatDuration(getDeployedDurationMs(history, { now })),
  );
  const stayDuration = useDeploymentClockValue((now) =>
    formatDuration(getDurationMs(unit.checked_in_at, unit.checked_out_at ?? now)),
  );
  return (
    <TileRow>
      <FigureTile
        caption={messages.totalDeployedTime}
        value={
          <Text variant="title" testID="total-deployed-time">
            {deployedTime}
          </Text>
        }
      />
      <FigureTile caption={messages.stayDuration} value={<Text variant="title">{stayDuration}</Text>} />
    </TileRow>
  );
}

export function UnitTimeline({ detail }: { detail: UnitDetail }): ReactNode {
  const language = useLanguage();
  const items = buildUnitTimeline(detail.history);

  function renderItem(item: TimelineItem, index: number): ReactNode {
    const date = formatWeekdayAndDate(item.time, language);
    const previousItem = items[index - 1];
    const startsDay = !previousItem || formatWeekdayAndDate(previousItem.time, language) !== date;
    return (
      <Fragment key={index}>
        {startsDay && (
          <Text variant="detail" color="secondaryText">
            {date}
          </Text>
        )}
        <TimelineRow item={item} detail={detail} />
      </Fragment>
    );
  }

  return (
    <>
      <DurationTiles detail={detail} />
      <Tile caption={unitDetailMessages[language].timeline}>
        <Column gap="xs">
          <IncrementalList items={items} renderItem={renderItem} />
        </Column>
      </Tile>
    </>
  );
}
