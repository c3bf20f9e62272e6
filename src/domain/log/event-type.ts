/** Entity and past participle in snake_case. A released type is never renamed or removed. */
export type EventType =
  // Deployment
  | 'deployment_created'
  | 'deployment_updated'
  | 'deployment_archived'
  | 'predecessor_cited'
  | 'shift_handed_over'
  | 'writer_renamed'
  // Transfer, restore and merge
  | 'deployment_transferred'
  | 'deployment_received'
  | 'deployment_restored'
  | 'deployment_resumed'
  | 'entry_copied'
  | 'merge_conflicted'
  // Announced units
  | 'units_announced'
  | 'announcements_updated'
  | 'announcements_cancelled'
  | 'announcements_restored'
  // Units
  | 'unit_checked_in'
  | 'unit_checked_out'
  | 'unit_voided'
  | 'unit_corrected'
  | 'unit_updated'
  | 'unit_split'
  | 'unit_status_changed'
  | 'unit_rest_changed'
  | 'change_undone'
  // Tasks
  | 'task_created'
  | 'task_updated'
  | 'task_units_assigned'
  | 'task_units_released'
  | 'task_completed'
  | 'task_cancelled'
  // Logbook
  | 'entry_added'
  | 'entry_corrected'
  | 'entry_resolved'
  | 'entry_reopened'
  | 'situation_reported'
  // Meals and weather
  | 'meal_plan_saved'
  | 'meal_plan_withdrawn'
  | 'unit_need_fulfilled'
  | 'forecast_saved'
  | 'forecast_removed';
