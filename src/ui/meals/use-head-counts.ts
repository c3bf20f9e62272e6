import { getHeadCounts } from '../../core/meals/supply-queries';
import type { HeadCounts } from '../../domain/meals/supply-needs';
import { useCoreQuery, useDeployment, type QueryResult } from '../application';

export function useHeadCounts(): QueryResult<HeadCounts> {
  const { id } = useDeployment().deployment;
  return useCoreQuery(['head-counts', id], ['units', 'announced_units'], (reader) =>
    getHeadCounts(reader, id),
  );
}
