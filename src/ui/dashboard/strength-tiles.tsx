import type { ReactNode } from 'react';
import { PRESENT_STATUSES } from '../../domain/entities/unit';
import type { ForceCount, ForceSummary } from '../../domain/units/force-summary';
import { formatStrength } from '../../domain/units/strength';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { statusMessages } from '../../i18n/status-messages';
import { useMessages } from '../application';
import { FigureTile, ListRow, STATUS_ICONS, StrengthFigure, Text, Tile, TileRow } from '../components';
import { useLinkHandlerFactory } from './dashboard-links';

/** More characters at the display size overflow a 360 dp screen. */
const MAX_DISPLAY_LENGTH = 12;

export function StrengthTiles({ total, caption }: { total: ForceCount; caption?: string }): ReactNode {
  const messages = useMessages(dashboardMessages);
  const variant = formatStrength(total.strength).length > MAX_DISPLAY_LENGTH ? 'figure' : 'display';
  return (
    <>
      <Tile caption={caption ?? messages.strength} isCompact>
        <StrengthFigure strength={total.strength} variant={variant} testID="total-strength" />
        <Text variant="detail" color="secondaryInk">
          {messages.strengthLegend}
        </Text>
      </Tile>
      <TileRow>
        <FigureTile caption={messages.units} value={total.unitCount} testID="unit-count" />
        <FigureTile caption={messages.vehicles} value={total.vehicleCount} testID="vehicle-count" />
        <FigureTile caption={messages.trailers} value={total.trailerCount} testID="trailer-count" />
      </TileRow>
    </>
  );
}

export function StatusRows({ summary: { byStatus, available } }: { summary: ForceSummary }): ReactNode {
  const messages = useMessages(dashboardMessages);
  const statusNames = useMessages(statusMessages);
  const createLinkHandler = useLinkHandlerFactory();
  return PRESENT_STATUSES.map((status) => {
    const { strength, unitCount } = byStatus[status];
    const restPeriodCount = status === 'resting' ? unitCount - available.unitCount : 0;
    return (
      <ListRow
        key={status}
        icon={STATUS_ICONS[status]}
        title={statusNames[status]}
        subtitle={
          messages.unitCount(unitCount) +
          (restPeriodCount > 0 ? `, ${messages.inRestPeriod(restPeriodCount)}` : '')
        }
        trailing={<StrengthFigure strength={strength} testID={`strength-${status}`} />}
        onPress={createLinkHandler(`/units?status=${status}`)}
      />
    );
  });
}
