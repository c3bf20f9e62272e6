/** @jsxImportSource preact */
import { Check } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { openItemMessages } from '../../../i18n/open-item-messages';
import { useDesk } from '../use-desk';

/** Marks an open entry as done, or reopens it. */
export function ItemStateButton({ seq, isOpen }: { seq: number; isOpen: boolean }): ComponentChildren {
  const { client, pollNow, language, isReadOnly } = useDesk();
  const messages = openItemMessages[language];
  if (isReadOnly) return null;

  function toggleState(event: MouseEvent): void {
    // The second click of a double click reaches the next entry's button, or the opposite one.
    if (event.detail > 1) return;
    client.enqueueCommand({
      commandName: isOpen ? 'resolveEntry' : 'reopenEntry',
      input: { seq },
      label: messages[isOpen ? 'entry_resolved' : 'entry_reopened'](seq),
      orderingKeys: [`entry ${seq}`],
      hasEventTime: false,
    });
    void pollNow();
  }

  return (
    <button aria-label={isOpen ? messages.resolveNumberedEntry(seq) : undefined} onClick={toggleState}>
      {isOpen && <Check />}
      {isOpen ? messages.states.done : messages.reopen}
    </button>
  );
}
