import { isMergeable } from '../../domain/backup/restore-plan';
import { hasErrorCode } from '../../domain/errors/app-error';
import { joinTextParts } from '../../domain/join-text-parts';
import { scaleProgress, throwIfCancelled, type ProgressOptions } from '../../domain/progress';
import type { Timestamp } from '../../domain/time/timestamp';
import { formatWriter } from '../../i18n/format-entry';
import { transferLogMessages } from '../../i18n/transfer-log-messages';
import { checkInUnit } from '../check-in/check-in-unit';
import { getLanguage, getNow, type CoreContext } from '../context';
import { runCommand } from '../database/run-command';
import { createReplay, replayEntry } from '../hash-chain/replay';
import type { StoredEntry } from '../hash-chain/stored-entries';
import { checkOutUnits } from '../units/checkout-commands';
import { isEntryIntact, selectMissingEntries } from './compare-logs';
import { applyLaterChanges, createMergeClassifier, type MergeDecision } from './extra-entries';
import { readBackup, type OpenBackup } from './read-backup';

function formatCitation(context: CoreContext, { seq, hash }: StoredEntry): string {
  return `${transferLogMessages[getLanguage(context)].citation(seq)} ${hash}`;
}

/** The other device's clock may be ahead of this one's. */
function clampToNow(context: CoreContext, time: Timestamp): Timestamp {
  const now = getNow(context);
  return Date.parse(time) < Date.parse(now) ? time : now;
}

/** The copy has no event, because the original's changes apply to the other device's rows. */
function appendTextCopy(context: CoreContext, entry: StoredEntry): Promise<void> {
  return runCommand(context, entry.deployment_id, async ({ transaction, language, appendLogEntry }) => {
    const { subject, sender, recipient, medium, control_mark, writer_name } = entry;
    const correctedEntry = await transaction
      .selectFrom('log_entries')
      .select('id')
      .where('id', '=', entry.corrects_id ?? '')
      .executeTakeFirst();
    const origin = joinTextParts([
      transferLogMessages[language].originalWriter(formatWriter(entry, language)),
      formatCitation(context, entry),
    ]);
    await appendLogEntry({
      kind: correctedEntry ? 'correction' : 'manual',
      corrects_id: correctedEntry?.id,
      occurred_at: clampToNow(context, entry.occurred_at),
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

async function mergeEntry(context: CoreContext, entry: StoredEntry, decision: MergeDecision): Promise<void> {
  if (!('input' in decision)) return appendTextCopy(context, entry);
  const input = {
    ...decision.input,
    occurred_at: clampToNow(context, decision.input.occurred_at ?? entry.occurred_at),
  };
  const options = { ...decision.options, logRemark: formatCitation(context, entry) };
  try {
    const { id } = await checkInUnit(context, entry.deployment_id, input, options);
    if (decision.mergeAction === 'check_in') return;
    await checkOutUnits(context, entry.deployment_id, {
      unit_ids: [id],
      occurred_at: clampToNow(context, decision.checkedOutAt),
    });
  } catch (error) {
    // The classifier misses a duplicate whose organization was created on both devices.
    if (!hasErrorCode(error, 'duplicate_unit')) throw error;
    await appendTextCopy(context, entry);
  }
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
  const extraReplay = createReplay();
  const selectedEntries: StoredEntry[] = [];
  let firstDifferingSeq: number | undefined;

  async function visitEntries(page: StoredEntry[]): Promise<void> {
    for (const entry of await selectMissingEntries(context.database, deploymentId, page)) {
      firstDifferingSeq ??= entry.seq;
      if (isEntryIntact(context, entry)) replayEntry(extraReplay, entry);
      if (seqs.has(entry.seq)) selectedEntries.push(entry);
    }
  }

  async function mergeSelectedEntries(): Promise<number> {
    await readBackup(
      backup,
      async ({ id }) => (id === deploymentId ? { visitEntries } : null),
      scaleProgress(options, 0, 0.5),
    );
    if (firstDifferingSeq === undefined) return 0;
    const classifyEntry = await createMergeClassifier(context, deploymentId, firstDifferingSeq);
    let mergedCount = 0;
    for (const entry of selectedEntries) {
      throwIfCancelled(options.signal);
      const decision = applyLaterChanges(await classifyEntry(entry), extraReplay);
      if (!isMergeable(decision)) continue;
      await mergeEntry(context, entry, decision);
      mergedCount++;
      options.onProgress?.(0.5 + (0.5 * mergedCount) / selectedEntries.length);
    }
    return mergedCount;
  }

  return context.trackWork(() => context.chainMutex.runExclusive(mergeSelectedEntries));
}
