import { createEventEmitter } from '../../domain/event-emitter';
import { LAN_PATHS, type LanState, type LanUnitPage } from '../../domain/lan/lan-api';
import type { UnitsQuery } from '../../domain/lan/request-schemas';
import type { Timestamp } from '../../domain/time/timestamp';
import type { ApiFailure, ApiSuccess } from '../shared/api-client';
import type { PageServices } from '../shared/page-services';
import { startPolling } from '../shared/poller';
import type { Store } from '../shared/use-store-state';

const POLL_INTERVAL_MS = 800;
export const DEFAULT_PAGE_SIZE = 25;

export interface DashboardData {
  summary: LanState;
  unitPage: LanUnitPage;
  /** The query that `unitPage` answers. */
  unitsQuery: UnitsQuery;
  receivedAt: Timestamp;
}

export interface DashboardClient extends Store<{ data: DashboardData | null; failure: ApiFailure | null }> {
  setUnitsQuery: (query: UnitsQuery) => void;
}

/** Polls the summary, and requests only the visible page of units, only after a change. */
export function startDashboardClient({ sendRequest, clock }: PageServices): DashboardClient {
  const changes = createEventEmitter();
  let requestedQuery: UnitsQuery = { offset: 0, limit: DEFAULT_PAGE_SIZE };
  let summaryResult: ApiSuccess<LanState> | null = null;
  let data: DashboardData | null = null;
  let failure: ApiFailure | null = null;

  async function refreshData(): Promise<ApiFailure | null> {
    const result = await sendRequest<LanState>(LAN_PATHS.state, { cachedResult: summaryResult });
    if (!result.isOk) return result;
    clock.synchronize(result.serverTime);
    const unitsQuery = requestedQuery;
    let unitPage = result.value === data?.summary && unitsQuery === data.unitsQuery && data.unitPage;
    if (!unitPage) {
      const { offset, limit, status = '' } = unitsQuery;
      const query = { offset: String(offset), limit: String(limit), status };
      const unitsResult = await sendRequest<LanUnitPage>(LAN_PATHS.units, { query });
      if (!unitsResult.isOk) return unitsResult;
      unitPage = unitsResult.value;
    }
    summaryResult = result;
    data = { summary: result.value, unitPage, unitsQuery, receivedAt: result.serverTime };
    return null;
  }

  const poller = startPolling(async () => {
    failure = await refreshData();
    changes.emit();
    return failure;
  }, POLL_INTERVAL_MS);

  return {
    getState: () => ({ data, failure }),
    subscribe: changes.subscribe,
    setUnitsQuery(query) {
      requestedQuery = query;
      void poller.pollNow();
    },
  };
}
