import { useCallback, type ReactNode } from 'react';
import type { Unit } from '../../domain/entities/unit';
import { addUnitIds, toggleUnitId } from '../../domain/units/unit-selection';
import { useDeployment, useRouteState } from '../application';
import { Pane, useIsShortWindow, VirtualList } from '../components';
import { CheckInActions } from './check-in-actions';
import { SelectionActions } from './selection-actions';
import { SelectionShortcuts } from './selection-shortcuts';
import { UnitListEmptyState } from './unit-list-empty-state';
import { UnitListHeader } from './unit-list-header';
import { UnitListToolbar } from './unit-list-toolbar';
import { UnitRow } from './unit-row';
import { useUnitFilter } from './use-unit-filter';
import { useUnitPages } from './use-unit-pages';

interface UnitListPaneProps {
  /** The unit whose detail is shown beside the list. */
  openUnitId: string | undefined;
  onOpenUnit: (unit: Unit) => void;
}

export function UnitListPane({ openUnitId, onOpenUnit }: UnitListPaneProps): ReactNode {
  const { isReadOnly } = useDeployment();
  const control = useUnitFilter();
  const { filter, hasGroupFilter } = control;
  const pages = useUnitPages(filter);
  // Null outside the selection mode.
  const [storedIds, setSelectedIds] = useRouteState<string[] | null>('selection', null);
  const selectedIds = isReadOnly ? null : storedIds;
  const toggleUnit = useCallback(
    ({ id }: Unit) => setSelectedIds((ids) => toggleUnitId(ids ?? [], id)),
    [setSelectedIds],
  );

  const shortcuts = selectedIds && (
    <SelectionShortcuts
      listFilter={filter}
      hasSelection={selectedIds.length > 0}
      onAdd={(addedIds) => setSelectedIds((ids) => addUnitIds(ids ?? [], addedIds))}
      onClear={() => setSelectedIds([])}
    />
  );
  const footer = selectedIds ? (
    <SelectionActions unitIds={selectedIds} onDone={() => setSelectedIds(null)} />
  ) : (
    <CheckInActions />
  );
  const isFiltered = hasGroupFilter || filter.search !== '' || filter.status !== 'present';
  // In a short window the header would fill the viewport; the filter dialog has the same options.
  const hasHeader = !useIsShortWindow() || hasGroupFilter || filter.status !== control.defaultStatus;
  return (
    <Pane isScrollable={false} footer={!isReadOnly && footer}>
      <UnitListToolbar
        control={control}
        matchCount={pages.totalCount}
        selectionShortcuts={shortcuts}
        onToggleSelecting={() => setSelectedIds(selectedIds ? null : [])}
      />
      <VirtualList
        filterKey={JSON.stringify(filter)}
        query={pages}
        header={hasHeader ? <UnitListHeader control={control} matchCount={pages.totalCount} /> : undefined}
        getKey={({ unit }) => unit.id}
        empty={<UnitListEmptyState isFiltered={isFiltered} onReset={control.resetFilter} />}
        renderItem={(item) => (
          <UnitRow
            {...item}
            isChecked={selectedIds?.includes(item.unit.id)}
            isSelected={!selectedIds && item.unit.id === openUnitId}
            isDisabled={!!selectedIds && item.unit.status === 'checked_out'}
            onPress={selectedIds ? toggleUnit : onOpenUnit}
          />
        )}
      />
    </Pane>
  );
}
