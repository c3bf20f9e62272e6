import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useMessages } from '../application';
import { ListRow } from '../components';
import { useLinkHandlerFactory } from './dashboard-links';

/** Renders nothing while `unitCount` is 0. */
export function LeavingUnitsRow({ unitCount }: { unitCount: number }): ReactNode {
  const messages = useMessages(unitListMessages);
  const createLinkHandler = useLinkHandlerFactory();
  if (unitCount === 0) return null;
  return (
    <ListRow
      icon={House}
      title={`${messages.statusFilters.leaving}: ${unitCount}`}
      testID="leaving-units"
      onPress={createLinkHandler('/units?status=leaving')}
    />
  );
}
