import { sql } from 'kysely';
import { toAnnouncedDetails } from '../../domain/announced-units/announced-details';
import type { ImportPlan, KnownUnit, ListedUnit, RowAnswers } from '../../domain/announced-units/import-plan';
import type { RowResult } from '../../domain/announced-units/parse-sheet';
import { planImport } from '../../domain/announced-units/plan-import';
import { splitIntoChunks } from '../../domain/collections';
import type { AnnouncedUnit, Unit } from '../../domain/entities/unit';
import { isCreationReverted } from '../../domain/history/stated-values';
import { createTimeSlicer } from '../../domain/progress';
import { ROW_PAGE_SIZE, withUntypedRows } from '../database/entity-rows';
import { toAnnouncedUnit, toUnit } from '../database/row-mappers';
import type { DatabaseReader, Row } from '../database/schema';
import { readEntityChanges } from '../history/read-entity-changes';

/** Calls `onRow` for each of the deployment's rows in the order of their creation, reading one page at a time. */
async function scanRows<Entity>(
  reader: DatabaseReader,
  table: 'units' | 'announced_units',
  deploymentId: string,
  onRow: (row: Row<Entity>) => void,
): Promise<void> {
  const slicer = createTimeSlicer();
  const rowId = sql<number>`rowid`;
  const query = withUntypedRows(reader).selectFrom(table).orderBy(rowId);
  const keys = await query.select(rowId.as('row_id')).where('deployment_id', '=', deploymentId).execute();
  for (const page of splitIntoChunks(
    keys.map(({ row_id }) => row_id),
    ROW_PAGE_SIZE,
  )) {
    for (const row of await query.selectAll().where(rowId, 'in', page).execute()) onRow(row as Row<Entity>);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
}

/** A reverted announcement has the state `cancelled` too, but counts as never made. */
async function omitRevertedUnits(
  reader: DatabaseReader,
  deploymentId: string,
  units: readonly KnownUnit[],
): Promise<KnownUnit[]> {
  const slicer = createTimeSlicer();
  const cancelledIds = units.filter(({ state }) => state === 'cancelled').map(({ id }) => id);
  const revertedIds = new Set<string>();
  for (const ids of splitIntoChunks(cancelledIds, ROW_PAGE_SIZE)) {
    for (const [id, changes] of await readEntityChanges(reader, deploymentId, ids))
      if (isCreationReverted(changes)) revertedIds.add(id);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return units.filter(({ id }) => !revertedIds.has(id));
}

/** Each unit's latest stay, and every announcement. One that has arrived has the id and state of that stay. */
async function listKnownUnits(reader: DatabaseReader, deploymentId: string): Promise<KnownUnit[]> {
  // All stays of one unit map to one object, which each later stay overwrites.
  const latestStayById = new Map<string | null, KnownUnit>();
  await scanRows<Unit>(reader, 'units', deploymentId, (row) => {
    if (row.voided_at) return;
    const stay: KnownUnit = { ...toUnit(row), state: row.status === 'checked_out' ? 'departed' : 'present' };
    latestStayById.set(row.id, Object.assign(latestStayById.get(row.previous_unit_id) ?? {}, stay));
  });
  const knownUnits = [...new Set(latestStayById.values())];
  await scanRows<AnnouncedUnit>(reader, 'announced_units', deploymentId, (row) => {
    const stay = latestStayById.get(row.unit_id);
    const state = row.state === 'arrived' ? (stay?.state ?? 'departed') : row.state;
    knownUnits.push({ ...toAnnouncedUnit(row), id: stay?.id ?? row.id, state });
  });
  return omitRevertedUnits(reader, deploymentId, knownUnits);
}

/** Compares the units among `results` with those of the deployment. */
export async function loadImportPlan(
  reader: DatabaseReader,
  deploymentId: string,
  results: readonly RowResult[],
  answers: RowAnswers = {},
): Promise<ImportPlan> {
  const slicer = createTimeSlicer();
  const listedUnits: ListedUnit[] = [];
  for (const result of results) {
    if (result.kind === 'unit')
      listedUnits.push({ ...toAnnouncedDetails(result.unit), rowNumber: result.rowNumber });
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return planImport(listedUnits, await listKnownUnits(reader, deploymentId), answers);
}
