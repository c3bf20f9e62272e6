import { useState, type ReactNode } from 'react';
import { canKeepAsNote } from '../../domain/announced-units/parse-sheet';
import { commonMessages } from '../../i18n/common-messages';
import { importMessages } from '../../i18n/import-messages';
import { useMessages } from '../application';
import { Banner, Button, ChipGroup, EmptyState, ItemList, Tile } from '../components';
import { PreviewRowView } from './preview-row-view';
import { ROW_GROUPS, type PreviewRow, type RowGroup, type SheetPreview } from './use-import-preview';

export function PreviewRowList({
  preview,
  rows,
}: {
  preview: SheetPreview;
  rows: readonly PreviewRow[];
}): ReactNode {
  const messages = useMessages(importMessages);
  const { all } = useMessages(commonMessages);
  const [visibleGroup, setVisibleGroup] = useState<RowGroup | null>(null);
  const { sheet, remapping } = preview;
  const listRows = (group: RowGroup | null): readonly PreviewRow[] =>
    group ? rows.filter((row) => row.group === group) : rows;
  const errorFields = rows.flatMap((row) => (row.kind === 'error' ? [row.error.field] : []));
  const header = (
    <Tile>
      <ChipGroup
        label={messages.filter}
        isLabelHidden
        isScrollable
        options={[null, ...ROW_GROUPS].map((group) => ({
          value: group,
          label: `${listRows(group).length}\n${group ? messages.filters[group] : all}`,
        }))}
        value={visibleGroup}
        onChange={setVisibleGroup}
      />
      {errorFields.length > 0 && <Banner tone="warning" message={messages.errorHint(errorFields.length)} />}
      {rows.some((row) => row.kind === 'error' && canKeepAsNote(row.error)) &&
        !sheet.keepsInvalidValuesAsNotes && (
          <Button
            label={messages.importAsNotes}
            onPress={() => remapping.run({ keepsInvalidValuesAsNotes: true })}
          />
        )}
    </Tile>
  );
  return (
    <ItemList
      items={listRows(visibleGroup)}
      header={header}
      getKey={({ rowNumber }) => String(rowNumber)}
      getItemType={({ kind }) => kind}
      empty={<EmptyState title={messages.noRows} />}
      renderItem={(row) => (
        <PreviewRowView row={row} cells={row.cells} onToggle={() => preview.toggleRow(row.rowNumber)} />
      )}
    />
  );
}
