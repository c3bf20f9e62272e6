import { matchHeader, type ColumnField, type HeaderMatch } from './column-fields';

export const HEADER_SEARCH_ROW_COUNT = 100;

export type Rows = readonly (readonly string[])[];

/** The field that each column fills; null for an ignored column. */
export type ColumnMapping = readonly (ColumnField | null)[];

export const IDENTIFYING_FIELDS: readonly ColumnField[] = ['callsign', 'org', 'vehicle', 'plate'];

/** The number of different fields that `cells` name, or 0 if none of them identifies a unit. */
export function scoreHeaderRow(cells: readonly string[]): number {
  const fields = new Set(cells.flatMap((cell) => matchHeader(cell)?.field ?? []));
  return IDENTIFYING_FIELDS.some((field) => fields.has(field)) ? fields.size : 0;
}

/** The index of the first row with the best score, or -1 without a header. */
export function findHeaderRowIndex(rows: Rows): number {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(scoreHeaderRow);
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

/** "Vehicles" names a count if every cell below it is a small number or blank. */
function matchColumn(headerCell: string, columnIndex: number, dataRows: Rows): HeaderMatch | undefined {
  const isVehicleCount =
    /^(fahrzeuge|vehicles|fzg|kfz)\W*$/i.test(headerCell) &&
    dataRows.every((cells) => /^\d{0,2}$/.test(cells[columnIndex] ?? ''));
  return isVehicleCount ? { field: 'quantity', rank: 0 } : matchHeader(headerCell);
}

/** Of several columns for one field, the most specific fills it and the others become notes. */
export function detectColumnMapping(headerCells: readonly string[], dataRows: Rows): ColumnMapping {
  const matches = reinterpretSingleRank(headerCells.map((cell, index) => matchColumn(cell, index, dataRows)));
  const bestColumnByField = new Map<ColumnField, { index: number; rank: number }>();
  matches.forEach((match, index) => {
    const bestColumn = match && bestColumnByField.get(match.field);
    if (match && (!bestColumn || match.rank < bestColumn.rank))
      bestColumnByField.set(match.field, { index, rank: match.rank });
  });
  return matches.map((match, index) => {
    if (!match) return null;
    const bestIndex = bestColumnByField.get(match.field)?.index ?? index;
    const isFallbackType = match.field === 'vehicle' && index > bestIndex;
    return index === bestIndex || isFallbackType ? match.field : 'notes';
  });
}
