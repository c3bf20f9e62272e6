import type { UnitFields } from '../entities/unit';
import { toPlateKey } from '../identity/plate-identity';
import { SEEDED_ORGANIZATIONS } from '../organizations/organization';
import { toCallsignKey } from './callsign-key';

export { toPlateKey };

/** By organization id. The organization implies this prefix, so people often leave it out. */
const USUAL_PREFIXES = new Map(
  SEEDED_ORGANIZATIONS.flatMap(({ id, callsign_prefixes: [prefix] }) =>
    prefix ? [[id, `${prefix.toLowerCase()} `]] : [],
  ),
);
const USUAL_PREFIX_PATTERN = new RegExp(`^(${[...USUAL_PREFIXES.values()].join('|')})`);

function removeImpliedPrefix(callsignKey: string, organizationId: string): string {
  const prefix = USUAL_PREFIXES.get(organizationId);
  return prefix && callsignKey.startsWith(prefix) ? callsignKey.slice(prefix.length) : callsignKey;
}

/** `toCallsignKey` without the usual prefix of any organization, for finding candidates. */
export function toUnprefixedCallsignKey(callsign: string): string | null {
  return toCallsignKey(callsign)?.replace(USUAL_PREFIX_PATTERN, '') ?? null;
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
