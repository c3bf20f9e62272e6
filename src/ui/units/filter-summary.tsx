import Funnel from 'lucide-react-native/icons/funnel';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { getCategoryName } from '../../domain/vehicles/vehicle-presets';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useLanguage } from '../application';
import { IconButton, ListRow } from '../components';
import { useFilterOptions } from './use-filter-options';
import type { UnitFilterControl } from './use-unit-filter';

/** Names the filters that the status chips do not show. */
export function FilterSummary({
  control: { filter, resetFilter },
}: {
  control: UnitFilterControl;
}): ReactNode {
  const language = useLanguage();
  const organization = useFilterOptions().data?.org.find(({ value }) => value === filter.orgId);
  const names = [
    organization?.label,
    filter.category && getCategoryName(filter.category, language),
    filter.formation,
  ];
  return (
    <ListRow
      icon={Funnel}
      title={names.filter(Boolean).join(' · ')}
      action={<IconButton icon={X} label={unitListMessages[language].resetFilter} onPress={resetFilter} />}
    />
  );
}
