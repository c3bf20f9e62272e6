import { createAccessError } from '../../core/share/station-restrictions';
import { createFieldError, parseInput } from '../../domain/input/parse-input';
import { hasAccess, stationQueryRequestSchema } from '../../domain/lan/station-api';
import { STATION_QUERIES } from '../queries/query-registry';
import { createEncryptedRoute } from './encrypted-route';

export const stationQueryRoute = createEncryptedRoute(async (message, level, routeContext) => {
  const { query_name, station, input } = parseInput(stationQueryRequestSchema, message);
  const query = STATION_QUERIES.find(({ name }) => name === query_name);
  if (!query) throw createFieldError('query_name', 'value_invalid');
  if (!hasAccess(level, query.accessLevel))
    throw createAccessError(
      `query_name=${query_name} requires accessLevel=${query.accessLevel}, got ${level}`,
    );
  return query.handleQuery(parseInput(query.inputSchema, input), { ...routeContext, station, level });
});
