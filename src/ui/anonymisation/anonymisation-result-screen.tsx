import type { ReactNode } from 'react';
import type { AnonymisationResult } from '../../core/anonymisation/anonymise-deployment';
import type { ActivityRecord } from '../../domain/activity/activity-record';
import type { ExportKind } from '../../domain/exports/export-kind';
import type { Language } from '../../domain/language';
import { formatDateTime } from '../../domain/time/format-time';
import { anonymisationMessages } from '../../i18n/anonymisation-messages';
import { chainBreakCauseMessages } from '../../i18n/chain-messages';
import { exportKindMessages } from '../../i18n/export-kind-messages';
import { goBack, useLanguage } from '../application';
import { Banner, Button, KeyValue, Screen, Text, Tile } from '../components';
import { StationCopyList } from '../live-backup/station-copy-list';

function getCopyLabel({ type, detail }: ActivityRecord, language: Language): string {
  if (type === 'export') return exportKindMessages[language][detail.kind as ExportKind];
  return anonymisationMessages[language][type === 'backup' ? 'backupFile' : 'restoredFile'];
}

export function AnonymisationResultScreen({ result }: { result: AnonymisationResult }): ReactNode {
  const language = useLanguage();
  const messages = anonymisationMessages[language];
  const { chainBreak, earlierCopies, redactedEntryCount } = result;
  return (
    <Screen
      title={messages.title}
      footer={<Button label={messages.finish} variant="primary" onPress={goBack} />}
    >
      {chainBreak && (
        <Banner
          tone="alarm"
          title={messages.chainBroken(chainBreak.seq)}
          message={chainBreakCauseMessages[language][chainBreak.cause]}
        />
      )}
      <Tile>
        <Text variant="title">{messages.doneTitle}</Text>
        <Text>{messages.done(redactedEntryCount)}</Text>
        {!chainBreak && <Text variant="strong">{messages.chainIntact}</Text>}
        <Text variant="detail" color="secondaryText">
          {messages.profilesNote}
        </Text>
      </Tile>
      <Tile caption={messages.earlierCopies}>
        <Text>{earlierCopies.length > 0 ? messages.earlierCopiesHint : messages.noEarlierCopies}</Text>
        {earlierCopies.map((record) => (
          <KeyValue
            key={record.id}
            label={getCopyLabel(record, language)}
            value={formatDateTime(record.ts, language)}
          />
        ))}
      </Tile>
      <StationCopyList liveBackups={result.stationCopies} />
    </Screen>
  );
}
