import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinTextParts } from '../../domain/join-text-parts';
import {
  getInclusion,
  toExportedRecord,
  type CandidateRecord,
  type RecordReview,
} from '../../domain/personal-data/record-review';
import { formatDateTime } from '../../domain/time/format-time';
import { formatRecordContent, formatRoles, personalDataMessages } from '../../i18n/personal-data-messages';
import { SPACING, TARGET_SIZES } from '../../theme/scales';
import { useLanguage } from '../application';
import { Segmented, Text, Tile, Touchable } from '../components';

const styles = StyleSheet.create({
  content: { minHeight: TARGET_SIZES.standard, paddingBottom: SPACING.xs },
});

interface RecordTileProps {
  record: CandidateRecord;
  review: RecordReview;
  onOpenWords: () => void;
  onChangeInclusion: (isIncluded: boolean) => void;
}

export function RecordTile({ record, review, onOpenWords, onChangeInclusion }: RecordTileProps): ReactNode {
  const language = useLanguage();
  const messages = personalDataMessages[language];
  const exportedRecord = toExportedRecord(record, review);
  const title = `${record.deployment.name} · ${messages.seq} ${record.seq}`;
  return (
    <Tile isCompact>
      <Text variant="tag" color="secondaryText">
        {joinTextParts([
          title,
          formatDateTime(record.occurred_at, language),
          formatRoles(exportedRecord, language),
        ])}
      </Text>
      <Touchable onPress={onOpenWords} style={styles.content}>
        {!!exportedRecord.subject && <Text variant="strong">{exportedRecord.subject}</Text>}
        <Text>{formatRecordContent(exportedRecord, language)}</Text>
      </Touchable>
      <Segmented
        label={title}
        isLabelHidden
        options={[
          { value: false, label: messages.omit },
          { value: true, label: messages.include },
        ]}
        value={getInclusion(record, review)}
        onChange={onChangeInclusion}
      />
    </Tile>
  );
}
