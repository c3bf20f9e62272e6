import type { PageLayout } from '../core/ports/pdf-printer';

/** States `layout` in CSS, which is where Chromium reads the margins. */
export function insertPageRule(html: string, { width, height, margins }: PageLayout): string {
  const margin = [margins.top, margins.right, margins.bottom, margins.left].join('pt ');
  const rule = `@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }`;
  return html.replace('</head>', `<style>${rule}</style></head>`);
}
