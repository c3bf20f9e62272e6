import { getTaskDetail, type TaskDetail } from '../../core/tasks/task-units';
import { useCoreQuery, useDeployment, type QueryResult } from '../application';

export function useTaskDetail(taskId: string): QueryResult<TaskDetail> {
  const { id } = useDeployment().deployment;
  return useCoreQuery(['task-detail', id, taskId], ['tasks', 'units'], (reader) =>
    getTaskDetail(reader, id, taskId),
  );
}
