import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { formatDateTime } from '../../domain/time/format-time';
import { archiveMessages } from '../../i18n/archive-messages';
import { useDeployment, useLanguage } from '../application';
import { BackupOffer } from '../backup/backup-offer';
import { Banner, KeyValue, Screen, ShareTextButton, Text, Tile } from '../components';
import { LinkRow } from '../shell/link-row';

function MasterHashTile({ name, hash }: { name: string; hash: string }): ReactNode {
  const messages = archiveMessages[useLanguage()];
  return (
    <Tile caption={messages.masterHash}>
      <Text variant="strong" selectable>
        {hash}
      </Text>
      <Text variant="detail" color="secondaryText">
        {messages.masterHashHint}
      </Text>
      <ShareTextButton text={`${name}\n${messages.masterHash}: ${hash}`} label={messages.shareHash} />
    </Tile>
  );
}

export function ArchiveSummary(): ReactNode {
  const language = useLanguage();
  const messages = archiveMessages[language];
  const { name, started_at, ended_at, master_hash } = useDeployment().deployment;
  return (
    <Screen title={messages.archiveTitle}>
      <Banner icon={Lock} title={messages.sealed} message={name} />
      <Tile>
        <KeyValue label={messages.start} value={formatDateTime(started_at, language)} />
        <KeyValue label={messages.end} value={ended_at && formatDateTime(ended_at, language)} />
      </Tile>
      <LinkRow route="exports" />
      <BackupOffer />
      {!!master_hash && <MasterHashTile name={name} hash={master_hash} />}
      <LinkRow route="anonymise" />
      <LinkRow route="personal-data" />
      <LinkRow route="successor" />
    </Screen>
  );
}
