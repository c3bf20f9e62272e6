import type { ReactNode } from 'react';
import { getDeployment } from '../../core/deployments/deployment-queries';
import type { ShareSessionState } from '../../domain/share/share-state';
import { shareMessages } from '../../i18n/share-messages';
import { useApplication, useCommand, useCoreQuery, useDeployment, useMessages } from '../application';
import { Banner, useConfirm } from '../components';

/** Names the shared deployment while another one is selected, and offers to share that instead. */
export function OtherDeploymentBanner({
  session: { deploymentId, port },
}: {
  session: ShareSessionState;
}): ReactNode {
  const messages = useMessages(shareMessages);
  const { share } = useApplication();
  const { deployment } = useDeployment();
  const requestConfirmation = useConfirm();
  const { data: sharedDeployment } = useCoreQuery(
    ['shared-deployment', deploymentId],
    ['deployments'],
    (reader) => getDeployment(reader, deploymentId),
  );
  const shareSelectedCommand = useCommand(async () => {
    const confirmOptions = {
      title: deployment.name,
      message: messages.shareSelectedQuestion,
      confirmLabel: messages.shareSelected,
    };
    if (await requestConfirmation(confirmOptions)) await share.startSharing(deployment.id, port);
  });
  if (!sharedDeployment) return null;
  return (
    <Banner
      tone="warning"
      title={messages.sharedDeployment(sharedDeployment.name)}
      action={{ label: messages.shareSelected, onPress: shareSelectedCommand.run }}
    />
  );
}
