import * as z from 'zod';
import { AppError } from '../../domain/errors/app-error';
import { entrySchema } from '../../domain/logbook/entry-schema';
import { resolveEventTime } from '../../domain/time/event-time';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import type { AppendedEntry } from '../hash-chain/append-log-entry';

function appendTypedEntry(
  scope: CommandScope,
  values: z.output<typeof entrySchema>,
  originalId?: string,
): Promise<AppendedEntry> {
  return scope.appendLogEntry({
    ...values,
    kind: originalId ? 'correction' : 'manual',
    event: { type: originalId ? 'entry_corrected' : 'entry_added', changes: [] },
    corrects_id: originalId,
    occurred_at: resolveEventTime(values.occurred_at, scope.now),
  });
}

const addLogEntry = defineCommand({
  inputSchema: entrySchema,
  scope: 'deployment',
  accessLevel: 'desk',
  handleCommand: (scope, values) => appendTypedEntry(scope, values),
});

/** Appends an entry that references the one at `original_seq`. It changes no unit and no timer. */
const correctLogEntry = defineCommand({
  inputSchema: entrySchema.safeExtend({ original_seq: z.int() }),
  scope: 'deployment',
  accessLevel: 'desk',
  async handleCommand(scope, { original_seq: originalSeq, ...input }) {
    const original = await scope.transaction
      .selectFrom('log_entries')
      .select('id')
      .where('deployment_id', '=', scope.deploymentId)
      .where('seq', '=', originalSeq)
      .executeTakeFirst();
    if (!original) {
      throw new AppError(
        'not_found',
        `No entry with seq=${originalSeq} in deployment_id=${scope.deploymentId}`,
      );
    }
    return appendTypedEntry(scope, input, original.id);
  },
});

export const ENTRY_COMMANDS = { addLogEntry, correctLogEntry };
