import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { countExpectedUnits } from '../../core/announced-units/announced-unit-queries';
import { announcedUnitMessages } from '../../i18n/announced-unit-messages';
import { useCoreQuery, useDeployment, useMessages } from '../application';
import { ListRow } from '../components';

/** The dashboard's link to the announced units. Renders nothing while `unitCount` is 0. */
export function AnnouncedUnitsTile(): ReactNode {
  const messages = useMessages(announcedUnitMessages);
  const { deployment, isReadOnly } = useDeployment();
  const { data: unitCount } = useCoreQuery(
    ['expected-unit-count', deployment.id],
    ['announced_units'],
    (reader) => countExpectedUnits(reader, deployment.id),
  );
  if (!unitCount || isReadOnly) return null;
  return (
    <ListRow
      icon={CalendarClock}
      title={messages.expectedCount(unitCount)}
      onPress={() => router.navigate('/announced')}
    />
  );
}
