import { createTimeSlicer } from '../progress';
import { buildAnnouncementPatch, toAnnouncement } from './announced-details';
import type { ImportInput } from './announcement-schema';
import type { ImportPlan, PlannedRow } from './import-plan';

/** The checkbox states, by row number or by the id of a missing unit. */
export type ImportSelection = Readonly<Partial<Record<string, boolean>>>;

export function isRowSelected({ rowNumber, status }: PlannedRow, selection: ImportSelection): boolean {
  return status !== 'undecided' && (selection[rowNumber] ?? (status === 'new' || status === 'changed'));
}

/** A selected row updates a changed or cancelled unit. Any other selected row is announced as a new unit. */
function isUpdateRow({ status }: PlannedRow): boolean {
  return status === 'changed' || status === 'cancelled';
}

/** `changeCount` includes the new, the updated and the cancelled units. */
export function countImportChanges(
  { rows, missingUnits }: ImportPlan,
  selection: ImportSelection,
): Record<'newCount' | 'changeCount' | 'undecidedCount', number> {
  const selectedRows = rows.filter((row) => isRowSelected(row, selection));
  return {
    newCount: selectedRows.filter((row) => !isUpdateRow(row)).length,
    changeCount: selectedRows.length + missingUnits.filter(({ id }) => selection[id]).length,
    undecidedCount: rows.filter(({ status }) => status === 'undecided').length,
  };
}

/** The input of `announceUnits`. */
export async function buildImportInput(
  plan: ImportPlan,
  selection: ImportSelection = {},
): Promise<Required<ImportInput>> {
  const slicer = createTimeSlicer();
  const cancelled_ids = plan.missingUnits.flatMap(({ id }) => (selection[id] ? id : []));
  const input: Required<ImportInput> = {
    list_id: plan.listId,
    units: [],
    updates: [],
    restored_ids: [],
    cancelled_ids,
  };
  for (const row of plan.rows.filter((candidate) => isRowSelected(candidate, selection))) {
    if (row.update && isUpdateRow(row)) {
      const { knownUnit, updatedUnit } = row.update;
      const patch = buildAnnouncementPatch(knownUnit, updatedUnit);
      input.updates.push({ announced_unit_id: knownUnit.id, patch });
      if (row.status === 'cancelled') input.restored_ids.push(knownUnit.id);
    } else input.units.push(toAnnouncement(row.record));
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return input;
}
