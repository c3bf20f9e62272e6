import { joinTextParts } from '../../domain/join-text-parts';
import { formatWriter } from '../../i18n/format-entry';
import { openItemMessages } from '../../i18n/open-item-messages';
import { transferLogMessages } from '../../i18n/transfer-log-messages';
import type { CommandScope } from '../commands/command-transaction';
import type { LogEntryDraft } from '../hash-chain/append-log-entry';
import { parseEvent } from '../hash-chain/json-columns';
import type { StoredEntry } from '../hash-chain/stored-entries';
import { CONFLICT_EVENT_TYPE, listChanges, toBranchEntry } from './branch-entry';
import { findDeviceIds } from './device-branch';
import { clampToNow, type MergeStep } from './merge-step';

/** Backdates `draft` to `original`, and ends its text with the original's writer, `seq` and hash. */
export function citeOriginal(
  scope: CommandScope,
  draft: LogEntryDraft,
  original: StoredEntry,
): LogEntryDraft {
  const messages = transferLogMessages[scope.language];
  const citation = joinTextParts([
    messages.originalWriter(formatWriter(original, scope.language)),
    `${messages.citation(original.seq)} ${original.hash}`,
  ]);
  return {
    ...draft,
    event: { ...draft.event, origin: { seq: original.seq, hash: original.hash } },
    occurred_at: clampToNow(scope, original.occurred_at),
    text: `${draft.text}\n${citation}`,
    // Anonymisation must find the original writer's name in the text.
    flagged_names: [
      ...JSON.parse(original.flagged_names ?? '[]'),
      ...(draft.flagged_names ?? []),
      original.writer_name,
    ].filter(Boolean),
  };
}

/** The id of the file's entry `entryId` on this device: of its copy, of its original, or of a common entry. */
async function findDeviceEntryId({ scope, state }: MergeStep, entryId: string): Promise<string | undefined> {
  const fileEntry = state.file.entryById.get(entryId);
  if (fileEntry) return findDeviceIds(state.device, fileEntry)?.entryId;
  const query = scope.transaction.selectFrom('log_entries').select('id').where('id', '=', entryId);
  return (await query.executeTakeFirst())?.id;
}

/** For an entry that resolves or reopens an item: its subject and event with the item's `seq` on this device. */
async function mapItemReference(step: MergeStep, original: StoredEntry): Promise<Partial<LogEntryDraft>> {
  const { type, resolves_seq } = parseEvent(original.event) ?? {};
  if (type !== 'entry_resolved' && type !== 'entry_reopened') return {};
  const { scope, state } = step;
  const fileEntry = state.file.entries.find(({ seq }) => seq === resolves_seq);
  const entryId = (fileEntry && findDeviceIds(state.device, fileEntry)?.entryId) ?? '';
  const copy = await scope.transaction
    .selectFrom('log_entries')
    .select('seq')
    .where('id', '=', entryId)
    .executeTakeFirst();
  const deviceSeq = fileEntry ? copy?.seq : resolves_seq;
  if (!deviceSeq) return {};
  return {
    subject: openItemMessages[scope.language][type](deviceSeq),
    event: { type, changes: [], resolves_seq: deviceSeq },
  };
}

/** A copy of `original` that changes no row. */
export async function buildTextCopy(
  step: MergeStep,
  original: StoredEntry,
  hasConflict: boolean,
): Promise<LogEntryDraft> {
  const { subject, text, sender, recipient, medium, control_mark } = original;
  const corrects_id = original.corrects_id && (await findDeviceEntryId(step, original.corrects_id));
  return {
    ...{ subject, text, sender, recipient, medium, control_mark, corrects_id },
    kind: corrects_id ? 'correction' : 'manual',
    // Anonymisation must find a contact's name in a callsign, although the copy has no contact.
    flagged_names: listChanges(toBranchEntry(original), 'unit').flatMap(
      ({ field_values }) => field_values.contact_name ?? [],
    ),
    event: { type: hasConflict ? CONFLICT_EVENT_TYPE : 'entry_copied', changes: [] },
    ...(await mapItemReference(step, original)),
    ...(hasConflict && {
      text: `${text}\n${transferLogMessages[step.scope.language].conflict}`,
    }),
  };
}
