import type { ForceValues } from '../../domain/entities/unit';
import type { LogEvent } from '../../domain/log/log-entry';
import {
  buildUnitHistory,
  type SplitRecord,
  type UnitChange,
  type UnitHistory,
} from '../../domain/units/unit-history';
import type { DatabaseReader } from '../database/schema';
import { listEntityEvents } from './entity-events';

type ChangesByUnitId = Map<string, UnitChange[]>;

function toSplitRecord({ type, changes: [parent, child] }: LogEvent): SplitRecord | undefined {
  if (type !== 'unit_split' || !parent || !child) return undefined;
  return {
    parentId: parent.entity_id,
    childId: child.entity_id,
    remainder: parent.field_values as ForceValues,
  };
}

export function collectUnitChanges(changesByUnitId: ChangesByUnitId, event: LogEvent): ChangesByUnitId {
  const split = toSplitRecord(event);
  for (const { entity_type, entity_id, field_values, corrected_periods, inserted_status } of event.changes) {
    if (entity_type !== 'unit') continue;
    const changes = changesByUnitId.get(entity_id) ?? [];
    changes.push({
      eventType: event.type,
      fieldValues: field_values,
      correctedPeriods: corrected_periods,
      insertedStatus: inserted_status,
      split,
    });
    changesByUnitId.set(entity_id, changes);
  }
  return changesByUnitId;
}

async function readUnitChanges(
  reader: DatabaseReader,
  deploymentId: string,
  unitIds: readonly string[],
): Promise<ChangesByUnitId> {
  const events = await listEntityEvents(reader, deploymentId, unitIds);
  return events.reduce(collectUnitChanges, new Map());
}

export async function listUnitChanges(
  reader: DatabaseReader,
  deploymentId: string,
  unitId: string,
): Promise<UnitChange[]> {
  return (await readUnitChanges(reader, deploymentId, [unitId])).get(unitId) ?? [];
}

export async function getUnitHistory(
  reader: DatabaseReader,
  deploymentId: string,
  unitId: string,
): Promise<UnitHistory> {
  return buildUnitHistory(await listUnitChanges(reader, deploymentId, unitId));
}

/** The histories of one page of units, by unit id. */
export async function getUnitHistories(
  reader: DatabaseReader,
  deploymentId: string,
  unitIds: readonly string[],
): Promise<Map<string, UnitHistory>> {
  const changesByUnitId = await readUnitChanges(reader, deploymentId, unitIds);
  return new Map(unitIds.map((unitId) => [unitId, buildUnitHistory(changesByUnitId.get(unitId) ?? [])]));
}
