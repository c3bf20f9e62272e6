import { formatConfirmation, requireConfirmation } from '../commands/confirmations';
import { createFieldError } from '../input/parse-input';
import { CLOCK_SKEW_TOLERANCE_MS } from './event-time';
import { DAY_MS, getDurationMs, type Timestamp } from './timestamp';

const MAX_DAYS_BEFORE_START = 30;
const MAX_PLAN_AGE_DAYS = 30;

const TIME_FIELD_PATTERN = /_(?:at|since|from)$/;
/** Plans, and the deployment's start. Every other time field but `ended_at` states when an event happened. */
const PLANNED_FIELD_PATTERN = /^(?:expected|due|planned_end|started)_at$/;

/** With this confirmation, no time causes a question. For a caller that cannot answer one. */
export const KEEP_START_CONFIRMATION = formatConfirmation('time_before_start', 'keep_start');

interface StartCheck {
  startedAt: Timestamp;
  now: Timestamp;
  confirmations: readonly string[];
  canMoveStart: boolean;
}

/** The times in `input`, earliest first. */
function listStatedTimes(input: object): [fieldPath: string, time: Timestamp][] {
  return Object.entries(input)
    .filter(([field, value]) => typeof value === 'string' && TIME_FIELD_PATTERN.test(field))
    .sort(([, first], [, second]) => Date.parse(first) - Date.parse(second));
}

/** Requires a confirmation for a plan or a start in `input` that is so old that its month or year may be mistyped. */
export function confirmPlannedTimes(input: object, check: Pick<StartCheck, 'now' | 'confirmations'>): void {
  const [, time] = listStatedTimes(input).find(([field]) => PLANNED_FIELD_PATTERN.test(field)) ?? [];
  if (!time || check.confirmations.includes(KEEP_START_CONFIRMATION)) return;
  const day_count = Math.floor(getDurationMs(time, check.now) / DAY_MS);
  if (day_count > MAX_PLAN_AGE_DAYS) requireConfirmation(check, 'time_long_past', { time, day_count });
}

/**
 * The deployment's start after a command with the parsed `input`. An event time before `startedAt` requires a
 * confirmation, and one that stays more than `MAX_DAYS_BEFORE_START` days before it is a field error.
 */
export function resolveDeploymentStart(input: object, check: StartCheck): Timestamp {
  const { startedAt, now, confirmations, canMoveStart } = check;
  const [fieldPath, time] =
    listStatedTimes(input).find(([field]) => field !== 'ended_at' && !PLANNED_FIELD_PATTERN.test(field)) ??
    [];
  if (!fieldPath || !time) return startedAt;
  // The current time is plausible although a prepared deployment has not started yet.
  const minTimeMs = Math.min(Date.parse(startedAt), Date.parse(now)) - CLOCK_SKEW_TOLERANCE_MS;
  if (!(Date.parse(time) < minTimeMs)) return startedAt;

  const parameters = { time, started_at: startedAt };
  const isStartRetained = confirmations.includes(KEEP_START_CONFIRMATION);
  const isTooEarly = Date.parse(time) < minTimeMs - MAX_DAYS_BEFORE_START * DAY_MS;
  if (canMoveStart && !isStartRetained) {
    const reason = isTooEarly ? 'time_long_before_start' : 'time_before_start';
    if (requireConfirmation(check, reason, parameters) === 'move_start') return time;
  }
  if (isTooEarly) throw createFieldError(fieldPath, 'time_too_early', { max_days: MAX_DAYS_BEFORE_START });
  if (!isStartRetained) requireConfirmation(check, 'station_time_before_start', parameters);
  return startedAt;
}
