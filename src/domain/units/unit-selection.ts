export function addUnitIds(selectedIds: readonly string[], addedIds: readonly string[]): string[] {
  return [...new Set([...selectedIds, ...addedIds])];
}

export function toggleUnitId(selectedIds: readonly string[], unitId: string): string[] {
  return selectedIds.includes(unitId) ? selectedIds.filter((id) => id !== unitId) : [...selectedIds, unitId];
}
