import { getUnits } from '../../core/units/get-unit';
import { getUnitDetail, type UnitDetail } from '../../core/units/get-unit-detail';
import type { Unit } from '../../domain/entities/unit';
import { useCoreQuery, useDeployment, type QueryResult } from '../application';

export function useUnitDetail(unitId: string): QueryResult<UnitDetail> {
  const { id } = useDeployment().deployment;
  return useCoreQuery(['unit-detail', id, unitId], ['units', 'tasks'], (reader) =>
    getUnitDetail(reader, id, unitId),
  );
}

export function useUnits(unitIds: readonly string[]): QueryResult<Unit[]> {
  const { id } = useDeployment().deployment;
  return useCoreQuery(['units-by-id', id, unitIds], ['units'], (reader) => getUnits(reader, id, unitIds), {
    keepsPreviousData: true,
  });
}
