import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { snoozeAlert } from '../../core/alerts/snooze-alert';
import { selectDeployment } from '../../core/deployments/deployment-commands';
import type { Alert } from '../../domain/alerts/active-alerts';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { alertMessages } from '../../i18n/alert-messages';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { MAX_FONT_SCALES, SPACING, TARGET_SIZES } from '../../theme/scales';
import {
  useApplication,
  useCommand,
  useCoreContext,
  useLanguage,
  useOptionalDeployment,
} from '../application';
import { bannerStyles, Icon, InlineAction, layoutStyles, Surface, Text, Touchable } from '../components';
import { useVisibleAlert, type VisibleAlert } from './use-visible-alert';

const styles = StyleSheet.create({
  link: {
    flex: 1,
    minHeight: TARGET_SIZES.standard,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});

function getAlertRoute({ kind, tasks: [task, otherTask] }: Alert): string {
  if (kind === 'report') return '/situation-report';
  if (!task) return '/due-reliefs';
  if (otherTask) return `/due-tasks?kind=${kind}`;
  return kind === 'request_match' ? `/task/${task.id}/assign` : `/task/${task.id}`;
}

function formatAlertTitle({ kind, dueCount }: Alert, language: Language): string {
  if (kind === 'report') return alertMessages[language].notifications.report.title;
  if (kind === 'deployment_time') return dashboardMessages[language].overdue(dueCount);
  return alertMessages[language].taskAlerts[kind](dueCount);
}

function AlertBar({
  alert,
  isSelectedDeployment,
}: {
  alert: VisibleAlert;
  isSelectedDeployment: boolean;
}): ReactNode {
  const context = useCoreContext();
  const language = useLanguage();
  const detail = joinTextParts([
    alert.dueCount === 1 ? alert.tasks[0]?.title : null,
    isSelectedDeployment ? null : alert.deploymentName,
    alert.hiddenAlertCount > 0 && alertMessages[language].otherAlerts(alert.hiddenAlertCount),
  ]);
  const { deviceControls } = useApplication().ports;
  const snoozeCommand = useCommand(() => snoozeAlert(context, alert.key));
  const openCommand = useCommand(async () => {
    if (!isSelectedDeployment) await selectDeployment(context, alert.deploymentId);
    router.navigate(getAlertRoute(alert));
    await snoozeAlert(context, alert.key);
  });
  useEffect(
    () => deviceControls.playHaptic('warning'),
    [deviceControls, alert.dueCount, alert.hiddenAlertCount],
  );

  return (
    <Surface
      kind={alert.kind === 'request_match' ? 'warning' : 'alarm'}
      isLarge
      role="alert"
      testID="alert-bar"
      style={bannerStyles.banner}
    >
      <Touchable onPress={openCommand.run} style={styles.link}>
        <Icon icon={BellRing} size={22} />
        <View style={layoutStyles.fill}>
          <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALES.fixedWidth}>
            {formatAlertTitle(alert, language)}
          </Text>
          {!!detail && (
            <Text variant="detail" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </View>
        <Icon icon={ChevronRight} size={20} />
      </Touchable>
      <InlineAction label={alertMessages[language].snooze} onPress={snoozeCommand.run} />
    </Surface>
  );
}

/** Shows the first due alert as a non-modal bar. A snoozed alert returns until it is resolved. */
export function AlertHost(): ReactNode {
  const selectedId = useOptionalDeployment()?.deployment.id;
  const alert = useVisibleAlert();
  return (
    alert && (
      <AlertBar key={alert.key} alert={alert} isSelectedDeployment={alert.deploymentId === selectedId} />
    )
  );
}
