import type { ReactNode } from 'react';
import type { ParsedSheet } from '../../domain/announced-units/parse-unit-list';
import { announcedUnitMessages } from '../../i18n/announced-unit-messages';
import { importMessages } from '../../i18n/import-messages';
import { useDeployment, useLongOperation, useMessages, useToast } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Button, ChipGroup, ErrorBanner, ProgressDialog, QueryView, Screen, Tile } from '../components';
import { ColumnMappingRow } from './column-mapping-row';
import { PreviewRowList } from './preview-row-list';
import { useImportPreview } from './use-import-preview';

interface ImportPreviewProps {
  sheets: readonly ParsedSheet[];
  onBack: () => void;
  /** Called after the last sheet is imported; an earlier one leads to the next. */
  onFinish: () => void;
}

export function ImportPreview({ sheets, onBack, onFinish }: ImportPreviewProps): ReactNode {
  const executeCommand = useCommandExecutor();
  const messages = useMessages(importMessages);
  const { importList, announced } = useMessages(announcedUnitMessages);
  const showToast = useToast();
  const { deployment } = useDeployment();
  const preview = useImportPreview(sheets);
  const { sheetIndex, rowsQuery, remapping } = preview;
  const selectedUnits = (rowsQuery.data ?? []).flatMap((row) =>
    row.kind === 'unit' && row.group === 'selected' ? row.unit : [],
  );
  const importOperation = useLongOperation(
    (progress) => executeCommand('announceUnits', { units: selectedUnits }, { progress }),
    {
      isErrorInline: true,
      onSuccess({ entity_ids }) {
        showToast({ message: announced(entity_ids.length) });
        if (sheetIndex + 1 < sheets.length) preview.selectSheet(sheetIndex + 1);
        else onFinish();
      },
    },
  );
  const footer = (
    <>
      <ErrorBanner error={importOperation.error} />
      <Button
        variant="primary"
        label={messages.importUnits(selectedUnits.length)}
        isDisabled={selectedUnits.length === 0 || remapping.isRunning}
        onPress={importOperation.run}
      />
    </>
  );
  return (
    <Screen title={importList} onBack={onBack} isScrollable={false} footer={footer}>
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
      <ColumnMappingRow sheet={preview.sheet} remapping={remapping} />
      <QueryView query={rowsQuery}>{(rows) => <PreviewRowList preview={preview} rows={rows} />}</QueryView>
      <ProgressDialog operation={importOperation} title={messages.importing} />
    </Screen>
  );
}
