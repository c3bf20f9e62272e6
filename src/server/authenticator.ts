import type { CryptoProvider } from '../core/ports/crypto-provider';
import { isStationPinCorrect, type StationPinHash } from '../core/share/share-settings';
import { AppError } from '../domain/errors/app-error';
import { LAN_HEADERS, TOKEN_PARAMETER } from '../domain/lan/lan-api';
import { hasAccess, type StationLevel, type TokenLevel } from '../domain/lan/station-api';
import type { ShareSecrets } from '../domain/share/share-state';
import type { HttpRequest } from './http/http-message';
import type { RateLimiter } from './rate-limiter';

const TOKEN_LEVELS: readonly TokenLevel[] = ['viewer', 'terminal', 'desk'];

export interface AccessRequirement {
  /** The lowest level of token that is accepted. */
  accessLevel: TokenLevel;
  /** Applies if a station PIN is set. */
  requiresPin?: boolean;
}

export type AccessGrant = { level: 'viewer' } | { level: StationLevel; linkKey: string };

export interface Credentials extends ShareSecrets {
  stationPinHash: StationPinHash | null;
}

export type Authenticator = (
  request: HttpRequest,
  remoteAddress: string,
  requirement: AccessRequirement,
) => AccessGrant;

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
  return (request, remoteAddress, { accessLevel, requiresPin }) => {
    const { tokens, linkKeys, stationPinHash } = getCredentials();
    rateLimiter.assertNotBlocked(remoteAddress);

    const token = readToken(request);
    if (!token) throw new AppError('token_required', 'Request has no token');
    // The time that a comparison of hashes takes reveals nothing about the token.
    const tokenHash = computeSha256(token);
    const level = TOKEN_LEVELS.find((candidate) => tokenHash === computeSha256(tokens[candidate]));
    if (!level) {
      rateLimiter.recordFailure(remoteAddress);
      throw new AppError('token_invalid', 'Token does not match');
    }
    if (accessLevel !== 'viewer' && !hasAccess(level, accessLevel))
      throw new AppError(
        `${accessLevel}_token_required`,
        `Expected accessLevel=${accessLevel}, got ${level}`,
      );

    const grant = level === 'viewer' ? { level } : { level, linkKey: linkKeys[level] };
    if (!requiresPin || !stationPinHash) return grant;
    const stationPin = request.getHeader(LAN_HEADERS.stationPin);
    if (!stationPin) throw new AppError('station_pin_required', `Request has no ${LAN_HEADERS.stationPin}`);
    if (!isStationPinCorrect(cryptoProvider, stationPin, stationPinHash)) {
      rateLimiter.recordFailure(remoteAddress);
      throw new AppError('station_pin_incorrect', `${LAN_HEADERS.stationPin} does not match`);
    }
    return grant;
  };
}
