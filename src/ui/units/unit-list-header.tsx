import EyeOff from 'lucide-react-native/icons/eye-off';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { listUnitOrganizations } from '../../core/units/filter-options';
import { joinTextParts } from '../../domain/join-text-parts';
import { hasGroupFilter } from '../../domain/units/unit-filter';
import { getCategoryName } from '../../domain/vehicles/vehicle-presets';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useCoreQuery, useDeployment, useLanguage, useMessages } from '../application';
import { Banner, IconButton, ListRow } from '../components';
import type { UnitFilterControl } from './use-unit-filter';

interface UnitListHeaderProps {
  control: UnitFilterControl;
  hiddenMatchCount?: number;
}

const EMPTY_GROUP_PARAMETERS = { org: '', category: '', formation: '' };

function GroupFilterRow({ control: { filter, setParameters } }: UnitListHeaderProps): ReactNode {
  const language = useLanguage();
  const { id } = useDeployment().deployment;
  const { data: organizations } = useCoreQuery(
    ['unit-organizations', id],
    ['units'],
    (reader) => listUnitOrganizations(reader, id),
    {
      isEnabled: !!filter.orgId,
    },
  );
  const names = [
    organizations?.find((organization) => organization.id === filter.orgId)?.name,
    filter.category && getCategoryName(filter.category, language),
    filter.formation,
  ];
  return (
    <ListRow
      icon={ListFilter}
      title={joinTextParts(names)}
      action={
        <IconButton
          icon={X}
          label={unitListMessages[language].resetFilter}
          onPress={() => setParameters(EMPTY_GROUP_PARAMETERS)}
        />
      }
    />
  );
}

/** Renders the active group filters, and a banner for `hiddenMatchCount`. */
export function UnitListHeader({ control, hiddenMatchCount }: UnitListHeaderProps): ReactNode {
  const messages = useMessages(unitListMessages);
  return (
    <>
      {hasGroupFilter(control.filter) && <GroupFilterRow control={control} />}
      {!!hiddenMatchCount && (
        <Banner
          icon={EyeOff}
          message={messages.hiddenMatches(hiddenMatchCount)}
          action={{
            label: messages.showAllMatches,
            onPress: () => control.setParameters({ ...EMPTY_GROUP_PARAMETERS, status: 'all' }),
          }}
        />
      )}
    </>
  );
}
