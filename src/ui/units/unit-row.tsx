import type { ReactNode } from 'react';
import type { UnitListItem } from '../../core/units/read-unit-list-page';
import type { Unit } from '../../domain/entities/unit';
import { formatDuration } from '../../domain/time/format-time';
import { formatUnitSummary } from '../../domain/units/unit-labels';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useMessages } from '../application';
import { ListRow, memoizeControl, OrganizationPlate, StrengthFigure, Text } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';
import { UnitBadges } from './unit-badges';

interface UnitRowProps extends UnitListItem {
  onPress?: (unit: Unit) => void;
  action?: ReactNode;
  isSelected?: boolean;
  isChecked?: boolean;
  isDisabled?: boolean;
}

export const UnitRow = memoizeControl(function UnitRow({
  unit,
  taskNumber,
  recentDeployedMs,
  onPress,
  ...rowProps
}: UnitRowProps): ReactNode {
  const messages = useMessages(unitListMessages);
  const summary = formatUnitSummary(unit);
  return (
    <ListRow
      {...rowProps}
      testID="unit-row"
      title={getUnitTitle(unit)}
      leading={<OrganizationPlate abbreviation={unit.org_abbreviation} color={unit.org_color} />}
      trailing={null}
      onPress={onPress && (() => onPress(unit))}
    >
      <Text variant="detail" color="secondaryInk" numberOfLines={1}>
        <StrengthFigure strength={unit} variant="label" />
        {summary && ` · ${summary}`}
      </Text>
      <UnitBadges unit={unit} taskNumber={taskNumber} />
      {recentDeployedMs !== undefined && (
        <Text variant="tag" color="secondaryInk">
          {messages.recentlyDeployed(formatDuration(recentDeployedMs))}
        </Text>
      )}
    </ListRow>
  );
});
