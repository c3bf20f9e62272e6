import { AppError } from '../../domain/errors/app-error';
import { joinLogText } from '../../domain/log/log-text';
import type { WriterProfile } from '../../domain/profiles/writer-profile';
import { entryMessages } from '../../i18n/entry-messages';
import { formatNameAndRole } from '../../i18n/format-entry';
import { handoverMessages } from '../../i18n/handover-messages';
import type { CoreContext } from '../context';
import { runCommand, type CommandScope } from '../database/run-command';
import { listWritableDeployments } from '../deployments/list-writable-deployments';
import { getChainHead } from '../hash-chain/stored-entries';
import { activeWriterIdValue, findProfile, getActiveWriter } from '../profiles/profile-queries';

async function appendHandoverEntry(scope: CommandScope, nextWriter: WriterProfile): Promise<void> {
  const messages = handoverMessages[scope.language];
  const head = await getChainHead(scope.transaction, scope.deploymentId);
  await scope.appendLogEntry({
    kind: 'handover',
    subject: messages.logSubject,
    text: joinLogText([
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
export async function handOver(context: CoreContext, nextWriterId: string): Promise<boolean> {
  const nextWriter = await findProfile(context.database, nextWriterId);
  if (!nextWriter) throw new AppError('not_found', `No profile with id=${nextWriterId}`);
  const previousWriter = await getActiveWriter(context.database);
  if (previousWriter?.id === nextWriterId) return false;

  const deployments = previousWriter ? await listWritableDeployments(context.database) : [];
  for (const deployment of deployments) {
    await runCommand(context, deployment.id, async (scope) => {
      if (scope.writer.id === nextWriterId) return;
      await appendHandoverEntry(scope, nextWriter);
      if (deployment !== deployments.at(-1)) return;
      await activeWriterIdValue.write(scope.transaction, nextWriterId);
      scope.markChanged('device_values');
    });
  }
  if (deployments.length > 0) return true;
  await context.runTransaction(['device_values'], (transaction) =>
    activeWriterIdValue.write(transaction, nextWriterId),
  );
  return false;
}
