import { sql } from 'kysely';
import type { ArrivalCandidate } from '../../domain/announced-units/arrival-form';
import { MAX_ARRIVAL_UNIT_COUNT, suggestArrivalValues } from '../../domain/announced-units/formation-arrival';
import { splitKeyTokens } from '../../domain/input/text';
import type { Language } from '../../domain/language';
import { createTimeSlicer } from '../../domain/progress';
import { toAnnouncedUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { listOrganizations } from '../organizations/organization-queries';

export interface ExpectedFormation {
  /** Equal for all spellings. Empty for the units without a formation. */
  key: string;
  /** The first one is displayed. */
  spellings: string[];
  unitCount: number;
}

const FORMATION_NAME = sql<string>`coalesce(formation, '')`;

/** In the order of their announcement. */
export async function listExpectedFormations(
  reader: DatabaseReader,
  deploymentId: string,
): Promise<ExpectedFormation[]> {
  const rows = await reader
    .selectFrom('announced_units')
    .select(({ fn }) => [FORMATION_NAME.as('name'), fn.countAll<number>().as('unitCount')])
    .where('deployment_id', '=', deploymentId)
    .where('state', '=', 'expected')
    .groupBy('formation')
    .orderBy(sql`min(rowid)`)
    .execute();
  const formationByKey = new Map<string, ExpectedFormation>();
  for (const { name, unitCount } of rows) {
    const key = splitKeyTokens(name).join('-');
    const formation = formationByKey.get(key) ?? { key, spellings: [], unitCount: 0 };
    formation.spellings.push(name);
    formation.unitCount += unitCount;
    formationByKey.set(key, formation);
  }
  return [...formationByKey.values()];
}

/** The first `MAX_ARRIVAL_UNIT_COUNT` expected units of the formation with `formationKey`. */
export async function listArrivalCandidates(
  reader: DatabaseReader,
  deploymentId: string,
  formationKey: string,
  language: Language,
): Promise<ArrivalCandidate[]> {
  const formation = (await listExpectedFormations(reader, deploymentId)).find(
    ({ key }) => key === formationKey,
  );
  if (!formation) return [];
  const rows = await reader
    .selectFrom('announced_units')
    .selectAll()
    .where('deployment_id', '=', deploymentId)
    .where('state', '=', 'expected')
    .where(FORMATION_NAME, 'in', formation.spellings)
    .orderBy(sql`rowid`)
    .limit(MAX_ARRIVAL_UNIT_COUNT)
    .execute();
  const organizations = await listOrganizations(reader, language);
  const slicer = createTimeSlicer();
  const candidates: ArrivalCandidate[] = [];
  for (const unit of rows.map(toAnnouncedUnit)) {
    candidates.push({ unit, suggestedValues: suggestArrivalValues(unit, organizations) });
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return candidates;
}
