export const HISTORY_CONFIRMATIONS = {
  unit_not_operational: ['confirmed'],
  unit_in_rest_period: ['confirmed'],
  unit_reserved: ['confirmed'],
  unit_on_task: ['confirmed'],
  task_outlasts_availability: ['confirmed'],
  unit_back: ['is_back', 'still_deployed'],
  later_changes: ['revert_later', 'keep_later'],
  edit_mode: ['correction', 'change'],
  later_strengths: ['shift_later', 'keep_later'],
  reopened_task_units: ['still_on_task', 'stay_released'],
  join_differing_status: ['confirmed'],
  revert_duplicate: ['confirmed'],
} as const;
