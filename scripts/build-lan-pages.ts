import type { LanPages } from '../src/domain/lan/lan-pages';

/** Not implemented: builds no page. */
export async function buildLanPages(): Promise<LanPages> {
  const emptyPage = { gzipBase64: '', contentSecurityPolicy: '' };
  return { dashboard: emptyPage, terminal: emptyPage };
}
