import type { LockController } from './lock-controller';

/** Resolves once the database `fileName` is unlocked. Unlocking another database must not expose its files. */
export function waitUntilUnlocked(lock: LockController, fileName: string): Promise<void> {
  lock.enforceDeadlines();
  return new Promise((resolve) => {
    function checkState(): void {
      const state = lock.getState();
      if (state.status !== 'unlocked' || state.context.fileName !== fileName) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = lock.subscribe(checkState);
    checkState();
  });
}
