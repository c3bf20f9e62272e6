// A page's copy of the phone's records, which is loaded in pages and then follows the log.

export interface RosterCursor {
  /** The last log entry whose changes the client has. */
  seq: number;
  hash: string;
  /** While the first copy is incomplete, the greatest id that it has. */
  snapshot_id: string | null;
}

export interface Roster<Item> {
  cursor: RosterCursor;
  records: Item[];
}

export interface RosterPage<Item> extends Roster<Item> {
  removed_ids: string[];
  /** The client's cached records are invalid, as after a restore of an older backup. */
  is_reset: boolean;
  has_more: boolean;
}

export function applyRosterPage<Item extends { id: string }>(
  roster: Roster<Item> | null,
  page: RosterPage<Item>,
): Roster<Item> {
  const replacedIds = new Set([...page.removed_ids, ...page.records.map(({ id }) => id)]);
  const records = roster && !page.is_reset ? roster.records : [];
  return {
    cursor: page.cursor,
    records:
      replacedIds.size > 0 ? [...records.filter(({ id }) => !replacedIds.has(id)), ...page.records] : records,
  };
}
