import {
  readUnitListPage,
  type UnitListItem,
  type UnitListSummary,
} from '../../core/units/read-unit-list-page';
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
  summary: UnitListSummary | undefined;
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
    ['units', 'tasks', 'settings'],
    (reader, offset: number | null) => readUnitListPage(reader, id, getNow(), filter, offset ?? 0),
  );
  const summary = query.firstPage?.summary ?? undefined;
  useRefetchAt(summary?.expiresAtMs, query.refetch);
  return { ...query, summary, totalCount: query.firstPage?.totalCount ?? 0 };
}
