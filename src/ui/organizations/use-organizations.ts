import { listOrganizations } from '../../core/organizations/organization-queries';
import { listSeededOrganizations, type Organization } from '../../domain/organizations/organization';
import { useCoreQuery, useLanguage, type QueryResult } from '../application';

export function useOrganizationsQuery(): QueryResult<Organization[]> {
  const language = useLanguage();
  return useCoreQuery(['organizations', language], ['organizations'], (reader) =>
    listOrganizations(reader, language),
  );
}

/** Returns the seeded organizations while the stored ones load, so that a form needs no loading state. */
export function useOrganizations(): Organization[] {
  const language = useLanguage();
  return useOrganizationsQuery().data ?? listSeededOrganizations(language);
}
