import type { CoreContext } from '../../core/context';
import { AppError } from '../../domain/errors/app-error';
import type { AccessGrant, AccessRequirement } from '../authenticator';
import type { ClientRegistry } from '../client-registry';
import type { HttpRequest, HttpResponse } from '../http/http-message';
import type { ResourceCache } from '../resource-cache';

export interface RouteContext {
  context: CoreContext;
  /** The shared deployment. */
  deploymentId: string;
  cache: ResourceCache;
  clients: ClientRegistry;
}

export interface Route extends AccessRequirement {
  method: 'GET' | 'POST';
  handleRequest: (
    request: HttpRequest,
    routeContext: RouteContext,
    grant: AccessGrant,
  ) => Promise<HttpResponse>;
}

export function assertSharedDeployment({ deploymentId }: RouteContext, requestedId: string): void {
  if (requestedId !== deploymentId)
    throw new AppError(
      'deployment_mismatch',
      `deployment_id differs from the shared deployment ${deploymentId}`,
    );
}
