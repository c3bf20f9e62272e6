import * as z from 'zod';
import { AppError } from '../../domain/errors/app-error';
import { entrySchema } from '../../domain/logbook/entry-schema';
import { resolveEventTime } from '../../domain/time/event-time';
import { summarizeEntry } from '../../i18n/format-entry-version';
import { openItemMessages } from '../../i18n/open-item-messages';
import { defineCommand, type CommandDefinition } from '../commands/define-command';
import { getEntryDetails } from './entry-queries';

export const addLogEntry = defineCommand({
  inputSchema: entrySchema,
  scope: 'deployment',
  accessLevel: 'desk',
  handleCommand: ({ appendLogEntry, now }, values) =>
    appendLogEntry({
      ...values,
      kind: 'manual',
      event: { type: 'entry_added', changes: [] },
      occurred_at: resolveEventTime(values.occurred_at, now),
    }),
});

/**
 * Appends the next version of the entry at `original_seq`, which references the latest one and by default keeps its
 * time. It changes no unit and no timer. Throws `entry_already_corrected` for a version after `base_seq`.
 */
export const correctLogEntry = defineCommand({
  inputSchema: entrySchema.safeExtend({ original_seq: z.int() }),
  scope: 'deployment',
  accessLevel: 'desk',
  async handleCommand(
    { transaction, deploymentId, baseSeq, now, appendLogEntry },
    { original_seq, ...values },
  ) {
    const { latest } = await getEntryDetails(transaction, deploymentId, original_seq);
    if (baseSeq !== undefined && latest.seq > baseSeq) {
      throw new AppError(
        'entry_already_corrected',
        `Latest version seq=${latest.seq} exceeds base_seq=${baseSeq}`,
        {
          parameters: { seq: latest.seq },
        },
      );
    }
    const defaultTime = Date.parse(latest.occurred_at) <= Date.parse(now) ? latest.occurred_at : now;
    await appendLogEntry({
      ...values,
      kind: 'correction',
      event: { type: 'entry_corrected', changes: [] },
      corrects_id: latest.id,
      occurred_at: resolveEventTime(values.occurred_at ?? defaultTime, now),
    });
  },
});

const itemSchema = z.object({ seq: z.int() });

/** `seq` is any version of the entry. An item that is not in `requiredState` stays unchanged, as after a double tap. */
function defineItemCommand(
  type: 'entry_resolved' | 'entry_reopened',
  requiredState: 'open' | 'done',
): CommandDefinition<typeof itemSchema> {
  return defineCommand({
    inputSchema: itemSchema,
    scope: 'deployment',
    accessLevel: 'desk',
    async handleCommand({ transaction, deploymentId, language, appendLogEntry }, { seq }) {
      const { latest } = await getEntryDetails(transaction, deploymentId, seq);
      if (latest.item_state !== requiredState) return;
      await appendLogEntry({
        subject: openItemMessages[language][type](latest.seq),
        text: summarizeEntry(latest),
        flagged_names: latest.flagged_names,
        event: { type, changes: [], resolves_seq: latest.seq },
      });
    },
  });
}

export const resolveEntry = defineItemCommand('entry_resolved', 'open');
export const reopenEntry = defineItemCommand('entry_reopened', 'done');
