import { useMemo, type ReactNode } from 'react';
import {
  getInclusion,
  listRecordWords,
  setInclusion,
  toggleRecordWord,
  type CandidateData,
  type CandidateRecord,
  type RecordReview,
} from '../../domain/personal-data/record-review';
import { anonymisationMessages } from '../../i18n/anonymisation-messages';
import { documentMessages } from '../../i18n/document-messages';
import { formatNameAndRole } from '../../i18n/format-entry';
import { personalDataMessages } from '../../i18n/personal-data-messages';
import { createPersonalDataJob } from '../../reports/personal-data/personal-data-exports';
import { WordPickerDialog } from '../anonymisation/word-picker-dialog';
import { useLanguage, useRouteState } from '../application';
import {
  Banner,
  Button,
  Columns,
  ItemList,
  KeyValue,
  Screen,
  SectionHeader,
  Text,
  Tile,
  useConfirm,
} from '../components';
import { useStartExport } from '../exports/use-start-export';
import { RecordTile } from './record-tile';

/** The record count of one Include button, which is rendered after its records so that each has been scrolled past. */
const BATCH_SIZE = 10;

interface RecordReviewScreenProps {
  candidates: CandidateData;
  review: RecordReview;
  onChange: (review: RecordReview) => void;
  onBack: () => void;
}

export function RecordReviewScreen({
  candidates,
  review,
  onChange,
  onBack,
}: RecordReviewScreenProps): ReactNode {
  const language = useLanguage();
  const messages = personalDataMessages[language];
  const startExport = useStartExport();
  const requestConfirmation = useConfirm();
  const [openRecord, setOpenRecord] = useRouteState<CandidateRecord | null>('open-record', null);
  const { reviewedRecords, records } = useMemo(() => {
    const reviewedRecords = candidates.records.filter(({ needsReview }) => needsReview);
    return {
      reviewedRecords,
      records: reviewedRecords.concat(candidates.records.filter(({ needsReview }) => !needsReview)),
    };
  }, [candidates]);
  const isPending = (record: CandidateRecord): boolean => getInclusion(record, review) === null;
  const pendingCount = reviewedRecords.filter(isPending).length;
  const omittedCount = Object.values(review.isIncludedById).filter((isIncluded) => !isIncluded).length;

  async function exportRecords(format: 'pdf' | 'json'): Promise<void> {
    const isConfirmed =
      pendingCount === 0 ||
      (await requestConfirmation({
        title: messages.pending(pendingCount),
        message: messages.pendingConsequence,
        confirmLabel: messages.exportWithoutPending,
      }));
    if (isConfirmed) startExport(createPersonalDataJob(candidates, review, format, language));
  }

  function renderRecord(record: CandidateRecord, index: number): ReactNode {
    const endsBatch = record.needsReview && (index + 1) % BATCH_SIZE === 0;
    const batch = endsBatch ? records.slice(index + 1 - BATCH_SIZE, index + 1).filter(isPending) : [];
    return (
      <>
        {record.needsReview !== records[index - 1]?.needsReview && (
          <SectionHeader title={record.needsReview ? messages.reviewSection : messages.ownSection} />
        )}
        <RecordTile
          record={record}
          review={review}
          onOpenWords={() => setOpenRecord(record)}
          onChangeInclusion={(isIncluded) => onChange(setInclusion(review, [record], isIncluded))}
        />
        {endsBatch && (
          <Tile>
            <Button
              label={messages.includeBatch(BATCH_SIZE)}
              isDisabled={batch.length === 0}
              onPress={() => onChange(setInclusion(review, batch, true))}
            />
          </Tile>
        )}
      </>
    );
  }

  const footer = (
    <Columns>
      <Button label={documentMessages[language].exportJson} onPress={() => void exportRecords('json')} />
      <Button
        label={documentMessages[language].exportPdf}
        variant="primary"
        onPress={() => void exportRecords('pdf')}
      />
    </Columns>
  );
  return (
    <Screen title={messages.title} onBack={onBack} isScrollable={false} footer={footer}>
      <Banner
        tone={pendingCount > 0 ? 'warning' : 'neutral'}
        title={
          pendingCount > 0
            ? messages.pending(pendingCount)
            : messages.included(records.length - omittedCount, records.length)
        }
      />
      <ItemList
        items={records}
        getKey={({ id }) => id}
        empty={null}
        header={
          <Tile isCompact caption={anonymisationMessages[language].step(2, 2)}>
            <Text variant="heading">{candidates.name}</Text>
            <Text variant="detail">{records.length > 0 ? messages.reviewHint : messages.noRecords}</Text>
            {candidates.profiles.map((profile) => (
              <KeyValue key={profile.id} label={messages.profile} value={formatNameAndRole(profile)} />
            ))}
          </Tile>
        }
        renderItem={renderRecord}
      />
      {openRecord && (
        <WordPickerDialog
          words={listRecordWords(openRecord, review).flat()}
          hint={messages.hideWordsHint}
          onToggle={(word) => onChange(toggleRecordWord(review, word))}
          onClose={() => setOpenRecord(null)}
        />
      )}
    </Screen>
  );
}
