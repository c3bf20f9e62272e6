import type { Unit } from '../entities/unit';
import { splitKeyTokens } from '../input/text';
import type { StayFilter } from './export-options';

/** "OV Köln-Porz" and "ov koeln porz" are one home station. */
export function toHomeStationKey(homeStation: string | null | undefined): string {
  return splitKeyTokens(homeStation ?? '').join(' ');
}

/** `unitId` and the stays that repeated check-ins link to it. */
function listLinkedUnitIds(records: readonly { unit: Unit }[], unitId: string): string[] {
  const links = records.flatMap(({ unit }) =>
    unit.previous_unit_id ? [[unit.id, unit.previous_unit_id]] : [],
  );
  const unitIds = new Set([unitId]);
  for (const id of unitIds)
    for (const linkedId of links.filter((link) => link.includes(id)).flat()) unitIds.add(linkedId);
  return [...unitIds];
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
