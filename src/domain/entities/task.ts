import type { Timestamp } from '../time/timestamp';

export const TASK_PRIORITIES = ['high', 'medium', 'low'] as const;
export type TaskPriority = (typeof TASK_PRIORITIES)[number];

export interface TaskFields {
  task_number: number;
  title: string;
  description: string | null;
  requester: string | null;
  destination: string | null;
  priority: TaskPriority;
  state: 'open' | 'done' | 'cancelled';
  /** The units on the task; a closed task keeps those that were on it at the end. */
  unit_ids: string[];
  created_at: Timestamp;
  done_at: Timestamp | null;
}

export interface Task extends TaskFields {
  id: string;
  deployment_id: string;
}
