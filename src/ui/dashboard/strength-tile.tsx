import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import type { ForceCount } from '../../domain/units/force-summary';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { formatUnitAndVehicleCounts } from '../../i18n/format-forces';
import { useDeployment, useLanguage } from '../application';
import { StrengthFigure, Text, Tile } from '../components';
import { useLinkHandlerFactory } from './dashboard-links';

/** Opens the strength report. In an archive, `total` is that of all stays, and the tile is no link. */
export function StrengthTile({ total }: { total: ForceCount }): ReactNode {
  const language = useLanguage();
  const messages = dashboardMessages[language];
  const createLinkHandler = useLinkHandlerFactory();
  const isArchived = useDeployment().deployment.status === 'archived';
  const openReport = isArchived ? undefined : createLinkHandler('/strength-report');
  return (
    <Tile
      caption={isArchived ? messages.attendance : messages.strength}
      icon={openReport && RadioTower}
      isCompact
      onPress={openReport}
    >
      <StrengthFigure strength={total.strength} variant="figure" testID="total-strength" />
      <Text variant="label" testID="total-counts">
        {formatUnitAndVehicleCounts(total, language)}
      </Text>
    </Tile>
  );
}
