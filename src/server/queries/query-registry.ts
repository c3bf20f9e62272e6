import { heartbeatQuery } from './heartbeat-query';
import type { QueryImplementation } from './implement-query';

/** The queries of `POST /api/queries`. */
export const STATION_QUERIES: readonly QueryImplementation[] = [
  // Every station
  heartbeatQuery,
];
