import type { PageLayout } from '../../core/ports/pdf-printer';
import { getContentSize } from './page-layout';

const PIXELS_PER_POINT = 96 / 72;
/** Absorbs the rounding differences between the measured layout and the printed one. */
const PAGE_HEIGHT_TOLERANCE_PX = 8;

// A string, because it runs in the print view and Hermes keeps no source text of functions.
const PAGINATE_FUNCTION = `(width, pageHeight) => {
  const getRect = (element) => element.getBoundingClientRect();
  const getHeaderHeight = (element) => (element.cells ? getRect(element.closest('table').tHead).height : 0);

  // The range from the first word of cell that ends below maxBottom; null if there is none.
  function findOverflow(cell, maxBottom) {
    const walker = document.createTreeWalker(cell, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const match of node.data.matchAll(/\\S{1,40}/gu)) {
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        if (getRect(range).bottom <= maxBottom) continue;
        range.setEnd(cell, cell.childNodes.length);
        return range;
      }
    }
    return null;
  }

  // Leaves room for a heading and the table header above each part.
  function splitOversizedRow(row) {
    const maxBottom = getRect(row).top + 0.9 * pageHeight - getHeaderHeight(row);
    const ranges = [...row.cells].map((cell) => findOverflow(cell, maxBottom));
    if (!ranges.some(Boolean)) return;
    const continuation = row.cloneNode();
    ranges.forEach((range, index) => {
      continuation.appendChild(row.cells[index].cloneNode()).append(range ? range.extractContents() : '');
    });
    continuation.style.breakBefore = 'page';
    row.after(continuation);
    splitOversizedRow(continuation);
  }

  function listUnbreakableElements(element) {
    if (element.tBodies) return [...element.tBodies[0].rows];
    const isContainer = element.matches('body, header, section, div:not([class])');
    return isContainer ? [...element.children].flatMap(listUnbreakableElements) : [element];
  }

  function measureBox(element) {
    const { top, bottom } = getRect(element);
    const { breakBefore, breakAfter } = getComputedStyle(element);
    return { element, pageTop: top - getHeaderHeight(element), bottom, breakBefore, breakAfter };
  }

  function listPageStarts(boxes) {
    const isBreakAvoided = (index) => boxes[index].breakBefore === 'avoid' || boxes[index - 1].breakAfter === 'avoid';
    const pageStarts = [];
    let startIndex = 0;
    for (let index = 1; index < boxes.length; index++) {
      const isForced = boxes[index].breakBefore === 'page';
      if (!isForced && boxes[index].bottom - boxes[startIndex].pageTop <= pageHeight) continue;
      let breakIndex = index;
      while (!isForced && breakIndex > startIndex && isBreakAvoided(breakIndex)) breakIndex--;
      if (breakIndex > startIndex) index = breakIndex;
      startIndex = index;
      pageStarts.push(boxes[index].element);
    }
    return pageStarts;
  }

  // Returns the table that starts with row.
  function splitTable(row) {
    const table = row.closest('table');
    if (row.sectionRowIndex === 0) return table;
    const continuation = table.cloneNode();
    continuation.append(table.tHead.cloneNode(true));
    continuation.createTBody().append(...[...table.tBodies[0].rows].slice(row.sectionRowIndex));
    row.style.breakBefore = 'auto';
    table.after(continuation);
    return continuation;
  }

  document.currentScript.remove();
  // WebKit scales a wider document to the page, so this also gives it Chromium's scale.
  document.body.style.width = width + 'px';
  [...document.querySelectorAll('tbody > tr')]
    .filter((row) => getRect(row).height + getHeaderHeight(row) > pageHeight)
    .forEach(splitOversizedRow);
  for (const element of listPageStarts(listUnbreakableElements(document.body).map(measureBox)).reverse()) {
    Object.assign((element.cells ? splitTable(element) : element).style, { breakBefore: 'page', marginTop: 0 });
  }
}`;

/**
 * WebKit repeats no table header and ignores `break-*: avoid` on rows. This script applies the stylesheet's rules there:
 * it measures the page, forces each break, and starts each continued table with its header. Android's print view runs no
 * script, and Chromium applies the rules itself.
 */
export function buildPaginationScript(layout: PageLayout): string {
  const { width, height } = getContentSize(layout);
  const pageHeight = height * PIXELS_PER_POINT - PAGE_HEIGHT_TOLERANCE_PX;
  return `(${PAGINATE_FUNCTION})(${width * PIXELS_PER_POINT}, ${pageHeight});`;
}
