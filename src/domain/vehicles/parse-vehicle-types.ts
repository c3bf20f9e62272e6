import { MAX_SHORT_TEXT_LENGTH } from '../input/field-schemas';
import { findVehiclePresets, isTrailerType } from './vehicle-presets';

/** Captures the separator, and matches none inside parentheses. */
const SEPARATOR_PATTERN =
  /( ?[+&;] ?|,(?!\d+(?![x×\d])) ?| (?:und|and|mit|with) | (?:m\.|inkl\.|w\/) ?)(?![^(]*\))/i;
const ATTACHMENT_PATTERN = / (mit |with |m\.|inkl\.|w\/)/i;
/** "4x4" is a drive formula, so a digit after the "x" rules out a count. */
const COUNT_PATTERN = /^(\d+) ?[x×] ?(?=\p{L}|\d[x×]\d)|[ (]+(\d+) ?[x×]\)?$/iu;
/** A count only beside a preset, unlike in "2 Achser" or "BMW x3". */
const PRESET_COUNT_PATTERN = /^([1-9]) |[ (]+[x×] ?(\d+)\)?$/;
const SPACED_DRIVE_FORMULA_PATTERN = /\b[468] [x×] [2468]$/;

interface CountedType {
  type: string;
  vehicleCount?: number;
}

function isPreset(type: string): boolean {
  return findVehiclePresets(type).length > 0;
}

function parseCount(text: string): CountedType {
  for (const pattern of [COUNT_PATTERN, PRESET_COUNT_PATTERN]) {
    const match = pattern.exec(text);
    const vehicleCount = Number(match?.[1] ?? match?.[2]);
    if (!vehicleCount) continue;
    const type = text.replace(pattern, '');
    const presetType = [type, type.replace(/s$/, '')].find(isPreset);
    if (pattern === COUNT_PATTERN || (presetType && !SPACED_DRIVE_FORMULA_PATTERN.test(text)))
      return { type: presetType ?? type, vehicleCount };
  }
  return { type: text };
}

/** After "mit" or "with", everything except a trailer is equipment, as in "LKW mit Winde und Kran". */
function startsVehicle(
  previousItem: CountedType,
  separator: string,
  { type, vehicleCount }: CountedType,
): boolean {
  if (!previousItem.type || previousItem.type.endsWith('-')) return false;
  if (isTrailerType(type))
    return !/and|&/i.test(separator) || isPreset(previousItem.type.replace(/ with .*/i, ''));
  if (separator.includes('+')) return isPreset(type) || Boolean(vehicleCount && previousItem.vehicleCount);
  if (ATTACHMENT_PATTERN.test(previousItem.type + separator)) return false;
  return Boolean(
    (previousItem.vehicleCount || isPreset(previousItem.type)) &&
    (isPreset(type) || (vehicleCount && previousItem.vehicleCount)),
  );
}

/** One type for each vehicle that `text` names: "2x RTW + NEF" gives three, and "LKW mit Kran" gives `[text]`. */
export function parseVehicleTypes(text: string): string[] {
  if (text.length > MAX_SHORT_TEXT_LENGTH || isPreset(text)) return [text];
  const [firstToken = '', ...tokens] = text
    .replace(/\(((?:mit |with |\+)[^)]*)\)/i, ' $1')
    .replace(/\s+/g, ' ')
    .trim()
    .split(SEPARATOR_PATTERN);
  let previousItem = parseCount(firstToken);
  const items = [previousItem];
  for (let index = 0; index < tokens.length; index += 2) {
    const [separator = '', token = ''] = tokens.slice(index);
    const item = parseCount(token);
    if (!startsVehicle(previousItem, separator, item)) {
      Object.assign(previousItem, parseCount(previousItem.type + separator + token));
      continue;
    }
    if (ATTACHMENT_PATTERN.test(separator)) item.vehicleCount ??= previousItem.vehicleCount;
    items.push(item);
    previousItem = item;
  }
  if (items.length === 1 && !previousItem.vehicleCount) return [text];
  // The bound only limits the allocation; the schemas refuse far fewer vehicles.
  return items.flatMap(({ type, vehicleCount = 1 }) => Array<string>(Math.min(vehicleCount, 100)).fill(type));
}

/** Whether a plus sign precedes an unknown name, which may be a vehicle ("RTW + Unimog") or equipment ("LF 20 + Pumpe"). */
export function isAmbiguousVehicleText(text: string): boolean {
  return parseVehicleTypes(text).some((type) => !isPreset(type) && /\+ ?[^\s()]{2}(?![^(]*\))/.test(type));
}
