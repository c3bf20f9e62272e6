import type { Deployment } from '../../domain/entities/deployment';
import type { Task } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import { isClosedByLegacyArchive } from '../../domain/history/legacy-changes';
import type { LogEvent } from '../../domain/log/log-entry';
import { toTask, toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { getDeployment, listDeployments } from '../deployments/deployment-queries';
import { parseEvent } from '../hash-chain/json-columns';
import { selectStoredEntries } from '../hash-chain/stored-entries';
import { selectTasks } from '../tasks/task-queries';

export async function listSuccessors(reader: DatabaseReader, deploymentId: string): Promise<Deployment[]> {
  return (await listDeployments(reader)).filter(({ predecessor_id }) => predecessor_id === deploymentId);
}

async function readArchiveEvent(reader: DatabaseReader, deploymentId: string): Promise<LogEvent | null> {
  const entry = await selectStoredEntries(reader, deploymentId, ['event'])
    .orderBy('entry.seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return parseEvent(entry?.event ?? null);
}

/** The tasks that archiving closed in the archived `deploymentId`, by number. */
export async function listInterruptedTasks(reader: DatabaseReader, deploymentId: string): Promise<Task[]> {
  const event = await readArchiveEvent(reader, deploymentId);
  const entityIds = new Set(event?.changes.map(({ entity_id }) => entity_id));
  const { ended_at } = await getDeployment(reader, deploymentId);
  const rows = await selectTasks(reader, deploymentId, 'all')
    .selectAll()
    .where((eb) => eb('id', 'in', [...entityIds]).or('done_at', '=', ended_at))
    .execute();
  return rows
    .map(toTask)
    .filter((task) => entityIds.has(task.id) || (event && isClosedByLegacyArchive(event, task, ended_at)));
}

/**
 * The units that archiving checked out of the archived `deploymentId`. Those that a successor already continues are
 * left out, because a second one would count their hours twice.
 */
export async function listContinuableUnits(reader: DatabaseReader, deploymentId: string): Promise<Unit[]> {
  const archivedUnitIds =
    (await readArchiveEvent(reader, deploymentId))?.changes.map(({ entity_id }) => entity_id) ?? [];
  const continuedUnitIds = reader
    .selectFrom('deployments as successor')
    .innerJoin('units as continued', 'continued.deployment_id', 'successor.id')
    .select('continued.previous_unit_id')
    .where('successor.predecessor_id', '=', deploymentId)
    .where('continued.previous_unit_id', 'is not', null)
    .where('continued.voided_at', 'is', null);
  const rows = await reader
    .selectFrom('units')
    .selectAll()
    .where('id', 'in', archivedUnitIds)
    .where('id', 'not in', continuedUnitIds)
    .orderBy('unit_number')
    .execute();
  return rows.map(toUnit);
}
