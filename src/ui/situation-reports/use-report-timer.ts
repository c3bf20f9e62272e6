import { findLastReport } from '../../core/situation-reports/find-last-report';
import { getRemainingMinutes, getReportDueTime } from '../../domain/situation-reports/report-timer';
import { formatDuration, formatTime } from '../../domain/time/format-time';
import { MINUTE_MS } from '../../domain/time/timestamp';
import { situationReportMessages } from '../../i18n/situation-report-messages';
import { useClockValue, useCoreQuery, useDeployment, useMessages, useSettings } from '../application';

const NO_BREAK_SPACE = '\u00A0';

interface ReportTimer {
  remainingMinutes: number;
  isDue: boolean;
  description: string;
}

/** Renders once a minute without a query. Null while it loads, and for a read-only deployment. */
export function useReportTimer(): ReportTimer | null {
  const messages = useMessages(situationReportMessages);
  const { deployment, isReadOnly } = useDeployment();
  const { data: lastReport } = useCoreQuery(['last-report', deployment.id], ['log_entries'], (reader) =>
    findLastReport(reader, deployment.id),
  );
  const dueAt = getReportDueTime(
    lastReport?.occurred_at ?? deployment.started_at,
    useSettings().report_interval_min,
  );
  const remainingMinutes = useClockValue((now) => getRemainingMinutes(dueAt, now));
  if (isReadOnly || lastReport === undefined) return null;

  const isDue = remainingMinutes <= 0;
  const describe = isDue ? messages.dueSince : messages.dueAt;
  const duration = formatDuration(Math.abs(remainingMinutes) * MINUTE_MS).replaceAll(' ', NO_BREAK_SPACE);
  return { remainingMinutes, isDue, description: describe(formatTime(dueAt), duration) };
}
