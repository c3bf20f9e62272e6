import { getNow } from '../core/context';
import { AppError } from '../domain/errors/app-error';
import { LAN_HEADERS, LAN_PATHS } from '../domain/lan/lan-api';
import type { LanPages } from '../domain/lan/lan-pages';
import { terminalReportSchema } from '../domain/lan/request-schemas';
import { STATION_ID_PATTERN } from '../domain/lan/station-api';
import type { Authenticator } from './authenticator';
import type { RequestHandler } from './http/connection-handler';
import { addHeaders, type HttpRequest } from './http/http-message';
import { createCheckInRoute } from './routes/check-in-route';
import { createCommandRoute } from './routes/command-route';
import { createPageRoute } from './routes/page-route';
import { boardRoute, stateRoute, terminalConfigRoute, unitsRoute } from './routes/query-routes';
import type { Route, RouteContext } from './routes/route';
import { stationQueryRoute } from './routes/station-query-route';

/** A client of these routes counts as a station although it sends no encrypted heartbeat. */
const PLAINTEXT_STATION_PATHS: readonly string[] = [LAN_PATHS.terminalConfig, LAN_PATHS.checkIn];

interface RequestHandlerOptions extends RouteContext {
  lanPages: LanPages;
  authenticateRequest: Authenticator;
}

export function createRequestHandler(options: RequestHandlerOptions): RequestHandler {
  const { context, deploymentId, lanPages, clients, authenticateRequest } = options;
  const routesByPath = new Map<string, Route>([
    [LAN_PATHS.dashboard, createPageRoute(lanPages.dashboard, 'viewer')],
    [LAN_PATHS.terminal, createPageRoute(lanPages.terminal, 'terminal')],
    [LAN_PATHS.desk, createPageRoute(lanPages.desk, 'desk')],
    [LAN_PATHS.state, stateRoute],
    [LAN_PATHS.units, unitsRoute],
    [LAN_PATHS.board, boardRoute],
    [LAN_PATHS.terminalConfig, terminalConfigRoute],
    [LAN_PATHS.checkIn, createCheckInRoute()],
    [LAN_PATHS.commands, createCommandRoute()],
    [LAN_PATHS.queries, stationQueryRoute],
  ]);

  function recordStation(request: HttpRequest, remoteAddress: string): void {
    const id = request.getHeader(LAN_HEADERS.terminalId)?.match(STATION_ID_PATTERN)?.[0] ?? remoteAddress;
    const report = terminalReportSchema.safeParse(Object.fromEntries(request.query)).data;
    clients.recordStation({
      id,
      deploymentId,
      ...(report && { stationName: report.station_name, queueLength: report.queue_length }),
    });
  }

  return async (request, addresses) => {
    const route = routesByPath.get(request.path);
    const grant = authenticateRequest(request, addresses.remoteAddress, route ?? { accessLevel: 'viewer' });
    if (!route) throw new AppError('not_found', 'No route matches the request path');
    if (route.method !== (request.method === 'HEAD' ? 'GET' : request.method)) {
      throw new AppError('method_not_allowed', `Expected method=${route.method}, got ${request.method}`, {
        parameters: { method: route.method },
      });
    }
    clients.recordClient(addresses);
    if (PLAINTEXT_STATION_PATHS.includes(request.path)) recordStation(request, addresses.remoteAddress);
    const response = await route.handleRequest(request, options, grant);
    return addHeaders(response, { [LAN_HEADERS.serverTime]: getNow(context) });
  };
}
