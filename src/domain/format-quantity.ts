/** Joins with U+00A0, so that no line break separates `value` from its unit or noun. */
export function formatQuantity(value: number | string, unit: string): string {
  return `${value}\u00a0${unit}`;
}
