import ListFilter from 'lucide-react-native/icons/list-filter';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useDeployment, useMessages } from '../application';
import { IconButton } from '../components';
import { FilterDialog } from './filter-dialog';
import { SearchToolbar } from './search-toolbar';
import type { UnitFilterControl } from './use-unit-filter';

interface UnitListToolbarProps {
  control: UnitFilterControl;
  matchCount: number;
  /** Null outside the selection mode. */
  selectionShortcuts: ReactNode;
  onToggleSelecting: () => void;
}

export function UnitListToolbar({
  control,
  matchCount,
  selectionShortcuts,
  onToggleSelecting,
}: UnitListToolbarProps): ReactNode {
  const { filter, hasGroupFilter, setSearch } = control;
  const messages = useMessages(unitListMessages);
  const { isReadOnly } = useDeployment();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const isSelecting = selectionShortcuts !== null;
  const actions = (
    <>
      <IconButton
        hasBorder
        icon={ListFilter}
        label={messages.filter}
        isSelected={hasGroupFilter}
        onPress={() => setIsFilterOpen(true)}
      />
      {!isReadOnly && (
        <IconButton
          hasBorder
          icon={isSelecting ? X : ListChecks}
          label={isSelecting ? messages.endSelection : messages.startSelection}
          isSelected={isSelecting}
          onPress={onToggleSelecting}
        />
      )}
    </>
  );
  return (
    <>
      <SearchToolbar search={filter.search} onSearch={setSearch} actions={actions}>
        {selectionShortcuts}
      </SearchToolbar>
      {isFilterOpen && (
        <FilterDialog control={control} matchCount={matchCount} onClose={() => setIsFilterOpen(false)} />
      )}
    </>
  );
}
