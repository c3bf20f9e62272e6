import ListChecks from 'lucide-react-native/icons/list-checks';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { hasGroupFilter } from '../../domain/units/unit-filter';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useDeployment, useMessages } from '../application';
import { Button, IconButton } from '../components';
import { FilterDialog } from './filter-dialog';
import { SearchToolbar } from './search-toolbar';
import type { UnitFilterControl } from './use-unit-filter';
import type { UnitPages } from './use-unit-pages';

interface UnitListToolbarProps {
  control: UnitFilterControl;
  pages: UnitPages;
  /** Undefined outside the selection mode. */
  selectedCount: number | undefined;
  onToggleSelecting: () => void;
  children: ReactNode;
}

export function UnitListToolbar({
  control,
  pages,
  selectedCount,
  onToggleSelecting,
  children,
}: UnitListToolbarProps): ReactNode {
  const { filter, defaultStatus, setSearch } = control;
  const messages = useMessages(unitListMessages);
  const { isReadOnly } = useDeployment();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const isSelecting = selectedCount !== undefined;
  const actions = (
    <>
      <IconButton
        hasBorder
        icon={ListFilter}
        label={messages.filter}
        isSelected={hasGroupFilter(filter) || (isSelecting && filter.status !== defaultStatus)}
        onPress={() => setIsFilterOpen(true)}
      />
      {isSelecting ? (
        <Button
          isSelected
          icon={X}
          label={String(selectedCount)}
          accessibilityLabel={messages.endSelection(selectedCount)}
          onPress={onToggleSelecting}
        />
      ) : (
        !isReadOnly && (
          <IconButton
            hasBorder
            icon={ListChecks}
            label={messages.startSelection}
            onPress={onToggleSelecting}
          />
        )
      )}
    </>
  );
  return (
    <>
      <SearchToolbar search={filter.search} onSearch={setSearch} actions={actions}>
        {children}
      </SearchToolbar>
      {isFilterOpen && (
        <FilterDialog control={control} pages={pages} onClose={() => setIsFilterOpen(false)} />
      )}
    </>
  );
}
