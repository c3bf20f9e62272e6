import type { CoreContext } from '../../core/context';
import type { AccessLevel } from '../authenticator';
import type { HttpRequest, HttpResponse } from '../http/http-message';
import type { ResourceCache } from '../resource-cache';

export interface RouteContext {
  context: CoreContext;
  /** The shared deployment. */
  deploymentId: string;
  cache: ResourceCache;
}

export interface Route {
  method: 'GET' | 'POST';
  accessLevel: AccessLevel;
  handleRequest: (request: HttpRequest, routeContext: RouteContext) => Promise<HttpResponse>;
}
