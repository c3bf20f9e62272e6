import type { HistoryDraft } from '../history/history-draft';
import { listSurvivingChanges, type LoggedChange } from '../history/logged-change';
import { retractChange } from '../history/retract-change';
import { hasStatement } from '../history/stated-values';
import type { Timestamp } from '../time/timestamp';
import {
  listEarlierChanges,
  listSharedSeqs,
  toDeviceId,
  toDeviceSeq,
  type MergeState,
  type Rejection,
} from './merge-state';

/**
 * Adds the retractions of the file's `change`, which was recorded at `time`, to `draft`. `deviceChanges` are the entity's
 * changes on this device. Returns the rejected retractions.
 */
export function mergeRetractions(
  state: MergeState,
  draft: HistoryDraft,
  change: LoggedChange,
  { deviceChanges, time }: { deviceChanges: readonly LoggedChange[]; time: Timestamp },
): Rejection[] {
  const unit = draft.units.get(toDeviceId(state, change.entity_id));
  return (change.retracts ?? []).flatMap(({ seq: fileSeq, attribute }): Rejection[] => {
    const seq = toDeviceSeq(state, fileSeq);
    if (
      !seq ||
      !deviceChanges.some((deviceChange) => deviceChange.seq === seq && hasStatement(deviceChange))
    ) {
      // Nothing needs to be retracted, but what a reverted revert restores in the file may be missing here.
      const target = listEarlierChanges(state, change).find((earlierChange) => earlierChange.seq === fileSeq);
      return target?.retracts?.length ? [{ reason: 'target_missing', change }] : [];
    }
    const sharedSeqs = listSharedSeqs(state, change.entity_id);
    const correctionSeqs = (unit?.storedHistory.facts ?? [])
      .filter(
        (fact) =>
          fact.seq === seq && fact.attribute === (attribute ?? fact.attribute) && !fact.value.is_task_end,
      )
      .flatMap((fact) => fact.correctionSeqs);
    const isRemoval = !attribute && seq === deviceChanges[0]?.seq;
    const removedChanges = isRemoval
      ? listSurvivingChanges(deviceChanges).filter((item) => !item.retracts && hasStatement(item))
      : [];
    // The retraction would also discard these statements.
    const blockingSeq = [...correctionSeqs, ...removedChanges.map((item) => item.seq)].find(
      (item) => !sharedSeqs.has(item),
    );
    if (blockingSeq) return [{ reason: 'change_blocked', change, blockingSeq }];
    if (attribute) unit?.retractFact({ seq, attribute });
    else retractChange(draft, deviceChanges, seq, time);
    return [];
  });
}
