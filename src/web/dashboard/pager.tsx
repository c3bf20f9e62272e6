/** @jsxImportSource preact */
import { ChevronLeft, ChevronRight, Repeat } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { boardMessages } from '../../i18n/board-messages';
import { useMessages } from '../shared/preferences';

const AUTO_PAGING_INTERVAL_MS = 20_000;

interface PagerProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

/** Advances by itself, for a display without an input device. */
export function Pager({ pageIndex, pageCount, onChange }: PagerProps): ComponentChildren {
  const messages = useMessages(boardMessages);
  const [isAutomatic, setIsAutomatic] = useState(true);
  const nextIndex = (pageIndex + 1) % pageCount;
  useEffect(() => {
    if (!isAutomatic) return;
    const timer = setTimeout(() => onChange(nextIndex), AUTO_PAGING_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isAutomatic, nextIndex, onChange]);
  return (
    <div className="tile row pager">
      <span className="label">{messages.page(pageIndex + 1, pageCount)}</span>
      <button
        aria-label={messages.autoPaging}
        title={messages.autoPaging}
        aria-pressed={isAutomatic}
        onClick={() => setIsAutomatic(!isAutomatic)}
      >
        <Repeat />
      </button>
      <button
        aria-label={messages.previousPage}
        onClick={() => onChange((pageIndex + pageCount - 1) % pageCount)}
      >
        <ChevronLeft />
      </button>
      <button aria-label={messages.nextPage} onClick={() => onChange(nextIndex)}>
        <ChevronRight />
      </button>
    </div>
  );
}
