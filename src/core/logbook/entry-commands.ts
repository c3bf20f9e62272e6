import { AppError } from '../../domain/errors/app-error';
import { parseInput } from '../../domain/input/parse-input';
import { entrySchema, type EntryInput } from '../../domain/logbook/entry-schema';
import { resolveEventTime } from '../../domain/time/event-time';
import type { CoreContext } from '../context';
import { runCommand, type CommandScope } from '../database/run-command';
import type { AppendedEntry } from '../hash-chain/append-log-entry';

function appendTypedEntry(
  scope: CommandScope,
  input: EntryInput,
  originalId?: string,
): Promise<AppendedEntry> {
  const values = parseInput(entrySchema, input);
  return scope.appendLogEntry({
    ...values,
    kind: originalId ? 'correction' : 'manual',
    corrects_id: originalId,
    occurred_at: resolveEventTime(values.occurred_at, scope.now),
  });
}

export function addLogEntry(
  context: CoreContext,
  deploymentId: string,
  input: EntryInput,
): Promise<AppendedEntry> {
  return runCommand(context, deploymentId, (scope) => appendTypedEntry(scope, input));
}

/** Appends an entry that references the one at `originalSeq`. It has no event, so it changes no unit and no timer. */
export function correctLogEntry(
  context: CoreContext,
  deploymentId: string,
  originalSeq: number,
  input: EntryInput,
): Promise<AppendedEntry> {
  return runCommand(context, deploymentId, async (scope) => {
    const original = await scope.transaction
      .selectFrom('log_entries')
      .select('id')
      .where('deployment_id', '=', deploymentId)
      .where('seq', '=', originalSeq)
      .executeTakeFirst();
    if (!original) {
      throw new AppError('not_found', `No entry with seq=${originalSeq} in deployment_id=${deploymentId}`);
    }
    return appendTypedEntry(scope, input, original.id);
  });
}
