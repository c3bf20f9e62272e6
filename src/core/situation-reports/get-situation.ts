import type { Deployment } from '../../domain/entities/deployment';
import type { Unit } from '../../domain/entities/unit';
import type { Language } from '../../domain/language';
import type { ChainBreak, ChainHead } from '../../domain/log/log-entry';
import type { SupplyNeeds } from '../../domain/meals/supply-needs';
import type { WriterProfile } from '../../domain/profiles/writer-profile';
import { getReportDueTime } from '../../domain/situation-reports/report-timer';
import type { Timestamp } from '../../domain/time/timestamp';
import { getDashboard, type Dashboard } from '../dashboard/get-dashboard';
import type { DatabaseReader } from '../database/schema';
import { getDeployment } from '../deployments/deployment-queries';
import { getDeploymentState } from '../deployments/deployment-state';
import { getOpenItems, type OpenItems } from '../handover/get-open-items';
import { getOpenTasks, type OpenTasks } from '../handover/get-open-tasks';
import { getChainHead } from '../hash-chain/stored-entries';
import { listRecentControlValues } from '../logbook/list-recent-control-values';
import { getSupplyNeeds } from '../meals/meal-queries';
import { getActiveWriter } from '../profiles/profile-queries';
import { getSettings } from '../settings/settings';
import { listUnits } from '../units/list-units';
import { countMovements, type Movements } from './count-movements';
import { findLastReport } from './find-last-report';
import { readFreeCapacity } from './read-free-capacity';

/** The facts of the next situation report. */
export interface Situation extends Dashboard, OpenTasks, OpenItems {
  reportNumber: number;
  asOf: Timestamp;
  /** The time of the last report, or the start of the deployment. */
  since: Timestamp;
  nextReportAt: Timestamp;
  deployment: Deployment;
  writer: WriterProfile | null;
  head: ChainHead;
  chainBreak: ChainBreak | null;
  longestWaitingUnit: Unit | null;
  movements: Movements;
  /** As the last report stated it. */
  freeCapacity: string | null;
  supply: SupplyNeeds;
  /** Of the last report, as the defaults of the next. */
  lastAddressing: { recipient: string | null; medium: string | null } | undefined;
}

async function countReports(reader: DatabaseReader, deploymentId: string): Promise<number> {
  const { reportCount } = await reader
    .selectFrom('log_entries')
    .select(({ fn }) => fn.countAll<number>().as('reportCount'))
    .where('deployment_id', '=', deploymentId)
    .where('kind', '=', 'report')
    .executeTakeFirstOrThrow();
  return reportCount;
}

export async function getSituation(
  reader: DatabaseReader,
  deploymentId: string,
  asOf: Timestamp,
  language?: Language,
): Promise<Situation> {
  const now = new Date(asOf);
  const { deploy_warn_min, report_interval_min } = await getSettings(reader);
  const deployment = await getDeployment(reader, deploymentId);
  const lastReport = await findLastReport(reader, deploymentId);
  const { units } = await listUnits(reader, deploymentId, now, {
    status: 'available',
    sort: 'longest_wait',
    limit: 1,
  });
  return {
    ...(await getDashboard(reader, deploymentId, now, deploy_warn_min)),
    ...(await getOpenTasks(reader, deploymentId)),
    ...(await getOpenItems(reader, deploymentId)),
    reportNumber: (await countReports(reader, deploymentId)) + 1,
    freeCapacity: lastReport && (await readFreeCapacity(reader, deploymentId, lastReport.seq)),
    asOf,
    since: lastReport?.occurred_at ?? deployment.started_at,
    nextReportAt: getReportDueTime(asOf, report_interval_min),
    deployment,
    writer: await getActiveWriter(reader),
    head: await getChainHead(reader, deploymentId),
    chainBreak: (await getDeploymentState(reader, deploymentId)).chainBreak,
    longestWaitingUnit: units[0] ?? null,
    movements: await countMovements(reader, deploymentId, lastReport?.seq ?? 0),
    lastAddressing: (await listRecentControlValues(reader, deploymentId, 'report', 1))[0],
    supply: await getSupplyNeeds(reader, deploymentId, language),
  };
}
