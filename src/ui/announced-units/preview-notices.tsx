import type { ReactNode } from 'react';
import { getCounterpartKey, type RowAnswer } from '../../domain/announced-units/import-plan';
import { canImportAsNote } from '../../domain/announced-units/parse-sheet';
import type { PreviewItem } from '../../domain/announced-units/preview-items';
import { importMessages } from '../../i18n/import-messages';
import { useMessages } from '../application';
import { Banner, Button, Checkbox } from '../components';
import type { SheetPreview } from './use-import-preview';

interface NoticeProps {
  preview: SheetPreview;
  /** The items of the notice's group; at least one. */
  items: readonly PreviewItem[];
}

export function ErrorNotice({ preview: { sheet, remapping }, items }: NoticeProps): ReactNode {
  const messages = useMessages(importMessages);
  const hasUnreadableValue = items.some((item) => item.kind === 'error' && canImportAsNote(item.error));
  return (
    <>
      <Banner tone="warning" message={messages.errorHint(items.length)} />
      {hasUnreadableValue && !sheet.importsInvalidValuesAsNotes && (
        <Button
          label={messages.importAsNotes}
          onPress={() => remapping.run({ importsInvalidValuesAsNotes: true })}
        />
      )}
    </>
  );
}

export function MissingUnitsCheckbox({ preview, items }: NoticeProps): ReactNode {
  const messages = useMessages(importMessages);
  return (
    <Checkbox
      label={messages.cancelMissing(items.length)}
      value={items.every(({ key }) => preview.selection[key])}
      onChange={(isChecked) =>
        preview.updateSelection(Object.fromEntries(items.map(({ key }) => [key, isChecked])))
      }
    />
  );
}

/** With `isSameUnit`, a row whose values differ from those of its `counterpart` stays `undecided`. */
export function BulkAnswerButtons({ preview, items }: NoticeProps): ReactNode {
  const messages = useMessages(importMessages);

  function answerAllRows(isSameUnit: boolean): void {
    const answers: Record<number, RowAnswer> = {};
    for (const item of items) {
      if (item.kind !== 'unit' || !item.row.counterpart) continue;
      const counterpartKey = getCounterpartKey(item.row.counterpart);
      answers[item.row.rowNumber] = isSameUnit ? { counterpartKey, choices: {} } : 'another_unit';
    }
    preview.updateAnswers(answers);
  }

  return (
    <>
      <Button label={messages.allSameUnits} onPress={() => answerAllRows(true)} />
      <Button label={messages.allOtherUnits} onPress={() => answerAllRows(false)} />
    </>
  );
}
