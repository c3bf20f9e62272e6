export const ARRIVAL_CONFIRMATIONS = { skip_possible_duplicates: ['confirmed'] } as const;
