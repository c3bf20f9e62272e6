import { getRemainingMinutes } from '../../domain/situation-reports/report-timer';
import { formatDuration, formatTime } from '../../domain/time/format-time';
import { MINUTE_MS, toTimestamp } from '../../domain/time/timestamp';
import { situationReportMessages } from '../../i18n/situation-report-messages';
import { useDeadlines } from '../alerts/use-deadlines';
import { useClockValue, useDeployment, useMessages } from '../application';

const NO_BREAK_SPACE = '\u00A0';

interface ReportTimer {
  remainingMinutes: number;
  isDue: boolean;
  description: string;
}

/** Renders once a minute without a query. Null while it loads, and for a read-only deployment. */
export function useReportTimer(): ReportTimer | null {
  const messages = useMessages(situationReportMessages);
  const { id } = useDeployment().deployment;
  const deadlines = useDeadlines()?.find(({ deploymentId }) => deploymentId === id);
  const dueAt = deadlines && toTimestamp(deadlines.reportDueMs);
  const remainingMinutes = useClockValue((now) => (dueAt ? getRemainingMinutes(dueAt, now) : 0));
  if (!dueAt) return null;

  const isDue = remainingMinutes <= 0;
  const describeDueTime = isDue ? messages.dueSince : messages.dueAt;
  const duration = formatDuration(Math.abs(remainingMinutes) * MINUTE_MS).replaceAll(' ', NO_BREAK_SPACE);
  return { remainingMinutes, isDue, description: describeDueTime(formatTime(dueAt), duration) };
}
