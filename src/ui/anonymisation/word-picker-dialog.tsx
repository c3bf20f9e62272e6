import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { ANONYMISED_PLACEHOLDER } from '../../domain/log/log-entry';
import { anonymisationMessages } from '../../i18n/anonymisation-messages';
import { commonMessages } from '../../i18n/common-messages';
import { useLanguage } from '../application';
import { Banner, Button, Chip, Dialog, Row } from '../components';

const PAGE_WORD_COUNT = 120;

interface WordPickerDialogProps<Word> {
  words: readonly Word[];
  hint: string;
  onToggle: (word: Word, wordIndex: number) => void;
  onClose: () => void;
}

/** Renders each of `words` as a chip, because an inline word is too small a touch target. */
export function WordPickerDialog<Word extends { text: string; isRedacted: boolean }>({
  words,
  hint,
  onToggle,
  onClose,
}: WordPickerDialogProps<Word>): ReactNode {
  const language = useLanguage();
  const { done, showMore } = commonMessages[language];
  const [visibleCount, setVisibleCount] = useState(PAGE_WORD_COUNT);
  return (
    <Dialog
      title={anonymisationMessages[language].redactWords}
      onClose={onClose}
      actions={<Button variant="primary" label={done} onPress={onClose} />}
    >
      <Banner icon={EyeOff} message={hint} />
      <Row gap="xs" isWrapping>
        {words
          .slice(0, visibleCount)
          .map(
            (word, wordIndex) =>
              word.text !== ANONYMISED_PLACEHOLDER &&
              /[\p{L}\p{N}]/u.test(word.text) && (
                <Chip
                  key={wordIndex}
                  role="checkbox"
                  label={word.text}
                  isSelected={word.isRedacted}
                  onPress={() => onToggle(word, wordIndex)}
                />
              ),
          )}
      </Row>
      {words.length > visibleCount && (
        <Button
          label={showMore(words.length - visibleCount)}
          onPress={() => setVisibleCount(visibleCount + PAGE_WORD_COUNT)}
        />
      )}
    </Dialog>
  );
}
