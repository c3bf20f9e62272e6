import { DAY_MS } from '../../domain/time/timestamp';
import { getDeployedDurationMs } from '../../domain/units/period-durations';
import type { UnitHistory } from '../../domain/units/unit-history';
import type { DatabaseReader } from '../database/schema';
import { getUnitHistories } from './unit-history-queries';

/** By unit id, the deployed time in the last 24 hours. A split-off crew also counts its time in the parent unit. */
export async function getRecentDeployedDurations(
  reader: DatabaseReader,
  deploymentId: string,
  unitIds: readonly string[],
  now: Date,
): Promise<Map<string, number>> {
  const histories = new Map<string, UnitHistory>();
  for (let missingIds = unitIds; missingIds.length > 0;) {
    for (const [unitId, history] of await getUnitHistories(reader, deploymentId, missingIds))
      histories.set(unitId, history);
    missingIds = [...histories.values()]
      .flatMap(({ unit }) => unit.split_from_unit_id ?? [])
      .filter((parentId) => !histories.has(parentId));
  }
  const fromMs = now.getTime() - DAY_MS;

  function sumDeployedMs(unitId: string | null, untilMs: number): number {
    const history = unitId && histories.get(unitId);
    if (!history) return 0;
    const { split_from_unit_id, checked_in_at } = history.unit;
    const unitDeployedMs = getDeployedDurationMs(history, { now, fromMs, untilMs });
    return unitDeployedMs + sumDeployedMs(split_from_unit_id, Math.min(untilMs, Date.parse(checked_in_at)));
  }

  return new Map(unitIds.map((unitId) => [unitId, sumDeployedMs(unitId, now.getTime())]));
}
