import type { BoardRecord } from '../../domain/board/board-records';
import { createEventEmitter } from '../../domain/event-emitter';
import { LAN_PATHS, type LanState } from '../../domain/lan/lan-api';
import { applyRosterPage, type Roster, type RosterPage } from '../../domain/lan/roster';
import type { Timestamp } from '../../domain/time/timestamp';
import type { ApiFailure, ApiSuccess } from '../shared/api-client';
import type { PageServices } from '../shared/page-services';
import type { Store } from '../shared/use-store-state';

/** Leaves time for the two requests, so that a change shows within 1 s. */
export const BOARD_POLL_INTERVAL_MS = 500;

export interface DashboardData {
  summary: LanState;
  records: BoardRecord[];
  receivedAt: Timestamp;
}

export interface DashboardClient extends Store<{ data: DashboardData | null; failure: ApiFailure | null }> {
  /** Requests the summary and, if that has changed, the changed records. Calls must not overlap. */
  synchronize: () => Promise<ApiFailure | null>;
}

export function createDashboardClient({
  sendRequest,
  clock,
}: Pick<PageServices, 'sendRequest' | 'clock'>): DashboardClient {
  const changes = createEventEmitter();
  let summaryResult: ApiSuccess<LanState> | null = null;
  let roster: Roster<BoardRecord> | null = null;
  let data: DashboardData | null = null;
  let failure: ApiFailure | null = null;

  async function loadRoster(): Promise<ApiFailure | null> {
    const { seq = 0, hash = '', snapshot_id = null } = roster?.cursor ?? {};
    const query = { seq: String(seq), hash, ...(snapshot_id !== null && { snapshot_id }) };
    const result = await sendRequest<RosterPage<BoardRecord>>(LAN_PATHS.board, { query });
    if (!result.isOk) return result;
    roster = applyRosterPage(roster, result.value);
    return result.value.has_more ? loadRoster() : null;
  }

  async function loadData(): Promise<ApiFailure | null> {
    const result = await sendRequest<LanState>(LAN_PATHS.state, { cachedResult: summaryResult });
    if (!result.isOk) return result;
    clock.synchronize(result.serverTime);
    const rosterFailure = result.value === data?.summary ? null : await loadRoster();
    if (rosterFailure) return rosterFailure;
    summaryResult = result;
    data = { summary: result.value, records: roster?.records ?? [], receivedAt: result.serverTime };
    return null;
  }

  return {
    getState: () => ({ data, failure }),
    subscribe: changes.subscribe,
    async synchronize() {
      failure = await loadData();
      changes.emit();
      return failure;
    },
  };
}
