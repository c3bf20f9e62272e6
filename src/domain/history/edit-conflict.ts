import { formatConfirmation } from '../commands/confirmations';

export type ConflictAnswer = 'keep_stored' | 'overwrite';

/** The item of a request's `confirmations` that answers the `edit_conflict` about `field`. */
export function formatConflictAnswer(field: string, answer: ConflictAnswer): string {
  return formatConfirmation(`edit_conflict.${field}`, answer);
}
