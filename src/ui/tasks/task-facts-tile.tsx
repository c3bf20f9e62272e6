import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import type { TaskSummary } from '../../core/tasks/task-units';
import { formatDateTime } from '../../domain/time/format-time';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { formatResources } from '../../i18n/format-request';
import { taskLogMessages } from '../../i18n/task-log-messages';
import { taskMessages } from '../../i18n/task-messages';
import { useLanguage } from '../application';
import { Column, IconButton, KeyValue, layoutStyles, Row, Text, Tile } from '../components';
import { TaskBadges } from './task-badges';

export function TaskFactsTile({
  summary,
  isEditable,
}: {
  summary: TaskSummary;
  isEditable: boolean;
}): ReactNode {
  const { task } = summary;
  const language = useLanguage();
  const messages = taskMessages[language];
  const { fields, states, task: formatTaskNumber } = taskLogMessages[language];
  return (
    <Tile testID="task-facts">
      <Row align="flex-start">
        <Column gap="gap" style={layoutStyles.fill}>
          <Text variant="caption" color="secondaryText">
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
      <TaskBadges {...summary} />
      {!!task.description && <Text>{task.description}</Text>}
      <Column gap="xs">
        <KeyValue label={fields.destination} value={task.destination} />
        <KeyValue
          label={dispatchMessages[language].needed}
          value={task.required_count ? formatResources(task.required_count, task, language) : null}
        />
        <KeyValue label={fields.reporting_contact} value={task.reporting_contact} />
        <KeyValue label={fields.due_at} value={task.due_at && formatDateTime(task.due_at, language)} />
        <KeyValue label={fields.radio_channel} value={task.radio_channel} />
        <KeyValue
          label={fields.planned_end_at}
          value={task.planned_end_at && formatDateTime(task.planned_end_at, language)}
        />
        <KeyValue label={fields.requester} value={task.requester} />
        <KeyValue label={messages.issuedAt} value={formatDateTime(task.created_at, language)} />
        <KeyValue label={states[task.state]} value={task.done_at && formatDateTime(task.done_at, language)} />
      </Column>
    </Tile>
  );
}
