import { forecastSchema } from '../../domain/weather/forecast';
import { ENTITY_TABLES } from '../database/entity-rows';
import { ignoreCorruption } from '../database/ignore-corruption';
import type { DatabaseReader } from '../database/schema';
import { findDeployment } from '../deployments/deployment-queries';
import { readRowPages } from '../hash-chain/compare-rows';
import { getForecastValue } from '../weather/weather-values';
import type { BackupRecord, DeploymentSection } from './backup-records';

export async function readSectionValues(
  reader: DatabaseReader,
  deploymentId: string,
): Promise<Pick<DeploymentSection, 'name' | 'forecast'>> {
  const deployment = await findDeployment(reader, deploymentId).catch(ignoreCorruption);
  // An unreadable or altered forecast must block neither the backup nor its restore.
  const forecast = await getForecastValue(deploymentId)
    .read(reader)
    .catch(() => undefined);
  return { name: deployment?.name ?? null, forecast: forecastSchema.nullable().safeParse(forecast).data };
}

/** For a broken log, whose rows can hold units and changes that its replay lacks. */
export async function* readRowRecords(
  reader: DatabaseReader,
  deploymentId: string,
): AsyncGenerator<BackupRecord[]> {
  for (const table of ENTITY_TABLES) {
    try {
      for await (const page of readRowPages(reader, table, deploymentId))
        yield page.map((columns) => ({ type: 'row', value: { table, columns } }));
    } catch (error) {
      ignoreCorruption(error);
    }
  }
}
