import { createEventEmitter } from '../../domain/event-emitter';
import type { Tone } from '../../theme/surfaces';
import type { ErrorLink } from './error-link';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10_000;

export interface Toast {
  message: string;
  tone?: Tone;
  /** Adds an Undo button. A rejection is shown as an error toast. */
  onUndo?: () => unknown;
  link?: ErrorLink;
}

/** Holds one toast at a time, across navigation. */
export interface ToastStore {
  getToast: () => Toast | null;
  subscribe: (listener: () => void) => () => void;
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
}

export function createToastStore(): ToastStore {
  const changes = createEventEmitter();
  let currentToast: Toast | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function setToast(toast: Toast | null): void {
    clearTimeout(timeout);
    currentToast = toast;
    if (toast) {
      const durationMs = toast.onUndo || toast.tone ? LONG_DURATION_MS : SHORT_DURATION_MS;
      timeout = setTimeout(() => setToast(null), durationMs);
    }
    changes.emit();
  }

  return {
    getToast: () => currentToast,
    subscribe: changes.subscribe,
    showToast: setToast,
    dismissToast: () => setToast(null),
  };
}
