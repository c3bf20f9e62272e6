import { AppError } from '../../domain/errors/app-error';
import { joinTextParts } from '../../domain/join-text-parts';
import type { WriterProfile } from '../../domain/profiles/writer-profile';
import { entryMessages } from '../../i18n/entry-messages';
import { formatNameAndRole } from '../../i18n/format-entry';
import { handoverMessages } from '../../i18n/handover-messages';
import type { CoreContext } from '../context';
import { runDeviceCommand, type CommandScope } from '../database/run-command';
import { listWritableDeployments } from '../deployments/list-writable-deployments';
import { getChainHead } from '../hash-chain/stored-entries';
import { activeWriterIdValue, findProfile, getActiveWriter } from '../profiles/profile-queries';

async function appendHandoverEntry(scope: CommandScope, nextWriter: WriterProfile): Promise<void> {
  const messages = handoverMessages[scope.language];
  const head = await getChainHead(scope.transaction, scope.deploymentId);
  await scope.appendLogEntry({
    kind: 'handover',
    subject: messages.logSubject,
    text: joinTextParts([
      messages.logText(formatNameAndRole(scope.writer), formatNameAndRole(nextWriter)),
      entryMessages[scope.language].chainHead(head.seq, head.hash),
    ]),
    // Anonymisation must find the next writer's name even if that writer never adds an entry.
    flagged_names: [scope.writer.name, nextWriter.name],
  });
}

/**
 * Makes `nextWriterId` the active writer. The writer applies to the whole device, so the previous one signs a handover
 * entry in every writable deployment. Returns whether any entry was written.
 */
export function handOverShift(context: CoreContext, nextWriterId: string): Promise<boolean> {
  return runDeviceCommand(context, async ({ transaction, markChanged, openScope }) => {
    const nextWriter = await findProfile(transaction, nextWriterId);
    if (!nextWriter) throw new AppError('not_found', `No profile with id=${nextWriterId}`);
    const previousWriter = await getActiveWriter(transaction);
    if (previousWriter?.id === nextWriterId) return false;

    const deployments = previousWriter ? await listWritableDeployments(transaction) : [];
    for (const { id } of deployments) await appendHandoverEntry((await openScope(id)).scope, nextWriter);
    await activeWriterIdValue.write(transaction, nextWriterId);
    markChanged('device_values');
    return deployments.length > 0;
  });
}
