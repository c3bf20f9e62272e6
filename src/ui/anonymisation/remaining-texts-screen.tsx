import UserX from 'lucide-react-native/icons/user-x';
import { useMemo, type ReactNode } from 'react';
import { collectWordIndexes, createTermMatcher, splitWords } from '../../domain/anonymisation/term-matcher';
import { listSelectedTerms, toggleWord } from '../../domain/anonymisation/term-selection';
import { ANONYMISED_PLACEHOLDER } from '../../domain/log/log-entry';
import { anonymisationMessages } from '../../i18n/anonymisation-messages';
import { entryMessages } from '../../i18n/entry-messages';
import { useMessages, useRouteState } from '../application';
import { Button, ItemList, layoutStyles, Row, Screen, Segmented, Text, Tile } from '../components';
import type { StepProps } from './step-props';
import { WordPickerDialog } from './word-picker-dialog';

/** Up to this text count, the list has no filter. */
const MAX_UNFILTERED_TEXT_COUNT = 50;

/** Replaces consecutive `ANONYMISED_PLACEHOLDER` words in `text` with a single one. */
function collapsePlaceholders(text: string): string {
  return text
    .split(' ')
    .filter((word, index, words) => word !== ANONYMISED_PLACEHOLDER || words[index - 1] !== word)
    .join(' ');
}

export function RemainingTextsScreen({
  preview,
  selection,
  setSelection,
  caption,
  onBack,
  onContinue,
}: StepProps): ReactNode {
  const messages = useMessages(anonymisationMessages);
  const { entryNumber } = useMessages(entryMessages);
  const hasFilter = preview.texts.length > MAX_UNFILTERED_TEXT_COUNT;
  const [showsAllTexts, setShowsAllTexts] = useRouteState('shows-all-texts', !hasFilter);
  const [openText, setOpenText] = useRouteState<string | null>('open-text', null);
  const textsWithNewWords = useMemo(() => preview.texts.filter(({ hasNewWord }) => hasNewWord), [preview]);
  const matcher = useMemo(
    () =>
      createTermMatcher(
        listSelectedTerms(preview, selection).flatMap(({ key, entryCount }) => (entryCount === 0 ? [] : key)),
      ),
    [preview, selection],
  );
  const redactedIndexes = collectWordIndexes(matcher.findMatches(openText ?? ''));
  return (
    <Screen
      title={messages.title}
      onBack={onBack}
      isScrollable={false}
      footer={<Button label={messages.submit} icon={UserX} variant="destructive" onPress={onContinue} />}
    >
      <ItemList
        items={showsAllTexts ? preview.texts : textsWithNewWords}
        getKey={({ text, seq }) => `${seq}:${text}`}
        empty={null}
        header={
          <Tile isCompact caption={caption}>
            <Text variant="heading">{messages.textsTitle}</Text>
            <Text variant="detail">{messages.textsHint}</Text>
            {hasFilter && (
              <Segmented
                label={messages.textsTitle}
                isLabelHidden
                hint={showsAllTexts ? undefined : messages.newWordsHint}
                options={[
                  { value: false, label: messages.textsWithNewWords(textsWithNewWords.length) },
                  { value: true, label: messages.allTexts(preview.texts.length) },
                ]}
                value={showsAllTexts}
                onChange={setShowsAllTexts}
              />
            )}
          </Tile>
        }
        renderItem={({ text, seq }) => (
          <Tile onPress={() => setOpenText(text)}>
            <Row align="baseline">
              <Text style={layoutStyles.fill}>{collapsePlaceholders(matcher.redactWords(text))}</Text>
              <Text variant="tag" color="secondaryText">
                {entryNumber(seq)}
              </Text>
            </Row>
          </Tile>
        )}
      />
      {openText !== null && (
        <WordPickerDialog
          words={splitWords(openText).map((text, wordIndex) => ({
            text,
            isRedacted: redactedIndexes.has(wordIndex),
          }))}
          hint={messages.hideWordsHint}
          onToggle={(_word, wordIndex) => setSelection(toggleWord(selection, matcher, openText, wordIndex))}
          onClose={() => setOpenText(null)}
        />
      )}
    </Screen>
  );
}
