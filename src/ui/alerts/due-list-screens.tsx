import { router, useLocalSearchParams } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { listDueReliefs, listDueTasks } from '../../core/alerts/list-alert-subjects';
import { DEADLINE_TABLES } from '../../core/alerts/list-deadlines';
import type { DatabaseReader } from '../../core/database/schema';
import { listDueAlerts } from '../../domain/alerts/active-alerts';
import { TASK_ALERT_KINDS, type AlertKind } from '../../domain/alerts/deadlines';
import { alertMessages } from '../../i18n/alert-messages';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { useClockValue, useCoreQuery, useDeployment, useMessages, type QueryResult } from '../application';
import { ActionButton, EmptyState, Screen, VirtualList } from '../components';
import { useReservationActions } from '../dispatch/use-reservation-actions';
import { TaskRow } from '../tasks/task-row';
import { UnitRow } from '../units/unit-row';
import { useDeadlines } from './use-deadlines';

/** Also reloads when a further deadline of `kind` passes. */
function useAlertSubjects<Item>(
  kind: AlertKind,
  listItems: (reader: DatabaseReader, deploymentId: string, now: Date) => Promise<Item[]>,
): QueryResult<Item[]> {
  const { id } = useDeployment().deployment;
  const deadlines = useDeadlines()?.filter(({ deploymentId }) => deploymentId === id) ?? [];
  const dueCount = useClockValue(
    (now) => listDueAlerts(deadlines, now).find((alert) => alert.kind === kind)?.dueCount ?? 0,
  );
  return useCoreQuery(
    ['alert-subjects', id, kind, dueCount],
    DEADLINE_TABLES,
    (reader, { ports }) => listItems(reader, id, ports.clock.getNow()),
    { keepsPreviousData: true },
  );
}

export function DueReliefsScreen(): ReactNode {
  const messages = useMessages(alertMessages);
  const { relieve } = useMessages(dispatchMessages);
  return (
    <Screen title={messages.dueReliefs} isScrollable={false}>
      <VirtualList
        query={useAlertSubjects('deployment_time', listDueReliefs)}
        getKey={({ unit }) => unit.id}
        empty={<EmptyState icon={Check} title={messages.nothingDue} />}
        renderItem={({ unit, task }) => (
          <UnitRow
            unit={unit}
            task={task ?? undefined}
            onPress={() => router.navigate(`/unit/${unit.id}`)}
            action={
              <ActionButton
                isInRow
                icon={ArrowLeftRight}
                label={relieve}
                onPress={() => router.navigate(`/unit/${unit.id}/relieve`)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}

/** The route parameter `kind` names the alert. */
export function DueTasksScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ kind?: string }>();
  const kind = TASK_ALERT_KINDS.find((value) => value === parameters.kind) ?? 'request';
  const messages = useMessages(alertMessages);
  const { depart, assign } = useMessages(dispatchMessages);
  const { dispatchUnits } = useReservationActions();
  return (
    <Screen title={messages.listTitles[kind]} isScrollable={false}>
      <VirtualList
        query={useAlertSubjects(kind, (...target) => listDueTasks(...target, kind))}
        getKey={({ task }) => task.id}
        empty={<EmptyState icon={Check} title={messages.nothingDue} />}
        renderItem={(summary) => (
          <TaskRow
            summary={summary}
            onPress={() => router.navigate(`/task/${summary.task.id}`)}
            action={
              kind === 'departure' ? (
                <ActionButton
                  isInRow
                  icon={Send}
                  label={depart}
                  onPress={() => dispatchUnits(summary.task, summary.reservedUnits)}
                />
              ) : (
                <ActionButton
                  isInRow
                  icon={Plus}
                  label={assign}
                  onPress={() => router.navigate(`/task/${summary.task.id}/assign`)}
                />
              )
            }
          />
        )}
      />
    </Screen>
  );
}
