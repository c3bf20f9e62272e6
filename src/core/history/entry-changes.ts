import type { Unit } from '../../domain/entities/unit';
import type { EntryFact } from '../../domain/history/fact-form';
import type { DatabaseReader } from '../database/schema';
import { getEntryEntities } from '../logbook/get-entry-entities';
import { findUnits } from '../units/get-unit';
import { getUnitHistories } from '../units/unit-history-queries';
import { findReportRedating } from './report-redating';
import { readRevertibleEntry } from './revertible-entry';

export interface RevertState {
  isRevertible: boolean;
  /** The units for which the entry can be reverted singly. Empty for an atomic entry. */
  separableUnits: Unit[];
  revertedBySeqs: number[];
  revertsSeq: number | null;
  hasFacts: boolean;
}

/** The surviving facts that entry `seq` stated, optionally only those of one unit and attribute. */
export async function listEntryFacts(
  reader: DatabaseReader,
  deploymentId: string,
  seq: number,
  { unitId, attribute }: { unitId?: string; attribute?: string } = {},
): Promise<EntryFact[]> {
  const units = unitId
    ? await findUnits(reader, deploymentId, [unitId])
    : (await getEntryEntities(reader, deploymentId, seq)).units;
  const histories = await getUnitHistories(
    reader,
    deploymentId,
    units.map(({ id }) => id),
  );
  return units.flatMap((unit) =>
    (histories.get(unit.id)?.transitions ?? [])
      .filter(({ fact }) => fact.seq === seq && (!attribute || fact.attribute === attribute))
      .map(({ fact, state }) => ({ unit, fact, state })),
  );
}

/** Null for an entry that neither changes a record nor re-dates a situation report. */
export async function getRevertState(
  reader: DatabaseReader,
  deploymentId: string,
  seq: number,
): Promise<RevertState | null> {
  const entry = await readRevertibleEntry(reader, deploymentId, seq);
  if (!entry) {
    const { revertedBySeqs } = (await findReportRedating(reader, deploymentId, seq)) ?? {};
    if (!revertedBySeqs) return null;
    const isRevertible = revertedBySeqs.length === 0;
    return { isRevertible, separableUnits: [], revertedBySeqs, revertsSeq: null, hasFacts: false };
  }
  const { revertibleIds, revertedBySeqs, event } = entry;
  const facts = await listEntryFacts(reader, deploymentId, seq);
  const isAtomicEntry = facts.some(({ fact: { value } }) => value.transfer || value.is_task_end);
  const units = isAtomicEntry ? [] : await findUnits(reader, deploymentId, revertibleIds);
  return {
    isRevertible: revertibleIds.length > 0,
    separableUnits: units.length > 1 ? units : [],
    revertedBySeqs,
    revertsSeq: event.reverts_seq ?? null,
    hasFacts: facts.length > 0,
  };
}
