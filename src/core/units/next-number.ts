import type { CommandScope } from '../commands/command-transaction';

/** The next `unit_number` or `task_number`. A successor continues after the numbers of its predecessor. */
export async function getNextNumber(
  { transaction, deploymentId }: Pick<CommandScope, 'transaction' | 'deploymentId'>,
  entityType: 'unit' | 'task',
): Promise<number> {
  const row = await transaction
    .selectFrom(`${entityType}s`)
    .select(({ fn }) => [
      fn.max<number | null>(`${entityType}_number`).as('lastNumber'),
      transaction
        .selectFrom('deployments')
        .select(`${entityType}_number_offset`)
        .where('id', '=', deploymentId)
        .as('offset'),
    ])
    .where('deployment_id', '=', deploymentId)
    .executeTakeFirst();
  return Math.max(row?.lastNumber ?? 0, row?.offset ?? 0) + 1;
}
