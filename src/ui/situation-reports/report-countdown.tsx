import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { formatCountdown } from '../../domain/situation-reports/report-timer';
import { situationReportMessages } from '../../i18n/situation-report-messages';
import { useMessages } from '../application';
import { HeaderIndicator, Text } from '../components';
import { useReportTimer } from './use-report-timer';

export function ReportCountdown(): ReactNode {
  const messages = useMessages(situationReportMessages);
  const timer = useReportTimer();
  if (!timer) return null;
  return (
    <HeaderIndicator
      icon={timer.isDue ? BellRing : Timer}
      tone={timer.isDue ? 'alarm' : 'neutral'}
      text={timer.isDue ? messages.due : formatCountdown(timer.remainingMinutes)}
      label={timer.description}
      onPress={() => router.navigate('/situation-report')}
    />
  );
}

export function ReportDueText(): ReactNode {
  const timer = useReportTimer();
  if (!timer) return null;
  return (
    <Text variant="label" color={timer.isDue ? 'alarm' : 'text'}>
      {timer.description}
    </Text>
  );
}
