import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, type ReactNode } from 'react';
import {
  getNotificationStatus,
  requestNotificationPermission,
  setOfferAnswered,
  type NotificationStatus,
} from '../../core/alerts/notification-permission';
import { alertMessages } from '../../i18n/alert-messages';
import { useCommand, useCoreContext, useCoreQuery, useMessages } from '../application';
import { Button, Columns, Text, Tile } from '../components';

function describeStatus(status: NotificationStatus, messages: typeof alertMessages.en): string {
  if (status.isGranted) return status.isExact ? messages.permissionGranted : messages.permissionInexact;
  return status.isOfferAnswered ? messages.permissionRefused : messages.permissionMissing;
}

/** With `isOffer`, renders only while a permission is missing and `isOfferAnswered` is false. */
export function NotificationPermissionRow({ isOffer = false }: { isOffer?: boolean }): ReactNode {
  const context = useCoreContext();
  const messages = useMessages(alertMessages);
  const { data: status, refetch } = useCoreQuery(['notification-status'], ['device_values'], () =>
    getNotificationStatus(context),
  );
  const requestCommand = useCommand(() => requestNotificationPermission(context));
  const declineCommand = useCommand(() => setOfferAnswered(context, true));
  // The permission can change in the system settings while the app is in the background.
  useEffect(() => context.ports.appStateSource.subscribe(() => refetch()), [context, refetch]);

  if (!status) return null;
  const isComplete = status.isGranted && status.isExact;
  if (isOffer && (isComplete || status.isOfferAnswered)) return null;
  return (
    <Tile caption={messages.permissionTitle} icon={status.isGranted ? Bell : BellOff}>
      <Text variant="detail">{describeStatus(status, messages)}</Text>
      {!isComplete && (
        <Columns>
          {isOffer && <Button label={messages.declineOffer} onPress={declineCommand.run} />}
          <Button
            label={messages.allow}
            icon={Bell}
            isBusy={requestCommand.isRunning}
            onPress={requestCommand.run}
          />
        </Columns>
      )}
    </Tile>
  );
}
