import { listFormations, listUnitCategories, listUnitOrganizations } from '../../core/units/filter-options';
import { getCategoryName } from '../../domain/vehicles/vehicle-presets';
import { useCoreQuery, useDeployment, useLanguage, type QueryResult } from '../application';

type FilterOptions = Record<
  'org' | 'category' | 'formation',
  { value: string; label: string; accessibilityLabel?: string }[]
>;

const MAX_CHIP_LABEL_LENGTH = 16;

export function useFilterOptions(): QueryResult<FilterOptions> {
  const { id } = useDeployment().deployment;
  const language = useLanguage();
  return useCoreQuery(['unit-filter-options', id, language], ['units'], async (reader) => {
    const organizations = await listUnitOrganizations(reader, id);
    const categories = await listUnitCategories(reader, id);
    const formations = await listFormations(reader, id);
    return {
      org: organizations.map(({ id: value, name, abbreviation }) => ({
        value,
        label: name.length > MAX_CHIP_LABEL_LENGTH ? abbreviation : name,
        accessibilityLabel: name,
      })),
      category: categories.map((value) => ({ value, label: getCategoryName(value, language) })),
      formation: formations.map(({ name }) => ({ value: name, label: name })),
    };
  });
}
