const TICK_INTERVAL_MS = 1000;

export interface Ticker {
  subscribe: (listener: () => void) => () => void;
}

/** One interval for all clocks on screen. It runs only while it has a listener. */
export function createTicker(): Ticker {
  const listeners = new Set<() => void>();
  let interval: ReturnType<typeof setInterval> | undefined;
  return {
    subscribe(listener) {
      if (listeners.size === 0)
        interval = setInterval(() => listeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearInterval(interval);
      };
    },
  };
}
