import type { Deployment } from '../../domain/entities/deployment';
import type { Unit } from '../../domain/entities/unit';
import { toUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { listDeployments } from '../deployments/deployment-queries';
import { getChainHead } from '../hash-chain/stored-entries';

export async function listSuccessors(reader: DatabaseReader, deploymentId: string): Promise<Deployment[]> {
  return (await listDeployments(reader)).filter(({ predecessor_id }) => predecessor_id === deploymentId);
}

/**
 * The units that archiving checked out of the archived `deploymentId`. Those that a successor already continues are
 * left out, because a second one would count their hours twice.
 */
export async function listContinuableUnits(reader: DatabaseReader, deploymentId: string): Promise<Unit[]> {
  const head = await getChainHead(reader, deploymentId);
  const archivedUnitIds = reader
    .selectFrom('log_entry_entities')
    .select('entity_id')
    .where('deployment_id', '=', deploymentId)
    .where('seq', '=', head.seq);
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
