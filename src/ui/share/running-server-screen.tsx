import Network from 'lucide-react-native/icons/network';
import Power from 'lucide-react-native/icons/power';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState, type ReactNode } from 'react';
import type { ShareSessionState } from '../../domain/share/share-state';
import { formatError } from '../../i18n/errors/format-error';
import { shareMessages } from '../../i18n/share-messages';
import { useApplication, useCommand, useDeployment, useLanguage, useMessages } from '../application';
import { BackupOffer } from '../backup/backup-offer';
import { Banner, Button, ListRow, Screen, useConfirm, ValueDialog } from '../components';
import { LinkTile } from './link-tile';
import { OtherDeploymentBanner } from './other-deployment-banner';
import { ShareOptions } from './share-options';
import { StationList } from './station-list';

interface RunningServerScreenProps {
  title: string;
  session: ShareSessionState;
}

function SessionBanners({ session }: { session: ShareSessionState }): ReactNode {
  const language = useLanguage();
  const messages = shareMessages[language];
  const { deployment, isReadOnly } = useDeployment();
  const isSelected = deployment.id === session.deploymentId;
  return (
    <>
      {session.error ? (
        <Banner tone="alarm" title={messages.interrupted} message={formatError(session.error, language)} />
      ) : (
        <Banner
          icon={Wifi}
          title={`${messages.running} · ${messages.clientCount(session.clientCount)}`}
          message={messages.keepAppOpen}
        />
      )}
      {!isSelected && <OtherDeploymentBanner session={session} />}
      {isSelected && isReadOnly && <Banner tone="warning" message={messages.readOnly} />}
    </>
  );
}

export function RunningServerScreen({ title, session }: RunningServerScreenProps): ReactNode {
  const messages = useMessages(shareMessages);
  const { share } = useApplication();
  const requestConfirmation = useConfirm();
  const [isAddressDialogOpen, setIsAddressDialogOpen] = useState(false);
  const stopServerCommand = useCommand(async () => {
    const confirmOptions = {
      title: messages.stop,
      message: messages.stopQuestion,
      confirmLabel: messages.stop,
    };
    if (await requestConfirmation(confirmOptions)) await share.stopSharing();
  });
  const rotateTokensCommand = useCommand(async () => {
    const confirmOptions = {
      title: messages.rotateTokens,
      message: messages.rotateTokensQuestion,
      confirmLabel: messages.rotateTokens,
    };
    if (await requestConfirmation({ ...confirmOptions, isDestructive: true })) await share.rotateTokens();
  });
  return (
    <Screen
      title={title}
      footer={<Button icon={Power} label={messages.stop} onPress={stopServerCommand.run} />}
    >
      <SessionBanners session={session} />
      <StationList deploymentId={session.deploymentId} />
      {session.address ? (
        <LinkTile session={session} />
      ) : (
        <Banner tone="warning" title={messages.addressUnknown} message={messages.addressUnknownHint} />
      )}
      <BackupOffer />
      <ListRow
        icon={Network}
        title={session.address ? messages.address : messages.enterAddress}
        subtitle={session.address}
        onPress={() => setIsAddressDialogOpen(true)}
      />
      <ShareOptions />
      <ListRow
        icon={RefreshCw}
        title={messages.rotateTokens}
        subtitle={messages.rotateTokensDescription}
        onPress={rotateTokensCommand.run}
      />
      {isAddressDialogOpen && (
        <ValueDialog
          label={messages.address}
          helpText={messages.addressHelp}
          hint={messages.addressHint}
          inputMode="decimal"
          initialValue={session.address ?? ''}
          onSave={share.setAddress}
          onClose={() => setIsAddressDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
