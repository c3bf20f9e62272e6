import { archiveSchema } from '../../domain/archive/archive-schemas';
import { splitIntoChunks } from '../../domain/collections';
import type { Unit } from '../../domain/entities/unit';
import { joinTextParts } from '../../domain/join-text-parts';
import { ARCHIVE_EVENT_TYPE, type EntityChange } from '../../domain/log/log-entry';
import { createTimeSlicer } from '../../domain/progress';
import { formatDateTime } from '../../domain/time/format-time';
import type { Timestamp } from '../../domain/time/timestamp';
import { archiveLogMessages } from '../../i18n/archive-log-messages';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { appendTaskClosingEntry } from '../tasks/closing-commands';
import { listTasks } from '../tasks/task-queries';
import { appendCheckoutEntries } from '../units/checkout-commands';
import { listUnits } from '../units/list-units';
import { MAX_UNITS_PER_ENTRY } from '../units/unit-entries';
import { resolveEndTime } from './resolve-end-time';

/** A task with units is completed; a request that no unit served is cancelled. Returns their count. */
async function closeOpenTasks(scope: CommandScope, occurredAt: Timestamp): Promise<number> {
  const tasks = await listTasks(scope.transaction, scope.deploymentId, { state: 'open' });
  const reason = archiveLogMessages[scope.language].onArchiving;
  const slicer = createTimeSlicer();
  for (const task of tasks) {
    const state = task.unit_ids.length > 0 ? 'done' : 'cancelled';
    await appendTaskClosingEntry(scope, task, { state, occurredAt, reason });
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return tasks.length;
}

async function checkOutPresentUnits(scope: CommandScope, occurredAt: Timestamp): Promise<Unit[]> {
  const { units } = await listUnits(scope.transaction, scope.deploymentId, new Date(scope.now));
  const slicer = createTimeSlicer();
  for (const chunk of splitIntoChunks(units, MAX_UNITS_PER_ENTRY)) {
    await appendCheckoutEntries(scope, chunk, occurredAt, archiveLogMessages[scope.language].onArchiving);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return units;
}

/** Closes the open tasks and checks out the present units at the end time, then seals the log. */
export const archiveDeployment = defineCommand({
  inputSchema: archiveSchema,
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(scope, { ended_at }, deployment) {
    const messages = archiveLogMessages[scope.language];
    const endedAt = await resolveEndTime(scope.transaction, deployment, ended_at, scope.now);
    const taskCount = await closeOpenTasks(scope, endedAt);
    const units = await checkOutPresentUnits(scope, endedAt);
    const changes: EntityChange[] = [
      {
        entity_type: 'deployment',
        entity_id: scope.deploymentId,
        field_values: { status: 'archived', ended_at: endedAt },
      },
      // Empty changes name the units that archiving checked out, for `createSuccessorDeployment`.
      ...units.map(({ id }) => ({ entity_type: 'unit' as const, entity_id: id, field_values: {} })),
    ];
    await scope.appendLogEntry({
      subject: messages.archived,
      text: joinTextParts([
        messages.end(formatDateTime(endedAt, scope.language)),
        units.length > 0 && messages.checkedOutUnits(units.length),
        taskCount > 0 && messages.closedTasks(taskCount),
      ]),
      event: { type: ARCHIVE_EVENT_TYPE, changes },
    });
  },
});
