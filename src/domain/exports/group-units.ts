import type { Unit } from '../entities/unit';
import { foldText } from '../input/text';
import { toHomeStationKey } from './filter-unit-records';

export interface UnitGroup<Item> {
  /** As the group's last unit recorded it; empty for the units without a value. */
  name: string;
  items: Item[];
}

/** The groups are sorted by name. */
export function groupItems<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  getName: (item: Item) => string,
): UnitGroup<Item>[] {
  const groups = new Map<string, UnitGroup<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? { name: '', items: [] };
    group.name = getName(item);
    group.items.push(item);
    groups.set(key, group);
  }
  return [...groups.values()].sort((first, second) =>
    foldText(first.name) < foldText(second.name) ? -1 : 1,
  );
}

export function groupByOrganization<Item extends { unit: Pick<Unit, 'org_id' | 'org_name'> }>(
  items: readonly Item[],
): UnitGroup<Item>[] {
  return groupItems(
    items,
    ({ unit }) => unit.org_id,
    ({ unit }) => unit.org_name,
  );
}

export function groupByHomeStation<Item extends { unit: Pick<Unit, 'home_station'> }>(
  items: readonly Item[],
): UnitGroup<Item>[] {
  return groupItems(
    items,
    ({ unit }) => toHomeStationKey(unit.home_station),
    ({ unit }) => unit.home_station ?? '',
  );
}
