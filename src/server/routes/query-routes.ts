import { getNow } from '../../core/context';
import { getRosterPage } from '../../core/gate/get-roster-page';
import { getLanState } from '../../core/share/get-lan-state';
import { getTerminalConfig } from '../../core/share/get-terminal-config';
import { listBoardRecords } from '../../core/share/list-board-records';
import { listLanUnits } from '../../core/share/list-lan-units';
import { boardCursorSchema } from '../../domain/board/board-cursor';
import { parseInput } from '../../domain/input/parse-input';
import type { LanState, TerminalConfig } from '../../domain/lan/lan-api';
import { unitsQuerySchema } from '../../domain/lan/request-schemas';
import { MINUTE_MS } from '../../domain/time/timestamp';
import { addHeaders, createJsonResponse, type HttpRequest, type HttpResponse } from '../http/http-message';
import type { Resource } from '../resource-cache';
import type { Route, RouteContext } from './route';

function createConditionalResponse(
  request: HttpRequest,
  etag: string,
  createResponse: () => HttpResponse,
): HttpResponse {
  const isUnchanged = request.getHeader('If-None-Match')?.includes(etag.replace('W/', ''));
  return addHeaders(isUnchanged ? { status: 304, headers: {} } : createResponse(), { ETag: etag });
}

function getStateResource({ context, deploymentId, cache }: RouteContext): Promise<Resource<LanState>> {
  return cache.getResource({
    key: 'state',
    tables: ['announced_units', 'deployments', 'deployment_states', 'settings', 'tasks', 'units'],
    loadValue: (now) => getLanState(context.database, deploymentId, now, context.getRegion()),
  });
}

export const stateRoute: Route = {
  method: 'GET',
  accessLevel: 'viewer',
  async handleRequest(request, routeContext) {
    const { etag, response } = await getStateResource(routeContext);
    return createConditionalResponse(request, etag, () => response);
  },
};

export const unitsRoute: Route = {
  method: 'GET',
  accessLevel: 'viewer',
  async handleRequest(request, routeContext) {
    const { context, deploymentId, cache } = routeContext;
    const query = parseInput(
      unitsQuerySchema,
      Object.fromEntries([...request.query].filter(([, value]) => value)),
    );
    const state = await getStateResource(routeContext);
    const { etag, response } = await cache.getResource({
      key: `units ${state.etag} ${JSON.stringify(query)}`,
      tables: ['units'],
      loadValue: async (now) => ({
        value: await listLanUnits(context.database, deploymentId, query, now),
        expiresAtMs: state.expiresAtMs,
      }),
    });
    return createConditionalResponse(request, etag, () => response);
  },
};

export const boardRoute: Route = {
  method: 'GET',
  accessLevel: 'viewer',
  async handleRequest(request, { context, deploymentId, cache }) {
    const cursor = request.query.has('seq')
      ? parseInput(boardCursorSchema, Object.fromEntries(request.query))
      : null;
    const { response } = await cache.getResource({
      key: `board ${JSON.stringify(cursor)}`,
      tables: ['log_entries', 'deployments'],
      loadValue: async () => ({
        value: await getRosterPage(context.database, deploymentId, cursor, listBoardRecords),
        expiresAtMs: Infinity,
      }),
    });
    return response;
  },
};

export function getTerminalConfigResource({
  context,
  deploymentId,
  cache,
}: RouteContext): Promise<Resource<TerminalConfig>> {
  return cache.getResource({
    key: 'terminal-config',
    // Suggestions from `units` may lag by a minute, so that a check-in does not rebuild them.
    tables: ['announced_units', 'deployments', 'deployment_states', 'organizations'],
    loadValue: async (now) => ({
      value: await getTerminalConfig(context, deploymentId),
      expiresAtMs: now.getTime() + MINUTE_MS,
    }),
  });
}

export const terminalConfigRoute: Route = {
  method: 'GET',
  accessLevel: 'terminal',
  requiresPin: true,
  async handleRequest(request, routeContext) {
    const { etag, value } = await getTerminalConfigResource(routeContext);
    return createConditionalResponse(request, etag, () =>
      createJsonResponse(200, { ...value, server_time: getNow(routeContext.context) }),
    );
  },
};
