import { getRosterPage } from '../../core/gate/get-roster-page';
import { listGateRecords } from '../../core/gate/list-gate-records';
import { GATE_CONFIG_QUERY, GATE_ROSTER_QUERY } from '../../domain/gate/gate-roster';
import { getTerminalConfigResource } from '../routes/query-routes';
import { implementQuery } from './implement-query';

export const GATE_QUERIES = [
  implementQuery(GATE_ROSTER_QUERY, ({ cursor }, { context, deploymentId }) =>
    getRosterPage(context.database, deploymentId, cursor, listGateRecords),
  ),
  implementQuery(GATE_CONFIG_QUERY, async (input, queryContext) => {
    const { etag, value } = await getTerminalConfigResource(queryContext);
    return etag === input.etag ? null : { ...value, etag };
  }),
];
