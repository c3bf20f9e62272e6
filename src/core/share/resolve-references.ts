import * as z from 'zod';
import { parseInput } from '../../domain/input/parse-input';
import { findCommandReceipt } from '../commands/command-receipts';
import type { DatabaseReader } from '../database/schema';
import { parseEvent } from '../hash-chain/json-columns';

const referencesSchema = z.object({
  unit_id: z.string().optional(),
  unit_ids: z.array(z.string()).optional(),
  distinct_unit_ids: z.array(z.string()).optional(),
  previous_unit_id: z.string().nullish(),
  task_id: z.string().nullish(),
  reverted_command_id: z.string().optional(),
});

/** By another device's id of a record that a merge has combined, its id in this log. */
async function findLinkedIds(
  reader: DatabaseReader,
  deploymentId: string,
  ids: readonly string[],
): Promise<Map<string, string>> {
  if (ids.length === 0) return new Map();
  const rows = await reader
    .selectFrom('log_relations as relation')
    .crossJoin('log_entries as entry')
    .select('entry.event')
    .where('relation.relation_type', '=', 'linked_id')
    .where('relation.target', 'in', ids)
    .where('relation.deployment_id', '=', deploymentId)
    .whereRef('entry.deployment_id', '=', 'relation.deployment_id')
    .whereRef('entry.seq', '=', 'relation.seq')
    .execute();
  return new Map(rows.flatMap(({ event }) => Object.entries(parseEvent(event)?.linked_ids ?? {})));
}

/** By alias, the id of the unit that has it. */
async function findAliasedUnitIds(
  reader: DatabaseReader,
  deploymentId: string,
  aliases: readonly string[],
): Promise<Map<string | null, string | null>> {
  if (aliases.length === 0) return new Map();
  const rows = await reader
    .selectFrom('announced_units')
    .select(['id as alias', 'unit_id'])
    .where('id', 'in', aliases)
    .unionAll(
      reader
        .selectFrom('units')
        .select((eb) => [eb.ref('idempotency_key').$notNull().as('alias'), 'id as unit_id'])
        .where('deployment_id', '=', deploymentId)
        .where('idempotency_key', 'in', aliases),
    )
    .execute();
  return new Map(rows.map(({ alias, unit_id }) => [alias, unit_id]));
}

/**
 * A station queues a command before it knows the results of the earlier ones. It may therefore name a unit by an
 * alias (its check-in's `idempotency_key`, or its announced unit's id), and `seqs` by `reverted_command_id`.
 * A command that was queued for another phone names a combined unit or task by that phone's id.
 */
export async function resolveReferences(
  reader: DatabaseReader,
  deploymentId: string,
  input: Record<string, unknown>,
): Promise<Record<string, unknown>> {
  const { unit_id, unit_ids, distinct_unit_ids, previous_unit_id, task_id, reverted_command_id } = parseInput(
    referencesSchema,
    input,
  );
  const aliases = [unit_id, unit_ids, distinct_unit_ids, previous_unit_id].flatMap((ids) => ids ?? []);
  const unitIdsByAlias = await findAliasedUnitIds(reader, deploymentId, aliases);
  const linkedIds = await findLinkedIds(reader, deploymentId, aliases.concat(task_id ?? []));
  const resolveUnitId = (alias: string): string => unitIdsByAlias.get(alias) ?? linkedIds.get(alias) ?? alias;
  return {
    ...input,
    ...(unit_id && { unit_id: resolveUnitId(unit_id) }),
    ...(unit_ids && { unit_ids: unit_ids.map(resolveUnitId) }),
    ...(distinct_unit_ids && { distinct_unit_ids: distinct_unit_ids.map(resolveUnitId) }),
    ...(previous_unit_id && { previous_unit_id: resolveUnitId(previous_unit_id) }),
    ...(task_id && { task_id: linkedIds.get(task_id) ?? task_id }),
    ...(reverted_command_id && { seqs: (await findCommandReceipt(reader, reverted_command_id))?.seqs ?? [] }),
  };
}
