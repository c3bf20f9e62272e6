import type { ReactNode } from 'react';
import {
  SHEET_QUESTION_NAMES,
  SHEET_QUESTIONS,
  type SheetQuestion,
} from '../../domain/announced-units/sheet-questions';
import { importMessages } from '../../i18n/import-messages';
import { useMessages } from '../application';
import { Button, ListRow, Text, Tile } from '../components';
import type { SheetPreview } from './use-import-preview';

type SheetQuestionProps = Pick<SheetPreview, 'sheet' | 'remapping'>;

export function SheetQuestionTile({
  sheet,
  remapping,
  question,
}: SheetQuestionProps & { question: SheetQuestion }): ReactNode {
  const messages = useMessages(importMessages);
  return (
    <Tile caption={messages.questionTitles[question]}>
      <Text>{messages.questions[question]}</Text>
      {SHEET_QUESTIONS[question].answers.map((answer) => (
        <Button
          key={answer}
          label={messages.answers[answer]}
          onPress={() => remapping.run({ answers: { ...sheet.answers, [question]: answer } })}
        />
      ))}
    </Tile>
  );
}

/** Pressing an answer asks its question again. */
export function SheetAnswerRows({ sheet, remapping }: SheetQuestionProps): ReactNode {
  const messages = useMessages(importMessages);
  return SHEET_QUESTION_NAMES.map((question) => {
    const answer = sheet.answers[question];
    return (
      answer && (
        <ListRow
          key={question}
          title={messages.questionTitles[question]}
          subtitle={messages.answers[answer]}
          onPress={() => remapping.run({ answers: { ...sheet.answers, [question]: undefined } })}
        />
      )
    );
  });
}
