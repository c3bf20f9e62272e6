import { createEventEmitter } from '../../domain/event-emitter';

export const DOUBLE_TAP_TIMEOUT_MS = 300;

interface TouchPoint {
  pageX: number;
  pageY: number;
}

/** Tracks the point at which touches are blocked for `DOUBLE_TAP_TIMEOUT_MS`. */
export interface RepeatedTapStore {
  recordTouch: (point: TouchPoint) => void;
  /** Blocks the last touch point. Call it when a tap moves another control to that point. */
  blockRepeatedTap: () => void;
  getBlockedPoint: () => TouchPoint | null;
  subscribe: (listener: () => void) => () => void;
}

export function createRepeatedTapStore(): RepeatedTapStore {
  const changes = createEventEmitter();
  let lastPoint: TouchPoint | null = null;
  let blockedPoint: TouchPoint | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function setBlockedPoint(point: TouchPoint | null): void {
    blockedPoint = point;
    changes.emit();
  }

  return {
    recordTouch: ({ pageX, pageY }) => void (lastPoint = { pageX, pageY }),
    blockRepeatedTap() {
      clearTimeout(timeout);
      timeout = setTimeout(() => setBlockedPoint(null), DOUBLE_TAP_TIMEOUT_MS);
      setBlockedPoint(lastPoint);
    },
    getBlockedPoint: () => blockedPoint,
    subscribe: changes.subscribe,
  };
}
