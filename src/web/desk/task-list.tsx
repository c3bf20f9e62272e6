/** @jsxImportSource preact */
import { ClockAlert, Hourglass } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import type { DeskTask } from '../../domain/desk/desk-queries';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Timestamp } from '../../domain/time/timestamp';
import { getCategoryName } from '../../domain/vehicles/vehicle-presets';
import { deskMessages } from '../../i18n/desk-messages';
import { formatTaskLabel } from '../../i18n/format-task-label';
import { unitStateMessages } from '../../i18n/status-messages';
import { taskLogMessages } from '../../i18n/task-log-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { formatClockTime } from '../shared/format-clock-time';
import { SideList } from './side-list';
import { useDesk } from './use-desk';

function TaskItem({ task }: { task: DeskTask }): ComponentChildren {
  const { clock, language } = useDesk();
  const messages = deskMessages[language];
  const { fields, priorities } = taskLogMessages[language];
  const formatTime = (time: Timestamp | null): string | null =>
    time && formatClockTime(time, clock, language);
  const isDue = task.due_at !== null && Date.parse(task.due_at) <= clock.getNowMs();
  const unitCount = task.unit_labels.length;
  const valuesByLabel = {
    [fields.required_count]: task.required_count,
    [fields.required_category]: task.required_category && getCategoryName(task.required_category, language),
    [fields.required_vehicle_type]: task.required_vehicle_type,
    [fields.due_at]: formatTime(task.due_at),
    [fields.priority]: priorities[task.priority],
    [fields.requester]: task.requester,
    [fields.created_at]: formatTime(task.created_at),
    [fields.planned_end_at]: formatTime(task.planned_end_at),
    [fields.reporting_contact]: task.reporting_contact,
    [fields.radio_channel]: task.radio_channel,
    [fields.description]: task.description,
    [unitStateMessages[language].deployed]: task.unit_labels.join('\n'),
    [unitStateMessages[language].reserved]: task.reserved_unit_labels.join('\n'),
  };
  return (
    <li className="tile">
      <details>
        <summary>
          {formatTaskLabel(task, language)}
          <span className="detail task-summary">
            {joinTextParts([
              task.destination,
              unitCount > 0 && unitListMessages[language].unitCount(unitCount),
            ])}
            {task.reserved_unit_labels.length > 0 && (
              <span className="badge">{`${unitStateMessages[language].reserved}: ${task.reserved_unit_labels.length}`}</span>
            )}
            {task.missing_count > 0 && (
              <span className={`badge ${isDue ? 'alarm' : 'selected'}`}>
                {isDue ? <ClockAlert /> : <Hourglass />}
                {joinTextParts([messages.missing(task.missing_count), formatTime(task.due_at)])}
              </span>
            )}
          </span>
        </summary>
        <dl className="task-details">
          {Object.entries(valuesByLabel)
            .filter(([, value]) => value)
            .map(([label, value]) => (
              <div key={label}>
                <dt className="caption">{label}</dt>
                <dd className="entry-text">{value}</dd>
              </div>
            ))}
        </dl>
      </details>
    </li>
  );
}

export function TaskList(): ComponentChildren {
  const { store, language } = useDesk();
  const { items, total_count } = store.openTasks.getList();
  if (total_count === 0) return null;
  return (
    <SideList title={deskMessages[language].openTasks(total_count)} list={store.openTasks}>
      {items.map((task) => (
        <TaskItem key={task.id} task={task} />
      ))}
    </SideList>
  );
}
