import { getDashboard, type Dashboard } from '../../core/dashboard/get-dashboard';
import {
  useCoreQuery,
  useDeployment,
  useDeploymentClock,
  useRefetchAt,
  useSettings,
  type QueryResult,
} from '../application';

/** Reloads after a change to a unit or a task, and once when the clock passes `nextChangeAtMs`. */
export function useDashboard(): QueryResult<Dashboard> {
  const {
    deployment: { id },
    transferredAt,
  } = useDeployment();
  const { deploy_warn_min } = useSettings();
  const getNow = useDeploymentClock();
  const query = useCoreQuery(
    ['dashboard', id, transferredAt, deploy_warn_min],
    ['units', 'tasks'],
    (reader) => getDashboard(reader, id, getNow(), deploy_warn_min),
  );
  useRefetchAt(query.data?.nextChangeAtMs, query.refetch);
  return query;
}
