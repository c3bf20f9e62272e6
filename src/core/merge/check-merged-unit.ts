import type { Unit } from '../../domain/entities/unit';
import { listAssignments } from '../../domain/history/assignments';
import { HistoryDraft, type UnitDraft } from '../../domain/history/history-draft';
import { joinTextParts } from '../../domain/join-text-parts';
import type { MergeConflict, UnitPair } from '../../domain/merge/merge-review';
import type { UnitHistory } from '../../domain/units/unit-history';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { formatTaskLabel } from '../../i18n/format-task-label';
import type { CommandScope } from '../commands/command-transaction';
import { loadUnit } from '../history/load-draft';
import { findLatestStay } from '../identity/find-latest-stay';
import { getTasks } from '../tasks/task-queries';
import { findNewDuplicate } from '../units/find-new-duplicate';

// Two logs can contradict each other without violating an invariant. These checks run after all entries are merged.

/** Distinguishes this device's changes from the file's. */
export interface MergeSides {
  /** This device's last `seq` before the merge. */
  headSeq: number;
  /** This device's entries that the file lacks, and the entities that they change. */
  deviceOnlySeqs: ReadonlySet<number>;
  changedIds: ReadonlySet<string>;
  pairs: readonly UnitPair[];
}

/** Each device sent the unit to another task. The later assignment ends the earlier one. */
async function checkAssignments(
  { transaction, deploymentId, language }: CommandScope,
  { headSeq, deviceOnlySeqs }: MergeSides,
  unit: Unit,
  history: UnitHistory,
): Promise<MergeConflict[]> {
  const taskIds = listAssignments(history).flatMap(({ taskId, start, end }) => {
    if (!end?.state.task_id || end.fact.attribute !== 'assignment') return [];
    const seqs = [start.fact.seq, end.fact.seq];
    return seqs.some((seq) => seq > headSeq) && seqs.some((seq) => deviceOnlySeqs.has(seq))
      ? [taskId, end.state.task_id]
      : [];
  });
  if (taskIds.length === 0) return [];
  const tasks = await getTasks(transaction, deploymentId, [...new Set(taskIds)]);
  tasks.sort((first, second) => taskIds.indexOf(first.id) - taskIds.indexOf(second.id));
  const title = joinTextParts([getUnitLabel(unit), ...tasks.map((task) => formatTaskLabel(task, language))]);
  return [{ key: `${unit.id} assignments`, reason: 'assignments_overlap', title }];
}

/** One device recorded a return that precedes the other's checkout, which can therefore mean the new stay. */
async function checkDepartures(
  { transaction }: CommandScope,
  { headSeq }: MergeSides,
  unit: Unit,
  { facts }: UnitHistory,
): Promise<MergeConflict[]> {
  const departures = facts.filter(({ attribute }) => attribute === 'departure');
  if (departures.length < 2 || departures.every(({ seq }) => seq <= headSeq)) return [];
  const stay = await findLatestStay(transaction, unit);
  if (stay.checked_out_at || departures.every(({ timeMs }) => timeMs <= Date.parse(stay.checked_in_at)))
    return [];
  return [{ key: `${unit.id} departures`, reason: 'departure_unclear', title: getUnitLabel(stay) }];
}

/** One device stated a force or a checkout without knowing the other's earlier split or join, so it can mean other parts. */
function checkParts({ headSeq, deviceOnlySeqs }: MergeSides, unit: UnitDraft): MergeConflict[] {
  const { facts } = unit.history;
  return facts.flatMap((transfer, index): MergeConflict[] => {
    const part = transfer.attribute === 'force' && unit.findCounterpart(transfer)?.unit.row;
    if (!part || part.voided_at) return [];
    const isAmbiguous = facts.slice(index + 1).some(({ seq, attribute, value }) => {
      const isFromOtherDevice =
        transfer.seq > headSeq ? deviceOnlySeqs.has(seq) : deviceOnlySeqs.has(transfer.seq) && seq > headSeq;
      return (
        isFromOtherDevice &&
        !value.transfer &&
        (attribute === 'force' || (attribute === 'departure' && !part.checked_out_at))
      );
    });
    const title = joinTextParts([unit.row, part].map(getUnitLabel));
    return isAmbiguous
      ? [{ key: `${part.id} ${transfer.value.transfer}`, reason: 'parts_unclear', title }]
      : [];
  });
}

async function checkDuplicate(
  { transaction }: CommandScope,
  { changedIds, pairs }: MergeSides,
  initialUnit: Unit,
  unit: Unit,
): Promise<MergeConflict[]> {
  const duplicateUnit = await findNewDuplicate(transaction, initialUnit, unit);
  if (!duplicateUnit || !changedIds.has(duplicateUnit.id)) return [];
  if (pairs.some(({ fileUnit, deviceUnit }) => fileUnit.id === unit.id && deviceUnit.id === duplicateUnit.id))
    return [];
  const title = joinTextParts([duplicateUnit, unit].map(getUnitLabel));
  return [{ key: `${unit.id} duplicate`, reason: 'unit_duplicated', title }];
}

/** `initialUnit` is the unit before the merge, with the status `checked_out` if the merge added it. */
export async function checkMergedUnit(
  scope: CommandScope,
  sides: MergeSides,
  initialUnit: Unit,
): Promise<MergeConflict[]> {
  const unit = await loadUnit(scope, new HistoryDraft(), initialUnit.id);
  const { row, history } = unit;
  return [
    ...checkParts(sides, unit),
    ...(await checkAssignments(scope, sides, row, history)),
    ...(await checkDepartures(scope, sides, row, history)),
    ...(await checkDuplicate(scope, sides, initialUnit, row)),
  ];
}
