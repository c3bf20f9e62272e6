import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactNode } from 'react';
import { getIsFilePendingValue } from '../../core/transfer/pending-file';
import { transferDeployment } from '../../core/transfer/transfer-deployment';
import { shellMessages } from '../../i18n/shell-messages';
import { transferMessages } from '../../i18n/transfer-messages';
import { useCoreContext, useCoreQuery, useDeployment, useMessages } from '../application';
import { BackupOffer } from '../backup/backup-offer';
import { EncryptedFileScreen } from '../backup/encrypted-file-screen';
import { Banner, layoutStyles, Row, Screen, Text, Tile, useConfirm } from '../components';
import { StationWarnings } from '../share/station-warnings';
import { ReadOnlyRow } from './read-only-row';
import { ResumeRow } from './resume-row';
import { TransferredView } from './transferred-view';

export function TransferScreen(): ReactNode {
  const context = useCoreContext();
  const { deployment, transferredAt } = useDeployment();
  const messages = useMessages(transferMessages);
  const title = useMessages(shellMessages).links.transfer;
  const requestConfirmation = useConfirm();
  // The deployment is read-only before its file exists; the form stays, with its progress or error, until it is shared.
  const [isFormOpen, setIsFormOpen] = useState(transferredAt === null);
  const { data: isFilePending } = useCoreQuery(
    ['is-transfer-file-pending', deployment.id],
    ['device_values'],
    getIsFilePendingValue(deployment.id).read,
  );

  if (deployment.status === 'archived') {
    return (
      <Screen title={title}>
        <Banner icon={Archive} title={messages.archivedTitle} message={messages.archivedHint} />
        <BackupOffer />
      </Screen>
    );
  }
  if (transferredAt && !isFormOpen && !isFilePending)
    return <TransferredView transferredAt={transferredAt} onCreateAgain={() => setIsFormOpen(true)} />;

  const confirmTransfer = (): Promise<boolean> =>
    requestConfirmation({
      title: messages.confirmTitle,
      message: messages.confirmMessage,
      confirmLabel: messages.confirm,
    });
  const missingFileNotice = (
    <>
      <Banner tone="alarm" title={messages.fileMissing} message={messages.fileMissingHint} />
      <ResumeRow />
    </>
  );
  return (
    <EncryptedFileScreen
      title={title}
      submitLabel={transferredAt ? messages.createAgain : messages.transfer}
      confirmSubmission={transferredAt ? undefined : confirmTransfer}
      createFile={(input, progress) => transferDeployment(context, deployment.id, input, progress)}
      onShared={() => setIsFormOpen(false)}
      failureNotice={transferredAt && isFilePending ? missingFileNotice : null}
      onBack={transferredAt && !isFilePending ? () => setIsFormOpen(false) : undefined}
    >
      <StationWarnings />
      <Tile>
        <Text variant="heading">{deployment.name}</Text>
        {messages.steps.map((step, index) => (
          <Row key={step} align="flex-start">
            <Text variant="label">{`${index + 1}.`}</Text>
            <Text variant="detail" style={layoutStyles.fill}>
              {step}
            </Text>
          </Row>
        ))}
      </Tile>
      {!transferredAt && <ReadOnlyRow deploymentId={deployment.id} />}
    </EncryptedFileScreen>
  );
}
