import { memo, useState, type ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';
import type { ForceSummary } from '../../domain/units/force-summary';
import { getStrengthTotal } from '../../domain/units/strength';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { useMessages, useTheme } from '../application';
import {
  Button,
  Column,
  layoutStyles,
  OrganizationBadge,
  Row,
  StrengthFigure,
  Text,
  Tile,
} from '../components';

const BAR_HEIGHT = 12;
const INITIAL_ROW_COUNT = 10;

interface OrganizationBarProps {
  organization: ForceSummary['organizations'][number];
  /** The strength total that fills the bar. */
  maxTotal: number;
}

const OrganizationBar = memo(function OrganizationBar({
  organization,
  maxTotal,
}: OrganizationBarProps): ReactNode {
  const { name: themeName, colors } = useTheme();
  const { name, abbreviation, color, strength } = organization;
  return (
    <Row gap="md">
      <OrganizationBadge abbreviation={abbreviation} color={color} />
      <Column gap="xs" style={layoutStyles.fill}>
        <Row>
          <Text variant="detail" numberOfLines={2} style={layoutStyles.fill}>
            {name}
          </Text>
          <StrengthFigure strength={strength} variant="label" />
        </Row>
        <Svg aria-hidden width="100%" height={BAR_HEIGHT}>
          <Rect width="100%" height={BAR_HEIGHT} fill={colors.background} />
          <Rect
            width={`${(100 * getStrengthTotal(strength)) / maxTotal}%`}
            height={BAR_HEIGHT}
            fill={themeName === 'night' ? colors.border : color}
            stroke={themeName === 'dark' ? colors.border : undefined}
            strokeWidth={2}
          />
        </Svg>
      </Column>
    </Row>
  );
});

export const OrganizationBars = memo(function OrganizationBars({
  organizations,
}: Pick<ForceSummary, 'organizations'>): ReactNode {
  const messages = useMessages(dashboardMessages);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [largestOrganization] = organizations;
  if (!largestOrganization) return null;
  return (
    <Tile caption={messages.organizations} testID="organization-bars">
      {organizations.slice(0, rowCount).map((organization) => (
        <OrganizationBar
          key={organization.id}
          organization={organization}
          maxTotal={getStrengthTotal(largestOrganization.strength)}
        />
      ))}
      {organizations.length > rowCount && (
        <Button label={messages.showAll(organizations.length)} onPress={() => setRowCount(Infinity)} />
      )}
    </Tile>
  );
});
