import type { ReactNode } from 'react';
import type { TaskSummary } from '../../core/tasks/task-units';
import { joinTextParts } from '../../domain/join-text-parts';
import { getUnitName } from '../../domain/units/unit-labels';
import { taskLogMessages } from '../../i18n/task-log-messages';
import { taskMessages } from '../../i18n/task-messages';
import { useLanguage } from '../application';
import { ListRow, memoizeControl, Text } from '../components';
import { TaskBadges } from './task-badges';

const MAX_NAMED_UNIT_COUNT = 3;

interface TaskRowProps {
  summary: TaskSummary;
  isSelected?: boolean;
  action?: ReactNode;
  onPress: () => void;
}

export const TaskRow = memoizeControl(function TaskRow({ summary, ...rowProps }: TaskRowProps): ReactNode {
  const language = useLanguage();
  const { task } = summary;
  const units = [...summary.units, ...summary.reservedUnits];
  const unitNames = units.slice(0, MAX_NAMED_UNIT_COUNT).map(getUnitName);
  if (units.length > MAX_NAMED_UNIT_COUNT)
    unitNames.push(taskMessages[language].moreUnits(units.length - MAX_NAMED_UNIT_COUNT));
  const subtitle = joinTextParts([
    taskLogMessages[language].task(task.task_number),
    task.title.endsWith(task.destination ?? '') ? null : task.destination,
  ]);
  return (
    <ListRow {...rowProps} testID="task-row" title={task.title} subtitle={subtitle}>
      {units.length > 0 && <Text variant="detail">{unitNames.join(', ')}</Text>}
      <TaskBadges {...summary} />
    </ListRow>
  );
});
