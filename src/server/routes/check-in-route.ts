import { Mutex } from 'async-mutex';
import { findUnitByIdempotencyKey } from '../../core/check-in/check-in-unit';
import { createCommandExecutor } from '../../core/commands/execute-command';
import { getUnit } from '../../core/units/get-unit';
import { getEntityId, type CommandReceipt } from '../../domain/commands/command-request';
import type { Unit } from '../../domain/entities/unit';
import { AppError, toAppError } from '../../domain/errors/app-error';
import { parseInput } from '../../domain/input/parse-input';
import { LAN_HEADERS, type CheckInReceipt } from '../../domain/lan/lan-api';
import { checkInHeadersSchema, checkInRequestSchema } from '../../domain/lan/request-schemas';
import { KEEP_START_CONFIRMATION } from '../../domain/time/deployment-start';
import type { Timestamp } from '../../domain/time/timestamp';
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
  const checkInUnit = (occurred_at: Timestamp | null | undefined): Promise<CommandReceipt> =>
    createCommandExecutor(context, deploymentId)(
      'checkInUnit',
      { ...input, occurred_at, idempotency_key: idempotencyKey },
      { confirmations: [KEEP_START_CONFIRMATION] },
    );
  // A client neither knows nor can correct the previous stay, so a refusal would lose the check-in.
  const receipt = await checkInUnit(input.occurred_at).catch((error: unknown) => {
    const timeError = toAppError(error).fields?.occurred_at;
    if (timeError?.code !== 'stays_overlap') throw error;
    return checkInUnit(String(timeError.parameters.time));
  });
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
