import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { AppError } from '../../domain/errors/app-error';
import { listUnansweredPairs, type MergeReview, type UnitPair } from '../../domain/merge/merge-review';
import { commonMessages } from '../../i18n/common-messages';
import { mergeMessages } from '../../i18n/merge-messages';
import { useApplication, useCommand, useCoreContext, useLanguage, useMessages } from '../application';
import { RestoreError } from '../backup/restore-error';
import { Banner, Button, ItemList, Screen } from '../components';
import { useIdentityDialog } from '../identity/use-identity-dialog';
import { listReviewItems } from './review-items';

function ReviewSummary({ review }: { review: MergeReview }): ReactNode {
  const messages = useMessages(mergeMessages);
  const { pairs, entries, conflicts, isWritable, alteredSeqs } = review;
  if (listUnansweredPairs(pairs).length > 0)
    return <Banner title={messages.questionTitle} message={messages.questionHint} />;
  if (entries.length === 0)
    return alteredSeqs.length === 0 && <Banner icon={Check} message={messages.nothingNew} />;
  if (!isWritable) return <Banner tone="warning" message={messages.readOnly} />;
  if (conflicts.length === 0)
    return <Banner icon={Check} title={messages.noConflicts} message={messages.hint} />;
  return (
    <Banner tone="warning" title={messages.conflictCount(conflicts.length)} message={messages.conflictHint} />
  );
}

/** Prompts for each unanswered item of `review.pairs`, then lists the entries that the merge will append. */
export function MergeReviewStep({
  review,
  error,
}: {
  review: MergeReview;
  error: AppError | null;
}): ReactNode {
  const { restore, repeatedTaps } = useApplication();
  const context = useCoreContext();
  const language = useLanguage();
  const messages = mergeMessages[language];
  const { promptForIdentity, identityDialog } = useIdentityDialog();
  const { deploymentId, entries, alteredSeqs } = review;
  const unansweredPairs = listUnansweredPairs(review.pairs);

  const compareCommand = useCommand(async (pairs: UnitPair[]) => {
    let { answers } = review;
    try {
      for (const { key, deviceUnit, fileUnit } of pairs) {
        const choices = await promptForIdentity({
          known: { label: messages.deviceUnit(deviceUnit.unit_number), record: deviceUnit },
          candidate: { label: messages.file, record: fileUnit },
        });
        answers = { ...answers, [key]: choices };
        // The next dialog, or the submit button, appears at the touch point.
        repeatedTaps.blockRepeatedTap();
      }
    } finally {
      // Closing a dialog keeps the earlier answers.
      if (answers !== review.answers) await restore.reviewMerge(context, deploymentId, answers);
    }
  });

  function renderMainButton(): ReactNode {
    if (!review.isWritable)
      return <Button label={commonMessages[language].close} onPress={restore.closeReview} />;
    if (unansweredPairs.length > 0)
      return (
        <Button
          variant="primary"
          label={messages.compare(unansweredPairs.length)}
          onPress={() => compareCommand.run(unansweredPairs)}
        />
      );
    const label = entries.length > 0 ? messages.submit(entries.length) : commonMessages[language].done;
    return <Button variant="primary" label={label} onPress={() => void restore.applyMerge(context)} />;
  }

  const header = (
    <>
      {alteredSeqs.length > 0 && <Banner tone="alarm" message={messages.altered(alteredSeqs.length)} />}
      <ReviewSummary review={review} />
    </>
  );
  const footer = (
    <>
      <RestoreError error={error} />
      {renderMainButton()}
    </>
  );
  return (
    <Screen title={messages.title} onBack={restore.closeReview} footer={footer} isScrollable={false}>
      <ItemList
        items={listReviewItems(review, language, (pair) => compareCommand.run([pair]))}
        renderItem={({ renderRow }) => renderRow()}
        getKey={({ key }) => key}
        header={header}
        empty={null}
      />
      {identityDialog}
    </Screen>
  );
}
