import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import type { TaskWithUnits } from '../../core/tasks/task-units';
import { formatDateTime } from '../../domain/time/format-time';
import { taskLogMessages } from '../../i18n/task-log-messages';
import { taskMessages } from '../../i18n/task-messages';
import { useLanguage } from '../application';
import { Column, IconButton, KeyValue, layoutStyles, Row, Text, Tile } from '../components';
import { TaskBadges } from './task-badges';

export function TaskFactsTile({
  task,
  units,
  isEditable,
}: TaskWithUnits & { isEditable: boolean }): ReactNode {
  const language = useLanguage();
  const messages = taskMessages[language];
  const { fields, states, task: formatTaskNumber } = taskLogMessages[language];
  return (
    <Tile testID="task-facts">
      <Row align="flex-start">
        <Column gap="gap" style={layoutStyles.fill}>
          <Text variant="caption" color="secondaryInk">
            {formatTaskNumber(task.task_number)}
          </Text>
          <Text role="heading" aria-level={2} variant="title">
            {task.title}
          </Text>
        </Column>
        {isEditable && (
          <IconButton
            hasBorder
            icon={Pencil}
            label={messages.editTask}
            onPress={() => router.navigate(`/task/${task.id}/edit`)}
          />
        )}
      </Row>
      <TaskBadges task={task} units={units} />
      {!!task.description && <Text>{task.description}</Text>}
      <Column gap="xs">
        <KeyValue label={fields.destination} value={task.destination} />
        <KeyValue label={fields.requester} value={task.requester} />
        <KeyValue label={messages.issuedAt} value={formatDateTime(task.created_at, language)} />
        <KeyValue label={states[task.state]} value={task.done_at && formatDateTime(task.done_at, language)} />
      </Column>
    </Tile>
  );
}
