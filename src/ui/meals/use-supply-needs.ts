import { getSupplyNeeds } from '../../core/meals/meal-queries';
import type { SupplyNeeds } from '../../domain/meals/supply-needs';
import { useCoreQuery, useDeployment, type QueryResult } from '../application';

export function useSupplyNeeds(): QueryResult<SupplyNeeds> {
  const { id } = useDeployment().deployment;
  return useCoreQuery(['supply-needs', id], ['units'], (reader) => getSupplyNeeds(reader, id));
}
