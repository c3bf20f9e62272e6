import type { UnitFields } from '../entities/unit';
import { toCompactKey } from '../input/text';
import { SEEDED_ORGANIZATIONS } from '../organizations/organization';
import { toCallsignKey } from './callsign-key';

/** Null for a placeholder such as "ohne", "k.A." or "WST-XXX": a real plate has a digit other than 0. */
export function toPlateKey(plate: string): string | null {
  const key = toCompactKey(plate);
  return /[1-9]/.test(key) ? key : null;
}

/** The organization implies its usual prefix, so people often leave it out. */
function removeImpliedPrefix(callsignKey: string, organizationId: string): string {
  const prefix = SEEDED_ORGANIZATIONS.find(({ id }) => id === organizationId)?.callsign_prefixes[0];
  return prefix ? callsignKey.replace(new RegExp(`^${prefix} `, 'i'), '') : callsignKey;
}

/** Two present units that share one of these keys are duplicates. */
export function listDuplicateKeys(unit: Pick<UnitFields, 'org_id' | 'callsign' | 'vehicles'>): string[] {
  const keys = new Set<string>();
  for (const { plate } of unit.vehicles) {
    const plateKey = toPlateKey(plate);
    if (plateKey) keys.add(`plate:${plateKey}`);
  }
  const callsignKey = toCallsignKey(unit.callsign ?? '');
  if (callsignKey) keys.add(`callsign:${unit.org_id}:${removeImpliedPrefix(callsignKey, unit.org_id)}`);
  return [...keys];
}
