import type { ReactNode } from 'react';
import type { MergeConflict, MergeEntrySummary } from '../../domain/merge/merge-review';
import { formatDateTime } from '../../domain/time/format-time';
import { mergeMessages } from '../../i18n/merge-messages';
import { transferLogMessages } from '../../i18n/transfer-log-messages';
import { useLanguage } from '../application';
import { Column, Columns, ListRow, Text } from '../components';

interface ConflictSideProps {
  heading: string;
  entry: MergeEntrySummary | undefined;
  /** The differing values. They replace the entry's subject. */
  lines: string[];
}

function ConflictSide({ heading, entry, lines }: ConflictSideProps): ReactNode {
  const language = useLanguage();
  return (
    <Column gap="gap">
      <Text variant="label">{heading}</Text>
      <Text variant="detail">{lines.join('\n') || entry?.subject || '–'}</Text>
      {entry && (
        <Text variant="detail" color="secondaryText">
          {formatDateTime(entry.occurred_at, language)}
        </Text>
      )}
    </Column>
  );
}

export function ConflictRow({ conflict }: { conflict: MergeConflict }): ReactNode {
  const language = useLanguage();
  const messages = mergeMessages[language];
  const { title, reason, fileEntry, deviceEntry, values = [] } = conflict;

  function listLines(side: 'deviceText' | 'fileText', entry: MergeEntrySummary | undefined): string[] {
    // Only the entry's text describes a corrected time or a meal plan.
    if (reason === 'value_differs' && values.length === 0 && entry) return [entry.subject, entry.text];
    return values.map((value) => `${value.label}: ${value[side] || '–'}`);
  }

  return (
    <ListRow
      testID="merge-conflict"
      title={title}
      subtitle={transferLogMessages[language].conflictReasons[reason]}
    >
      {fileEntry && (
        <Columns>
          <ConflictSide
            heading={messages.device}
            entry={deviceEntry}
            lines={listLines('deviceText', deviceEntry)}
          />
          <ConflictSide heading={messages.file} entry={fileEntry} lines={listLines('fileText', fileEntry)} />
        </Columns>
      )}
    </ListRow>
  );
}
