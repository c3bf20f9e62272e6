import { getSnoozes } from '../../core/alerts/snooze-alert';
import { listActiveAlerts, type Alert } from '../../domain/alerts/active-alerts';
import { useClockValue, useCoreQuery, useOptionalDeployment } from '../application';
import { useDeadlines } from './use-deadlines';

export interface VisibleAlert extends Alert {
  /** The other active alerts, which this one hides until it is resolved or snoozed. */
  hiddenAlertCount: number;
}

/** The first active alert of the selected deployment, or else of any deployment. */
export function useVisibleAlert(): VisibleAlert | undefined {
  const selectedId = useOptionalDeployment()?.deployment.id;
  const deadlines = useDeadlines();
  const { data: snoozes } = useCoreQuery(['snooze-times'], ['device_values'], getSnoozes);
  // As JSON the list compares by value, so a clock tick renders only when an alert starts or ends.
  const alerts: Alert[] = JSON.parse(
    useClockValue((now) =>
      JSON.stringify(deadlines && snoozes ? listActiveAlerts(deadlines, snoozes, now) : []),
    ),
  );
  const alert = alerts.find(({ deploymentId }) => deploymentId === selectedId) ?? alerts[0];
  return alert && { ...alert, hiddenAlertCount: alerts.length - 1 };
}
