import { listActivityRecords, recordActivity } from '../activity/activity-records';
import type { CoreContext } from '../context';

/** Adds one activity record for the unreadable checkpoint items that no earlier record names. */
export async function recordUnreadableCheckpoints(context: CoreContext): Promise<void> {
  const itemKeys = await context.checkpoints.listUnreadableItemKeys();
  if (itemKeys.length === 0) return;
  const records = await listActivityRecords(context.database, ['checkpoint_unreadable']);
  const recordedKeys = new Set(records.flatMap(({ detail }) => detail.item_keys));
  const item_keys = itemKeys.filter((key) => !recordedKeys.has(key));
  if (item_keys.length > 0)
    await recordActivity(context, {
      type: 'checkpoint_unreadable',
      deployment_id: null,
      detail: { item_keys },
    });
}
