import { router, useLocalSearchParams } from 'expo-router';
import {
  createNextConvoyValues,
  type CheckInFormValues,
  type Convoy,
} from '../../domain/check-in/form-values';
import type { CheckInDraft } from './check-in-draft';

/** Switches between the form and the scanner. The route holds the convoy, so leaving it ends the convoy. */
export function continueConvoy(
  pathname: '/scan' | '/check-in',
  { org, home_station, formation }: Convoy,
): void {
  router.replace({ pathname, params: { org, home_station, formation } });
}

/** Replaces the form with the scanner. A `draft` with an `origin` passes only its `formation` to the route. */
export function openScanner(draft: CheckInDraft): void {
  continueConvoy('/scan', draft.origin ? { ...draft, org: '', home_station: '' } : draft);
}

/** The empty form, with the values that `continueConvoy` passed to this route. */
export function useConvoyValues(): CheckInFormValues {
  const { org = '', home_station = '', formation = '' } = useLocalSearchParams<Partial<Convoy>>();
  return createNextConvoyValues({ org, home_station, formation });
}
