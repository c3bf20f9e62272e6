import { router, useLocalSearchParams } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { listUnitsAtDestination, type DeployedUnit } from '../../core/dashboard/destination-queries';
import type { Task } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import { joinTextParts } from '../../domain/join-text-parts';
import { countForce } from '../../domain/units/force-summary';
import { countByCategory } from '../../domain/units/resource-counts';
import { formatStrength } from '../../domain/units/strength';
import { commonMessages } from '../../i18n/common-messages';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { formatCategoryCounts, formatForces, formatUnitAndVehicleCounts } from '../../i18n/format-forces';
import { formatTaskLabel } from '../../i18n/format-task-label';
import { SPACING, TARGET_SIZES } from '../../theme/scales';
import {
  useApplication,
  useCommand,
  useCoreQuery,
  useDeployment,
  useLanguage,
  useMessages,
} from '../application';
import {
  Column,
  EmptyState,
  Icon,
  IconButton,
  ItemList,
  layoutStyles,
  ListRow,
  OrganizationBadge,
  PhoneLink,
  QueryScreen,
  Screen,
  StrengthFigure,
  Text,
  Tile,
  Touchable,
} from '../components';
import { getUnitTitle } from '../identity/get-unit-title';

const styles = StyleSheet.create({
  taskHeader: {
    minHeight: TARGET_SIZES.standard,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});

function TaskHeader({ task }: { task: Task }): ReactNode {
  const details = joinTextParts([task.reporting_contact, task.radio_channel]);
  return (
    <Touchable style={styles.taskHeader} onPress={() => router.navigate(`/task/${task.id}`)}>
      <Column gap={0} style={layoutStyles.fill}>
        <Text variant="label">{formatTaskLabel(task, useLanguage())}</Text>
        {details !== '' && (
          <Text variant="detail" color="secondaryText">
            {details}
          </Text>
        )}
      </Column>
      <Icon icon={ChevronRight} size={20} color="secondaryText" />
    </Touchable>
  );
}

function formatUnitDetails(unit: Unit): string {
  return joinTextParts([
    formatStrength(unit),
    unit.vehicles
      .map(({ type }) => type)
      .filter(Boolean)
      .join(', '),
  ]);
}

function DeployedUnitRow({ unit }: { unit: Unit }): ReactNode {
  const contact = joinTextParts([unit.contact_name, unit.contact_phone]);
  return (
    <ListRow
      leading={<OrganizationBadge abbreviation={unit.org_abbreviation} color={unit.org_color} />}
      title={getUnitTitle(unit)}
      subtitle={formatUnitDetails(unit)}
      trailing={null}
      action={unit.contact_phone && <PhoneLink phone={unit.contact_phone} isCompact />}
      testID="deployed-unit"
      onPress={() => router.navigate(`/unit/${unit.id}`)}
    >
      {contact !== '' && <Text variant="detail">{contact}</Text>}
    </ListRow>
  );
}

function DestinationDetail({ items }: { items: DeployedUnit[] }): ReactNode {
  const language = useLanguage();
  const messages = dashboardMessages[language];
  const { shareSheet } = useApplication().ports;
  const units = items.map(({ unit }) => unit);
  const forces = countForce(units);
  const name = items[0]?.task?.destination ?? messages.noDestination;
  const shareCommand = useCommand(() => {
    const rows = units.map((unit) =>
      joinTextParts([getUnitTitle(unit), formatUnitDetails(unit), unit.contact_phone]),
    );
    return shareSheet.shareText([`${name}: ${formatForces(forces, language)}`, ...rows].join('\n'));
  });
  if (items.length === 0) {
    return (
      <Screen title={messages.destinations}>
        <EmptyState icon={MapPin} title={messages.destinationEmpty} />
      </Screen>
    );
  }
  return (
    <Screen
      title={name}
      isScrollable={false}
      actions={
        <IconButton icon={Share2} label={commonMessages[language].shareAsText} onPress={shareCommand.run} />
      }
    >
      <ItemList
        items={items}
        getKey={({ unit }) => unit.id}
        empty={null}
        header={
          <Tile isCompact testID="destination-forces">
            <StrengthFigure strength={forces.strength} variant="figure" />
            <Text variant="label">{formatUnitAndVehicleCounts(forces, language)}</Text>
            <Text variant="detail" color="secondaryText">
              {formatCategoryCounts(countByCategory(units), language)}
            </Text>
          </Tile>
        }
        renderItem={({ unit, task }, index) => (
          <Column gap="gap">
            {task && task.id !== items[index - 1]?.task?.id && <TaskHeader task={task} />}
            <DeployedUnitRow unit={unit} />
          </Column>
        )}
      />
    </Screen>
  );
}

/** The units at the destination whose `toDestinationKey` is the parameter `name`. */
export function DestinationScreen(): ReactNode {
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  const { id } = useDeployment().deployment;
  const query = useCoreQuery(['destination', id, name], ['units', 'tasks'], (reader) =>
    listUnitsAtDestination(reader, id, name),
  );
  return (
    <QueryScreen title={useMessages(dashboardMessages).destinations} query={query}>
      {(items) => <DestinationDetail items={items} />}
    </QueryScreen>
  );
}
