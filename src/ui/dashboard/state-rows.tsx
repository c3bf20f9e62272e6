import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Dashboard } from '../../core/dashboard/get-dashboard';
import type { ForceCount } from '../../domain/units/force-summary';
import type { PresentState } from '../../domain/units/unit-state';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { unitStateMessages } from '../../i18n/status-messages';
import { SPACING } from '../../theme/scales';
import { useMessages } from '../application';
import {
  Column,
  IncrementalList,
  ListRow,
  STATUS_ICONS,
  StrengthFigure,
  type IconComponent,
} from '../components';
import { useLinkHandlerFactory } from './dashboard-links';

const styles = StyleSheet.create({ destinations: { paddingLeft: SPACING.md } });

interface ForceRowProps {
  icon: IconComponent;
  title: string;
  forces: ForceCount;
  href: string;
  testID: string;
}

/** Renders nothing while `unitCount` is 0. */
const ForceRow = memo(function ForceRow({
  forces: { strength, unitCount },
  href,
  ...rowProps
}: ForceRowProps): ReactNode {
  const messages = useMessages(dashboardMessages);
  const createLinkHandler = useLinkHandlerFactory();
  if (unitCount === 0) return null;
  return (
    <ListRow
      {...rowProps}
      subtitle={messages.unitCount(unitCount)}
      trailing={<StrengthFigure strength={strength} />}
      onPress={createLinkHandler(href)}
    />
  );
});

export function StateRow({
  state,
  summary,
}: Pick<Dashboard, 'summary'> & { state: PresentState }): ReactNode {
  return (
    <ForceRow
      icon={STATUS_ICONS[state]}
      title={useMessages(unitStateMessages)[state]}
      forces={summary.byState[state]}
      href={`/units?status=${state}`}
      testID={`state-${state}`}
    />
  );
}

/** The unavailable units: the deployed ones by destination, then one row for each other state. */
export function UnavailableRows({
  summary,
  destinations,
}: Pick<Dashboard, 'summary' | 'destinations'>): ReactNode {
  const messages = useMessages(dashboardMessages);
  return (
    <>
      <StateRow state="deployed" summary={summary} />
      {destinations.some(({ key }) => key) && (
        <Column gap="gap" style={styles.destinations}>
          <IncrementalList
            items={destinations}
            renderItem={(force) => (
              <ForceRow
                key={force.key}
                icon={force.key ? MapPin : MapPinOff}
                title={force.name || messages.noDestination}
                forces={force}
                href={`/destination?name=${encodeURIComponent(force.key)}`}
                testID="destination-row"
              />
            )}
          />
        </Column>
      )}
      <StateRow state="reserved" summary={summary} />
      <StateRow state="rest_period" summary={summary} />
      <StateRow state="not_operational" summary={summary} />
    </>
  );
}
