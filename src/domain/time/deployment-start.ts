import { formatConfirmation, requireConfirmation } from '../commands/confirmations';
import { createFieldError } from '../input/parse-input';
import { CLOCK_SKEW_TOLERANCE_MS } from './event-time';
import { DAY_MS, type Timestamp } from './timestamp';

const MAX_DAYS_BEFORE_START = 30;

/** The input fields that state when something happened. Plans, and the deployment's own times, are excluded. */
const EVENT_TIME_FIELD_PATTERN = /^(?!(?:expected|due|planned_end|started|ended)_at$).+_(?:at|since|from)$/;

/** With this confirmation, `resolveDeploymentStart` never asks. For a caller that cannot answer a question. */
export const KEEP_START_CONFIRMATION = formatConfirmation('time_before_start', 'keep_start');

interface StartCheck {
  startedAt: Timestamp;
  now: Timestamp;
  confirmations: readonly string[];
  canMoveStart: boolean;
}

function findEarliestEventTime(input: object): [fieldPath: string, time: Timestamp] | undefined {
  return Object.entries(input)
    .filter(([field, value]) => typeof value === 'string' && EVENT_TIME_FIELD_PATTERN.test(field))
    .sort(([, first], [, second]) => Date.parse(first) - Date.parse(second))[0];
}

/**
 * The deployment's start after a command with the parsed `input`. An event time before `startedAt` requires a
 * confirmation, and one that stays more than `MAX_DAYS_BEFORE_START` days before it is a field error.
 */
export function resolveDeploymentStart(input: object, check: StartCheck): Timestamp {
  const { startedAt, now, confirmations, canMoveStart } = check;
  const [fieldPath, time] = findEarliestEventTime(input) ?? [];
  if (!fieldPath || !time) return startedAt;
  // The current time is plausible although a prepared deployment has not started yet.
  const minTimeMs = Math.min(Date.parse(startedAt), Date.parse(now)) - CLOCK_SKEW_TOLERANCE_MS;
  if (!(Date.parse(time) < minTimeMs)) return startedAt;

  const parameters = { time, started_at: startedAt };
  const isStartKept = confirmations.includes(KEEP_START_CONFIRMATION);
  const isTooEarly = Date.parse(time) < minTimeMs - MAX_DAYS_BEFORE_START * DAY_MS;
  if (canMoveStart && !isStartKept) {
    const reason = isTooEarly ? 'time_long_before_start' : 'time_before_start';
    if (requireConfirmation(check, reason, parameters) === 'move_start') return time;
  }
  if (isTooEarly) throw createFieldError(fieldPath, 'time_too_early', { max_days: MAX_DAYS_BEFORE_START });
  if (!isStartKept) requireConfirmation(check, 'station_time_before_start', parameters);
  return startedAt;
}
