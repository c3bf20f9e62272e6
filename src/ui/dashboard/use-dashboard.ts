import { getDashboard, type Dashboard } from '../../core/dashboard/get-dashboard';
import { useCoreQuery, useDeployment, useRefetchAt, useSettings, type QueryResult } from '../application';

/** Reloads after a change to a unit, and once when the clock passes `nextChangeAtMs`. */
export function useDashboard(): QueryResult<Dashboard> {
  const { id } = useDeployment().deployment;
  const { deploy_warn_min } = useSettings();
  const query = useCoreQuery(['dashboard', id, deploy_warn_min], ['units'], (reader, { ports }) =>
    getDashboard(reader, id, ports.clock.getNow(), deploy_warn_min),
  );
  useRefetchAt(query.data?.nextChangeAtMs, query.refetch);
  return query;
}
