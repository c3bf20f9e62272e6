/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { MAX_DESK_LIST_LENGTH } from '../../domain/desk/desk-queries';
import { commonMessages } from '../../i18n/common-messages';
import type { LiveList } from './live-list';
import { useDesk } from './use-desk';

interface SideListProps {
  title: string;
  list: LiveList<unknown>;
  children: ComponentChildren;
}

export function SideList({ title, list, children }: SideListProps): ComponentChildren {
  const { pollNow, language } = useDesk();
  const { items, total_count } = list.getList();

  function loadMoreItems(): void {
    list.requestMoreItems();
    void pollNow();
  }

  return (
    <details open className="side-list" aria-label={title}>
      <summary className="tile caption">{title}</summary>
      <ul className="stack">
        {children}
        {items.length < Math.min(total_count, MAX_DESK_LIST_LENGTH) && (
          <li className="stack">
            <button onClick={loadMoreItems}>
              {commonMessages[language].showMore(total_count - items.length)}
            </button>
          </li>
        )}
      </ul>
    </details>
  );
}
