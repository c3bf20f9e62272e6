import type { Unit } from '../entities/unit';
import { splitKeyTokens } from '../input/text';
import type { StayFilter } from './export-options';

/** "OV Köln-Porz" and "ov koeln porz" are one home station. */
export function toHomeStationKey(homeStation: string | null | undefined): string {
  return splitKeyTokens(homeStation ?? '').join(' ');
}

/** `unitId` and the stays that repeated check-ins link to it. */
function listLinkedUnitIds(records: readonly { unit: Unit }[], unitId: string): string[] {
  const firstIdByUnitId = new Map<string, string>();
  for (const { unit } of records) {
    firstIdByUnitId.set(unit.id, firstIdByUnitId.get(unit.previous_unit_id ?? '') ?? unit.id);
  }
  return [...firstIdByUnitId.keys()].filter((id) => firstIdByUnitId.get(id) === firstIdByUnitId.get(unitId));
}

export function filterUnitRecords<Item extends { unit: Unit }>(
  records: readonly Item[],
  { org_id, home_station, unit_id }: Partial<StayFilter>,
): Item[] {
  const unitIds = unit_id && listLinkedUnitIds(records, unit_id);
  return records.filter(
    ({ unit }) =>
      (!org_id || unit.org_id === org_id) &&
      (!home_station || toHomeStationKey(unit.home_station) === toHomeStationKey(home_station)) &&
      (!unitIds || unitIds.includes(unit.id)),
  );
}
