import type { ReactNode } from 'react';
import type { UnitListItem } from '../../core/units/read-unit-list-page';
import type { Unit } from '../../domain/entities/unit';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { formatDuration } from '../../domain/time/format-time';
import { isLeavingSoon } from '../../domain/units/unit-state';
import { formatDayAndTime } from '../../i18n/format-relative-time';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { useDeploymentClockValue, useLanguage } from '../application';
import { Text } from '../components';

function describeLeaving(unit: Unit, now: Date, language: Language): string | null {
  if (!unit.available_until || !isLeavingSoon(unit, now)) return null;
  return unitListMessages[language].leaves(formatDayAndTime(unit.available_until, now, language));
}

/** The unit's destination, reservation, availability limits and parking area. Renders nothing if all are empty. */
export function UnitLocationText({
  item,
  isHeading,
}: {
  item: UnitListItem;
  isHeading?: boolean;
}): ReactNode {
  const { unit, task, reservedTask, recentDeployedMs } = item;
  const language = useLanguage();
  const messages = unitListMessages[language];
  const isOnSite = unit.status === 'resting' || unit.status === 'not_operational';
  const leavingText = useDeploymentClockValue((now) => describeLeaving(unit, now, language));
  const parkingText = isOnSite && unit.parking_area && messages.parkingArea(unit.parking_area);
  const longPartCount = [task, reservedTask, leavingText, recentDeployedMs].filter(Boolean).length;
  const maxLineCount = longPartCount > 1 || (recentDeployedMs && parkingText) ? 2 : 1;
  const text = joinTextParts([
    task && `→\u00a0${task.destination ?? task.title}`,
    unit.relieved_at && unitLogMessages[language].beingRelieved,
    reservedTask && messages.reservedFor(reservedTask.destination ?? reservedTask.title),
    unit.status === 'not_operational' && unit.status_reason,
    leavingText,
    !!recentDeployedMs && messages.recentlyDeployed(formatDuration(recentDeployedMs)),
    parkingText,
  ]);
  return (
    !!text && (
      <Text variant={isHeading ? 'label' : 'tag'} numberOfLines={isHeading ? undefined : maxLineCount}>
        {text}
      </Text>
    )
  );
}
