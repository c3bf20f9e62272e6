import { getNow } from '../core/context';
import { AppError } from '../domain/errors/app-error';
import { LAN_HEADERS, LAN_PATHS } from '../domain/lan/lan-api';
import type { LanPages } from '../domain/lan/lan-pages';
import { terminalReportSchema } from '../domain/lan/request-schemas';
import type { Authenticator } from './authenticator';
import type { ClientRegistry } from './client-registry';
import type { RequestHandler } from './http/connection-handler';
import { addHeaders, type HttpRequest } from './http/http-message';
import { createCheckInRoute } from './routes/check-in-route';
import { createPageRoute } from './routes/page-route';
import { stateRoute, terminalConfigRoute, unitsRoute } from './routes/query-routes';
import type { Route, RouteContext } from './routes/route';

interface RequestHandlerOptions extends RouteContext {
  lanPages: LanPages;
  clients: ClientRegistry;
  authenticateRequest: Authenticator;
}

export function createRequestHandler(options: RequestHandlerOptions): RequestHandler {
  const { context, deploymentId, lanPages, clients, authenticateRequest } = options;
  const routesByPath = new Map<string, Route>([
    [LAN_PATHS.dashboard, createPageRoute(lanPages.dashboard, 'viewer')],
    [LAN_PATHS.terminal, createPageRoute(lanPages.terminal, 'terminal')],
    [LAN_PATHS.state, stateRoute],
    [LAN_PATHS.units, unitsRoute],
    [LAN_PATHS.terminalConfig, terminalConfigRoute],
    [LAN_PATHS.checkIn, createCheckInRoute()],
  ]);

  function recordTerminal(request: HttpRequest, remoteAddress: string): void {
    const id = request.getHeader(LAN_HEADERS.terminalId)?.match(/^[\w-]{1,64}$/)?.[0] ?? remoteAddress;
    const report = terminalReportSchema.safeParse(Object.fromEntries(request.query)).data;
    clients.recordTerminal({
      id,
      deploymentId,
      ...(report && { stationName: report.station_name, queueLength: report.queue_length }),
    });
  }

  return async (request, addresses) => {
    const route = routesByPath.get(request.path);
    authenticateRequest(request, addresses.remoteAddress, route?.accessLevel ?? 'viewer');
    if (!route) throw new AppError('not_found', 'No route matches the request path');
    if (route.method !== (request.method === 'HEAD' ? 'GET' : request.method)) {
      throw new AppError('method_not_allowed', `Expected method=${route.method}, got ${request.method}`, {
        parameters: { method: route.method },
      });
    }
    clients.recordClient(addresses);
    if (route.accessLevel === 'station') recordTerminal(request, addresses.remoteAddress);
    const response = await route.handleRequest(request, options);
    return addHeaders(response, { [LAN_HEADERS.serverTime]: getNow(context) });
  };
}
