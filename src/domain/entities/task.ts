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
  /** Every unit that was ever on the task. */
  dispatched_unit_ids: string[];
  created_at: Timestamp;
  done_at: Timestamp | null;
  /** The rest period that completing the task started. */
  rest_period_min: number | null;
  /** When the units are needed. */
  due_at: Timestamp | null;
  required_count: number | null;
  required_category: string | null;
  /** Narrows `required_category` to one vehicle preset. */
  required_vehicle_type: string | null;
  planned_end_at: Timestamp | null;
  reporting_contact: string | null;
  radio_channel: string | null;
}

export interface Task extends TaskFields {
  id: string;
  deployment_id: string;
}
