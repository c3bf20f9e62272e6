import { useEffect, useState } from 'preact/hooks';
import type { ServerClock } from './server-clock';

const TICK_INTERVAL_MS = 500;

/** A value derived from the phone's time. A tick renders the component only if the value has changed. */
export function useClockValue<Value extends string | number | boolean | null>(
  clock: ServerClock,
  selectValue: (nowMs: number) => Value,
): Value {
  const [, setLastValue] = useState<Value>();
  useEffect(() => {
    const timer = setInterval(() => setLastValue(selectValue(clock.getNowMs())), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  });
  return selectValue(clock.getNowMs());
}
