import BedDouble from 'lucide-react-native/icons/bed-double';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { Unit } from '../../domain/entities/unit';
import { formatDateTime, formatDuration, formatTime } from '../../domain/time/format-time';
import { DAY_MS } from '../../domain/time/timestamp';
import { getTimeInStatusMs, isInRestPeriod, isUnitOverdue } from '../../domain/units/unit-state';
import { taskLogMessages } from '../../i18n/task-log-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useDeploymentClockValue, useLanguage, useMessages, useSettings } from '../application';
import { Badge, Row, STATUS_ICONS, StatusBadge, Text } from '../components';

function UnitStatusBadge({ unit }: { unit: Unit }): ReactNode {
  const language = useLanguage();
  const messages = unitListMessages[language];
  const restEnd = useDeploymentClockValue((now) => {
    if (!unit.rest_until || !isInRestPeriod(unit, now)) return null;
    const endsWithinDay = Date.parse(unit.rest_until) - now.getTime() < DAY_MS;
    return endsWithinDay ? formatTime(unit.rest_until) : formatDateTime(unit.rest_until, language);
  });
  if (unit.voided_at) return <Badge icon={STATUS_ICONS.checked_out} label={messages.statusFilters.voided} />;
  return restEnd ? (
    <Badge icon={BedDouble} label={messages.restUntil(restEnd)} />
  ) : (
    <StatusBadge status={unit.status} />
  );
}

function TimeInStatusBadge({ unit }: { unit: Unit }): ReactNode {
  const messages = useMessages(unitListMessages);
  const { deploy_warn_min } = useSettings();
  const duration = useDeploymentClockValue((now) => formatDuration(getTimeInStatusMs(unit, now)));
  const isOverdue = useDeploymentClockValue((now) => isUnitOverdue(unit, now, deploy_warn_min));
  if (!isOverdue) return <Badge icon={Timer} label={duration} />;
  return (
    <Badge tone="alarm" icon={TriangleAlert} label={messages.overdue(duration)} testID="overdue-badge" />
  );
}

/** The status and the time in it. A clock tick re-renders the badge whose text changes, and no row. */
export function UnitBadges({ unit, taskNumber }: { unit: Unit; taskNumber?: number }): ReactNode {
  const language = useLanguage();
  return (
    <Row gap="xs" isWrapping>
      <UnitStatusBadge unit={unit} />
      {unit.checked_out_at ? (
        <Text variant="tag">{formatDateTime(unit.voided_at ?? unit.checked_out_at, language)}</Text>
      ) : (
        <TimeInStatusBadge unit={unit} />
      )}
      {taskNumber !== undefined && <Text variant="tag">{taskLogMessages[language].task(taskNumber)}</Text>}
    </Row>
  );
}
