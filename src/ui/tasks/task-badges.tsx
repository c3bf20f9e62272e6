import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Ban from 'lucide-react-native/icons/ban';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Equal from 'lucide-react-native/icons/equal';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { TaskSummary } from '../../core/tasks/task-units';
import { hasRequirement } from '../../domain/tasks/task-requests';
import { formatDuration } from '../../domain/time/format-time';
import { getDurationMs, type Timestamp } from '../../domain/time/timestamp';
import { isUnitOverdue } from '../../domain/units/unit-state';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { formatDayAndTime } from '../../i18n/format-relative-time';
import { formatResources } from '../../i18n/format-request';
import { taskLogMessages } from '../../i18n/task-log-messages';
import { taskMessages } from '../../i18n/task-messages';
import { useDeploymentClockValue, useLanguage, useMessages, useSettings } from '../application';
import { Badge, Row } from '../components';

export const PRIORITY_ICONS = { high: ChevronsUp, medium: Equal, low: ChevronDown };

function DueBadge({ dueAt }: { dueAt: Timestamp }): ReactNode {
  const language = useLanguage();
  const time = useDeploymentClockValue((now) => formatDayAndTime(dueAt, now, language));
  const isDue = useDeploymentClockValue((now) => Date.parse(dueAt) <= now.getTime());
  if (!isDue) return <Badge icon={AlarmClock} label={time} />;
  return <Badge tone="alarm" icon={AlarmClock} label={dispatchMessages[language].due(time)} />;
}

export function TaskBadges({ task, units, missingCount, reservedUnits }: TaskSummary): ReactNode {
  const language = useLanguage();
  const { missing, reservedCount } = dispatchMessages[language];
  const messages = useMessages(taskMessages);
  const { priorities, states } = useMessages(taskLogMessages);
  const { deploy_warn_min } = useSettings();
  const isOpen = task.state === 'open';
  const duration = useDeploymentClockValue((now) =>
    formatDuration(getDurationMs(task.created_at, task.done_at ?? now)),
  );
  const overdueCount = useDeploymentClockValue((now) =>
    isOpen ? units.filter((unit) => isUnitOverdue(unit, now, deploy_warn_min)).length : 0,
  );
  const dueAt = (missingCount > 0 || reservedUnits.length > 0) && task.due_at;
  const noUnitText = task.dispatched_unit_ids.length > 0 ? messages.noUnitRemaining : messages.noUnit;
  const shortage =
    missingCount > 0 && hasRequirement(task)
      ? missing(formatResources(missingCount, task, language))
      : isOpen && units.length + reservedUnits.length === 0 && noUnitText;
  return (
    <Row gap="xs" isWrapping>
      {!isOpen && <Badge icon={task.state === 'done' ? Check : Ban} label={states[task.state]} />}
      <Badge
        icon={PRIORITY_ICONS[task.priority]}
        label={priorities[task.priority]}
        tone={isOpen && task.priority === 'high' ? 'selected' : 'neutral'}
      />
      {dueAt ? <DueBadge dueAt={dueAt} /> : <Badge icon={Timer} label={duration} />}
      {!!shortage && <Badge tone="warning" icon={TriangleAlert} label={shortage} />}
      {reservedUnits.length > 0 && <Badge icon={Bookmark} label={reservedCount(reservedUnits.length)} />}
      {overdueCount > 0 && (
        <Badge tone="alarm" icon={TriangleAlert} label={messages.overdueUnits(overdueCount)} />
      )}
    </Row>
  );
}
