import type { ReactNode } from 'react';
import type { TaskWithUnits } from '../../core/tasks/task-units';
import { getUnitName } from '../../domain/units/unit-labels';
import { taskLogMessages } from '../../i18n/task-log-messages';
import { taskMessages } from '../../i18n/task-messages';
import { useLanguage } from '../application';
import { ListRow, memoizeControl, Text } from '../components';
import { TaskBadges } from './task-badges';

const MAX_NAMED_UNIT_COUNT = 3;

interface TaskRowProps extends TaskWithUnits {
  isSelected: boolean;
  onPress: () => void;
}

export const TaskRow = memoizeControl(function TaskRow({
  task,
  units,
  ...rowProps
}: TaskRowProps): ReactNode {
  const language = useLanguage();
  const unitNames = units.slice(0, MAX_NAMED_UNIT_COUNT).map(getUnitName);
  if (units.length > MAX_NAMED_UNIT_COUNT)
    unitNames.push(taskMessages[language].moreUnits(units.length - MAX_NAMED_UNIT_COUNT));
  const subtitle = [taskLogMessages[language].task(task.task_number), task.destination]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow {...rowProps} testID="task-row" title={task.title} subtitle={subtitle}>
      {units.length > 0 && <Text variant="detail">{unitNames.join(', ')}</Text>}
      <TaskBadges task={task} units={units} />
    </ListRow>
  );
});
