import { foldText, toBaseLetters, toCompactKey } from '../input/text';
import { splitPlates } from '../vehicles/split-vehicle-row';
import type { Agreement } from './agreement';

export interface PlateIdentity {
  key: string;
  /** `key` without its optional parts: umlaut dots, "THW" before the number, and the E or H after it. */
  baseKey: string;
  /** The first of two letter groups: "k" in "K-LE 112". Null if the letters are not separated. */
  district: string | null;
}

/** Null for a placeholder such as "ohne", "k.A." or "WST-XXX": a real plate has a digit other than 0. */
export function toPlateKey(plate: string): string | null {
  const key = toCompactKey(plate.normalize('NFKC'));
  return /[1-9]/.test(key) ? key : null;
}

/** One item for each plate in a plate field. */
export function parsePlates(plateField: string): PlateIdentity[] {
  return splitPlates(plateField.normalize('NFKC').replace(/[()]/g, ',')).flatMap((plate) => {
    const key = toPlateKey(plate);
    if (!key) return [];
    const district = /^([a-z]+)[^a-z\d]+[a-z]+[^a-z\d]*\d/.exec(foldText(plate))?.[1] ?? null;
    return { key, baseKey: toBaseLetters(key).replace(/^thw(?=\d)|(?<=\d)[eh]$/g, ''), district };
  });
}

function isSamePlate(first: PlateIdentity, second: PlateIdentity): boolean {
  return (
    first.key === second.key && (!first.district || !second.district || first.district === second.district)
  );
}

export function countSharedPlates(first: readonly PlateIdentity[], second: readonly PlateIdentity[]): number {
  return first.filter((plate) => second.some((otherPlate) => isSamePlate(plate, otherPlate))).length;
}

/** `equal` if one list contains the other. Lists that only overlap, as with a shared trailer, are `similar`. */
export function comparePlates(first: readonly PlateIdentity[], second: readonly PlateIdentity[]): Agreement {
  if (first.length === 0 || second.length === 0) return 'unknown';
  if (!first.some((plate) => second.some(({ baseKey }) => baseKey === plate.baseKey))) return 'different';
  return countSharedPlates(first, second) >= Math.min(first.length, second.length) ? 'equal' : 'similar';
}
