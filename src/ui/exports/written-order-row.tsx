import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { getWrittenOrder } from '../../core/tasks/get-written-order';
import { formatWrittenOrder } from '../../i18n/format-written-order';
import { writtenOrderMessages } from '../../i18n/written-order-messages';
import { createWrittenOrderJob } from '../../reports/orders/written-order-pdf';
import { useCoreQuery, useDeployment, useLanguage, useMessages, useRouteState } from '../application';
import { Button, Dialog, ListRow, QueryView, ShareTextButton, Text } from '../components';
import { useStartExport } from './use-start-export';

function WrittenOrderDialog({ taskId, onClose }: { taskId: string; onClose: () => void }): ReactNode {
  const language = useLanguage();
  const messages = writtenOrderMessages[language];
  const deploymentId = useDeployment().deployment.id;
  const startExport = useStartExport();
  const query = useCoreQuery(
    ['written-order', deploymentId, taskId, language],
    ['tasks', 'units', 'deployments'],
    async (reader) => formatWrittenOrder(await getWrittenOrder(reader, deploymentId, taskId), language),
  );

  function sharePdf(): void {
    // iOS presents the export's progress dialog only after this one has closed.
    onClose();
    startExport(createWrittenOrderJob(deploymentId, taskId, language));
  }

  const actions = query.data !== undefined && (
    <>
      <ShareTextButton text={query.data} />
      <Button variant="primary" icon={Printer} label={messages.sharePdf} onPress={sharePdf} />
    </>
  );
  return (
    <Dialog title={messages.title} onClose={onClose} actions={actions}>
      <QueryView query={query}>{(text) => <Text selectable>{text}</Text>}</QueryView>
    </Dialog>
  );
}

/** Opens the written order of a task, to read out or to share as text or as a PDF. */
export function WrittenOrderRow({ taskId }: { taskId: string }): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useRouteState(`written-order:${taskId}`, false);
  return (
    <>
      <ListRow
        icon={FileText}
        title={useMessages(writtenOrderMessages).title}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <WrittenOrderDialog taskId={taskId} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
