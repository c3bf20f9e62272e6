import { groupItems, type UnitGroup } from '../exports/group-units';
import { splitKeyTokens } from '../input/text';

type Destination = string | null | undefined;

/** "Nord-Deich" equals "norddeich" and "Hauptstr. 5" equals "Hauptstraße 5", but "km 1,2" differs from "km 12". */
export function toDestinationKey(destination: Destination): string {
  const key = splitKeyTokens(destination ?? '')
    .map((token) => token.replace(/str$/, 'strasse'))
    .join(' ')
    .replace(/(\d )(?=\d)| /g, '$1');
  return key || (destination ?? '');
}

/** Groups regardless of spelling, sorted by name. A group has its first item's spelling, and `''` without a destination. */
export function groupByDestination<Item>(
  items: readonly Item[],
  getDestination: (item: Item) => Destination,
): UnitGroup<Item>[] {
  const getKey = (item: Item): string => toDestinationKey(getDestination(item));
  // `groupItems` names a group after its last item.
  const groups = groupItems([...items].reverse(), getKey, (item) => getDestination(item) ?? '');
  return groups.map((group) => ({ ...group, items: group.items.reverse() }));
}
