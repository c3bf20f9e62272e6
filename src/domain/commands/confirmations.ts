import { ANNOUNCEMENT_CONFIRMATIONS } from '../announced-units/announcement-confirmations';
import { ARCHIVE_CONFIRMATIONS } from '../archive/archive-confirmations';
import { AppError, type ErrorParameters } from '../errors/app-error';
import { HISTORY_CONFIRMATIONS } from '../history/history-confirmations';
import { TIME_CONFIRMATIONS } from '../time/time-confirmations';

/** Every confirmation reason with its answers. A reason with no alternative has the answer `confirmed`. */
const ANSWERS_BY_REASON = {
  ...ARCHIVE_CONFIRMATIONS,
  ...ANNOUNCEMENT_CONFIRMATIONS,
  ...HISTORY_CONFIRMATIONS,
  ...TIME_CONFIRMATIONS,
} as const;

export type ConfirmationReason = keyof typeof ANSWERS_BY_REASON;
export type ConfirmationAnswer<Reason extends ConfirmationReason> =
  (typeof ANSWERS_BY_REASON)[Reason][number];

/** The item of a request's `confirmations` that gives `answer`: `reason`, or `reason:answer` for a choice. */
export function formatConfirmation(reason: string, answer: string): string {
  return answer === 'confirmed' ? reason : `${reason}:${answer}`;
}

/** Returns the answer in `confirmations`, or throws `confirmation_required` with `reason` and `parameters`. */
export function requireConfirmation<Reason extends ConfirmationReason>(
  { confirmations }: { confirmations: readonly string[] },
  reason: Reason,
  parameters: ErrorParameters = {},
): ConfirmationAnswer<Reason> {
  const answers: readonly ConfirmationAnswer<Reason>[] = ANSWERS_BY_REASON[reason];
  const answer = answers.find((candidate) => confirmations.includes(formatConfirmation(reason, candidate)));
  if (answer) return answer;
  throw new AppError('confirmation_required', `confirmations has no answer for reason=${reason}`, {
    parameters: { ...parameters, reason },
  });
}
