import { sql } from 'kysely';
import type { Task } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import { groupByDestination, toDestinationKey } from '../../domain/tasks/group-by-destination';
import { sumForceCounts, type ForceCount } from '../../domain/units/force-summary';
import { toTask, toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { FORCE_SUM_COLUMNS, toForceCount } from '../units/get-force-summary';

export interface DestinationForce extends ForceCount {
  /** From `toDestinationKey`. Like `name`, it is empty for the units without a task or a destination. */
  key: string;
  /** As the oldest task spells it. */
  name: string;
  spellings: string[];
}

export interface DeployedUnit {
  unit: Unit;
  task: Task | null;
}

const DESTINATION = sql<string>`coalesce(tasks.destination, '')`;

/** The deployed units' totals, sorted by name. Those without a destination come last. */
export async function listDestinationForces(
  reader: DatabaseReader,
  deploymentId: string,
): Promise<DestinationForce[]> {
  const rows = await reader
    .selectFrom('units')
    .leftJoin('tasks', 'tasks.id', 'units.task_id')
    .select([DESTINATION.as('spelling'), ...FORCE_SUM_COLUMNS])
    .where('units.deployment_id', '=', deploymentId)
    .where('status', '=', 'deployed')
    .groupBy('spelling')
    .orderBy(sql`min(task_number)`)
    .execute();
  const forces = groupByDestination(rows, ({ spelling }) => spelling).map(({ name, items }) => ({
    key: toDestinationKey(name),
    name,
    spellings: items.map(({ spelling }) => spelling),
    ...sumForceCounts(items.map(toForceCount)),
  }));
  return [...forces.filter(({ key }) => key), ...forces.filter(({ key }) => !key)];
}

/** The units at the destination `key`, by task and then by number. Those without a task come first. */
export async function listUnitsAtDestination(
  reader: DatabaseReader,
  deploymentId: string,
  key: string,
): Promise<DeployedUnit[]> {
  const force = (await listDestinationForces(reader, deploymentId)).find(
    (candidate) => candidate.key === key,
  );
  if (!force) return [];
  const query = reader
    .selectFrom('units')
    .leftJoin('tasks', 'tasks.id', 'units.task_id')
    .where('units.deployment_id', '=', deploymentId)
    .where('status', '=', 'deployed')
    .where(DESTINATION, 'in', force.spellings);
  const unitRows = await query.selectAll('units').orderBy('task_number').orderBy('unit_number').execute();
  const taskRows = await reader
    .selectFrom('tasks')
    .selectAll()
    .where('id', 'in', query.select('tasks.id'))
    .execute();
  const tasksById = new Map<string | null, Task>(taskRows.map((row) => [row.id, toTask(row)]));
  return unitRows.map((row) => ({ unit: toUnit(row), task: tasksById.get(row.task_id) ?? null }));
}

const MAX_CONTACTS_PER_DESTINATION = 3;

export interface DestinationContacts {
  name: string;
  /** The units with a phone number that have the most leaders, and then the most sub-leaders. */
  units: Unit[];
}

/** The contact units of each of `forces`. A destination without a phone number is omitted. */
export async function listDestinationContacts(
  reader: DatabaseReader,
  deploymentId: string,
  forces: readonly DestinationForce[],
): Promise<DestinationContacts[]> {
  const contacts: DestinationContacts[] = [];
  for (const { name, spellings } of forces) {
    const rows = await reader
      .selectFrom('units')
      .innerJoin('tasks', 'tasks.id', 'units.task_id')
      .selectAll('units')
      .where('units.deployment_id', '=', deploymentId)
      .where('status', '=', 'deployed')
      .where('contact_phone', 'is not', null)
      .where('destination', 'in', spellings)
      .orderBy(sql`leaders DESC, subleaders DESC, unit_number`)
      .limit(MAX_CONTACTS_PER_DESTINATION)
      .execute();
    if (rows.length > 0) contacts.push({ name, units: rows.map(toUnit) });
  }
  return contacts;
}
