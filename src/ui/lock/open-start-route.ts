import { router } from 'expo-router';

/** What follows the PIN setup of a new database. */
export type SetupMode = 'empty' | 'restore';

/** Discards the navigation history, which refers to the previous database's records. */
export function openStartRoute(setupMode?: SetupMode): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(setupMode === 'restore' ? '/restore' : '/');
}
