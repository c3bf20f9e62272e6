import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { UNIT_STATUS_FILTERS, type UnitFilter, type UnitStatusFilter } from '../../domain/units/unit-filter';
import { useDeployment, useFocusListener, useRouteState } from '../application';

export const LIST_SORT_ORDERS = ['newest', 'number', 'longest_wait'] as const;

type FilterParameters = Partial<Record<'status' | 'org' | 'category' | 'formation' | 'sort', string>>;

export interface UnitFilterControl {
  filter: UnitFilter & { search: string; status: UnitStatusFilter };
  defaultStatus: UnitStatusFilter;
  /** Whether an organization, a category or a formation is set. */
  hasGroupFilter: boolean;
  setSearch: (text: string) => void;
  setParameters: (parameters: FilterParameters) => void;
  resetFilter: () => void;
}

const CHRONOLOGICAL_FILTERS: readonly UnitStatusFilter[] = ['present', 'checked_out', 'voided'];

const EMPTY_PARAMETERS: FilterParameters = { status: '', org: '', category: '', formation: '', sort: '' };

/** The filter is stored in the route's parameters, so the dashboard can link to one and it survives a lock. */
export function useUnitFilter(): UnitFilterControl {
  const { deployment } = useDeployment();
  const { deploymentId = deployment.id, ...routeParameters } = useLocalSearchParams<
    FilterParameters & { deploymentId?: string }
  >();
  // The tab keeps its parameters when another deployment is selected.
  const parameters: FilterParameters = deploymentId === deployment.id ? routeParameters : EMPTY_PARAMETERS;
  const { org, category, formation } = parameters;
  // Archiving checks every unit out.
  const defaultStatus = deployment.status === 'archived' ? 'checked_out' : 'present';
  const status = UNIT_STATUS_FILTERS.find((value) => value === parameters.status) ?? defaultStatus;
  const defaultSort = CHRONOLOGICAL_FILTERS.includes(status) ? 'newest' : 'longest_wait';
  const sort = LIST_SORT_ORDERS.find((value) => value === parameters.sort) ?? defaultSort;
  const [search, setSearch] = useRouteState('search', '');

  // A link from another screen must show all of its units, so it clears the search.
  const filterKey = [status, org, category].join();
  const filterKeyAtBlurRef = useRef(filterKey);
  useFocusListener((isFocused) => {
    if (!isFocused) filterKeyAtBlurRef.current = filterKey;
    else if (filterKey !== filterKeyAtBlurRef.current) setSearch('');
  });

  return {
    filter: { search, status, orgId: org, category, formation, sort },
    defaultStatus,
    hasGroupFilter: !!(org || category || formation),
    setSearch,
    setParameters: (changedParameters) =>
      router.setParams({ ...parameters, ...changedParameters, deploymentId: deployment.id }),
    resetFilter() {
      setSearch('');
      router.setParams(EMPTY_PARAMETERS);
    },
  };
}
