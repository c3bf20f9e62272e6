import { MAX_VEHICLE_COUNT } from '../check-in/check-in-schema';
import type { VehicleFormValues } from '../check-in/form-values';
import { CSV_LINE_BREAK_MARKER } from '../exports/export-kind';
import { createFieldError, parseInput } from '../input/parse-input';
import { DASH_PATTERN, UNKNOWN_PATTERN } from '../input/placeholders';
import { resolveTimestampInput } from '../time/timestamp-input';
import { HOUR_MS, toTimestamp } from '../time/timestamp';
import { RANKS } from '../check-in/parse-strength';
import { parseVehicleTypes } from '../vehicles/parse-vehicle-types';
import { splitList, splitPlates, zipVehicles } from '../vehicles/split-vehicle-row';
import { findVehiclePresets, isTrailerType } from '../vehicles/vehicle-presets';
import { announcementSchema, type Announcement } from './announcement-schema';
import { matchHeader, type ColumnField } from './column-fields';
import type { ColumnMapping } from './detect-columns';
import { isDittoMark } from './row-structure';

/** A time of day that passed this recently belongs to a late unit, not to tomorrow. */
const LATE_ARRIVAL_TOLERANCE_MS = 6 * HOUR_MS;
/** The apostrophe with which a CSV export keeps `1/44` from becoming a date. */
const TEXT_MARKER_PATTERN = /^'(?!\p{Ll})/u;

type RowValues = Partial<Record<ColumnField, string>>;

/** An empty rank counts as 0, which a dash means and "unknown" does not. */
function isPlaceholder(field: ColumnField, text: string): boolean {
  return DASH_PATTERN.test(text) || (UNKNOWN_PATTERN.test(text) && !RANKS.some((rank) => rank === field));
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
    if (field !== 'notes') values[field] ??= text;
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

/** Beside rank columns, a single number in the strength column is their total. */
function getStrengthText(values: RowValues): string | undefined {
  const { strength } = values;
  if (!RANKS.some((rank) => values[rank]) || (strength && !INTEGER_PATTERN.test(strength))) return strength;
  const counts = RANKS.map((rank) => {
    const text = values[rank]?.normalize('NFKC') ?? '0';
    if (!INTEGER_PATTERN.test(text)) throw createFieldError(rank, 'integer_required');
    return parseInt(text, 10);
  });
  const total = strength ? parseInt(strength, 10) : counts.reduce((sum, count) => sum + count);
  return [...counts, total].join('/');
}

/** Throws `invalid_input` with the invalid fields. */
export function parseRow(
  cells: readonly string[],
  mapping: ColumnMapping,
  headerCells: readonly string[],
  now: Date,
): Announcement {
  const values = collectValues(cells, mapping, headerCells);
  const arrivalInput = {
    text: values.expected_at ?? '',
    typedAt: toTimestamp(now),
    direction: 'future' as const,
  };
  return parseInput(announcementSchema, {
    ...values,
    vehicles: listRowVehicles(values),
    // A trailer's row, or a template's unfilled one, has only zeros.
    strength: getStrengthText(values)?.replace(/^[0/ ]+$/, ''),
    expected_at: resolveTimestampInput(arrivalInput, 'expected_at', LATE_ARRIVAL_TOLERANCE_MS),
  });
}
