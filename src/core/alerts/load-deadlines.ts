import type { Deadlines } from '../../domain/alerts/deadlines';
import type { CoreContext } from '../context';
import { listDeadlines } from './list-deadlines';

const runningLoads = new WeakMap<CoreContext, Promise<Deadlines[]>>();

/**
 * `listDeadlines` at the current time. The notifications and the screens all reload after a commit, so a call shares the
 * running query unless a commit has followed its start.
 */
export function loadDeadlines(context: CoreContext): Promise<Deadlines[]> {
  const runningLoad = runningLoads.get(context);
  if (runningLoad) return runningLoad;
  const load = listDeadlines(context.database, context.ports.clock.getNow());
  const unsubscribe = context.changes.subscribe(discardLoad);
  function discardLoad(): void {
    unsubscribe();
    if (runningLoads.get(context) === load) runningLoads.delete(context);
  }
  runningLoads.set(context, load);
  return load.finally(discardLoad);
}
