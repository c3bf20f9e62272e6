import type { LogEvent } from '../../domain/log/log-entry';
import { createTimeSlicer, type ProgressOptions } from '../../domain/progress';
import { buildUnitHistory, type UnitChange, type UnitHistory } from '../../domain/units/unit-history';
import type { DatabaseReader } from '../database/schema';
import { getChainHead, parseEvent } from '../hash-chain/stored-entries';
import { listEntityEvents } from './entity-events';

const PAGE_SIZE = 500;

type ChangesByUnitId = Map<string, UnitChange[]>;

function collectUnitChanges(changesByUnitId: ChangesByUnitId, event: LogEvent): ChangesByUnitId {
  for (const { entity_type, entity_id, field_values } of event.changes) {
    if (entity_type !== 'unit') continue;
    const changes = changesByUnitId.get(entity_id) ?? [];
    changes.push({ eventType: event.type, fieldValues: field_values });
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

/** The history of every unit of the deployment, by unit id, from one paged pass over the log. */
export async function readAllUnitHistories(
  reader: DatabaseReader,
  deploymentId: string,
  { onProgress, signal }: ProgressOptions = {},
): Promise<Map<string, UnitHistory>> {
  const head = await getChainHead(reader, deploymentId);
  const slicer = createTimeSlicer(signal);
  const changesByUnitId: ChangesByUnitId = new Map();
  for (let lastSeq = 0; lastSeq < head.seq;) {
    const rows = await reader
      .selectFrom('log_entries')
      .select(['seq', 'event'])
      .where('deployment_id', '=', deploymentId)
      .where('seq', '>', lastSeq)
      .where('seq', '<=', head.seq)
      .orderBy('seq')
      .limit(PAGE_SIZE)
      .execute();
    for (const row of rows) {
      const event = parseEvent(row.event);
      if (event) collectUnitChanges(changesByUnitId, event);
    }
    lastSeq = rows.at(-1)?.seq ?? head.seq;
    onProgress?.(lastSeq / head.seq);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  const histories = new Map<string, UnitHistory>();
  for (const [unitId, changes] of changesByUnitId) {
    histories.set(unitId, buildUnitHistory(changes));
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return histories;
}
