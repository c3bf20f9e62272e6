import { router } from 'expo-router';
import FileDiff from 'lucide-react-native/icons/file-diff';
import type { ReactNode } from 'react';
import { joinTextParts } from '../../domain/join-text-parts';
import { CONTROL_FIELDS, isBackdated, type LogEntry } from '../../domain/logbook/readable-entry';
import { formatDateTime } from '../../domain/time/format-time';
import { entryMessages } from '../../i18n/entry-messages';
import { formatSharedText, formatWriter, listCorrectionNotes } from '../../i18n/format-entry';
import { logbookMessages } from '../../i18n/logbook-messages';
import { useLanguage, useMessages } from '../application';
import { Button, Column, KeyValue, QueryView, ShareTextButton, Text, Tile } from '../components';
import { EntryEntityLinks } from './entry-entity-links';
import { KIND_ICONS } from './entry-row';
import { useLogEntry } from './use-log-entry';

interface EntryLinkProps {
  /** Opens the linked original or correction. */
  onOpen: (seq: number) => void;
}

function EntryTiles({ entry, onOpen }: EntryLinkProps & { entry: LogEntry }): ReactNode {
  const language = useLanguage();
  const { fields, kinds, entryNumber } = entryMessages[language];
  return (
    <>
      <Tile
        icon={KIND_ICONS[entry.kind]}
        caption={joinTextParts([entryNumber(entry.seq), kinds[entry.kind]])}
        testID="entry-content"
      >
        {!!entry.subject && (
          <Text variant="title" selectable>
            {entry.subject}
          </Text>
        )}
        {!!entry.text && <Text selectable>{entry.text}</Text>}
        {entry.kind === 'report' && <ShareTextButton text={formatSharedText(entry)} />}
      </Tile>
      {listCorrectionNotes(entry, language).map(({ seq, text }) => (
        <Tile
          key={seq}
          tone={seq > entry.seq ? 'warning' : 'neutral'}
          icon={FileDiff}
          caption={text}
          isCompact
          onPress={() => onOpen(seq)}
        >
          <LinkedEntryText seq={seq} />
        </Tile>
      ))}
      <Tile>
        <Column gap="xs">
          <KeyValue label={fields.occurred_at} value={formatDateTime(entry.occurred_at, language)} />
          {isBackdated(entry) && <KeyValue label={fields.ts} value={formatDateTime(entry.ts, language)} />}
          <KeyValue label={fields.writer} value={formatWriter(entry, language)} />
          {CONTROL_FIELDS.map((field) => (
            <KeyValue key={field} label={fields[field]} value={entry[field]} />
          ))}
          <KeyValue label={fields.flagged_names} value={entry.flagged_names.join(', ')} />
        </Column>
      </Tile>
      {entry.kind === 'auto' && <EntryEntityLinks seq={entry.seq} />}
      <Tile caption={fields.hash} isCompact>
        <Text variant="label" selectable testID="entry-hash">
          {entry.hash}
        </Text>
        <Text variant="detail" color="secondaryInk">
          {logbookMessages[language].hashHint}
        </Text>
      </Tile>
    </>
  );
}

function LinkedEntryText({ seq }: { seq: number }): ReactNode {
  const { data: entry } = useLogEntry(seq);
  return <Text numberOfLines={3}>{entry?.text || entry?.subject}</Text>;
}

export function EntryDetail({ seq, onOpen }: EntryLinkProps & { seq: number }): ReactNode {
  return (
    <QueryView query={useLogEntry(seq)}>{(entry) => <EntryTiles entry={entry} onOpen={onOpen} />}</QueryView>
  );
}

export function CorrectButton({
  seq,
  variant,
}: {
  seq: number;
  variant: 'primary' | 'secondary';
}): ReactNode {
  return (
    <Button
      variant={variant}
      icon={FileDiff}
      label={useMessages(logbookMessages).correct}
      onPress={() => router.navigate(`/entry/new?corrects=${seq}`)}
    />
  );
}
