import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { UnitDetail } from '../../core/units/get-unit-detail';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { useDeployment, useMessages } from '../application';
import { CheckInAgainButton } from '../check-in/check-in-again-button';
import { Pane, QueryView, Screen } from '../components';
import { DepartedUnitRows } from './departed-unit-rows';
import { UnitActionRows } from './unit-action-rows';
import { UnitFactsTile, UnitHeadingTile } from './unit-fact-tiles';
import { useUnitDetail } from './unit-queries';
import { UnitStatusTiles } from './unit-status-tiles';
import { UnitTimeline } from './unit-timeline';

function UnitDetailTiles({ detail, onClose }: { detail: UnitDetail; onClose?: () => void }): ReactNode {
  const { unit } = detail;
  const { isReadOnly } = useDeployment();
  return (
    <>
      <UnitHeadingTile unit={unit} onClose={onClose} />
      {unit.status === 'checked_out' ? (
        <DepartedUnitRows detail={detail} />
      ) : (
        !isReadOnly && <UnitStatusTiles detail={detail} />
      )}
      <UnitFactsTile unit={unit} />
      {!unit.voided_at && (
        <>
          <UnitTimeline detail={detail} />
          <UnitActionRows detail={detail} />
        </>
      )}
    </>
  );
}

function useUnitDetailContent(
  unitId: string,
  onClose?: () => void,
): { footer: ReactNode; children: ReactNode } {
  const { isReadOnly } = useDeployment();
  const query = useUnitDetail(unitId);
  const unit = query.data?.unit;
  // A `departure` with `transfer` is a join, after which the unit cannot check in again.
  const isJoined = !!query.data?.history.departure?.value.transfer;
  return {
    footer: !isReadOnly && unit?.status === 'checked_out' && !isJoined && <CheckInAgainButton unit={unit} />,
    children: (
      <QueryView query={query}>{(detail) => <UnitDetailTiles detail={detail} onClose={onClose} />}</QueryView>
    ),
  };
}

export function UnitDetailPane({ unitId, onClose }: { unitId: string; onClose: () => void }): ReactNode {
  return <Pane {...useUnitDetailContent(unitId, onClose)} />;
}

export function UnitDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Screen title={useMessages(unitDetailMessages).unit} {...useUnitDetailContent(id)} />;
}
