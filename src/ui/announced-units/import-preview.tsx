import { useMemo, type ReactNode } from 'react';
import { buildImportInput, countImportChanges } from '../../domain/announced-units/build-import-input';
import type { ImportPlan } from '../../domain/announced-units/import-plan';
import { findOpenQuestion } from '../../domain/announced-units/parse-sheet';
import type { ParsedSheet } from '../../domain/announced-units/parse-unit-list';
import { announcedUnitMessages } from '../../i18n/announced-unit-messages';
import { importMessages } from '../../i18n/import-messages';
import { useLongOperation, useMessages } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Button, ChipGroup, ErrorBanner, ProgressDialog, QueryView, Screen, Tile } from '../components';
import { useChangeToast } from '../units/use-change-toast';
import { ColumnMappingRow } from './column-mapping-row';
import { PreviewRowList } from './preview-row-list';
import { SheetQuestionTile } from './sheet-question-tiles';
import { useImportPreview } from './use-import-preview';
import { useRowQuestions } from './use-row-questions';

const EMPTY_PLAN: ImportPlan = { rows: [], missingUnits: [], listId: null };

interface ImportPreviewProps {
  sheets: readonly ParsedSheet[];
  onBack: () => void;
  /** Called after the last sheet is imported. Importing an earlier one selects the next sheet. */
  onFinish: () => void;
}

export function ImportPreview({ sheets, onBack, onFinish }: ImportPreviewProps): ReactNode {
  const executeCommand = useCommandExecutor();
  const messages = useMessages(importMessages);
  const { importList, announced } = useMessages(announcedUnitMessages);
  const showChangeToast = useChangeToast();
  const preview = useImportPreview(sheets);
  const { sheet, sheetIndex, query, selection, remapping } = preview;
  const { promptForUndecidedRows, identityDialog } = useRowQuestions(preview.updateAnswers);
  const plan = query.data?.plan ?? EMPTY_PLAN;
  const openQuestion = useMemo(() => findOpenQuestion(sheet.results), [sheet]);
  const { newCount, changeCount, undecidedCount } = countImportChanges(plan, selection);
  const hasOnlyNewUnits = newCount === changeCount;
  const importOperation = useLongOperation(
    async (progress) =>
      executeCommand('announceUnits', await buildImportInput(plan, selection), { progress }),
    {
      isErrorInline: true,
      onSuccess({ seqs }) {
        const message = hasOnlyNewUnits ? announced(newCount) : messages.changesApplied(changeCount);
        showChangeToast(message, { seqs });
        if (sheetIndex + 1 < sheets.length) preview.selectSheet(sheetIndex + 1);
        else onFinish();
      },
    },
  );

  function getActionLabel(): string {
    if (!query.data) return messages.comparing;
    if (undecidedCount > 0) return messages.compareRows(undecidedCount);
    if (changeCount === 0) return messages.noChanges;
    return hasOnlyNewUnits ? messages.importUnits(newCount) : messages.applyChanges(changeCount);
  }

  const footer = (
    <>
      <ErrorBanner error={importOperation.error} />
      <Button
        variant="primary"
        label={getActionLabel()}
        isDisabled={preview.isStale}
        onPress={undecidedCount > 0 ? () => promptForUndecidedRows(plan.rows) : importOperation.run}
      />
    </>
  );
  return (
    <Screen
      title={importList}
      onBack={onBack}
      isScrollable={Boolean(openQuestion)}
      footer={!openQuestion && footer}
    >
      {sheets.length > 1 && (
        <Tile>
          <ChipGroup
            label={messages.sheet}
            hint={messages.sheetHint}
            isLabelHidden
            isScrollable
            options={sheets.map(({ name }, index) => ({ value: index, label: name }))}
            value={sheetIndex}
            onChange={preview.selectSheet}
          />
        </Tile>
      )}
      <ColumnMappingRow sheet={sheet} remapping={remapping} />
      {openQuestion ? (
        <SheetQuestionTile sheet={sheet} remapping={remapping} question={openQuestion} />
      ) : (
        <QueryView query={query}>
          {({ items }) => (
            <PreviewRowList
              preview={preview}
              items={items}
              onCompareRow={(row) => promptForUndecidedRows([row])}
            />
          )}
        </QueryView>
      )}
      {identityDialog}
      <ProgressDialog operation={importOperation} title={messages.importing} />
    </Screen>
  );
}
