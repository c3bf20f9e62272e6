import { isMergeable } from '../../domain/backup/restore-plan';
import { hasErrorCode } from '../../domain/errors/app-error';
import { joinLogText } from '../../domain/log/log-text';
import { throwIfCancelled, type ProgressOptions } from '../../domain/progress';
import type { Timestamp } from '../../domain/time/timestamp';
import { formatWriter } from '../../i18n/format-entry';
import { transferLogMessages } from '../../i18n/transfer-log-messages';
import { checkInUnit } from '../check-in/check-in-unit';
import { getLanguage, getNow, type CoreContext } from '../context';
import { runCommand } from '../database/run-command';
import type { StoredEntry } from '../hash-chain/stored-entries';
import { selectMissingEntries } from './compare-logs';
import { createMergeClassifier, type MergeDecision } from './extra-entries';
import { readBackup, type OpenBackup } from './read-backup';

function formatCitation(context: CoreContext, { seq, hash }: StoredEntry): string {
  return `${transferLogMessages[getLanguage(context)].citation(seq)} ${hash}`;
}

/** The other device's clock may be ahead of this one's. */
function getOccurrenceTime(context: CoreContext, { occurred_at }: StoredEntry): Timestamp {
  const now = getNow(context);
  return Date.parse(occurred_at) < Date.parse(now) ? occurred_at : now;
}

/** The copy has no event, because the original's changes apply to the other device's rows. */
function appendTextCopy(context: CoreContext, entry: StoredEntry): Promise<unknown> {
  return runCommand(context, entry.deployment_id, async ({ transaction, language, appendLogEntry }) => {
    const { subject, sender, recipient, medium, control_mark, writer_name } = entry;
    const correctedEntry = await transaction
      .selectFrom('log_entries')
      .select('id')
      .where('id', '=', entry.corrects_id ?? '')
      .executeTakeFirst();
    const origin = joinLogText([
      transferLogMessages[language].originalWriter(formatWriter(entry, language)),
      formatCitation(context, entry),
    ]);
    return appendLogEntry({
      kind: correctedEntry ? 'correction' : 'manual',
      corrects_id: correctedEntry?.id,
      occurred_at: getOccurrenceTime(context, entry),
      subject,
      text: `${entry.text}\n${origin}`,
      sender,
      recipient,
      medium,
      control_mark,
      // Anonymisation must find the original writer's name in the text.
      flagged_names: [...JSON.parse(entry.flagged_names ?? '[]'), ...(writer_name ? [writer_name] : [])],
    });
  });
}

async function mergeEntry(
  context: CoreContext,
  entry: StoredEntry,
  decision: MergeDecision,
): Promise<unknown> {
  if (decision.mergeAction !== 'check_in') return appendTextCopy(context, entry);
  const input = { ...decision.input, occurred_at: getOccurrenceTime(context, entry) };
  const options = { ...decision.options, logRemark: formatCitation(context, entry) };
  return checkInUnit(context, entry.deployment_id, input, options).catch((error: unknown) => {
    // The classifier misses a duplicate whose organization was created on both devices.
    if (!hasErrorCode(error, 'duplicate_unit')) throw error;
    return appendTextCopy(context, entry);
  });
}

/**
 * Appends the diverged file's entries with the given `seqs` as backdated entries, and returns their count. Each is
 * its own command, and one that was merged before is skipped, so an interrupted call can be repeated.
 */
export function mergeExtraEntries(
  context: CoreContext,
  backup: OpenBackup,
  { deploymentId, seqs }: { deploymentId: string; seqs: ReadonlySet<number> },
  options: ProgressOptions = {},
): Promise<number> {
  let classifyEntry: Awaited<ReturnType<typeof createMergeClassifier>> | undefined;
  let mergedCount = 0;

  async function visitEntries(page: StoredEntry[]): Promise<void> {
    for (const entry of await selectMissingEntries(context.database, deploymentId, page)) {
      classifyEntry ??= await createMergeClassifier(context, deploymentId, entry.seq);
      if (!seqs.has(entry.seq)) continue;
      throwIfCancelled(options.signal);
      const decision = await classifyEntry(entry);
      if (!isMergeable(decision)) continue;
      await mergeEntry(context, entry, decision);
      mergedCount++;
    }
  }

  return context.trackWork(() =>
    context.chainMutex.runExclusive(async () => {
      await readBackup(backup, async ({ id }) => (id === deploymentId ? { visitEntries } : null), options);
      return mergedCount;
    }),
  );
}
