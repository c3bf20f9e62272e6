export function addUnitIds(selectedIds: readonly string[], addedIds: readonly string[]): string[] {
  return [...new Set([...selectedIds, ...addedIds])];
}

function removeUnitIds(selectedIds: readonly string[], removedIds: readonly string[]): string[] {
  return selectedIds.filter((unitId) => !removedIds.includes(unitId));
}

export function toggleUnitId(selectedIds: readonly string[], unitId: string): string[] {
  return selectedIds.includes(unitId) ? removeUnitIds(selectedIds, [unitId]) : [...selectedIds, unitId];
}
