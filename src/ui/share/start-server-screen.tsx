import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import {
  getNotificationStatus,
  requestNotificationPermission,
} from '../../core/alerts/notification-permission';
import { getSettings, updateSettings } from '../../core/settings/settings';
import { hasKioskSetting } from '../../core/share/share-settings';
import { hasErrorCode } from '../../domain/errors/app-error';
import { createFieldError } from '../../domain/input/parse-input';
import { shareMessages } from '../../i18n/share-messages';
import {
  useAppForm,
  useApplication,
  useCoreContext,
  useDeployment,
  useMessages,
  useSettings,
} from '../application';
import { Banner, FormTextField, Screen, SubmitButton, Text, Tile, useChoice } from '../components';
import { ShareOptions } from './share-options';
import { StationList } from './station-list';

export function StartServerScreen({ title }: { title: string }): ReactNode {
  const messages = useMessages(shareMessages);
  const { share } = useApplication();
  const context = useCoreContext();
  const { deployment, isReadOnly } = useDeployment();
  const requestChoice = useChoice();
  const form = useAppForm({
    defaultValues: { server_port: String(useSettings().server_port) },
    draftKey: null,
    async onSubmit(values) {
      await updateSettings(context, values);
      const { server_port, idle_min } = await getSettings(context.database);
      if (!(await hasKioskSetting(context.database))) {
        const answer = await requestChoice(messages.kioskQuestion(idle_min));
        if (answer === null) return;
        await share.setKioskEnabled(answer === 'kiosk');
      }
      await share.startSharing(deployment.id, server_port).catch((error) => {
        throw hasErrorCode(error, 'port_unavailable')
          ? createFieldError('server_port', error.code, error.parameters)
          : error;
      });
      // For the notification about a disconnected station. After a denial, a request would open the system settings.
      const { isGranted, isOfferAnswered } = await getNotificationStatus(context);
      if (!isGranted && !isOfferAnswered) await requestNotificationPermission(context);
    },
  });
  return (
    <Screen title={title} footer={<SubmitButton form={form} icon={Play} label={messages.start} />}>
      {isReadOnly && <Banner message={messages.readOnly} />}
      <StationList deploymentId={deployment.id} />
      <Tile>
        <Text>{messages.introduction}</Text>
        <Text variant="detail" color="secondaryText">
          {messages.networkAdvice}
        </Text>
      </Tile>
      <ShareOptions />
      <Tile>
        <FormTextField control={form.control} name="server_port" label={messages.port} inputMode="numeric" />
      </Tile>
    </Screen>
  );
}
