import { useState, type ReactElement, type ReactNode } from 'react';
import { listUnitIds } from '../../core/units/list-units';
import type { Unit } from '../../domain/entities/unit';
import { addUnitIds, toggleUnitId } from '../../domain/units/unit-selection';
import { getCategoryName } from '../../domain/vehicles/vehicle-presets';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { useCoreQuery, useDeployment, useDeploymentClock, useLanguage } from '../application';
import { Banner, ChipGroup, VirtualList } from '../components';
import { SearchToolbar } from '../units/search-toolbar';
import { SelectionShortcuts } from '../units/selection-shortcuts';
import { UnitListEmptyState } from '../units/unit-list-empty-state';
import { UnitRow } from '../units/unit-row';
import { useUnitPages } from '../units/use-unit-pages';

interface UnitPickerProps {
  selectedIds: readonly string[];
  onChange: (unitIds: string[]) => void;
  /** Offered as filters. The first applies until another is chosen. */
  categories: readonly string[];
  isUnitDisabled?: (unit: Unit) => boolean;
  header?: ReactElement;
}

/** The present units as checkboxes: available ones first, by longest wait. It fills a pane that does not scroll. */
export function UnitPicker({
  selectedIds,
  onChange,
  categories,
  isUnitDisabled,
  header,
}: UnitPickerProps): ReactNode {
  const language = useLanguage();
  const messages = dispatchMessages[language];
  const { id } = useDeployment().deployment;
  const getNow = useDeploymentClock();
  const [search, setSearch] = useState('');
  const [selectedCategory, setCategory] = useState<string>();
  const category = selectedCategory ?? categories[0] ?? '';
  const pages = useUnitPages({ search, category, sort: 'availability' });
  const { data: hiddenCount = 0 } = useCoreQuery(
    ['hidden-unit-count', id, category, search],
    ['units'],
    async (reader) =>
      search.trim() && category
        ? (await listUnitIds(reader, id, getNow(), { search })).length -
          (await listUnitIds(reader, id, getNow(), { search, category })).length
        : 0,
    { keepsPreviousData: true },
  );

  function resetFilter(): void {
    setSearch('');
    setCategory('');
  }

  const shortcuts = categories.length === 0 && (
    <SelectionShortcuts
      formationStatus="unassigned"
      hasSelection={selectedIds.length > 0}
      onAdd={(unitIds) => onChange(addUnitIds(selectedIds, unitIds))}
      onClear={() => onChange([])}
    />
  );
  return (
    <>
      <SearchToolbar search={search} onSearch={setSearch} actions={shortcuts}>
        {categories.length > 0 && (
          <ChipGroup
            isLabelHidden
            isScrollable
            label={messages.category}
            options={[
              ...categories.map((value) => ({ value, label: getCategoryName(value, language) })),
              { value: '', label: messages.allCategories },
            ]}
            value={category}
            onChange={setCategory}
          />
        )}
      </SearchToolbar>
      {hiddenCount > 0 && (
        <Banner
          message={messages.hiddenUnits(hiddenCount)}
          action={{ label: messages.show, onPress: () => setCategory('') }}
        />
      )}
      <VirtualList
        query={pages}
        header={header}
        filterKey={category + search}
        getKey={({ unit }) => unit.id}
        empty={<UnitListEmptyState isFiltered={!!(search || category)} onReset={resetFilter} />}
        renderItem={(item) => {
          const isChecked = selectedIds.includes(item.unit.id);
          return (
            <UnitRow
              {...item}
              isChecked={isChecked}
              isDisabled={!isChecked && isUnitDisabled?.(item.unit)}
              onPress={(unit) => onChange(toggleUnitId(selectedIds, unit.id))}
            />
          );
        }}
      />
    </>
  );
}
