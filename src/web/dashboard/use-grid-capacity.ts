import type { RefObject } from 'preact';
import { useLayoutEffect, useState } from 'preact/hooks';

/** The number of cells of a grid that the stylesheet fits to the screen; null while the page scrolls instead. */
export function useGridCapacity(gridRef: RefObject<HTMLElement | null>): number | null {
  const [capacity, setCapacity] = useState<number | null>(null);
  useLayoutEffect(() => {
    const grid = gridRef.current;
    if (!grid) return;
    const observer = new ResizeObserver(() => {
      const { overflowY, gridTemplateRows, gridTemplateColumns } = getComputedStyle(grid);
      const countTracks = (template: string): number =>
        template.split(' ').filter((size) => size !== '0px').length;
      setCapacity(
        overflowY === 'hidden' ? countTracks(gridTemplateRows) * countTracks(gridTemplateColumns) : null,
      );
    });
    observer.observe(grid);
    return () => observer.disconnect();
  }, [gridRef]);
  return capacity;
}
