import { hasRadioPrefix } from '../identity/callsign-identity';
import { parseVehicleTypes } from '../vehicles/parse-vehicle-types';
import { findVehiclePresets } from '../vehicles/vehicle-presets';
import { IDENTIFYING_FIELDS, type ColumnMapping } from './detect-columns';

const TOTAL_LABEL =
  '((zwischen|gesamt|end)?summen?|gesamt(stärke|(an)?zahl|ergebnis)?|insgesamt|(sub|grand )?totals?|sum|[Σ∑])';
const TOTAL_LABEL_PATTERN = new RegExp(`^${TOTAL_LABEL}\\s*(:.*)?$`, 'i');
const TOTAL_PHRASE_PATTERN = new RegExp(
  `(^|\\s)${TOTAL_LABEL}([\\s:]|$)|^\\d+ (fahrzeuge|fzg\\.?|einheiten|vehicles|units)$`,
  'i',
);
const REMARK_PATTERN = /^(#\s|\*|\/\/|[-=]{2})|:(\s|$)|^[^\p{L}\p{N}]+$/u;
const SECTION_NAME =
  '(\\p{L}*(zug|gruppe|bereitschaft|verband|abschnitt|kontingent|welle)|platoon|group|division|convoy|strike team|task force)';
const NUMBERED_SECTION_PATTERN = new RegExp(
  `^((\\d+|[IVX]+)\\. ?${SECTION_NAME}|${SECTION_NAME} ?(\\d+|[IVX]+))( \\D*)?$`,
  'iu',
);
const DITTO_PATTERN =
  /^([-–—]* ?(["„“”〃″]{1,2}|''|,,) ?[-–—]*|[-–—] ?(\/\/|II) ?[-–—]|dto\.?|ditt?o\.?|de?s?gl\.|s\. ?o\.)$/i;

/** A unit such as "Werkfeuerwehr Total" differs from a total by a callsign, vehicle or plate beside the name. */
function isTotalRow(cells: readonly string[], mapping: ColumnMapping): boolean {
  const matches = mapping.flatMap((field, index) => {
    const text = cells[index];
    if (!text || !field || !IDENTIFYING_FIELDS.includes(field)) return [];
    const isCount = field === 'vehicle' && mapping.includes('callsign') && /^\d+$/.test(text);
    return isCount || TOTAL_PHRASE_PATTERN.test(text);
  });
  return matches.length > 0 && matches.every(Boolean);
}

/** `text` is the row's only value. In a list with several fields, it names a unit only as a callsign or a type. */
function isHeading(text: string, columnIndex: number, mapping: ColumnMapping): boolean {
  if (REMARK_PATTERN.test(text) || NUMBERED_SECTION_PATTERN.test(text)) return true;
  const isIdentifying = IDENTIFYING_FIELDS.some((field) => field === mapping[columnIndex]);
  if (!isIdentifying || mapping.filter(Boolean).length === 1 || /\d/.test(text)) return false;
  return parseVehicleTypes(text).flatMap(findVehiclePresets).length === 0 && !hasRadioPrefix(text);
}

export function isHeadingOrTotal(cells: readonly string[], mapping: ColumnMapping): boolean {
  const [firstText = '', secondText] = cells.filter(Boolean);
  return (
    TOTAL_LABEL_PATTERN.test(firstText) ||
    isTotalRow(cells, mapping) ||
    (!secondText && isHeading(firstText, cells.indexOf(firstText), mapping))
  );
}

export function isDittoMark(text: string): boolean {
  return DITTO_PATTERN.test(text);
}

/** A mark below an empty cell stays, so that `parseRow` reports it. */
export function resolveDittoMarks(cells: readonly string[], previousCells: readonly string[]): string[] {
  return cells.map((cell, index) => (isDittoMark(cell) && previousCells[index]) || cell);
}
