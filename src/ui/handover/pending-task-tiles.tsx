import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ComponentProps, ReactNode } from 'react';
import type { Dashboard } from '../../core/dashboard/get-dashboard';
import { describeRequest, describeReservation } from '../../core/situation-reports/dispatch-lines';
import type { PendingTask } from '../../core/tasks/pending-tasks';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { formatDayAndTime } from '../../i18n/format-relative-time';
import { handoverMessages } from '../../i18n/handover-messages';
import { openTab, useLanguage, useNow } from '../application';
import { STATUS_ICONS } from '../components';
import { BriefingList } from './briefing-list';

const MAX_LISTED_TASK_COUNT = 8;

export function PendingTaskTiles({
  requests,
  reservations,
}: Pick<Dashboard, 'requests' | 'reservations'>): ReactNode {
  const language = useLanguage();
  const now = useNow();

  function toItem(
    { task: { id, due_at } }: PendingTask,
    title: string,
  ): ComponentProps<typeof BriefingList>['items'][number] {
    const isUrgent = due_at !== null && Date.parse(due_at) <= now.getTime();
    return { id, title, tag: due_at && formatDayAndTime(due_at, now, language), isUrgent };
  }

  return (
    <>
      <BriefingList
        icon={Megaphone}
        caption={dashboardMessages[language].openRequests(requests.length)}
        totalCount={requests.length}
        items={requests
          .slice(0, MAX_LISTED_TASK_COUNT)
          .map((request) => toItem(request, describeRequest(request, language)))}
        testID="briefing-requests"
        onPress={() => openTab('/tasks?list=open')}
      />
      <BriefingList
        icon={STATUS_ICONS.reserved}
        caption={handoverMessages[language].reservations(reservations.length)}
        totalCount={reservations.length}
        items={reservations.slice(0, MAX_LISTED_TASK_COUNT).map((reservation) => ({
          ...toItem(reservation, describeReservation(reservation, language)),
          detail: reservation.reservedUnits.map(getUnitLabel).join(', '),
        }))}
        testID="briefing-reservations"
        onPress={() => openTab('/tasks?list=open')}
      />
    </>
  );
}
