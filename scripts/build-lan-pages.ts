import type { LanPages } from '../src/domain/lan/lan-pages';

/** Not implemented: builds no page. */
export async function buildLanPages(): Promise<LanPages> {
  return {};
}
