import type { PageLayout } from '../../core/ports/pdf-printer';

/** The regions for which Unicode CLDR gives US Letter as the paper size. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageLayout(regionCode: string | null, isLandscape = false): PageLayout {
  const [shortEdge, longEdge] = LETTER_REGION_CODES.includes(regionCode ?? '') ? [612, 792] : [595, 842];
  // The wider margin, on the long edge, leaves room for punch holes.
  return isLandscape
    ? { width: longEdge, height: shortEdge, margins: { top: 70, right: 36, bottom: 48, left: 36 } }
    : { width: shortEdge, height: longEdge, margins: { top: 56, right: 36, bottom: 48, left: 56 } };
}

/** The area inside the margins, in points. */
export function getContentSize({ width, height, margins }: PageLayout): { width: number; height: number } {
  return { width: width - margins.left - margins.right, height: height - margins.top - margins.bottom };
}
