/** A self-contained HTML document, compressed at build time. */
export interface LanPage {
  gzipBase64: string;
  /** Allows the page's inline script and style by their hashes. */
  contentSecurityPolicy: string;
}

export type LanPageName = 'dashboard' | 'terminal' | 'desk';

export type LanPages = Record<LanPageName, LanPage>;
