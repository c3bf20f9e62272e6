import { type ReactNode } from 'react';
import type { UnitListItem } from '../../core/units/read-unit-list-page';
import type { Unit } from '../../domain/entities/unit';
import { hasGroupFilter } from '../../domain/units/unit-filter';
import { addUnitIds, toggleUnitId } from '../../domain/units/unit-selection';
import { useDeployment, useIsWide, useRouteState } from '../application';
import { Pane, useIsShortWindow, VirtualList } from '../components';
import { CheckInActions } from './check-in-actions';
import { ToolbarTile } from './search-toolbar';
import { SelectionActions } from './selection-actions';
import { SelectionShortcuts } from './selection-shortcuts';
import { StatusFilterStrip } from './status-filter-strip';
import { StatusButtonsProvider, StatusButtonsRow } from './status-buttons-row';
import { UnitListEmptyState } from './unit-list-empty-state';
import { UnitListHeader } from './unit-list-header';
import { UnitListToolbar } from './unit-list-toolbar';
import { useStatusChange } from './use-status-change';
import { useUnitFilter } from './use-unit-filter';
import { useUnitPages } from './use-unit-pages';

interface UnitListPaneProps {
  /** The unit whose detail is shown beside the list. */
  openUnitId: string | undefined;
  onOpenUnit: (unit: Unit) => void;
}

export function UnitListPane({ openUnitId, onOpenUnit }: UnitListPaneProps): ReactNode {
  const { isReadOnly } = useDeployment();
  const isWide = useIsWide();
  const isStripInToolbar = useIsShortWindow() || isWide;
  const control = useUnitFilter();
  const { filter } = control;
  const pages = useUnitPages(filter);
  const changeStatus = useStatusChange();
  // Null outside the selection mode.
  const [storedIds, setSelectedIds] = useRouteState<string[] | null>('selection', null);
  const selectedIds = isReadOnly ? null : storedIds;

  function pressRow(unit: Unit): void {
    if (selectedIds) setSelectedIds(toggleUnitId(selectedIds, unit.id));
    else onOpenUnit(unit);
  }

  function renderRow(item: UnitListItem): ReactNode {
    const { id, status } = item.unit;
    const canChangeStatus = !isReadOnly && !selectedIds && status !== 'checked_out';
    return (
      <StatusButtonsRow
        {...item}
        hasColumns={isWide && !openUnitId}
        isChecked={selectedIds?.includes(id)}
        isSelected={!selectedIds && id === openUnitId}
        isDisabled={!!selectedIds && status === 'checked_out'}
        onPress={pressRow}
        onChangeStatus={canChangeStatus ? changeStatus : undefined}
      />
    );
  }

  const strip = selectedIds ? (
    <SelectionShortcuts
      listFilter={filter}
      hasSelection={selectedIds.length > 0}
      onAdd={(addedIds) => setSelectedIds((ids) => addUnitIds(ids ?? [], addedIds))}
      onClear={() => setSelectedIds([])}
    />
  ) : (
    <StatusFilterStrip control={control} statusCounts={pages.summary?.statusCounts} />
  );
  const footer = selectedIds ? (
    <SelectionActions unitIds={selectedIds} onDone={() => setSelectedIds(null)} />
  ) : (
    <CheckInActions />
  );
  const header = (
    <>
      {!isStripInToolbar && <ToolbarTile>{strip}</ToolbarTile>}
      <UnitListHeader control={control} hiddenMatchCount={pages.summary?.hiddenMatchCount} />
    </>
  );
  const isFiltered = hasGroupFilter(filter) || filter.search !== '' || filter.status !== 'present';
  return (
    <Pane isScrollable={false} footer={!isReadOnly && footer}>
      <UnitListToolbar
        control={control}
        pages={pages}
        selectedCount={selectedIds?.length}
        onToggleSelecting={() => setSelectedIds(selectedIds ? null : [])}
      >
        {isStripInToolbar && strip}
      </UnitListToolbar>
      <StatusButtonsProvider>
        <VirtualList
          filterKey={JSON.stringify(filter)}
          query={pages}
          header={header}
          getKey={({ unit }) => unit.id}
          empty={<UnitListEmptyState isFiltered={isFiltered} onReset={control.resetFilter} />}
          renderItem={renderRow}
        />
      </StatusButtonsProvider>
    </Pane>
  );
}
