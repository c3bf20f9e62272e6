import { addTermSource, createTermSources, type TermSources } from '../../domain/anonymisation/term-sources';
import { parseInput } from '../../domain/input/parse-input';
import {
  createNameMatcher,
  personalDataQuerySchema,
  toPersonKey,
  type DeploymentRecords,
  type PersonalDataRecord,
  type PersonalDataSearchResult,
  type PersonRole,
} from '../../domain/personal-data/personal-data';
import { scaleStepProgress, type ProgressOptions } from '../../domain/progress';
import { scanEntryValues } from '../anonymisation/entry-values';
import type { DatabaseReader } from '../database/schema';
import { listDeployments } from '../deployments/deployment-queries';
import { listProfiles } from '../profiles/profile-queries';

const ROLE_BY_FIELD: Readonly<Record<string, PersonRole>> = {
  writer_name: 'writer',
  sender: 'sender',
  recipient: 'recipient',
};

async function searchLog(
  reader: DatabaseReader,
  deploymentId: string,
  containsName: (text: string) => boolean,
  sources: TermSources,
  options: ProgressOptions,
): Promise<PersonalDataRecord[]> {
  const records: PersonalDataRecord[] = [];
  // A later entry can change a contact's phone number without repeating the name.
  const contactNameByEntityId = new Map<string | null, string>();
  await scanEntryValues(reader, deploymentId, options, (values, { seq, occurred_at, subject, text }) => {
    const roles = new Set<PersonRole>();
    const fields: PersonalDataRecord['fields'] = [];
    for (const { field, value, entityId, isPersonalData } of values) {
      addTermSource(sources, field, value);
      if (field === 'contact_name') contactNameByEntityId.set(entityId, value);
      const contactName = isPersonalData ? contactNameByEntityId.get(entityId) : undefined;
      const isContactField = contactName !== undefined && containsName(contactName);
      if (!isContactField && !containsName(value)) continue;
      roles.add(isContactField ? 'contact' : (ROLE_BY_FIELD[field] ?? 'mentioned'));
      if (field !== 'subject' && field !== 'text')
        fields.push(isContactField ? { field, value, contactName } : { field, value });
    }
    if (roles.size > 0) records.push({ seq, occurred_at, roles: [...roles], subject, text, fields });
  });
  return records;
}

/** Searches every log and the writer profiles for a name, ignoring case, word order and the spelling of umlauts. */
export async function searchPersonalData(
  reader: DatabaseReader,
  nameInput: string,
  options: ProgressOptions = {},
): Promise<PersonalDataSearchResult> {
  const { name } = parseInput(personalDataQuerySchema, { name: nameInput });
  const containsName = createNameMatcher(name);
  const termSources = createTermSources();
  const profiles = await listProfiles(reader);
  for (const profile of profiles) termSources.personNames.add(profile.name);

  const allDeployments = await listDeployments(reader);
  const deployments: DeploymentRecords[] = [];
  for (const [index, deployment] of allDeployments.entries()) {
    const stepOptions = scaleStepProgress(options, index, allDeployments.length);
    const records = await searchLog(reader, deployment.id, containsName, termSources, stepOptions);
    if (records.length > 0)
      deployments.push({
        id: deployment.id,
        name: deployment.name,
        started_at: deployment.started_at,
        records,
      });
  }
  const matchingNames = [...termSources.correspondents, ...termSources.personNames].filter(containsName);
  return {
    name,
    matchingNames: [
      ...new Map(matchingNames.map((matchingName) => [toPersonKey(matchingName), matchingName])).values(),
    ],
    profiles: profiles.filter((profile) => containsName(profile.name)),
    deployments,
    termSources,
  };
}
