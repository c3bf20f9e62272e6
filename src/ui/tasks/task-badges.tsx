import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Equal from 'lucide-react-native/icons/equal';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { TaskWithUnits } from '../../core/tasks/task-units';
import { formatDuration } from '../../domain/time/format-time';
import { getDurationMs } from '../../domain/time/timestamp';
import { isUnitOverdue } from '../../domain/units/unit-state';
import { taskLogMessages } from '../../i18n/task-log-messages';
import { taskMessages } from '../../i18n/task-messages';
import { useDeploymentClockValue, useMessages, useSettings } from '../application';
import { Badge, Row } from '../components';

export const PRIORITY_ICONS = { high: ChevronsUp, medium: Equal, low: ChevronDown };

export function TaskBadges({ task, units }: TaskWithUnits): ReactNode {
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
  return (
    <Row gap="xs" isWrapping>
      {!isOpen && <Badge icon={task.state === 'done' ? Check : Ban} label={states[task.state]} />}
      <Badge
        icon={PRIORITY_ICONS[task.priority]}
        label={priorities[task.priority]}
        tone={isOpen && task.priority === 'high' ? 'selected' : 'neutral'}
      />
      <Badge icon={Timer} label={duration} />
      {isOpen && units.length === 0 && <Badge tone="warning" icon={TriangleAlert} label={messages.noUnit} />}
      {overdueCount > 0 && (
        <Badge tone="alarm" icon={TriangleAlert} label={messages.overdueUnits(overdueCount)} />
      )}
    </Row>
  );
}
