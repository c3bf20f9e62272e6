export const TIME_CONFIRMATIONS = {
  time_before_start: ['move_start', 'keep_start'],
  /** `edit_time` fails with an error of the time field. */
  time_long_before_start: ['edit_time', 'move_start'],
  /** For a caller that may not change the deployment. */
  station_time_before_start: ['confirmed'],
  time_long_past: ['confirmed'],
} as const;
