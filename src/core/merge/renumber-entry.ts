import type { Unit } from '../../domain/entities/unit';
import type { HistoryDraft } from '../../domain/history/history-draft';
import {
  getFileEntity,
  listEventUnitIds,
  toDeviceId,
  toDeviceSeq,
  type MergeState,
} from '../../domain/merge/merge-state';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { taskLogMessages } from '../../i18n/task-log-messages';
import type { FileEntry } from './read-branches';

const TASK_PREFIXES = Object.values(taskLogMessages).map(({ task }) => task(0).slice(0, -1));
const TASK_PATTERN = new RegExp(`\\b(${TASK_PREFIXES.join('|')})(\\d+)\\b`, 'gi');
const UNIT_PATTERN = /#\d+/g;
const ENTRY_PATTERN = /\b(no\. |Nr\. )(\d+)\b/gi;

/** Every label that the unit has had in the file, and its number in parentheses. */
function listFileLabels({ fileEntities }: MergeState, fileId: string): string[] {
  const unit = {} as Unit;
  return (fileEntities.get(fileId)?.changes ?? []).flatMap(({ field_values }) =>
    Object.assign(unit, field_values).unit_number ? [getUnitLabel(unit), `#${unit.unit_number})`] : [],
  );
}

/**
 * The subject and text of `entry` with this device's numbers for the entry's units and tasks, which `draft` has loaded, and
 * for the entries `referencedSeqs`. Other numbers stay as they were typed. One that this device lacks becomes `?`.
 */
export function renumberEntry(
  state: MergeState,
  draft: HistoryDraft,
  entry: FileEntry,
  referencedSeqs: readonly unknown[],
): Pick<FileEntry, 'subject' | 'text'> {
  const prefixByLabel = new Map<string, string>();
  const deviceNumberByTaskNumber = new Map<unknown, number | string>();
  for (const { entity_id } of entry.event.changes.filter(({ entity_type }) => entity_type === 'task')) {
    const { task_number } = getFileEntity(state, entity_id).finalValues;
    deviceNumberByTaskNumber.set(
      task_number,
      draft.findTask(toDeviceId(state, entity_id))?.task_number ?? '?',
    );
  }
  for (const fileId of listEventUnitIds(entry.event)) {
    const unitNumber = draft.units.get(toDeviceId(state, fileId))?.row.unit_number ?? '?';
    for (const label of listFileLabels(state, fileId)) prefixByLabel.set(label, `#${unitNumber}`);
  }
  const labelPrefixes = [...prefixByLabel];
  const renumberText = (text: string): string =>
    text
      .replace(
        UNIT_PATTERN,
        (prefix, offset: number) =>
          labelPrefixes.find(([label]) => text.startsWith(label, offset))?.[1] ?? prefix,
      )
      .replace(
        TASK_PATTERN,
        (_match, prefix: string, digits: string) =>
          `${prefix}${deviceNumberByTaskNumber.get(Number(digits)) ?? digits}`,
      )
      .replace(ENTRY_PATTERN, (match, prefix: string, digits: string) =>
        referencedSeqs.includes(Number(digits))
          ? `${prefix}${toDeviceSeq(state, Number(digits)) ?? '?'}`
          : match,
      );
  return {
    subject: renumberText(entry.subject),
    text: entry.event.type === 'entry_corrected' ? entry.text : renumberText(entry.text),
  };
}
