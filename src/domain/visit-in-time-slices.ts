import { createTimeSlicer } from './progress';

/** Visits `items` in order. Many short steps block the event loop together, although none needs to yield by itself. */
export async function visitInTimeSlices<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => Promise<unknown>,
  signal?: AbortSignal,
): Promise<void> {
  const slicer = createTimeSlicer(signal);
  for (const [index, item] of items.entries()) {
    await visitItem(item, index);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
}
