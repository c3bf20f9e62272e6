import { AppError, toAppError } from '../../domain/errors/app-error';
import { HTTP_STATUS_BY_ERROR_CODE } from '../../domain/errors/error-codes';
import type { StationLevel } from '../../domain/lan/station-api';
import {
  createChannelCodec,
  ENCRYPTED_MEDIA_TYPE,
  type ResponseEnvelope,
} from '../../domain/lan/station-channel';
import { toLanError } from '../http/error-response';
import type { HttpResponse } from '../http/http-message';
import type { Route, RouteContext } from './route';

type MessageHandler = (message: unknown, level: StationLevel, routeContext: RouteContext) => Promise<unknown>;

/** A route whose request and response, also an error of `handleMessage`, are encrypted under the key of the token's link. */
export function createEncryptedRoute(handleMessage: MessageHandler): Route {
  return {
    method: 'POST',
    accessLevel: 'terminal',
    requiresPin: true,
    async handleRequest(request, routeContext, grant) {
      const { body: requestBytes, path } = request;
      if (requestBytes instanceof AppError) throw requestBytes;
      if (grant.level === 'viewer') throw new AppError('terminal_token_required', 'A viewer link has no key');
      const codec = createChannelCodec(routeContext.context.ports.cryptoProvider, grant.linkKey, path);
      const message = codec.decryptRequest(requestBytes);
      if (message === null) throw new AppError('link_key_invalid', 'Request body fails authentication');

      const createResponse = (status: number, envelope: ResponseEnvelope): HttpResponse => ({
        status,
        headers: { 'Content-Type': ENCRYPTED_MEDIA_TYPE },
        body: codec.encryptResponse(envelope, requestBytes),
      });
      try {
        return createResponse(200, {
          value: (await handleMessage(message, grant.level, routeContext)) ?? null,
        });
      } catch (cause) {
        const error = toAppError(cause);
        return createResponse(HTTP_STATUS_BY_ERROR_CODE[error.code], { error: toLanError(error, request) });
      }
    },
  };
}
