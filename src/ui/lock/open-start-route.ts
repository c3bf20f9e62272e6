import { resetToRoute } from '../application';

/** What follows the PIN setup of a new database. */
export type SetupMode = 'empty' | 'restore';

/** Discards the navigation history, which refers to the previous database's records. */
export function openStartRoute(setupMode?: SetupMode): void {
  resetToRoute(setupMode === 'restore' ? '/restore' : '/');
}
