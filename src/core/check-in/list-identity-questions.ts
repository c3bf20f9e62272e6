import type { UnitMatch } from '../../domain/identity/match-unit';
import type { UnitRecord } from '../../domain/identity/unit-identity';
import type { Language } from '../../domain/language';
import { findOrganization } from '../../domain/organizations/match-organization';
import { mergeHomeStations } from '../../domain/organizations/merge-home-stations';
import type { DatabaseReader } from '../database/schema';
import { findUnitMatches, type DescriptionField, type UnitMatches } from '../identity/find-unit-matches';
import { listDeploymentOrganizations } from '../organizations/organization-queries';

/** A callsign without a name, such as "1/44", is similar to that of every town, so only the best matches are listed. */
const MAX_QUESTIONS_PER_LIST = 3;

interface QuestionOptions {
  deploymentId: string;
  language: Language;
  isScanned: boolean;
  /** The units about which the user has already answered "Another unit". */
  distinctUnitIds?: readonly string[];
}

export interface IdentityQuestions extends UnitMatches {
  /** The entered record as a check-in would store it: "FF Sinzig" is the fire service from Sinzig. */
  candidate: UnitRecord;
}

/** A sheet describes its unit fully, and a person on foot has only a name. Typed convoy vehicles have equal descriptions. */
function listDescriptionFields({ callsign, vehicles }: UnitRecord, isScanned: boolean): DescriptionField[] {
  if (isScanned) return ['contact_name', 'home_station'];
  return callsign || vehicles.length > 0 ? [] : ['contact_name'];
}

/** The known units that the user may have to compare with `record` before it is checked in. */
export async function listIdentityQuestions(
  reader: DatabaseReader,
  record: UnitRecord,
  { deploymentId, language, isScanned, distinctUnitIds = [] }: QuestionOptions,
): Promise<IdentityQuestions> {
  const match = findOrganization(
    record.org_name ?? '',
    await listDeploymentOrganizations(reader, deploymentId, language),
  );
  const candidate = {
    ...record,
    ...(match && {
      org_id: match.organization.id,
      org_name: match.organization.name,
      home_station: mergeHomeStations(match.homeStation, record.home_station || null),
    }),
  };
  const matches = await findUnitMatches(
    reader,
    deploymentId,
    candidate,
    listDescriptionFields(record, isScanned),
  );
  const selectOpenMatches = <Known extends UnitRecord & { id: string }>(
    list: UnitMatch<Known>[],
  ): UnitMatch<Known>[] =>
    list.slice(0, MAX_QUESTIONS_PER_LIST).filter(({ unit }) => !distinctUnitIds.includes(unit.id));
  return {
    candidate,
    present: selectOpenMatches(matches.present),
    departed: selectOpenMatches(matches.departed),
    announced: selectOpenMatches(matches.announced),
  };
}
