import type { ReactNode } from 'react';
import { UNIT_STATUS_FILTERS } from '../../domain/units/unit-filter';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { commonMessages } from '../../i18n/common-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useMessages } from '../application';
import { Button, ChipGroup, Dialog, QueryView, Segmented } from '../components';
import { useFilterOptions } from './use-filter-options';
import { LIST_SORT_ORDERS, type UnitFilterControl } from './use-unit-filter';

interface FilterDialogProps {
  control: UnitFilterControl;
  matchCount: number;
  onClose: () => void;
}

/** Each choice applies at once. */
export function FilterDialog({
  control: { filter, setParameters },
  matchCount,
  onClose,
}: FilterDialogProps): ReactNode {
  const messages = useMessages(unitListMessages);
  const { fields } = useMessages(checkInFormMessages);
  const allOption = { value: '', label: useMessages(commonMessages).all };
  const optionsQuery = useFilterOptions();
  const groups = [
    { name: 'org', label: fields.org, value: filter.orgId },
    { name: 'category', label: messages.category, value: filter.category },
    { name: 'formation', label: fields.formation, value: filter.formation },
  ] as const;
  return (
    <Dialog
      title={messages.filter}
      onClose={onClose}
      actions={<Button variant="primary" label={messages.showUnits(matchCount)} onPress={onClose} />}
    >
      <ChipGroup
        label={messages.status}
        options={UNIT_STATUS_FILTERS.map((value) => ({ value, label: messages.statusFilters[value] }))}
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
