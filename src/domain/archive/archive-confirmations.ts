export const ARCHIVE_CONFIRMATIONS = {
  successor_gap: ['start_at_end', 'start_now'],
  arrival_before_start: ['confirmed'],
} as const;
