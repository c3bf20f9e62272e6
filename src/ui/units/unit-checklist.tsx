import { useState, type ReactElement, type ReactNode } from 'react';
import type { Unit } from '../../domain/entities/unit';
import type { UnitFilter } from '../../domain/units/unit-filter';
import { addUnitIds, toggleUnitId } from '../../domain/units/unit-selection';
import { VirtualList } from '../components';
import { SearchToolbar } from './search-toolbar';
import { SelectionShortcuts } from './selection-shortcuts';
import { UnitListEmptyState } from './unit-list-empty-state';
import { UnitRow } from './unit-row';
import { useUnitPages } from './use-unit-pages';

interface UnitChecklistProps {
  selectedIds: readonly string[];
  onChange: (unitIds: string[]) => void;
  header?: ReactElement;
}

/** The present units as a searchable list of checkboxes. It fills a pane that does not scroll. */
export function UnitChecklist({ selectedIds, onChange, header }: UnitChecklistProps): ReactNode {
  const [search, setSearch] = useState('');
  const filter: UnitFilter = { search, sort: 'number' };
  const pages = useUnitPages(filter);

  function toggleUnit(unit: Unit): void {
    onChange(toggleUnitId(selectedIds, unit.id));
  }

  return (
    <>
      <SearchToolbar search={search} onSearch={setSearch}>
        <SelectionShortcuts
          listFilter={filter}
          hasSelection={selectedIds.length > 0}
          onAdd={(unitIds) => onChange(addUnitIds(selectedIds, unitIds))}
          onClear={() => onChange([])}
        />
      </SearchToolbar>
      <VirtualList
        query={pages}
        header={header}
        getKey={({ unit }) => unit.id}
        empty={<UnitListEmptyState isFiltered={search !== ''} onReset={() => setSearch('')} />}
        renderItem={(item) => (
          <UnitRow {...item} isChecked={selectedIds.includes(item.unit.id)} onPress={toggleUnit} />
        )}
      />
    </>
  );
}
