/** @jsxImportSource preact */
import type { ComponentChildren, RefObject } from 'preact';
import { useLayoutEffect, useMemo, useRef, useState } from 'preact/hooks';
import { fitBoard, type BoardArea } from './board-layout';
import { Pager } from './pager';
import { RowView } from './row-view';
import { SectionFigures, type BoardProps } from './section-figures';

/** The stylesheet gives the element its size, and the smallest font for the screen. */
function useBoardArea(elementRef: RefObject<HTMLElement | null>): BoardArea | null {
  const [area, setArea] = useState<BoardArea | null>(null);
  useLayoutEffect(() => {
    const element = elementRef.current;
    if (!element) return;
    const observer = new ResizeObserver(() => {
      const { width, height } = element.getBoundingClientRect();
      setArea({ width, height, minFontSize: parseFloat(getComputedStyle(element).fontSize) });
    });
    observer.observe(element);
    return () => observer.disconnect();
  }, [elementRef]);
  return area;
}

/** Fills the screen without scrolling. */
export function WallBoard({ summary, sections }: BoardProps): ComponentChildren {
  const areaRef = useRef<HTMLDivElement>(null);
  const area = useBoardArea(areaRef);
  const layout = useMemo(
    () =>
      area &&
      fitBoard(
        sections.flatMap(({ rows }) => rows),
        area,
      ),
    [sections, area],
  );
  const { fontSize = 0, columnCount = 1, columns = [] } = layout ?? {};
  const [requestedIndex, setRequestedIndex] = useState(0);
  const pageCount = Math.max(1, Math.ceil(columns.length / columnCount));
  const pageIndex = Math.min(requestedIndex, pageCount - 1);
  return (
    <>
      <div className="figure-bar">
        <SectionFigures summary={summary} sections={sections} />
        {pageCount > 1 && <Pager pageIndex={pageIndex} pageCount={pageCount} onChange={setRequestedIndex} />}
      </div>
      <div ref={areaRef} className="board" style={{ '--column-count': columnCount }}>
        {columns.slice(pageIndex * columnCount, (pageIndex + 1) * columnCount).map((rows, columnIndex) => (
          <div key={columnIndex} style={{ fontSize: `${fontSize}px` }}>
            {rows.map((row, rowIndex) => (
              <RowView key={rowIndex} row={row} />
            ))}
          </div>
        ))}
      </div>
    </>
  );
}
