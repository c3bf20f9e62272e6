import { useCallback, useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../../domain/time/timestamp';
import { useApplication } from './application-context';
import { useFocusStore } from './screen-focus';
import { useDeployment } from './workspace-contexts';

type ClockValue = string | number | boolean | null;

/** Evaluates `selectValue` every second while the screen is focused, and re-renders when its result changes. */
export function useClockValue<Value extends ClockValue>(selectValue: (now: Date) => Value): Value {
  const { ticker, ports } = useApplication();
  const focus = useFocusStore();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const notifyIfFocused = (): void => void (focus.isFocused() && onChange());
      const subscriptions = [ticker.subscribe(notifyIfFocused), focus.subscribe(notifyIfFocused)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [ticker, focus],
  );
  return useSyncExternalStore(subscribe, () => selectValue(ports.clock.getNow()));
}

/** The current time. Re-renders the caller once per `resolutionMs`, so call it in leaf components. */
export function useNow(resolutionMs = MINUTE_MS): Date {
  useClockValue((now) => Math.floor(now.getTime() / resolutionMs));
  return useApplication().ports.clock.getNow();
}

/**
 * The returned function gives the current time, or `transferredAt` for a transferred deployment, whose data ends
 * there.
 */
export function useDeploymentClock(): () => Date {
  const { clock } = useApplication().ports;
  const { transferredAt } = useDeployment();
  return () => (transferredAt ? new Date(transferredAt) : clock.getNow());
}

/** `useClockValue` on the clock of `useDeploymentClock`. */
export function useDeploymentClockValue<Value extends ClockValue>(selectValue: (now: Date) => Value): Value {
  const getNow = useDeploymentClock();
  return useClockValue(() => selectValue(getNow()));
}
