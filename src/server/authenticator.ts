import type { CryptoProvider } from '../core/ports/crypto-provider';
import { isStationPinCorrect, type StationPinHash } from '../core/share/share-settings';
import { AppError } from '../domain/errors/app-error';
import { LAN_HEADERS, TOKEN_PARAMETER } from '../domain/lan/lan-api';
import type { ShareTokens } from '../domain/share/share-state';
import type { HttpRequest } from './http/http-message';
import type { RateLimiter } from './rate-limiter';

/** `viewer` accepts either token. `station` needs the terminal token and, if one is set, the station PIN. */
export type AccessLevel = 'viewer' | 'terminal' | 'station';

export interface Credentials {
  tokens: ShareTokens;
  stationPinHash: StationPinHash | null;
}

export type Authenticator = (request: HttpRequest, remoteAddress: string, accessLevel: AccessLevel) => void;

function readToken(request: HttpRequest): string | undefined {
  return (
    request.query.get(TOKEN_PARAMETER) || request.getHeader('Authorization')?.replace(/^Bearer\b */i, '')
  );
}

/**
 * Returns a function that checks limiter, token and PIN in this order, and throws at the first that fails.
 * It is synchronous, so that parallel requests cannot pass the limiter before a failure is counted.
 */
export function createAuthenticator(
  cryptoProvider: CryptoProvider,
  rateLimiter: RateLimiter,
  getCredentials: () => Credentials,
): Authenticator {
  const { computeSha256 } = cryptoProvider;
  return (request, remoteAddress, accessLevel) => {
    const { tokens, stationPinHash } = getCredentials();
    rateLimiter.assertNotBlocked(remoteAddress);

    const token = readToken(request);
    if (!token) throw new AppError('token_required', 'Request has no token');
    // The time that a comparison of hashes takes reveals nothing about the token.
    const tokenHash = computeSha256(token);
    const isTerminalToken = tokenHash === computeSha256(tokens.terminal);
    if (!isTerminalToken && tokenHash !== computeSha256(tokens.viewer)) {
      rateLimiter.recordFailure(remoteAddress);
      throw new AppError('token_invalid', 'Token does not match');
    }
    if (accessLevel !== 'viewer' && !isTerminalToken) {
      throw new AppError(
        'terminal_token_required',
        `Viewer token is not valid for accessLevel=${accessLevel}`,
      );
    }

    if (accessLevel !== 'station' || !stationPinHash) return;
    const stationPin = request.getHeader(LAN_HEADERS.stationPin);
    if (!stationPin) throw new AppError('station_pin_required', `Request has no ${LAN_HEADERS.stationPin}`);
    if (!isStationPinCorrect(cryptoProvider, stationPin, stationPinHash)) {
      rateLimiter.recordFailure(remoteAddress);
      throw new AppError('station_pin_incorrect', `${LAN_HEADERS.stationPin} does not match`);
    }
  };
}
