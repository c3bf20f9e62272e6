import { splitIntoChunks } from '../../domain/collections';
import { createTimeSlicer } from '../../domain/progress';
import type { UnitHistory } from '../../domain/units/unit-history';
import type { DatabaseReader } from '../database/schema';
import { getUnitHistories } from '../units/unit-history-queries';

export interface Movements {
  arrivalCount: number;
  dispatchCount: number;
  departureCount: number;
}

const UNIT_PAGE_SIZE = 50;

/** A split or a join is no movement, and neither is a new task for a unit that is already deployed. */
function addMovements(
  movements: Movements,
  { transitions, arrival, departure }: UnitHistory,
  afterSeq: number,
): void {
  for (const { fact, previousState, state, isAfterDeparture } of transitions) {
    if (fact.seq <= afterSeq || fact.value.transfer || isAfterDeparture) continue;
    if (fact === arrival) movements.arrivalCount++;
    if (fact === departure) movements.departureCount++;
    if (state.status === 'deployed' && previousState?.status !== 'deployed') movements.dispatchCount++;
  }
}

/**
 * Counts the facts that were recorded after `afterSeq`, so a backdated arrival appears in exactly one report. Reverted
 * facts and voided units do not count.
 */
export async function countMovements(
  reader: DatabaseReader,
  deploymentId: string,
  afterSeq: number,
): Promise<Movements> {
  const rows = await reader
    .selectFrom('units')
    .select('id')
    .where('deployment_id', '=', deploymentId)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('log_entry_entities as link')
          .select('link.seq')
          .where('link.deployment_id', '=', deploymentId)
          .whereRef('link.entity_id', '=', 'units.id')
          .where('link.seq', '>', afterSeq),
      ),
    )
    .execute();
  const movements = { arrivalCount: 0, dispatchCount: 0, departureCount: 0 };
  const slicer = createTimeSlicer();
  for (const unitIds of splitIntoChunks(
    rows.map(({ id }) => id),
    UNIT_PAGE_SIZE,
  )) {
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
    for (const history of (await getUnitHistories(reader, deploymentId, unitIds)).values())
      addMovements(movements, history, afterSeq);
  }
  return movements;
}
