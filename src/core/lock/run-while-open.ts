import type { CoreContext } from '../context';
import type { LockController } from './lock-controller';

/** Calls `startService` each time the database opens, and the function that it returns when the app locks. */
export function runWhileOpen(
  lock: LockController,
  startService: (context: CoreContext) => (() => void) | undefined,
): void {
  let runningService: { context: CoreContext; stopService?: () => void } | null = null;
  lock.subscribe(() => {
    const state = lock.getState();
    const context = 'context' in state ? state.context : undefined;
    if (context === runningService?.context) return;
    runningService?.stopService?.();
    runningService = context ? { context, stopService: startService(context) } : null;
  });
}
