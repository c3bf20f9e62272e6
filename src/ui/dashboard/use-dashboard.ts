import { useEffect } from 'react';
import { getDashboard, type Dashboard } from '../../core/dashboard/get-dashboard';
import { useClockValue, useCoreQuery, useDeployment, useSettings, type QueryResult } from '../application';

/** Reloads after a change to a unit, and once when the clock passes `nextChangeAtMs`. */
export function useDashboard(): QueryResult<Dashboard> {
  const { id } = useDeployment().deployment;
  const { deploy_warn_min } = useSettings();
  const query = useCoreQuery(['dashboard', id, deploy_warn_min], ['units'], (reader, { ports }) =>
    getDashboard(reader, id, ports.clock.getNow(), deploy_warn_min),
  );
  const { refetch } = query;
  const deadlineMs = query.data?.nextChangeAtMs ?? Infinity;
  // Unlike a timeout, the comparison survives a clock change and a paused app.
  const passedDeadlineMs = useClockValue((now) => (now.getTime() >= deadlineMs ? deadlineMs : null));
  useEffect(() => {
    if (passedDeadlineMs !== null) refetch();
  }, [passedDeadlineMs, refetch]);
  return query;
}
