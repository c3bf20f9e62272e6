import { collectChanges, type LoggedChange } from '../../domain/history/logged-change';
import type { DatabaseReader } from '../database/schema';
import { listEntityEvents } from '../units/entity-events';

/** The logged changes of each of `entityIds`, in `seq` order. Personal fields hold the placeholder unless `isUnmasked`. */
export async function readEntityChanges(
  reader: DatabaseReader,
  deploymentId: string,
  entityIds: readonly string[],
  options?: { isUnmasked: boolean },
): Promise<Map<string, LoggedChange[]>> {
  const changesByEntityId = new Map<string, LoggedChange[]>(entityIds.map((id) => [id, []]));
  if (entityIds.length === 0) return changesByEntityId;
  for (const event of await listEntityEvents(reader, deploymentId, entityIds, options))
    collectChanges(changesByEntityId, event.seq, event, ({ entity_id }) => changesByEntityId.has(entity_id));
  return changesByEntityId;
}

/** The last entry that logged one of `fields` for the entity, or 0. */
export async function findLastChangeSeq(
  reader: DatabaseReader,
  deploymentId: string,
  entityId: string,
  fields: readonly string[],
): Promise<number> {
  const changes = (await readEntityChanges(reader, deploymentId, [entityId])).get(entityId);
  return changes?.findLast(({ field_values }) => fields.some((field) => field in field_values))?.seq ?? 0;
}
