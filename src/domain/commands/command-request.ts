/** Each level may also execute the commands of the levels before it. */
export const ACCESS_LEVELS = ['terminal', 'desk', 'leader'] as const;
export type AccessLevel = (typeof ACCESS_LEVELS)[number];

export const COMMAND_ID_PATTERN = /^[0-9a-f]{32}$/;

/** Both lists are empty if the command changed nothing. */
export interface CommandReceipt {
  /** The entries that the command appended. */
  seqs: number[];
  /** The entities that those entries change, in the order of their first change. */
  entity_ids: string[];
}

/** Throws if the command changed fewer than `index + 1` entities. */
export function getEntityId({ entity_ids }: CommandReceipt, index = 0): string {
  const entityId = entity_ids[index];
  if (!entityId) throw new RangeError(`index=${index} exceeds entity_ids.length=${entity_ids.length}`);
  return entityId;
}

/** The `seq` of the last entry, or 0 if the command appended none. */
export function getLastSeq({ seqs }: CommandReceipt): number {
  return seqs.at(-1) ?? 0;
}
