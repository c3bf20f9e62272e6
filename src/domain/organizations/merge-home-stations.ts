import { MAX_SHORT_TEXT_LENGTH } from '../input/field-schemas';
import { createFieldError } from '../input/parse-input';
import { toCompactKey } from '../input/text';

/**
 * Keeps both the part of the organization field that follows the name and the typed home station, unless one contains
 * the other: "Firma Müller Bau" from "Sinzig" gives "Müller Bau, Sinzig".
 */
export function mergeHomeStations(impliedStation: string | null, typedStation: string | null): string | null {
  if (!impliedStation || !typedStation) return typedStation ?? impliedStation;
  if (toCompactKey(typedStation).includes(toCompactKey(impliedStation))) return typedStation;
  if (toCompactKey(impliedStation).includes(toCompactKey(typedStation))) return impliedStation;
  const prefix = `${impliedStation}, `;
  const max = Math.max(0, MAX_SHORT_TEXT_LENGTH - prefix.length);
  if (typedStation.length > max) throw createFieldError('home_station', 'text_too_long', { max });
  return prefix + typedStation;
}
