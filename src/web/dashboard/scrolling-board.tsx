/** @jsxImportSource preact */
import { ChevronDown } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import type { BoardSection } from './board-row';
import { RowView } from './row-view';
import { SectionFigures, type BoardProps } from './section-figures';

/** A longer section starts collapsed, so that the following ones stay within reach. */
const MAX_EXPANDED_ROW_COUNT = 25;

function CollapsibleSection({ rows: [heading, ...rows] }: BoardSection): ComponentChildren {
  const [isOpen, setIsOpen] = useState(rows.length <= MAX_EXPANDED_ROW_COUNT);
  return (
    <details open={isOpen} onToggle={(event) => setIsOpen(event.currentTarget.open)}>
      <summary>
        {heading && <RowView row={heading} />}
        <ChevronDown />
      </summary>
      {isOpen && rows.map((row, index) => <RowView key={index} row={row} />)}
    </details>
  );
}

/** For a phone: the sections below each other, with wrapped instead of truncated text. */
export function ScrollingBoard({ summary, sections }: BoardProps): ComponentChildren {
  return (
    <div className="stack">
      <SectionFigures summary={summary} sections={sections} />
      {sections.map((section) => (
        <CollapsibleSection key={section.title} {...section} />
      ))}
    </div>
  );
}
