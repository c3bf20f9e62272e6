import { router } from 'expo-router';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { formatDuration } from '../../domain/time/format-time';
import { MINUTE_MS } from '../../domain/time/timestamp';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { useMessages } from '../application';
import { Badge, ListRow, Text } from '../components';
import { useReportTimer } from '../situation-reports/use-report-timer';

export function ReportDueRow(): ReactNode {
  const messages = useMessages(dashboardMessages);
  const timer = useReportTimer();
  if (!timer) return null;
  const duration = formatDuration(Math.abs(timer.remainingMinutes) * MINUTE_MS);
  return (
    <ListRow
      icon={RadioTower}
      title={messages.nextReport}
      trailing={
        timer.isDue ? (
          <Badge tone="alarm" label={messages.overdueBy(duration)} />
        ) : (
          <Text variant="heading">{messages.dueIn(duration)}</Text>
        )
      }
      onPress={() => router.navigate('/situation-report')}
    />
  );
}
