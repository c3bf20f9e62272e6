import type { PageLayout } from '../../core/ports/pdf-printer';
import type { PaperSize } from '../../domain/region/region';

export function getPageLayout(paperSize: PaperSize, isLandscape = false): PageLayout {
  const [shortEdge, longEdge] = paperSize === 'Letter' ? [612, 792] : [595, 842];
  // The wider margin, on the long edge, leaves room for punch holes.
  return isLandscape
    ? { width: longEdge, height: shortEdge, margins: { top: 70, right: 36, bottom: 48, left: 36 } }
    : { width: shortEdge, height: longEdge, margins: { top: 56, right: 36, bottom: 48, left: 56 } };
}

/** The area inside the margins, in points. */
export function getContentSize({ width, height, margins }: PageLayout): { width: number; height: number } {
  return { width: width - margins.left - margins.right, height: height - margins.top - margins.bottom };
}
