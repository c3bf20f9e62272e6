import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileDiff from 'lucide-react-native/icons/file-diff';
import ListTodo from 'lucide-react-native/icons/list-todo';
import type { ComponentProps, ReactNode } from 'react';
import type { EntryDetails } from '../../core/logbook/entry-queries';
import { entryMessages } from '../../i18n/entry-messages';
import { openItemMessages } from '../../i18n/open-item-messages';
import { useDeployment, useMessages } from '../application';
import { ListRow, Text, Tile } from '../components';
import { ItemStateButton } from './item-state-button';
import { useLogEntry } from './use-log-entry';

export interface EntryLinkProps {
  /** Opens a linked entry. */
  onOpen: (seq: number) => void;
}

export function LinkedEntryTile({
  seq,
  onOpen,
  ...tileProps
}: EntryLinkProps & ComponentProps<typeof Tile> & { seq: number }): ReactNode {
  const { data: entry } = useLogEntry(seq);
  return (
    <Tile icon={FileDiff} {...tileProps} isCompact onPress={() => onOpen(seq)}>
      <Text numberOfLines={3}>{entry?.text || entry?.subject}</Text>
    </Tile>
  );
}

/** The later state of an entry: its latest correction and its `item_state`. */
export function EntryStateTiles({ details, onOpen }: EntryLinkProps & { details: EntryDetails }): ReactNode {
  const { entry, latest, resolutionSeq } = details;
  const { correctedBy } = useMessages(entryMessages);
  const { states, resolvedBy } = useMessages(openItemMessages);
  const { isReadOnly } = useDeployment();
  const correctionSeq = Math.max(latest.seq, ...entry.corrected_by_seqs);
  return (
    <>
      {correctionSeq > entry.seq && (
        <LinkedEntryTile
          seq={correctionSeq}
          tone="warning"
          caption={correctedBy(correctionSeq)}
          onOpen={onOpen}
        />
      )}
      {latest.item_state === 'open' && (
        <ListRow
          icon={ListTodo}
          title={states.open}
          action={!isReadOnly && <ItemStateButton seq={latest.seq} isOpen />}
        />
      )}
      {resolutionSeq !== null && (
        <ListRow
          icon={CircleCheck}
          title={resolvedBy(resolutionSeq)}
          onPress={() => onOpen(resolutionSeq)}
          action={!isReadOnly && <ItemStateButton seq={latest.seq} isOpen={false} />}
        />
      )}
    </>
  );
}
