import { getAnnouncedUnitName } from '../../domain/announced-units/announced-details';
import type { Task } from '../../domain/entities/task';
import type { Unit } from '../../domain/entities/unit';
import type { HistoryDraft } from '../../domain/history/history-draft';
import { COMPARED_FIELDS } from '../../domain/identity/compare-records';
import type { UnitRecord } from '../../domain/identity/unit-identity';
import type { Language } from '../../domain/language';
import type { MergeConflict, MergeEntrySummary } from '../../domain/merge/merge-review';
import { getFileEntity, toDeviceId, type MergeState, type Rejection } from '../../domain/merge/merge-state';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { formatRecordField, getRecordFieldLabel } from '../../i18n/format-record-field';
import { formatTaskLabel } from '../../i18n/format-task-label';
import type { CommandScope } from '../commands/command-transaction';
import { selectStoredEntries } from '../hash-chain/stored-entries';
import { listTaskEdits } from '../tasks/describe-task';
import type { EntryDraft } from './build-entry-draft';

/** Empty for an entity without a name. */
function formatEntityLabel(
  state: MergeState,
  draft: HistoryDraft,
  fileId: string,
  language: Language,
): string {
  const deviceId = toDeviceId(state, fileId);
  const [unit, task] = [draft.units.get(deviceId), draft.findTask(deviceId)];
  if (unit) return getUnitLabel({ ...unit.row, ...unit.change?.field_values } as Unit);
  if (task) return formatTaskLabel(task, language);
  const { finalValues } = getFileEntity(state, fileId);
  return finalValues.vehicles ? getAnnouncedUnitName(finalValues as UnitRecord) : '';
}

function listDifferingValues(
  { change, deviceValues, fileValues }: Rejection,
  language: Language,
): NonNullable<MergeConflict['values']> {
  const deviceRecord = { vehicles: [], ...deviceValues } as unknown as Unit & Task;
  const fileRecord = { ...deviceRecord, ...fileValues };
  if (!fileValues) return [];
  if (change.entity_type === 'task') {
    return listTaskEdits(deviceRecord, fileRecord, language).map(({ label, oldText, newText }) => ({
      label,
      deviceText: oldText,
      fileText: newText,
    }));
  }
  return COMPARED_FIELDS.map((field) => ({
    label: getRecordFieldLabel(field, language),
    deviceText: formatRecordField(deviceRecord, field, language),
    fileText: formatRecordField(fileRecord, field, language),
  })).filter(({ deviceText, fileText }) => deviceText !== fileText);
}

/** One conflict for each entity of `fileEntry` and each reason. */
export async function describeRejections(
  { transaction, deploymentId, language }: CommandScope,
  state: MergeState,
  { draft, rejections }: EntryDraft,
  fileEntry: MergeEntrySummary,
): Promise<MergeConflict[]> {
  const conflictByKey = new Map<string, MergeConflict>();
  for (const rejection of rejections) {
    const { reason, change, blockingSeq = 0 } = rejection;
    const key = `${fileEntry.seq} ${change.entity_id} ${reason}`;
    const deviceValues = {
      ...draft.storedTasks.get(toDeviceId(state, change.entity_id)),
      ...rejection.deviceValues,
    };
    const conflict: MergeConflict = conflictByKey.get(key) ?? {
      ...{ key, reason, fileEntry, values: [] },
      title: formatEntityLabel(state, draft, change.entity_id, language) || fileEntry.subject,
      deviceEntry: await selectStoredEntries(transaction, deploymentId, ['occurred_at', 'subject', 'text'])
        .where('entry.seq', '=', blockingSeq)
        .executeTakeFirst(),
    };
    conflict.values?.push(...listDifferingValues({ ...rejection, deviceValues }, language));
    conflictByKey.set(key, conflict);
  }
  return [...conflictByKey.values()];
}
