import { findLastReport } from '../../core/situation-reports/find-last-report';
import { getReportDueTime } from '../../domain/situation-reports/report-timer';
import type { Timestamp } from '../../domain/time/timestamp';
import { useCoreQuery, useDeployment, useSettings } from '../application';

/** Null while it loads, and for a read-only deployment. */
export function useReportDueTime(): Timestamp | null {
  const { deployment, isReadOnly } = useDeployment();
  const { report_interval_min } = useSettings();
  const { data: lastReport } = useCoreQuery(['last-report', deployment.id], ['log_entries'], (reader) =>
    findLastReport(reader, deployment.id),
  );
  if (isReadOnly || lastReport === undefined) return null;
  return getReportDueTime(lastReport?.occurred_at ?? deployment.started_at, report_interval_min);
}
