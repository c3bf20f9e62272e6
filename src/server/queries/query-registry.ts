import { DESK_QUERIES } from './desk-queries';
import { GATE_QUERIES } from './gate-queries';
import { heartbeatQuery } from './heartbeat-query';
import type { QueryImplementation } from './implement-query';
import { liveBackupQuery } from './live-backup-query';

/** The queries of `POST /api/queries`. */
export const STATION_QUERIES: readonly QueryImplementation[] = [
  ...GATE_QUERIES,
  ...DESK_QUERIES,
  // Every station
  heartbeatQuery,
  liveBackupQuery,
];
