import { joinTextParts } from '../../domain/join-text-parts';
import { formatWriter } from '../../i18n/format-entry';
import { transferLogMessages } from '../../i18n/transfer-log-messages';
import type { CommandScope } from '../database/run-command';
import type { LogEntryDraft } from '../hash-chain/append-log-entry';
import type { StoredEntry } from '../hash-chain/stored-entries';
import { CONFLICT_EVENT_TYPE } from './branch-entry';
import { clampToNow } from './merge-step';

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
    occurred_at: clampToNow(scope, original.occurred_at),
    text: `${draft.text}\n${citation}`,
    // Anonymisation must find the original writer's name in the text.
    flagged_names: [...JSON.parse(original.flagged_names ?? '[]'), original.writer_name].filter(Boolean),
  };
}

/** A copy of `original` that changes no row. */
export async function buildTextCopy(
  { transaction, language }: CommandScope,
  original: StoredEntry,
  hasConflict: boolean,
): Promise<LogEntryDraft> {
  const { subject, text, sender, recipient, medium, control_mark } = original;
  const correctedEntry = await transaction
    .selectFrom('log_entries')
    .select('id')
    .where('id', '=', original.corrects_id ?? '')
    .executeTakeFirst();
  return {
    ...{ subject, text, sender, recipient, medium, control_mark },
    kind: correctedEntry ? 'correction' : 'manual',
    corrects_id: correctedEntry?.id,
    ...(hasConflict && {
      text: `${text}\n${transferLogMessages[language].conflict}`,
      event: { type: CONFLICT_EVENT_TYPE, changes: [] },
    }),
  };
}
