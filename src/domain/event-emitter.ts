export interface EventEmitter<Event> {
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (event: Event) => void) => () => void;
  emit: (event: Event) => void;
}

export function createEventEmitter<Event = void>(): EventEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
}
