import { isUsVariant, type Language } from '../../domain/language';
import { toTimestamp } from '../../domain/time/timestamp';
import {
  resolveTimestampInput,
  type InputDirection,
  type TimestampInput,
} from '../../domain/time/timestamp-input';
import { getUtcOffsetMs, type ServerClock } from '../shared/server-clock';

/** The value of a `TimeField`. `typedAtMs` is on the phone's clock. */
export interface TypedTime {
  text: string;
  typedAtMs: number;
  isMonthFirst?: boolean;
}

export function createTypedTime(text: string, clock: ServerClock, language: Language): TypedTime {
  return { text, typedAtMs: clock.getNowMs(), isMonthFirst: isUsVariant(language) };
}

/** The parser works in this device's time zone, which may differ from the phone's. */
function getZoneShiftMs({ typedAtMs }: TypedTime, clock: ServerClock): number {
  return getUtcOffsetMs(clock.toServerTimestamp(typedAtMs)) - getUtcOffsetMs(toTimestamp(typedAtMs));
}

/** Its `typedAt` shows the phone's time of day in this device's time zone. */
export function toShiftedInput(
  time: TypedTime,
  direction: InputDirection,
  clock: ServerClock,
): NonNullable<TimestampInput> {
  return {
    text: time.text,
    typedAt: toTimestamp(time.typedAtMs + getZoneShiftMs(time, clock)),
    direction,
    isMonthFirst: time.isMonthFirst,
  };
}

/** Reads the text in the phone's time zone. Undefined for an empty field. Throws a field error for `fieldPath`. */
export function resolveTypedTimeMs(
  time: TypedTime | null,
  direction: InputDirection,
  clock: ServerClock,
  fieldPath?: string,
): number | undefined {
  const timestamp = time && resolveTimestampInput(toShiftedInput(time, direction, clock), fieldPath);
  return time && timestamp ? Date.parse(timestamp) - getZoneShiftMs(time, clock) : undefined;
}
