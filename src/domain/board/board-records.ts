import type { Task } from '../entities/task';
import type { AnnouncedUnit, Unit } from '../entities/unit';

// The fields that the viewer token may read. They are listed, so that a new one never reaches the network by default.

export const BOARD_UNIT_FIELDS = [
  ...(['id', 'unit_number', 'callsign', 'org_name', 'org_abbreviation', 'org_color'] as const),
  ...(['vehicles', 'leaders', 'subleaders', 'crew'] as const),
  ...(['status', 'status_since', 'deployed_since', 'rest_until', 'task_id', 'reserved_task_id'] as const),
];
export const BOARD_ANNOUNCEMENT_FIELDS = ['id', 'callsign', 'org_name', 'vehicles', 'expected_at'] as const;
export const BOARD_TASK_FIELDS = ['id', 'destination', 'due_at'] as const;

export type BoardUnit = { kind: 'unit' } & Pick<Unit, (typeof BOARD_UNIT_FIELDS)[number]>;
export type BoardAnnouncement = { kind: 'announcement' } & Pick<
  AnnouncedUnit,
  (typeof BOARD_ANNOUNCEMENT_FIELDS)[number]
>;
export type BoardTask = { kind: 'task' } & Pick<Task, (typeof BOARD_TASK_FIELDS)[number]>;

export type BoardRecord = BoardUnit | BoardAnnouncement | BoardTask;
