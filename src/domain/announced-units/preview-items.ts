import type { ImportPlan, KnownUnit, PlannedRow, RowStatus } from './import-plan';
import type { RowResult } from './parse-sheet';

/** In display order: first what needs attention. */
export const PREVIEW_GROUPS = [
  'undecided',
  'error',
  'new',
  'changed',
  'missing',
  'unchanged',
  'skipped',
] as const;
export type PreviewGroup = (typeof PREVIEW_GROUPS)[number];

/** `key` is the item's key in an `ImportSelection`. */
export type PreviewItem = { key: string; group: PreviewGroup } & (
  | { kind: 'unit'; row: PlannedRow }
  | { kind: 'missing'; unit: KnownUnit }
  | Exclude<RowResult, { kind: 'unit' }>
);

function getStatusGroup(status: RowStatus): PreviewGroup {
  return PREVIEW_GROUPS.find((group) => group === status) ?? 'skipped';
}

/** The sheet's rows in their order, then the missing units. `plan` must be that of `results`. */
export function listPreviewItems(results: readonly RowResult[], plan: ImportPlan): PreviewItem[] {
  let plannedRowIndex = 0;
  const items = results.map((result): PreviewItem => {
    const key = String(result.rowNumber);
    if (result.kind !== 'unit')
      return { ...result, key, group: result.kind === 'error' ? 'error' : 'skipped' };
    const row = plan.rows[plannedRowIndex++] as PlannedRow;
    return { kind: 'unit', row, key, group: getStatusGroup(row.status) };
  });
  return items.concat(
    plan.missingUnits.map((unit) => ({ kind: 'missing', unit, key: unit.id, group: 'missing' })),
  );
}

export function groupPreviewItems(
  items: readonly PreviewItem[],
): Partial<Record<PreviewGroup, PreviewItem[]>> {
  const itemsByGroup: ReturnType<typeof groupPreviewItems> = {};
  for (const item of items) (itemsByGroup[item.group] ??= []).push(item);
  return itemsByGroup;
}
