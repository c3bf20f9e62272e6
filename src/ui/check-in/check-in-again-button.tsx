import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { findLatestStay } from '../../core/identity/find-latest-stay';
import type { Unit } from '../../domain/entities/unit';
import { checkInMessages } from '../../i18n/check-in-messages';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { useCoreQuery, useMessages } from '../application';
import { Button } from '../components';

/** For a departed `unit`. If it has already returned, the button opens that stay instead. */
export function CheckInAgainButton({ unit }: { unit: Unit }): ReactNode {
  const { checkInAgain } = useMessages(unitDetailMessages);
  const { openCurrentStay } = useMessages(checkInMessages);
  const { id, status, unit_number } =
    useCoreQuery(['latest-stay', unit.id], ['units'], (reader) => findLatestStay(reader, unit)).data ?? unit;
  const hasReturned = status !== 'checked_out';
  return (
    <Button
      variant="primary"
      isLarge
      label={hasReturned ? openCurrentStay(unit_number) : checkInAgain}
      onPress={() => router.navigate(hasReturned ? `/unit/${id}` : `/check-in?previousUnitId=${id}`)}
    />
  );
}
