import type { TaskFields } from '../domain/entities/task';
import type { Language } from '../domain/language';
import { taskLogMessages } from './task-log-messages';

export type TaskEventType = keyof (typeof taskLogMessages)['en']['events'];

/** Examples: `Task 3: Pump out the cellar`, and with `eventType`, `Task 3 completed: Pump out the cellar`. */
export function formatTaskLabel(
  task: Pick<TaskFields, 'task_number' | 'title'>,
  language: Language,
  eventType?: TaskEventType,
): string {
  const messages = taskLogMessages[language];
  return `${messages.task(task.task_number)}${eventType ? ` ${messages.events[eventType]}` : ''}: ${task.title}`;
}
