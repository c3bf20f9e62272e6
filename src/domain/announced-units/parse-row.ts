import { MAX_VEHICLE_COUNT } from '../check-in/check-in-schema';
import type { VehicleFormValues } from '../check-in/form-values';
import { RANKS } from '../check-in/parse-strength';
import { CSV_LINE_BREAK_MARKER } from '../exports/export-kind';
import { createFieldError, parseInput } from '../input/parse-input';
import { DASH_PATTERN, UNKNOWN_PATTERN } from '../input/placeholders';
import { isUsVariant, type Language } from '../language';
import { parseVehicleTypes } from '../vehicles/parse-vehicle-types';
import { splitList, splitPlates, zipVehicles } from '../vehicles/split-vehicle-row';
import { findVehiclePresets, isTrailerType } from '../vehicles/vehicle-presets';
import { announcementSchema, type Announcement } from './announcement-schema';
import { matchHeader, type ColumnField } from './column-fields';
import type { ColumnMapping } from './detect-columns';
import { parseTimeCell } from './parse-time-cell';
import type { SheetRow } from './readers/sheet-rows';
import { isDittoMark } from './row-structure';
import { splitHeadCount, type SheetAnswers } from './sheet-questions';
import { splitStationName } from './split-station-name';
import { TEAM_CODE_PATTERN } from './team-summaries';

/** The apostrophe that a CSV export adds, so that a spreadsheet does not parse `1/44` as a date. */
const TEXT_MARKER_PATTERN = /^'(?!\p{Ll})/u;

/** How the cells of a sheet's rows are interpreted. */
export interface SheetLayout {
  /** Empty if no header was found. */
  headerCells: readonly string[];
  mapping: ColumnMapping;
  answers: SheetAnswers;
}

export interface RowContext {
  /** Completes times that have no date. */
  now: Date;
  /** For the name of an organization that only the home station states. */
  language: Language;
}

type RowValues = Partial<Record<ColumnField, string>>;

/** An empty rank counts as 0, which a dash means and "unknown" does not. */
function isPlaceholder(field: ColumnField, text: string): boolean {
  return DASH_PATTERN.test(text) || (UNKNOWN_PATTERN.test(text) && !RANKS.some((rank) => rank === field));
}

/** A diet cell such as "ja" states no count. */
function isNote(field: ColumnField, text: string): boolean {
  if (field === 'vegetarian_count' || field === 'vegan_count') return !/^\d+$/.test(text);
  return field === 'notes' || (field === 'formation' && TEAM_CODE_PATTERN.test(text));
}

/** A field takes its first filled column; notes collect all of theirs. */
function collectValues(
  cells: readonly string[],
  mapping: ColumnMapping,
  headerCells: readonly string[],
): RowValues {
  const values: RowValues = {};
  const noteLines: string[] = [];
  mapping.forEach((field, index) => {
    const text = cells[index]?.replace(TEXT_MARKER_PATTERN, '').replaceAll(CSV_LINE_BREAK_MARKER, '\n');
    const header = headerCells[index];
    if (!field || !text || isPlaceholder(field, text)) return;
    if (isDittoMark(text)) throw createFieldError(field, 'import_ditto_unresolved');
    if (!isNote(field, text)) values[field] ??= text;
    else noteLines.push(header && matchHeader(header)?.field !== 'notes' ? `${header}: ${text}` : text);
  });
  return { ...values, notes: noteLines.join('\n') };
}

const INTEGER_PATTERN = /^\d+([.,]0{1,2})?$/;

/** A type such as "Engine, Type 1" is split only if there are several plates or each part is a known type. */
function splitTypes(text: string, plateCount: number): string[] {
  const types = splitList(text, /[\n;+]|, | \/ /)
    .slice(0, MAX_VEHICLE_COUNT + 1)
    .flatMap(parseVehicleTypes);
  const isList = plateCount > 1 || types.every((type) => findVehiclePresets(type).length > 0);
  return isList ? types : parseVehicleTypes(text);
}

function parseQuantity(text: string, min: number): number {
  const digits = text.normalize('NFKC').replace(/ ?([x×]|stk\.?|stück)$/i, '');
  if (!INTEGER_PATTERN.test(digits)) throw createFieldError('quantity', 'integer_required');
  const quantity = parseInt(digits, 10);
  if (quantity < min || quantity > MAX_VEHICLE_COUNT)
    throw createFieldError('quantity', 'number_out_of_range', { min, max: MAX_VEHICLE_COUNT });
  return quantity;
}

/**
 * A quantity repeats the row's only type, or counts its listed vehicles, with or without the trailers. Beside one
 * vehicle's plate or callsign it may count persons instead.
 */
function listRowVehicles(values: RowValues): VehicleFormValues[] {
  const plates = splitPlates(values.plate ?? '');
  const types = splitTypes(values.vehicle ?? '', plates.length);
  const vehicles = zipVehicles(types, plates);
  const motorVehicleCount = vehicles.filter(({ type }) => !isTrailerType(type)).length;
  const quantity = parseQuantity(values.quantity ?? '1', Math.min(motorVehicleCount, 1));
  if (quantity === 1 || (quantity >= motorVehicleCount && quantity <= types.length)) return vehicles;
  const mayCountPersons =
    plates.length > 0
      ? plates.length !== quantity
      : /\d/.test(values.callsign ?? '') && !getStrengthText(values);
  if (types.length !== 1 || mayCountPersons) throw createFieldError('quantity', 'import_quantity_ambiguous');
  return zipVehicles(Array<string[]>(quantity).fill(types).flat(), plates);
}

const HEAD_COUNT_PATTERN =
  /^(\d+)(?:[.,]00?)? ?(?:pers\.?|person(?:en|s|nel)?|people|pax|helfer|kräfte|ek)?$/i;

/** Beside rank columns, a single number in the strength column is their total. */
function getStrengthText(values: RowValues): string | undefined {
  const strength = values.strength?.replace(HEAD_COUNT_PATTERN, '$1');
  if (!RANKS.some((rank) => values[rank]) || (strength && !INTEGER_PATTERN.test(strength))) return strength;
  const rankCounts = RANKS.map((rank) => {
    const text = values[rank]?.normalize('NFKC') ?? '0';
    if (!INTEGER_PATTERN.test(text)) throw createFieldError(rank, 'integer_required');
    return parseInt(text, 10);
  });
  const total = strength ? parseInt(strength, 10) : rankCounts.reduce((sum, rankCount) => sum + rankCount);
  return [...rankCounts, total].join('/');
}

/** An ICS type is a number that has a meaning only with its kind: "Type 3 Engine". */
function getUnitType({ unit_type, vehicle = '' }: RowValues): string | undefined {
  const typeNumber = /^(?:type|t)?[ -]?([1-7]|[IV]{1,3})$/i.exec(unit_type ?? '')?.[1];
  return typeNumber ? `Type ${typeNumber} ${vehicle}` : unit_type;
}

/** Repeating a merged strength in each row would multiply it if it is their sum. A sum becomes a note. */
function mapMergedStrength(
  { mergedColumnIndexes }: SheetRow,
  { mapping, answers }: SheetLayout,
): ColumnMapping {
  if (!mergedColumnIndexes || answers.mergedStrength === 'each_row') return mapping;
  return mapping.map((field, index) => {
    const isStrength = field === 'strength' || RANKS.some((rank) => rank === field);
    if (!isStrength || !mergedColumnIndexes.includes(index)) return field;
    if (!answers.mergedStrength) throw createFieldError('strength', 'import_strength_merged');
    return 'notes';
  });
}

/** Throws `invalid_input` with the invalid fields. */
export function parseRow(row: SheetRow, layout: SheetLayout, { now, language }: RowContext): Announcement {
  const { headCount, dateOrder = isUsVariant(language) ? 'month_first' : undefined } = layout.answers;
  const values = collectValues(row.cells, mapMergedStrength(row, layout), layout.headerCells);
  // A trailer's row, or a template's unfilled one, has only zeros.
  const strengthText = getStrengthText(values)?.replace(/^[0/ ]+$/, '');
  return parseInput(announcementSchema, {
    ...values,
    ...(!values.org && values.home_station && splitStationName(values.home_station, language)),
    vehicles: listRowVehicles(values),
    strength: strengthText && headCount ? splitHeadCount(strengthText, headCount) : strengthText,
    unit_type: getUnitType(values),
    expected_at: parseTimeCell(values.expected_at, 'expected_at', now, dateOrder),
    available_until: parseTimeCell(values.available_until, 'available_until', now, dateOrder),
  });
}
