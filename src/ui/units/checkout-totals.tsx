import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getForceSummary } from '../../core/units/get-force-summary';
import type { Unit } from '../../domain/entities/unit';
import { countForce, subtractForceCount, type ForceCount } from '../../domain/units/force-summary';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useCoreQuery, useDeployment, useMessages } from '../application';
import { StrengthFigure, Text, Tile, TileRow } from '../components';

// The tile is as wide as its strength, so that no number wraps.
const styles = StyleSheet.create({ tile: { flexGrow: 1, maxWidth: '100%' } });

function ForceTile({
  caption,
  force,
  testID,
}: {
  caption: string;
  force: ForceCount | undefined;
  testID: string;
}): ReactNode {
  const { unitCount } = useMessages(unitListMessages);
  const { vehicleCount } = useMessages(unitActionMessages);
  return (
    <Tile caption={caption} isCompact style={styles.tile} testID={testID}>
      {force && (
        <>
          <StrengthFigure strength={force.strength} variant="title" />
          <Text
            variant="tag"
            color="secondaryText"
          >{`${unitCount(force.unitCount)}\n${vehicleCount(force.vehicleCount)}`}</Text>
        </>
      )}
    </Tile>
  );
}

/** The strength that a checkout of `units` removes, and what remains. */
export function CheckoutTotals({ units }: { units: readonly Unit[] }): ReactNode {
  const { id } = useDeployment().deployment;
  const messages = useMessages(unitActionMessages);
  const { data: summary } = useCoreQuery(['checkout-totals', id], ['units'], (reader, { ports }) =>
    getForceSummary(reader, id, ports.clock.getNow()),
  );
  const leavingForce = countForce(units);
  return (
    <TileRow>
      <ForceTile caption={messages.leaving} force={leavingForce} testID="leaving-force" />
      <ForceTile
        caption={messages.remaining}
        force={summary && subtractForceCount(summary.total, leavingForce)}
        testID="remaining-force"
      />
    </TileRow>
  );
}
