import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { formatCountdown, getRemainingMinutes } from '../../domain/situation-reports/report-timer';
import { situationReportMessages } from '../../i18n/situation-report-messages';
import { useClockValue, useMessages } from '../application';
import { HeaderIndicator } from '../components';
import { useReportDueTime } from './use-report-due-time';

export function ReportCountdown(): ReactNode {
  const messages = useMessages(situationReportMessages);
  const dueAt = useReportDueTime();
  const minuteCount = useClockValue((now) => (dueAt === null ? null : getRemainingMinutes(dueAt, now)));
  if (minuteCount === null) return null;

  const duration = formatCountdown(Math.abs(minuteCount));
  const openReport = (): void => router.navigate('/situation-report');
  return minuteCount > 0 ? (
    <HeaderIndicator icon={Timer} text={duration} label={messages.dueIn(duration)} onPress={openReport} />
  ) : (
    <HeaderIndicator
      icon={BellRing}
      tone="alarm"
      text={messages.due}
      label={messages.overdueBy(duration)}
      onPress={openReport}
    />
  );
}
