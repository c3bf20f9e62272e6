import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { UNIT_STATUS_FILTERS, type UnitFilter, type UnitStatusFilter } from '../../domain/units/unit-filter';
import { useDeployment, useRouteState } from '../application';

export const LIST_SORT_ORDERS = ['newest', 'number', 'longest_wait'] as const;

type FilterParameters = Partial<Record<'status' | 'org' | 'category' | 'formation' | 'sort', string>>;

type RouteParameters = FilterParameters & {
  deploymentId?: string;
  /** Missing after a link, because navigating replaces all parameters. */
  keepsSearch?: 'true';
};

export interface UnitFilterControl {
  filter: UnitFilter & { search: string; status: UnitStatusFilter };
  defaultStatus: UnitStatusFilter;
  setSearch: (text: string) => void;
  setParameters: (parameters: FilterParameters) => void;
  resetFilter: () => void;
}

/** The other filters default to `longest_wait`. */
const DEFAULT_SORT_ORDERS: Partial<Record<UnitStatusFilter, UnitFilter['sort']>> = {
  present: 'newest',
  checked_out: 'newest',
  voided: 'newest',
  all: 'newest',
  leaving: 'first_to_leave',
};

const EMPTY_PARAMETERS: FilterParameters = { status: '', org: '', category: '', formation: '', sort: '' };

/** The filter is stored in the route's parameters, so the dashboard can link to one and it survives a lock. */
export function useUnitFilter(): UnitFilterControl {
  const { deployment } = useDeployment();
  const {
    deploymentId = deployment.id,
    keepsSearch,
    ...routeParameters
  } = useLocalSearchParams<RouteParameters>();
  const navigation = useNavigation<{ setParams: (parameters: RouteParameters) => void }>();
  // The tab keeps its parameters when another deployment is selected.
  const parameters: FilterParameters = deploymentId === deployment.id ? routeParameters : EMPTY_PARAMETERS;
  const { org, category, formation } = parameters;
  // Archiving checks every unit out.
  const defaultStatus = deployment.status === 'archived' ? 'checked_out' : 'present';
  const status = UNIT_STATUS_FILTERS.find((value) => value === parameters.status) ?? defaultStatus;
  const defaultSort = DEFAULT_SORT_ORDERS[status] ?? 'longest_wait';
  const sort = LIST_SORT_ORDERS.find((value) => value === parameters.sort) ?? defaultSort;
  const [search, setSearch] = useRouteState('search', '');

  // A link must show all of its units, so it clears the search.
  const isNewLink = !!parameters.status && !keepsSearch;
  useEffect(() => {
    if (!isNewLink) return;
    setSearch('');
    navigation.setParams({ deploymentId, keepsSearch: 'true' });
  }, [isNewLink, setSearch, navigation, deploymentId]);

  return {
    filter: { search, status, orgId: org, category, formation, sort },
    defaultStatus,
    setSearch,
    setParameters: (changedParameters) =>
      navigation.setParams({
        ...parameters,
        ...changedParameters,
        deploymentId: deployment.id,
        keepsSearch: 'true',
      }),
    resetFilter() {
      setSearch('');
      navigation.setParams(EMPTY_PARAMETERS);
    },
  };
}
