import { MAX_DESK_LIST_LENGTH, type DeskList, type ListQuery } from '../../domain/desk/desk-queries';
import type { Delivery } from '../station/queue/queue-entry';
import type { StationClient } from '../station/station-state';

const PAGE_SIZE = 20;

export interface LiveList<Item> {
  /** `deliveries` are the station's commands that the items reflect. */
  getList(): DeskList<Item> & { deliveries: readonly Delivery[] };
  /** Takes effect in the next `synchronize`. */
  requestMoreItems(): void;
}

/** Keeps the first items of `query` current. */
export function createLiveList<Item>(client: StationClient, query: ListQuery<Item>): LiveList<Item> {
  let list = { items: [] as Item[], total_count: 0, etag: '', deliveries: [] as readonly Delivery[] };

  function addLoader(limit: number): () => void {
    return client.addDataLoader(async () => {
      const { deliveries } = client.getState();
      const result = await client.sendQuery(query, { limit, etag: list.etag });
      if (result.isOk) list = { ...list, ...result.value, deliveries };
      return result.isOk;
    });
  }

  let removeLoader = addLoader(PAGE_SIZE);
  return {
    getList: () => list,
    requestMoreItems() {
      removeLoader();
      removeLoader = addLoader(Math.min(Math.max(2 * list.items.length, PAGE_SIZE), MAX_DESK_LIST_LENGTH));
    },
  };
}
