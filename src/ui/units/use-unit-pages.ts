import { readUnitListPage, type UnitListItem } from '../../core/units/read-unit-list-page';
import type { UnitFilter } from '../../domain/units/unit-filter';
import {
  useCoreInfiniteQuery,
  useDeployment,
  useDeploymentClock,
  useRefetchAt,
  type QueryResult,
} from '../application';

export interface UnitPages extends QueryResult<UnitListItem[]> {
  loadMore: () => void;
  totalCount: number;
}

/** Reloads after a change to a unit, and when the clock changes which units match `filter`. */
export function useUnitPages(filter: UnitFilter): UnitPages {
  const getNow = useDeploymentClock();
  const {
    deployment: { id },
    transferredAt,
  } = useDeployment();
  const query = useCoreInfiniteQuery(
    ['unit-pages', id, transferredAt, filter],
    ['units', 'settings'],
    (reader, offset: number | null) => readUnitListPage(reader, id, getNow(), filter, offset ?? 0),
  );
  useRefetchAt(query.firstPage?.expiresAtMs, query.refetch);
  return { ...query, totalCount: query.firstPage?.totalCount ?? 0 };
}
