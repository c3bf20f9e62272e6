import { useMemo, useState, type ReactNode } from 'react';
import { isRowSelected } from '../../domain/announced-units/build-import-input';
import type { PlannedRow } from '../../domain/announced-units/import-plan';
import {
  groupPreviewItems,
  PREVIEW_GROUPS,
  type PreviewGroup,
  type PreviewItem,
} from '../../domain/announced-units/preview-items';
import { commonMessages } from '../../i18n/common-messages';
import { importMessages } from '../../i18n/import-messages';
import { useMessages } from '../application';
import { ChipGroup, ItemList, Tile } from '../components';
import { BulkAnswerButtons, ErrorNotice, MissingUnitsCheckbox } from './preview-notices';
import { MissingUnitView, NonUnitRowView, PlannedRowView } from './preview-row-view';
import { SheetAnswerRows } from './sheet-question-tiles';
import type { SheetPreview } from './use-import-preview';

interface PreviewRowListProps {
  preview: SheetPreview;
  items: readonly PreviewItem[];
  onCompareRow: (row: PlannedRow) => void;
}

export function PreviewRowList({ preview, items, onCompareRow }: PreviewRowListProps): ReactNode {
  const messages = useMessages(importMessages);
  const { all } = useMessages(commonMessages);
  const [selectedGroup, setSelectedGroup] = useState<PreviewGroup | null>(null);
  const itemsByGroup = useMemo(() => groupPreviewItems(items), [items]);
  const visibleGroup = selectedGroup && itemsByGroup[selectedGroup] ? selectedGroup : null;
  const listItems = (group: PreviewGroup | null): readonly PreviewItem[] =>
    (group && itemsByGroup[group]) || items;
  const { selection, answers, updateSelection, updateAnswers } = preview;

  function renderItem(item: PreviewItem): ReactNode {
    if (item.kind !== 'unit' && item.kind !== 'missing') return <NonUnitRowView row={item} />;
    const isSelected =
      item.kind === 'unit' ? isRowSelected(item.row, selection) : Boolean(selection[item.key]);
    const toggleItem = (): void => updateSelection({ [item.key]: !isSelected });
    if (item.kind === 'missing')
      return <MissingUnitView unit={item.unit} isSelected={isSelected} onPress={toggleItem} />;
    const { row } = item;
    const isUndecided = row.status === 'undecided';
    const resetAnswer = (): void => updateAnswers({ [row.rowNumber]: undefined });
    return (
      <PlannedRowView
        row={row}
        isSelected={isSelected}
        onPress={isUndecided ? () => onCompareRow(row) : toggleItem}
        onResetAnswer={answers[row.rowNumber] && !isUndecided ? resetAnswer : undefined}
      />
    );
  }

  const header = (
    <>
      <SheetAnswerRows sheet={preview.sheet} remapping={preview.remapping} />
      <Tile>
        <ChipGroup
          label={messages.filter}
          isLabelHidden
          options={[null, ...PREVIEW_GROUPS.filter((group) => itemsByGroup[group])].map((group) => ({
            value: group,
            label: `${listItems(group).length}\n${group ? messages.groups[group] : all}`,
          }))}
          value={visibleGroup}
          onChange={setSelectedGroup}
        />
        {visibleGroup === 'undecided' && (
          <BulkAnswerButtons preview={preview} items={listItems('undecided')} />
        )}
        {itemsByGroup.error && (visibleGroup ?? 'error') === 'error' && (
          <ErrorNotice preview={preview} items={itemsByGroup.error} />
        )}
        {itemsByGroup.missing && (visibleGroup ?? 'missing') === 'missing' && (
          <MissingUnitsCheckbox preview={preview} items={itemsByGroup.missing} />
        )}
      </Tile>
    </>
  );
  return (
    <ItemList
      items={listItems(visibleGroup)}
      header={header}
      filterKey={`${preview.sheetIndex}:${visibleGroup}`}
      getKey={({ key }) => key}
      getItemType={({ kind }) => kind}
      empty={null}
      renderItem={renderItem}
    />
  );
}
