import { HistoryDraft } from '../../domain/history/history-draft';
import { redatingSchema } from '../../domain/history/history-schemas';
import { formatValueChange } from '../../domain/log/log-text';
import { resolveEventTime } from '../../domain/time/event-time';
import { formatDateTime } from '../../domain/time/format-time';
import { toTimestamp, type Timestamp } from '../../domain/time/timestamp';
import { findTransition } from '../../domain/units/unit-history';
import { historyLogMessages } from '../../i18n/history-log-messages';
import type { CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { getTask } from '../tasks/task-queries';
import { appendDraftEntry } from './append-draft-entry';
import { listFutureTimes, type FutureTime } from './future-times';
import { loadUnit } from './load-draft';

/** A rest period keeps its length. */
async function redateFact(
  scope: CommandScope,
  draft: HistoryDraft,
  item: FutureTime & { kind: 'fact' },
  valid_from: Timestamp,
): Promise<void> {
  const unit = await loadUnit(scope, draft, item.unitId);
  const restUntil = findTransition(unit.storedHistory, item)?.fact.value.rest_until;
  const restMs = restUntil ? Date.parse(restUntil) - Date.parse(item.time) : 0;
  const field_values = restMs > 0 ? { rest_until: toTimestamp(Date.parse(valid_from) + restMs) } : undefined;
  unit.correctFact(item, { valid_from, field_values });
}

/** Gives entries from `listFutureEntries` their actual times. They move together, so no intermediate order is validated. */
export const redateEntries = defineCommand({
  inputSchema: redatingSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, { times }) {
    const { transaction, deploymentId, language, now } = scope;
    const messages = historyLogMessages[language];
    const timeBySeq = new Map(
      times.map(({ seq, occurred_at }, index) => [
        seq,
        resolveEventTime(occurred_at, now, `times.${index}.occurred_at`),
      ]),
    );
    const draft = new HistoryDraft();
    const lines = new Set<string>();
    for (const item of await listFutureTimes(transaction, deploymentId, new Date(now))) {
      const time = timeBySeq.get(item.seq);
      if (!time) continue;
      const text = formatValueChange(
        messages.entry(item.seq),
        formatDateTime(item.time, language),
        formatDateTime(time, language),
      );
      if (item.kind === 'fact') await redateFact(scope, draft, item, time);
      else if (item.kind === 'report') {
        const content = { subject: messages.redated, text, occurred_at: time, corrects_id: item.entryId };
        await scope.appendLogEntry({
          ...content,
          kind: 'correction',
          event: { type: 'times_redated', changes: [] },
        });
      } else {
        lines.add(text);
        if (item.kind === 'task')
          draft.setTaskValues(await getTask(transaction, deploymentId, item.taskId), { [item.field]: time });
        else
          draft.addChange({
            entity_type: 'deployment',
            entity_id: deploymentId,
            field_values: { started_at: time },
          });
      }
    }
    await appendDraftEntry(scope, draft, {
      subject: messages.redated,
      text: [...lines].join('\n'),
      event: { type: 'times_redated' },
    });
  },
});
