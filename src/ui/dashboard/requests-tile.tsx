import Megaphone from 'lucide-react-native/icons/megaphone';
import { memo, use, type ReactNode } from 'react';
import { describeRequest } from '../../core/situation-reports/dispatch-lines';
import type { PendingTask } from '../../core/tasks/pending-tasks';
import type { Timestamp } from '../../domain/time/timestamp';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { formatDayAndTime } from '../../i18n/format-relative-time';
import { useDeploymentClockValue, useLanguage } from '../application';
import { layoutStyles, Row, Text, Tile } from '../components';
import { DashboardLinksContext, useLinkHandlerFactory } from './dashboard-links';

const MAX_LISTED_REQUEST_COUNT = 2;

function DueTime({ dueAt }: { dueAt: Timestamp }): ReactNode {
  const language = useLanguage();
  return (
    <Text variant="label">{useDeploymentClockValue((now) => formatDayAndTime(dueAt, now, language))}</Text>
  );
}

/** Renders nothing if `requests` is empty. Kiosk mode omits the titles, which can be personal data. */
export const RequestsTile = memo(function RequestsTile({ requests }: { requests: PendingTask[] }): ReactNode {
  const language = useLanguage();
  const createLinkHandler = useLinkHandlerFactory();
  const listedCount = use(DashboardLinksContext) ? MAX_LISTED_REQUEST_COUNT : 0;
  if (requests.length === 0) return null;
  return (
    <Tile
      tone="warning"
      icon={Megaphone}
      caption={dashboardMessages[language].openRequests(requests.length)}
      isCompact
      testID="open-requests"
      onPress={createLinkHandler('/tasks?list=open')}
    >
      {requests.slice(0, listedCount).map((request) => (
        <Row key={request.task.id} align="flex-start">
          <Text variant="label" numberOfLines={2} style={layoutStyles.fill}>
            {describeRequest(request, language)}
          </Text>
          {request.task.due_at && <DueTime dueAt={request.task.due_at} />}
        </Row>
      ))}
    </Tile>
  );
});
