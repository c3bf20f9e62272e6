import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Unit } from '../../domain/entities/unit';
import { useApplication, useIsWide, useRouteState } from '../application';
import { SplitView } from '../components';
import { UnitDetailPane } from './unit-detail-screen';
import { UnitListPane } from './unit-list-pane';

export function UnitsScreen(): ReactNode {
  const isWide = useIsWide();
  const { repeatedTaps } = useApplication();
  const [openUnitId, setOpenUnitId] = useRouteState<string | undefined>('open-unit', undefined);

  function showDetail(unitId: string | undefined): void {
    repeatedTaps.blockRepeatedTap();
    setOpenUnitId(unitId);
  }

  const openUnit = ({ id }: Unit): void => (isWide ? showDetail(id) : router.navigate(`/unit/${id}`));
  return (
    <SplitView
      isListWider
      list={<UnitListPane openUnitId={isWide ? openUnitId : undefined} onOpenUnit={openUnit} />}
      detail={
        openUnitId && (
          <UnitDetailPane key={openUnitId} unitId={openUnitId} onClose={() => showDetail(undefined)} />
        )
      }
    />
  );
}
