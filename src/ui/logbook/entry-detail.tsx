import { router } from 'expo-router';
import FileDiff from 'lucide-react-native/icons/file-diff';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { getRevertState, listEntryFacts, type RevertState } from '../../core/history/entry-changes';
import { getEntryDetails, type EntryDetails } from '../../core/logbook/entry-queries';
import { joinTextParts } from '../../domain/join-text-parts';
import { formatShortHash } from '../../domain/log/short-hash';
import { CONTROL_FIELDS, isBackdated } from '../../domain/logbook/readable-entry';
import { formatDateTime } from '../../domain/time/format-time';
import { entryMessages } from '../../i18n/entry-messages';
import { formatWriter } from '../../i18n/format-entry';
import { formatLatestVersion } from '../../i18n/format-entry-version';
import { historyMessages } from '../../i18n/history-messages';
import { logbookMessages } from '../../i18n/logbook-messages';
import {
  useCommand,
  useCoreContext,
  useCoreQuery,
  useDeployment,
  useLanguage,
  useMessages,
} from '../application';
import { Button, Column, KeyValue, QueryView, ShareTextButton, Text, Tile } from '../components';
import { EntryRevertRows } from '../history/entry-revert-rows';
import { EntryEntityLinks } from './entry-entity-links';
import { KIND_ICONS } from './entry-row';
import { EntryStateTiles, LinkedEntryTile, type EntryLinkProps } from './entry-state-tiles';

interface EntryTilesProps extends EntryLinkProps {
  details: EntryDetails;
  revertState: RevertState | null;
}

function EntryTiles({ details, revertState, onOpen }: EntryTilesProps): ReactNode {
  const { entry, original, resolvedSeq } = details;
  const language = useLanguage();
  const { fields, kinds, entryNumber, corrects } = entryMessages[language];
  const { revertedBy, partlyRevertedBy, reverts } = historyMessages[language];
  const { isReadOnly } = useDeployment();
  return (
    <>
      <EntryStateTiles details={details} onOpen={onOpen} />
      {revertState?.revertedBySeqs.map((seq) => (
        <LinkedEntryTile
          key={seq}
          seq={seq}
          icon={Undo2}
          tone="warning"
          caption={(revertState.isRevertible ? partlyRevertedBy : revertedBy)(seq)}
          onOpen={onOpen}
        />
      ))}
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
      {!!revertState?.revertsSeq && (
        <LinkedEntryTile
          seq={revertState.revertsSeq}
          icon={Undo2}
          caption={reverts(revertState.revertsSeq)}
          onOpen={onOpen}
        />
      )}
      {revertState && !isReadOnly && <EntryRevertRows entry={entry} state={revertState} />}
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
          <KeyValue label={fields.hash} value={formatShortHash(entry.hash)} />
        </Column>
      </Tile>
      {entry.kind === 'auto' && <EntryEntityLinks seq={entry.seq} />}
    </>
  );
}

export function EntryDetail({ seq, onOpen }: EntryLinkProps & { seq: number }): ReactNode {
  const { id } = useDeployment().deployment;
  const query = useCoreQuery(['entry-details', id, seq], ['log_entries'], async (reader) => ({
    details: await getEntryDetails(reader, id, seq),
    revertState: await getRevertState(reader, id, seq),
  }));
  return <QueryView query={query}>{(data) => <EntryTiles {...data} onOpen={onOpen} />}</QueryView>;
}

/** Opens the fact correction of entry `seq`, or its text correction if it has no facts. */
export function CorrectButton({
  seq,
  variant,
}: {
  seq: number;
  variant: 'primary' | 'secondary';
}): ReactNode {
  const { database } = useCoreContext();
  const { id } = useDeployment().deployment;
  const openCommand = useCommand(async () => {
    const hasFacts = (await listEntryFacts(database, id, seq)).length > 0;
    router.navigate(hasFacts ? `/facts/${seq}` : `/entry/new?corrects=${seq}`);
  });
  return (
    <Button
      variant={variant}
      icon={FileDiff}
      label={useMessages(logbookMessages).correct}
      onPress={openCommand.run}
    />
  );
}
