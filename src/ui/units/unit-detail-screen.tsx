import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { UnitDetail } from '../../core/units/get-unit-detail';
import { formatDateTime } from '../../domain/time/format-time';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { useDeployment, useLanguage, useMessages } from '../application';
import { CheckInAgainButton } from '../check-in/check-in-again-button';
import { Banner, Pane, QueryView, Screen } from '../components';
import { UnitActionRows } from './unit-action-rows';
import { UnitFactsTile, UnitHeadingTile } from './unit-fact-tiles';
import { useUnitDetail } from './unit-queries';
import { UnitStatusTiles } from './unit-status-tiles';
import { UnitTimeline } from './unit-timeline';

function UnitDetailTiles({ detail, onClose }: { detail: UnitDetail; onClose?: () => void }): ReactNode {
  const { unit, tasks } = detail;
  const language = useLanguage();
  const { isReadOnly } = useDeployment();
  return (
    <>
      <UnitHeadingTile unit={unit} onClose={onClose} />
      {!!unit.voided_at && (
        <Banner
          tone="warning"
          message={unitDetailMessages[language].voided(formatDateTime(unit.voided_at, language))}
        />
      )}
      {!isReadOnly && unit.status !== 'checked_out' && (
        <UnitStatusTiles unit={unit} task={tasks.find(({ id }) => id === unit.task_id)} />
      )}
      <UnitFactsTile unit={unit} />
      {!unit.voided_at && (
        <>
          <UnitTimeline detail={detail} />
          <UnitActionRows unit={unit} />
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
  return {
    footer: !isReadOnly && unit?.status === 'checked_out' && <CheckInAgainButton unit={unit} />,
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
