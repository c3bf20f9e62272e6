import { useEffect, useState } from 'preact/hooks';

const AUTO_PAGING_INTERVAL_MS = 12_000;

interface Paging {
  pageIndex: number;
  pageCount: number;
  /** Wraps around at both ends. */
  setPageIndex: (pageIndex: number) => void;
}

/** With `isAutomatic`, advances every `AUTO_PAGING_INTERVAL_MS`, for a display without an input device. */
export function usePaging(itemCount: number, pageSize: number, isAutomatic: boolean): Paging {
  const [storedIndex, setStoredIndex] = useState(0);
  const pageCount = Math.max(1, Math.ceil(itemCount / pageSize));
  const pageIndex = Math.min(storedIndex, pageCount - 1);
  useEffect(() => {
    if (!isAutomatic) return;
    const timer = setTimeout(() => setStoredIndex((pageIndex + 1) % pageCount), AUTO_PAGING_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isAutomatic, pageIndex, pageCount]);
  return { pageIndex, pageCount, setPageIndex: (index) => setStoredIndex((index + pageCount) % pageCount) };
}
