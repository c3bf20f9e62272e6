import { Mutex } from 'async-mutex';
import { findUnitByIdempotencyKey } from '../../core/check-in/check-in-unit';
import { createCommandExecutor } from '../../core/commands/execute-command';
import { getUnit } from '../../core/units/get-unit';
import { getEntityId } from '../../domain/commands/command-request';
import type { Unit } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import { parseInput } from '../../domain/input/parse-input';
import { LAN_HEADERS, type CheckInReceipt } from '../../domain/lan/lan-api';
import { checkInHeadersSchema, checkInRequestSchema } from '../../domain/lan/request-schemas';
import { KEEP_START_CONFIRMATION } from '../../domain/time/deployment-start';
import { createJsonResponse, type HttpRequest, type HttpResponse } from '../http/http-message';
import { assertSharedDeployment, type Route, type RouteContext } from './route';

function parseJsonBody(body: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(body));
  } catch {
    // The cause is omitted because its message quotes the body.
    throw new AppError('json_invalid', 'Request body is not JSON in UTF-8');
  }
}

function createReceiptResponse(status: number, { id, unit_number }: Unit): HttpResponse {
  return createJsonResponse(status, { id, unit_number } satisfies CheckInReceipt);
}

async function handleCheckIn(request: HttpRequest, routeContext: RouteContext): Promise<HttpResponse> {
  const { context, deploymentId } = routeContext;
  if (request.body instanceof AppError) throw request.body;
  const { [LAN_HEADERS.idempotencyKey]: idempotencyKey } = parseInput(checkInHeadersSchema, {
    [LAN_HEADERS.idempotencyKey]: request.getHeader(LAN_HEADERS.idempotencyKey),
  });
  const earlierUnit =
    idempotencyKey && (await findUnitByIdempotencyKey(context.database, deploymentId, idempotencyKey));
  if (earlierUnit) return createReceiptResponse(200, earlierUnit);

  const { deployment_id, ...input } = parseInput(checkInRequestSchema, parseJsonBody(request.body));
  assertSharedDeployment(routeContext, deployment_id ?? deploymentId);
  const receipt = await createCommandExecutor(context, deploymentId)(
    'checkInUnit',
    {
      ...input,
      idempotency_key: idempotencyKey,
    },
    { confirmations: [KEEP_START_CONFIRMATION] },
  );
  return createReceiptResponse(201, await getUnit(context.database, deploymentId, getEntityId(receipt)));
}

export function createCheckInRoute(): Route {
  // Of two concurrent requests with one key, the second must find the first one's unit to answer 200.
  const mutex = new Mutex();
  return {
    method: 'POST',
    accessLevel: 'terminal',
    requiresPin: true,
    handleRequest: (request, routeContext) => mutex.runExclusive(() => handleCheckIn(request, routeContext)),
  };
}
