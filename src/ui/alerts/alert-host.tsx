import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { snoozeAlert } from '../../core/alerts/snooze-alert';
import { selectDeployment } from '../../core/deployments/deployment-commands';
import type { Alert } from '../../domain/alerts/active-alerts';
import { alertMessages } from '../../i18n/alert-messages';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { MAX_FONT_SCALES, SPACING, TARGET_SIZES } from '../../theme/scales';
import {
  useApplication,
  useCommand,
  useCoreContext,
  useMessages,
  useOptionalDeployment,
} from '../application';
import { bannerStyles, Icon, InlineAction, layoutStyles, Surface, Text, Touchable } from '../components';
import { useShownAlert } from './use-shown-alert';

const styles = StyleSheet.create({
  link: {
    flex: 1,
    minHeight: TARGET_SIZES.standard,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});

function getAlertRoute({ kind, deploymentId }: Alert): string {
  return kind === 'report' ? '/situation-report' : `/units?status=overdue&deploymentId=${deploymentId}`;
}

function AlertBar({
  alert,
  isSelectedDeployment,
}: {
  alert: Alert;
  isSelectedDeployment: boolean;
}): ReactNode {
  const context = useCoreContext();
  const messages = useMessages(alertMessages);
  const { overdue } = useMessages(dashboardMessages);
  const { deviceControls } = useApplication().ports;
  const snoozeCommand = useCommand(() => snoozeAlert(context, alert.key));
  const openCommand = useCommand(async () => {
    if (!isSelectedDeployment) await selectDeployment(context, alert.deploymentId);
    router.navigate(getAlertRoute(alert));
    await snoozeAlert(context, alert.key);
  });
  useEffect(() => deviceControls.playHaptic('warning'), [deviceControls, alert.dueCount]);

  return (
    <Surface kind="alarm" isLarge role="alert" testID="alert-bar" style={bannerStyles.banner}>
      <Touchable onPress={openCommand.run} style={styles.link}>
        <Icon icon={BellRing} size={22} />
        <View style={layoutStyles.fill}>
          <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALES.fixedWidth}>
            {alert.kind === 'report' ? messages.notifications.report.title : overdue(alert.dueCount)}
          </Text>
          {!isSelectedDeployment && (
            <Text variant="detail" numberOfLines={1}>
              {alert.deploymentName}
            </Text>
          )}
        </View>
        <Icon icon={ChevronRight} size={20} />
      </Touchable>
      <InlineAction label={messages.snooze} onPress={snoozeCommand.run} />
    </Surface>
  );
}

/** Shows the first due alert as a non-modal bar. A snoozed alert returns until it is resolved. */
export function AlertHost(): ReactNode {
  const selectedId = useOptionalDeployment()?.deployment.id;
  const alert = useShownAlert();
  return (
    alert && (
      <AlertBar key={alert.key} alert={alert} isSelectedDeployment={alert.deploymentId === selectedId} />
    )
  );
}
