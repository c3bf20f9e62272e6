import type { ReactNode } from 'react';
import { UNIT_STATUS_FILTERS } from '../../domain/units/unit-filter';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { commonMessages } from '../../i18n/common-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useMessages } from '../application';
import { Button, ChipGroup, Dialog, QueryView, Segmented } from '../components';
import { useFilterOptions } from './use-filter-options';
import { LIST_SORT_ORDERS, type UnitFilterControl } from './use-unit-filter';
import type { UnitPages } from './use-unit-pages';

interface FilterDialogProps {
  control: UnitFilterControl;
  pages: UnitPages;
  onClose: () => void;
}

/** Each choice applies at once. */
export function FilterDialog({
  control: { filter, setParameters },
  pages: { totalCount, summary },
  onClose,
}: FilterDialogProps): ReactNode {
  const messages = useMessages(unitListMessages);
  const { fields } = useMessages(checkInFormMessages);
  const allOption = { value: '', label: useMessages(commonMessages).all };
  const optionsQuery = useFilterOptions(filter);
  const groups = [
    { name: 'org', label: fields.org, value: filter.orgId },
    { name: 'category', label: messages.category, value: filter.category },
    { name: 'formation', label: fields.formation, value: filter.formation },
  ] as const;
  const statusOptions = UNIT_STATUS_FILTERS.map((value) => ({
    value,
    label: messages.statusFilters[value],
    matchCount: summary?.statusCounts[value],
  })).filter(({ value, matchCount }) => matchCount || value === filter.status || value === 'present');
  return (
    <Dialog
      title={messages.filter}
      onClose={onClose}
      actions={<Button variant="primary" label={messages.showUnits(totalCount)} onPress={onClose} />}
    >
      <ChipGroup
        label={messages.status}
        options={statusOptions}
        value={filter.status}
        onChange={(status) => setParameters({ status })}
      />
      <QueryView query={optionsQuery}>
        {(options) =>
          groups
            .filter(({ name, value }) => options[name].length > 0 || value)
            .map(({ name, label, value = '' }) => (
              <ChipGroup
                key={name}
                label={label}
                options={[allOption, ...options[name]]}
                value={value}
                onChange={(newValue) => setParameters({ [name]: newValue })}
              />
            ))
        }
      </QueryView>
      <Segmented
        label={messages.sort}
        options={LIST_SORT_ORDERS.map((value) => ({ value, label: messages.sortOrders[value] }))}
        value={filter.sort}
        onChange={(sort) => setParameters({ sort })}
      />
    </Dialog>
  );
}
