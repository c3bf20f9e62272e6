import type { CoreContext } from '../context';

/** Not implemented: schedules no notification. Returns the function that stops the service. */
export function startAlerts(_context: CoreContext): () => void {
  return () => undefined;
}
