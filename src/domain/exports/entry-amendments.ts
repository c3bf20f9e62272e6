import type { LogSnapshot } from './log-snapshot';

/** A later entry that reverts an entry, or corrects one of its facts. */
export interface EntryAmendment {
  kind: 'revert' | 'correction';
  seq: number;
}

/** By the `seq` of the amended entry. A correction that was reverted is omitted. */
export function indexAmendments({ entries, unitRecords }: LogSnapshot): Map<number, EntryAmendment[]> {
  const amendmentsBySeq = new Map<number, EntryAmendment[]>();

  function addAmendment(amendedSeq: number, amendment: EntryAmendment): void {
    const amendments = amendmentsBySeq.get(amendedSeq) ?? [];
    if (amendment.seq > amendedSeq && amendments.every(({ seq }) => seq !== amendment.seq))
      amendmentsBySeq.set(amendedSeq, [...amendments, amendment]);
  }

  for (const { seq, reverts_seq } of entries)
    if (reverts_seq) addAmendment(reverts_seq, { kind: 'revert', seq });
  for (const { facts } of unitRecords)
    for (const fact of facts)
      for (const seq of fact.correctionSeqs) addAmendment(fact.seq, { kind: 'correction', seq });
  return amendmentsBySeq;
}
