import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { joinTextParts } from '../../domain/join-text-parts';
import type { UnitStatusFilter } from '../../domain/units/unit-filter';
import { getCategoryName } from '../../domain/vehicles/vehicle-presets';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useLanguage, useMessages } from '../application';
import { IconButton, ListRow, Segmented, Text } from '../components';
import { ToolbarTile } from './search-toolbar';
import { useFilterOptions } from './use-filter-options';
import type { UnitFilterControl } from './use-unit-filter';

/** The filter dialog offers the other ones. */
const QUICK_STATUS_FILTERS: readonly UnitStatusFilter[] = ['present', 'available', 'deployed'];

interface UnitListHeaderProps {
  control: UnitFilterControl;
  matchCount: number;
}

function FilterSummary({ control: { filter, resetFilter }, matchCount }: UnitListHeaderProps): ReactNode {
  const language = useLanguage();
  const messages = unitListMessages[language];
  const names = [
    messages.statusFilters[filter.status],
    useFilterOptions().data?.org.find(({ value }) => value === filter.orgId)?.accessibilityLabel,
    filter.category && getCategoryName(filter.category, language),
    filter.formation,
  ];
  return (
    <ListRow
      icon={ListFilter}
      title={joinTextParts(names)}
      subtitle={messages.unitCount(matchCount)}
      action={<IconButton icon={X} label={messages.resetFilter} onPress={resetFilter} />}
    />
  );
}

/** Scrolls with the rows: the most used status filters, or a summary of any other filter, with the count. */
export function UnitListHeader({ control, matchCount }: UnitListHeaderProps): ReactNode {
  const { filter, defaultStatus, hasGroupFilter, setParameters } = control;
  const messages = useMessages(unitListMessages);
  const quickFilters =
    defaultStatus === 'present' ? QUICK_STATUS_FILTERS : [defaultStatus, 'voided' as const];
  if (hasGroupFilter || !quickFilters.includes(filter.status))
    return <FilterSummary control={control} matchCount={matchCount} />;
  const options = quickFilters.map((value) => ({
    value,
    label: messages.statusFilters[value],
    leading: value === filter.status && <Text variant="label">{matchCount}</Text>,
  }));
  return (
    <ToolbarTile>
      <Segmented
        isLabelHidden
        label={messages.quickFilter}
        options={options}
        value={filter.status}
        onChange={(status) => setParameters({ status })}
      />
    </ToolbarTile>
  );
}
