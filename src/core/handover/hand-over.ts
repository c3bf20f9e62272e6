import * as z from 'zod';
import { AppError } from '../../domain/errors/app-error';
import { optionalLongTextSchema } from '../../domain/input/field-schemas';
import { joinTextParts } from '../../domain/join-text-parts';
import type { WriterProfile } from '../../domain/profiles/writer-profile';
import { entryMessages } from '../../i18n/entry-messages';
import { formatNameAndRole } from '../../i18n/format-entry';
import { handoverMessages } from '../../i18n/handover-messages';
import { type CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { selectedDeploymentIdValue } from '../deployments/deployment-queries';
import { listWritableDeployments } from '../deployments/list-writable-deployments';
import { getChainHead } from '../hash-chain/stored-entries';
import { activeWriterIdValue, findProfile, getActiveWriter } from '../profiles/profile-queries';

async function appendHandoverEntry(
  scope: CommandScope,
  nextWriter: WriterProfile,
  note: string | null,
): Promise<void> {
  const messages = handoverMessages[scope.language];
  const head = await getChainHead(scope.transaction, scope.deploymentId);
  const firstLine = joinTextParts([
    messages.logText(formatNameAndRole(scope.writer), formatNameAndRole(nextWriter)),
    entryMessages[scope.language].chainHead(head.seq, head.hash),
  ]);
  await scope.appendLogEntry({
    kind: 'handover',
    event: { type: 'shift_handed_over', changes: [] },
    subject: messages.logSubject,
    text: note ? `${firstLine}\n${note}` : firstLine,
    // Anonymisation must find the next writer's name even if that writer never adds an entry.
    flagged_names: [scope.writer.name, nextWriter.name],
  });
}

/**
 * Makes `writer_id` the active writer. The writer applies to the whole device, so the previous one signs a handover
 * entry in every writable deployment. `note` is logged in the selected one.
 */
export const handOverShift = defineCommand({
  inputSchema: z.object({ writer_id: z.string(), note: optionalLongTextSchema }),
  scope: 'device',
  accessLevel: 'leader',
  async handleCommand({ transaction, markChanged, openScope }, { writer_id: nextWriterId, note }) {
    const nextWriter = await findProfile(transaction, nextWriterId);
    if (!nextWriter) throw new AppError('not_found', `No profile with id=${nextWriterId}`);
    const previousWriter = await getActiveWriter(transaction);
    if (previousWriter?.id === nextWriterId) return;

    const deployments = previousWriter ? await listWritableDeployments(transaction) : [];
    const selectedId = await selectedDeploymentIdValue.read(transaction);
    for (const { id } of deployments)
      await appendHandoverEntry((await openScope(id)).scope, nextWriter, id === selectedId ? note : null);
    await activeWriterIdValue.write(transaction, nextWriterId);
    markChanged('device_values');
  },
});
