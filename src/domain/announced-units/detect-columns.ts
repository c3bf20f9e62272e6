import { toCompactKey } from '../input/text';
import { matchHeader, type ColumnField, type HeaderMatch } from './column-fields';
import { HEADER_SEARCH_ROW_COUNT, type SheetRow } from './readers/sheet-rows';

/** The field that each column fills; null for an ignored column. */
export type ColumnMapping = readonly (ColumnField | null)[];

export const IDENTIFYING_FIELDS: readonly ColumnField[] = ['callsign', 'org', 'vehicle', 'plate'];

/** The number of different fields that `cells` name, or 0 if none of them identifies a unit. */
export function scoreHeaderRow(cells: readonly string[]): number {
  const fields = new Set(cells.flatMap((cell) => matchHeader(cell)?.field ?? []));
  return IDENTIFYING_FIELDS.some((field) => fields.has(field)) ? fields.size : 0;
}

/** The index of the first row with the best score, or -1 without a header. */
export function findHeaderRowIndex(rows: readonly SheetRow[]): number {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => scoreHeaderRow(cells));
  return scores.indexOf(Math.max(1, ...scores));
}

/** Without another rank beside it, "Crew" is the whole strength and "Leader" is a name. */
function reinterpretSingleRank(matches: (HeaderMatch | undefined)[]): (HeaderMatch | undefined)[] {
  const rankMatches = matches.filter((match) =>
    ['leaders', 'subleaders', 'crew'].includes(match?.field ?? ''),
  );
  if (rankMatches.length !== 1) return matches;
  return matches.map((match) =>
    match === rankMatches[0]
      ? { field: match?.field === 'crew' ? 'strength' : 'contact_name', rank: Infinity }
      : match,
  );
}

function matchColumn(
  headerCells: readonly string[],
  columnIndex: number,
  dataRows: readonly SheetRow[],
): HeaderMatch | undefined {
  const header = headerCells[columnIndex] ?? '';
  const isVehicleCount =
    /^(fahrzeuge|vehicles|fzg|kfz)\W*$/i.test(header) &&
    dataRows.every(({ cells }) => /^\d{0,2}$/.test(cells[columnIndex] ?? ''));
  if (isVehicleCount) return { field: 'quantity', rank: 0 };
  // In ICS resource typing, the kind is the vehicle ("Engine") and the type its capability ("3").
  const isCapabilityType = /^type$/i.test(header) && headerCells.some((cell) => /^kind$/i.test(cell));
  return isCapabilityType ? { field: 'unit_type', rank: Infinity } : matchHeader(header);
}

const ROW_NUMBER_HEADER_PATTERN = /^(#|(lfd\.?|laufende)[ -]?(nr|nummer)\.?|(nr|no|pos|lfd)\.?)$/i;

function isRowNumberColumn(
  headerCells: readonly string[],
  columnIndex: number,
  dataRows: readonly SheetRow[],
): boolean {
  const header = headerCells[columnIndex];
  if (header) return ROW_NUMBER_HEADER_PATTERN.test(header);
  return columnIndex === 0 && dataRows.every(({ cells }) => /^\d*\.?$/.test(cells[0] ?? ''));
}

/** Only an export of this app has one of these headers. Their unknown columns describe a past stay, not the unit. */
const EXPORT_HEADER_KEYS = ['highesttotal', 'hoechstegesamtstaerke'];

/**
 * Of several columns for one field, the most specific fills it. The others, and unknown columns, become notes, except
 * for row numbers.
 */
export function detectColumnMapping(
  headerCells: readonly string[],
  dataRows: readonly SheetRow[],
): ColumnMapping {
  const matches = reinterpretSingleRank(
    headerCells.map((_, index) => matchColumn(headerCells, index, dataRows)),
  );
  const isAppExport = headerCells.some((cell) => EXPORT_HEADER_KEYS.includes(toCompactKey(cell)));
  const bestColumnByField = new Map<ColumnField, { index: number; rank: number }>();
  matches.forEach((match, index) => {
    const bestColumn = match && bestColumnByField.get(match.field);
    if (match && (!bestColumn || match.rank < bestColumn.rank))
      bestColumnByField.set(match.field, { index, rank: match.rank });
  });
  return matches.map((match, index) => {
    if (!match) return isAppExport || isRowNumberColumn(headerCells, index, dataRows) ? null : 'notes';
    const bestIndex = bestColumnByField.get(match.field)?.index ?? index;
    const isFallbackType = match.field === 'vehicle' && index > bestIndex;
    return index === bestIndex || isFallbackType ? match.field : 'notes';
  });
}
