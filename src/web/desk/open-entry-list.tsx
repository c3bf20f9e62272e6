/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { joinTextParts } from '../../domain/join-text-parts';
import { entryMessages } from '../../i18n/entry-messages';
import { openItemMessages } from '../../i18n/open-item-messages';
import { formatClockTime } from '../shared/format-clock-time';
import { EntryContent } from './log/entry-content';
import { ItemStateButton } from './log/item-state-button';
import { getItemState, listPendingCommands } from './pending-commands';
import { SideList } from './side-list';
import { useDesk } from './use-desk';

export function OpenEntryList(): ComponentChildren {
  const { store, state, clock, language } = useDesk();
  const { items, total_count, deliveries } = store.openEntries.getList();
  const pendingCommands = listPendingCommands(state, deliveries);
  const openEntries = items.filter((entry) => getItemState(entry, pendingCommands) === 'open');
  const lastCommand = listPendingCommands(state, []).at(-1);
  const lastResolution = lastCommand?.commandName === 'resolveEntry' && !lastCommand.refusal && lastCommand;
  if (total_count === 0 && !lastResolution) return null;
  const openCount = total_count - items.length + openEntries.length;
  return (
    <SideList title={openItemMessages[language].openCount(openCount)} list={store.openEntries}>
      {lastResolution && (
        <li className="tile row">
          <p className="fill label" role="status">
            {lastResolution.label}
          </p>
          <ItemStateButton seq={Number(lastResolution.input.seq)} isOpen={false} />
        </li>
      )}
      {openEntries.map((entry) => (
        <li key={entry.seq} className="tile">
          <div className="row">
            <p className="fill detail label">
              {joinTextParts([
                entryMessages[language].entryNumber(entry.seq),
                formatClockTime(entry.occurred_at, clock, language),
              ])}
            </p>
            <ItemStateButton seq={entry.seq} isOpen />
          </div>
          <EntryContent entry={entry} />
        </li>
      ))}
    </SideList>
  );
}
