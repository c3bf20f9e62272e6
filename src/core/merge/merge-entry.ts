import type { Unit } from '../../domain/entities/unit';
import type { HistoryDraft } from '../../domain/history/history-draft';
import { isLegacyArchiveEffect, toCurrentEvent } from '../../domain/history/legacy-changes';
import { listSurvivingChanges, type LoggedChange } from '../../domain/history/logged-change';
import { hasStatement } from '../../domain/history/stated-values';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { ARCHIVE_EVENT_TYPE, type EntityChange, type LogEvent } from '../../domain/log/log-entry';
import type { MergeConflict, MergeEntrySummary } from '../../domain/merge/merge-review';
import {
  getFileEntity,
  isCreation,
  toDeviceId,
  toDeviceSeq,
  type MergeState,
} from '../../domain/merge/merge-state';
import { formatWriter } from '../../i18n/format-entry';
import { transferLogMessages } from '../../i18n/transfer-log-messages';
import type { CommandScope } from '../commands/command-transaction';
import { describeUnitEdit } from '../units/describe-unit-edit';
import { buildEntryDraft } from './build-entry-draft';
import { describeRejections } from './describe-rejections';
import type { Branches, FileEntry } from './read-branches';
import { renumberEntry } from './renumber-entry';

interface MergedEntry {
  /** With the entry's `seq` in the file. */
  summary: MergeEntrySummary;
  draft: HistoryDraft;
  conflicts: MergeConflict[];
}

/** Archiving the other device's copy ends neither this deployment nor its stays and tasks. */
function isPartOfArchiving({ fileEntries }: Branches, entry: FileEntry): boolean {
  const lastEntry = fileEntries.at(-1) as FileEntry;
  const { type, command_id } = lastEntry.event;
  if (type !== ARCHIVE_EVENT_TYPE) return false;
  return command_id ? entry.event.command_id === command_id : isLegacyArchiveEffect(entry, lastEntry);
}

/** The changes of `entry` that state something, as opposed to logging a result. */
function listStatements(state: MergeState, { seq, event }: FileEntry): LoggedChange[] {
  return [...new Set(event.changes.map(({ entity_id }) => entity_id))]
    .flatMap((id) => getFileEntity(state, id).changes.filter((change) => change.seq === seq))
    .filter(hasStatement);
}

/** An event's key that ends with `_seq` refers to another entry. */
function listSeqReferences(event: LogEvent): [key: string, seq: number][] {
  return Object.entries(event).filter(([key]) => key.endsWith('_seq'));
}

/** The original's `command_id` stays, so that a station's repeated command is answered and not executed. */
function mapEvent(state: MergeState, entry: FileEntry, event: LogEvent, changes: EntityChange[]): LogEvent {
  const linkedIds = event.changes
    .filter((change) => isCreation(change) && state.deviceIdByFileId.has(change.entity_id))
    .map(({ entity_id }): [string, string] => [entity_id, entity_id])
    .concat(Object.entries(event.linked_ids ?? {}))
    .map(([otherId, fileId]) => [otherId, toDeviceId(state, fileId)]);
  return {
    ...event,
    ...Object.fromEntries(listSeqReferences(event).map(([key, seq]) => [key, toDeviceSeq(state, seq)])),
    changes,
    origin: event.origin ?? { seq: entry.seq, hash: entry.hash },
    linked_ids: linkedIds.length > 0 ? Object.fromEntries(linkedIds) : undefined,
  };
}

function listContactNames(changes: readonly EntityChange[]): string[] {
  return changes.flatMap(
    (change) => (change.entity_type === 'unit' && change.field_values.contact_name) || [],
  );
}

/** Anonymisation must find the original writer in the text, and a contact that is not taken over in a callsign. */
function listFlaggedNames(entry: FileEntry, changes: readonly EntityChange[]): string[] {
  const loggedNames = listContactNames(changes);
  const contactNames = listContactNames(entry.event.changes).filter((name) => !loggedNames.includes(name));
  return [
    ...new Set<string>([...JSON.parse(entry.flagged_names ?? '[]'), ...contactNames, entry.writer_name]),
  ].filter(Boolean);
}

/** One line for each unit that the entry combines, with the values that it replaces. */
function describeCombinedUnits(
  draft: HistoryDraft,
  { linked_ids = {} }: LogEvent,
  language: Language,
): string[] {
  return Object.values(linked_ids)
    .flatMap((id) => draft.units.get(id) ?? [])
    .map(({ row, change }) =>
      joinTextParts([
        transferLogMessages[language].combined,
        ...describeUnitEdit(row, { ...row, ...change?.field_values } as Unit, language),
      ]),
    );
}

/** Undefined for the id of an altered entry, which is in neither log. */
async function findEntryId({ transaction }: CommandScope, id: string | null): Promise<string | undefined> {
  if (!id) return undefined;
  return (await transaction.selectFrom('log_entries').select('id').where('id', '=', id).executeTakeFirst())
    ?.id;
}

/** Appends exactly one entry for the file's `entry`, so that references to it can be mapped. */
export async function mergeEntry(
  scope: CommandScope,
  branches: Branches,
  entry: FileEntry,
): Promise<MergedEntry> {
  const { state, fileEntries } = branches;
  const { seq, sender, recipient, medium, control_mark, corrects_id } = entry;
  const messages = transferLogMessages[scope.language];
  const statements = isPartOfArchiving(branches, entry) ? [] : listStatements(state, entry);
  const { draft, rejections: allRejections } = await buildEntryDraft(scope, state, entry, statements);
  const rejections = allRejections.filter(({ change }) =>
    listSurvivingChanges(getFileEntity(state, change.entity_id).changes).includes(change),
  );
  const changes = [...draft.changes.values()];
  const fileEvent = toCurrentEvent(entry.event, statements);
  const event = mapEvent(state, entry, fileEvent, changes);
  // The last report and the last handover of this device's log stay the ones that its timer and briefing start from.
  const isCopiedAsText = entry.kind === 'report' || entry.kind === 'handover';
  if (isCopiedAsText || (changes.length === 0 && fileEvent.changes.length > 0)) event.type = 'entry_copied';

  const correctedSeq = corrects_id && fileEntries.find(({ id }) => id === corrects_id)?.seq;
  const referencedSeqs = [
    correctedSeq,
    ...listSeqReferences(fileEvent).map(([, referencedSeq]) => referencedSeq),
    ...statements.flatMap(({ facts = [], retracts = [] }) => [
      ...facts.map(({ supersedes_seq }) => supersedes_seq),
      ...retracts.map((retraction) => retraction.seq),
    ]),
  ];
  const { subject, text } = renumberEntry(state, draft, entry, referencedSeqs);
  const occurred_at = Date.parse(entry.occurred_at) < Date.parse(scope.now) ? entry.occurred_at : scope.now;
  const citation = joinTextParts([
    messages.originalWriter(formatWriter(entry, scope.language)),
    `${messages.citation(seq)} ${entry.hash}`,
  ]);
  const appendedEntry = await scope.appendLogEntry({
    ...{ subject, occurred_at, sender, recipient, medium, control_mark, event },
    kind: isCopiedAsText ? 'manual' : entry.kind,
    text: [
      text,
      ...describeCombinedUnits(draft, event, scope.language),
      rejections.length > 0 && messages.conflict,
      citation,
    ]
      .filter((line) => line !== false)
      .join('\n'),
    corrects_id: correctedSeq
      ? state.counterpartBySeq.get(correctedSeq)?.id
      : await findEntryId(scope, corrects_id),
    flagged_names: listFlaggedNames(entry, changes),
  });
  state.counterpartBySeq.set(seq, appendedEntry);
  for (const { entity_id } of changes) state.missingIds.delete(entity_id);
  const summary = { seq, occurred_at, subject, text };
  return {
    summary,
    draft,
    conflicts: await describeRejections(scope, state, { draft, rejections }, summary),
  };
}
