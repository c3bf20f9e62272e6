import assert from 'node:assert/strict';
import { getPaperSize, resolveRegion } from '../../src/domain/region/region';
import { getPageLayout } from '../../src/reports/pdf/page-layout';
import type { PrintedPage } from './read-pdf-pages';

const TOLERANCE_PT = 2;
/** From the left margin to the leftmost text, which can be a right-aligned number. */
const MAX_INDENT_PT = 25;

/** The text inside the margins without white space, whose extraction differs between engines. */
export function getBodyText(page: PrintedPage): string {
  const { top, bottom } = getPageLayout('A4', page.width > page.height).margins;
  const runs = page.runs.filter(({ y }) => y > top && y < page.height - bottom + TOLERANCE_PT);
  return runs.map(({ text }) => text.replace(/[\s\u00ad-]/g, '')).join('');
}

/** Asserts that `page` has the region's size and the running header, and that the margins apply exactly once. */
export function assertPageLayout(page: PrintedPage, regionCode: string, pageName: string): void {
  const paperSize = getPaperSize(resolveRegion(regionCode), regionCode);
  const { width, height, margins } = getPageLayout(paperSize, page.width > page.height);
  assert.deepEqual([page.width, page.height], [width, height], `${pageName} has the wrong size`);
  const headerRuns = page.runs.filter(({ y }) => y < margins.top);
  const bodyRuns = page.runs.filter(({ y }) => y > margins.top && y < height - margins.bottom + TOLERANCE_PT);
  const getRightGap = (runs: PrintedPage['runs']): number =>
    width - margins.right - Math.max(...runs.map((run) => run.x + run.width));
  const headerGap = getRightGap(headerRuns);
  assert.ok(
    Math.abs(headerGap) < TOLERANCE_PT,
    `${pageName}: running header ends ${headerGap} pt before the margin`,
  );
  assert.ok(getRightGap(bodyRuns) > -TOLERANCE_PT, `${pageName}: text reaches into the right margin`);
  const indent = Math.min(...bodyRuns.map(({ x }) => x)) - margins.left;
  assert.ok(
    indent > -TOLERANCE_PT && indent < MAX_INDENT_PT,
    `${pageName}: text starts ${indent} pt after the margin`,
  );
}
