import type { UnitFields } from '../entities/unit';
import { foldText } from '../input/text';
import { toCompactKey } from './rank-by-query';

/** Null for a placeholder such as "ohne", "k.A." or "WST-XXX": a real plate has a digit other than 0. */
export function toPlateKey(plate: string): string | null {
  const key = toCompactKey(plate);
  return /[1-9]/.test(key) ? key : null;
}

const PREFIX_BY_ABBREVIATION = new Map([
  ['fl', 'florian'],
  ['flo', 'florian'],
  ['he', 'heros'],
  ['rk', 'rotkreuz'],
]);

/** Ignores case, separators, leading zeros and an abbreviated prefix, and keeps the digit groups apart. */
export function toCallsignKey(callsign: string): string | null {
  const tokens = foldText(callsign).match(/\p{L}+|\d+/gu) ?? [];
  const key = tokens
    .map(
      (token, index) => (index === 0 && PREFIX_BY_ABBREVIATION.get(token)) || token.replace(/^0+(?=\d)/, ''),
    )
    .join(' ');
  return key || null;
}

/** Two present units that share one of these keys are duplicates. */
export function listDuplicateKeys(unit: Pick<UnitFields, 'org_id' | 'callsign' | 'vehicles'>): string[] {
  const keys = new Set<string>();
  for (const { plate } of unit.vehicles) {
    const plateKey = toPlateKey(plate);
    if (plateKey) keys.add(`plate:${plateKey}`);
  }
  const callsignKey = toCallsignKey(unit.callsign ?? '');
  if (callsignKey) keys.add(`callsign:${unit.org_id}:${callsignKey}`);
  return [...keys];
}
