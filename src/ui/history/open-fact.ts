import { router } from 'expo-router';
import type { FactReference } from '../../domain/history/unit-fact';

/** Opens the screen that corrects or reverts one fact of a unit. */
export function openFact(unitId: string, { seq, attribute }: FactReference): void {
  router.navigate(`/facts/${seq}?unitId=${unitId}&attribute=${attribute}`);
}
