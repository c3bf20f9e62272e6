import type { ControlField } from './readable-entry';

export type ControlValues = Record<ControlField, string | null>;

/**
 * The distinct values to suggest for `field`, in the order of `recentEntries`. Senders and recipients share theirs,
 * because a reply swaps the two.
 */
export function listControlValues(
  recentEntries: readonly ControlValues[],
  field: ControlField,
  defaults: { defaultMedia: string[]; defaultControlMarks: string[] },
): string[] {
  const additionalValues = {
    sender: recentEntries.map(({ recipient }) => recipient),
    recipient: recentEntries.map(({ sender }) => sender),
    medium: defaults.defaultMedia,
    control_mark: defaults.defaultControlMarks,
  }[field];
  return [...new Set([...recentEntries.map((entry) => entry[field]), ...additionalValues])].filter(
    (value) => value !== null,
  );
}
