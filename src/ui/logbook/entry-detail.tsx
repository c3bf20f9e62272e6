import { router } from 'expo-router';
import FileDiff from 'lucide-react-native/icons/file-diff';
import ListTodo from 'lucide-react-native/icons/list-todo';
import type { ReactNode } from 'react';
import { getEntryDetails, type EntryDetails } from '../../core/logbook/entry-queries';
import { joinTextParts } from '../../domain/join-text-parts';
import { CONTROL_FIELDS, isBackdated } from '../../domain/logbook/readable-entry';
import { formatDateTime } from '../../domain/time/format-time';
import { entryMessages } from '../../i18n/entry-messages';
import { formatWriter } from '../../i18n/format-entry';
import { formatLatestVersion } from '../../i18n/format-entry-version';
import { logbookMessages } from '../../i18n/logbook-messages';
import { useCoreQuery, useDeployment, useLanguage, useMessages } from '../application';
import { Button, Column, KeyValue, QueryView, ShareTextButton, Text, Tile } from '../components';
import { EntryEntityLinks } from './entry-entity-links';
import { KIND_ICONS } from './entry-row';
import { EntryStateTiles, LinkedEntryTile, type EntryLinkProps } from './entry-state-tiles';

function EntryTiles({ details, onOpen }: EntryLinkProps & { details: EntryDetails }): ReactNode {
  const { entry, original, resolvedSeq } = details;
  const language = useLanguage();
  const { fields, kinds, entryNumber, corrects } = entryMessages[language];
  return (
    <>
      <EntryStateTiles details={details} onOpen={onOpen} />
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
        {original.kind === 'report' && <ShareTextButton text={formatLatestVersion(details, language)} />}
      </Tile>
      {entry.corrects_seq !== null && (
        <LinkedEntryTile seq={entry.corrects_seq} caption={corrects(entry.corrects_seq)} onOpen={onOpen} />
      )}
      {resolvedSeq !== null && (
        <LinkedEntryTile
          seq={resolvedSeq}
          icon={ListTodo}
          caption={entryNumber(resolvedSeq)}
          onOpen={onOpen}
        />
      )}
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

export function EntryDetail({ seq, onOpen }: EntryLinkProps & { seq: number }): ReactNode {
  const { id } = useDeployment().deployment;
  const query = useCoreQuery(['entry-details', id, seq], ['log_entries'], (reader) =>
    getEntryDetails(reader, id, seq),
  );
  return <QueryView query={query}>{(details) => <EntryTiles details={details} onOpen={onOpen} />}</QueryView>;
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
