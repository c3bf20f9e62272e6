import { listPendingTasks, type PendingTask } from '../../core/tasks/pending-tasks';
import { useCoreQuery, useDeployment } from '../application';

/** Undefined while loading. */
export function usePendingTasks(): PendingTask[] | undefined {
  const { id } = useDeployment().deployment;
  return useCoreQuery(['pending-tasks', id], ['tasks', 'units'], (reader) => listPendingTasks(reader, id))
    .data;
}
