import type { ReactNode } from 'react';
import { isMergeable, type ExtraEntry, type MergeAction } from '../../domain/backup/restore-plan';
import type { AppError } from '../../domain/errors/app-error';
import { formatDateTime } from '../../domain/time/format-time';
import { commonMessages } from '../../i18n/common-messages';
import { restoreMessages } from '../../i18n/restore-messages';
import type { Tone } from '../../theme/surfaces';
import { useApplication, useCoreContext, useLanguage, useRouteState } from '../application';
import { Badge, Banner, Button, ItemList, ListRow, Screen, Text } from '../components';
import { RestoreError } from './restore-error';

interface MergeStepProps {
  deploymentId: string;
  extraEntries: readonly ExtraEntry[];
  error: AppError | null;
  onBack: () => void;
}

const BADGE_TONES: Partial<Record<MergeAction, Tone>> = {
  altered: 'alarm',
  conflict: 'warning',
  similar_check_in: 'warning',
};

function isConflict({ mergeAction }: ExtraEntry): boolean {
  return mergeAction === 'conflict';
}

/** Lets the user pick the entries of a diverged file to append. */
export function MergeStep({ deploymentId, extraEntries, error, onBack }: MergeStepProps): ReactNode {
  const { restore } = useApplication();
  const context = useCoreContext();
  const language = useLanguage();
  const messages = restoreMessages[language].merge;
  const mergeableSeqs = extraEntries.filter(isMergeable).map(({ seq }) => seq);
  const conflicts = extraEntries.filter(isConflict);
  const [checkedSeqs, setCheckedSeqs] = useRouteState<ReadonlySet<number>>(
    `merge:${deploymentId}`,
    new Set(
      extraEntries.filter(({ mergeAction }) => mergeAction !== 'similar_check_in').map(({ seq }) => seq),
    ),
  );
  const selectedSeqs = new Set(mergeableSeqs.filter((seq) => checkedSeqs.has(seq)));
  const isAllSelected = selectedSeqs.size === mergeableSeqs.length;

  function toggleEntry(seq: number): void {
    const seqs = new Set(selectedSeqs);
    if (!seqs.delete(seq)) seqs.add(seq);
    setCheckedSeqs(seqs);
  }

  function renderEntry(entry: ExtraEntry): ReactNode {
    const { seq, subject, text, mergeAction } = entry;
    return (
      <ListRow
        testID={`extra-entry-${seq}`}
        title={subject || text}
        subtitle={messages.entryCaption(seq, formatDateTime(entry.occurred_at, language))}
        {...(isMergeable(entry) && { isChecked: selectedSeqs.has(seq), onPress: () => toggleEntry(seq) })}
      >
        {!!subject && !!text && (
          <Text variant="detail" numberOfLines={3}>
            {text}
          </Text>
        )}
        {mergeAction !== 'text' && (
          <Badge label={messages.actions[mergeAction]} tone={BADGE_TONES[mergeAction] ?? 'neutral'} />
        )}
        {mergeAction === 'similar_check_in' && <Text variant="detail">{messages.similarHint}</Text>}
      </ListRow>
    );
  }

  const header = (
    <>
      {conflicts.length > 0 && <Banner tone="warning" message={messages.conflicts(conflicts.length)} />}
      {mergeableSeqs.length > 0 && <Banner message={messages.hint} />}
      {mergeableSeqs.length > 1 && (
        <ListRow
          title={messages.selectAll}
          isChecked={isAllSelected}
          onPress={() => setCheckedSeqs(new Set(isAllSelected ? [] : mergeableSeqs))}
        />
      )}
    </>
  );
  const footer = (
    <>
      <RestoreError error={error} />
      {selectedSeqs.size === 0 ? (
        <Button label={commonMessages[language].close} onPress={onBack} />
      ) : (
        <Button
          variant="primary"
          label={messages.submit(selectedSeqs.size)}
          onPress={() => void restore.mergeEntries(context, deploymentId, selectedSeqs)}
        />
      )}
    </>
  );
  return (
    <Screen title={messages.title} onBack={onBack} footer={footer} isScrollable={false}>
      <ItemList
        items={[...conflicts, ...extraEntries.filter((entry) => !isConflict(entry))]}
        renderItem={renderEntry}
        getKey={({ seq }) => String(seq)}
        header={header}
        empty={null}
      />
    </Screen>
  );
}
