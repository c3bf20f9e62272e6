import { Buffer } from 'buffer';
import { gunzipSync } from 'fflate';
import type { LanPage } from '../../domain/lan/lan-pages';
import type { TokenLevel } from '../../domain/lan/station-api';
import { DAY_MS } from '../../domain/time/timestamp';
import type { Route } from './route';

/** Plain HTTP allows no service worker, so only the HTTP cache can reopen a page while the phone is unreachable. */
const CACHE_CONTROL = `private, max-age=${(7 * DAY_MS) / 1000}`;

function isGzipAccepted(acceptEncoding = ''): boolean {
  return /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i.test(acceptEncoding);
}

export function createPageRoute(page: LanPage, accessLevel: TokenLevel): Route {
  let gzipBytes: Uint8Array | undefined;
  let htmlBytes: Uint8Array | undefined;
  return {
    method: 'GET',
    accessLevel,
    async handleRequest(request) {
      const isCompressed = isGzipAccepted(request.getHeader('Accept-Encoding'));
      gzipBytes ??= Buffer.from(page.gzipBase64, 'base64');
      return {
        status: 200,
        headers: {
          'Content-Type': 'text/html; charset=utf-8',
          'Content-Security-Policy': page.contentSecurityPolicy,
          'Cache-Control': CACHE_CONTROL,
          Vary: 'Accept-Encoding',
          ...(isCompressed && { 'Content-Encoding': 'gzip' }),
        },
        body: isCompressed ? gzipBytes : (htmlBytes ??= gunzipSync(gzipBytes)),
      };
    },
  };
}
