import { countUnitsByGroup } from '../../core/units/count-units';
import { listFormations, listUnitCategories, listUnitOrganizations } from '../../core/units/filter-options';
import { sortByCategory } from '../../domain/units/resource-counts';
import type { UnitFilter } from '../../domain/units/unit-filter';
import { CATEGORY_KEY_PREFIX, toFormationKey } from '../../domain/units/unit-index';
import { getCategoryName } from '../../domain/vehicles/vehicle-presets';
import {
  useCoreQuery,
  useDeployment,
  useDeploymentClock,
  useLanguage,
  type QueryResult,
} from '../application';

type FilterOptions = Record<
  'org' | 'category' | 'formation',
  { value: string; label: string; accessibilityLabel?: string; matchCount: number }[]
>;

const MAX_CHIP_LABEL_LENGTH = 16;

/** Each option has the number of units that the list would show with it. */
export function useFilterOptions(filter: UnitFilter): QueryResult<FilterOptions> {
  const { id } = useDeployment().deployment;
  const language = useLanguage();
  const getNow = useDeploymentClock();
  return useCoreQuery(
    ['unit-filter-options', id, language, filter],
    ['units'],
    async (reader) => {
      const orgCounts = await countUnitsByGroup(reader, id, getNow(), filter, 'orgId');
      const categoryCounts = await countUnitsByGroup(reader, id, getNow(), filter, 'category');
      const formationCounts = await countUnitsByGroup(reader, id, getNow(), filter, 'formation');
      const categories = (await listUnitCategories(reader, id)).map((categoryId) => ({ categoryId }));
      return {
        org: (await listUnitOrganizations(reader, id)).map(({ id: value, name, abbreviation }) => ({
          value,
          label: name.length > MAX_CHIP_LABEL_LENGTH ? abbreviation : name,
          accessibilityLabel: name,
          matchCount: orgCounts.get(value) ?? 0,
        })),
        category: sortByCategory(categories).map(({ categoryId: value }) => ({
          value,
          label: getCategoryName(value, language),
          matchCount: categoryCounts.get(CATEGORY_KEY_PREFIX + value) ?? 0,
        })),
        formation: (await listFormations(reader, id)).map(({ name }) => ({
          value: name,
          label: name,
          matchCount: formationCounts.get(toFormationKey(name)) ?? 0,
        })),
      };
    },
    { keepsPreviousData: true },
  );
}
