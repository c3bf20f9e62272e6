export const ANNOUNCEMENT_CONFIRMATIONS = {
  similar_announcement: ['confirmed'],
  skip_possible_duplicates: ['confirmed'],
} as const;
