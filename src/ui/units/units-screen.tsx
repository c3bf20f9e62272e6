import { router } from 'expo-router';
import Truck from 'lucide-react-native/icons/truck';
import { useCallback, type ReactNode } from 'react';
import type { Unit } from '../../domain/entities/unit';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useIsWide, useMessages, useRouteState } from '../application';
import { EmptyState, SplitView } from '../components';
import { UnitDetailPane } from './unit-detail-screen';
import { UnitListPane } from './unit-list-pane';

export function UnitsScreen(): ReactNode {
  const messages = useMessages(unitListMessages);
  const isWide = useIsWide();
  const [openUnitId, setOpenUnitId] = useRouteState<string | undefined>('open-unit', undefined);
  const openUnit = useCallback(
    ({ id }: Unit) => (isWide ? setOpenUnitId(id) : router.navigate(`/unit/${id}`)),
    [isWide, setOpenUnitId],
  );
  return (
    <SplitView
      list={<UnitListPane openUnitId={isWide ? openUnitId : undefined} onOpenUnit={openUnit} />}
      detail={
        openUnitId ? (
          <UnitDetailPane key={openUnitId} unitId={openUnitId} />
        ) : (
          <EmptyState icon={Truck} title={messages.noDetailTitle} message={messages.noDetailMessage} />
        )
      }
    />
  );
}
