import { listRecordDeploymentIds, type ActivityRecord } from '../../domain/activity/activity-record';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings/settings';
import { listActivityRecords } from '../activity/activity-records';
import type { CoreContext } from '../context';
import { ignoreCorruption } from '../database/ignore-corruption';
import type { DatabaseReader } from '../database/schema';
import { parseJsonColumn } from '../hash-chain/json-columns';
import { toValidRecords, type BackupRecord } from './backup-records';

/** The settings that govern a running deployment; the others belong to the device. */
const TRANSFERRED_SETTINGS: (keyof Settings)[] = [
  'report_interval_min',
  'deploy_warn_min',
  'rest_period_min',
  'region',
];

/** The records that concern the deployment. One that covers several is narrowed to it. */
export function narrowActivityRecords(
  records: readonly ActivityRecord[],
  deploymentId: string,
): ActivityRecord[] {
  return records
    .filter((record) => listRecordDeploymentIds(record).includes(deploymentId))
    .map((record) =>
      record.detail.deployment_ids
        ? { ...record, detail: { ...record.detail, deployment_ids: [deploymentId] } }
        : record,
    );
}

/** All records, or those of the deployment `transferredId`, oldest first. */
export async function readActivityRecords(
  reader: DatabaseReader,
  transferredId: string | null,
): Promise<BackupRecord[]> {
  const records = (await listActivityRecords(reader).catch(ignoreCorruption))?.reverse() ?? [];
  return toValidRecords(
    'activity_record',
    transferredId === null ? records : narrowActivityRecords(records, transferredId),
  );
}

/** A transfer states the defaults too, because they replace the receiver's values. */
async function readSettings(context: CoreContext, isTransfer: boolean): Promise<object[]> {
  const rows =
    (await context.database.selectFrom('settings').selectAll().execute().catch(ignoreCorruption)) ?? [];
  const values = new Map(rows.map(({ key, value }) => [key, parseJsonColumn(value)]));
  const defaults: Settings = { ...DEFAULT_SETTINGS, region: context.getRegion() };
  return isTransfer
    ? TRANSFERRED_SETTINGS.map((key) => ({ [key]: values.get(key) ?? defaults[key] }))
    : [...values].map(([key, value]) => ({ [key]: value }));
}

/** All profiles, with all organizations and settings or those that concern the deployment `transferredId`. */
export async function readConfigurationRecords(
  context: CoreContext,
  transferredId: string | null,
): Promise<BackupRecord[]> {
  const reader = context.database;
  const profiles = reader.selectFrom('writer_profiles').selectAll();
  let organizations = reader.selectFrom('organizations').selectAll();
  if (transferredId !== null) {
    const organizationIds = reader
      .selectFrom('units')
      .select('org_id')
      .where('deployment_id', '=', transferredId);
    organizations = organizations.where('id', 'in', organizationIds);
  }
  return [
    ...toValidRecords('profile', await profiles.execute().catch(ignoreCorruption)),
    ...toValidRecords('organization', await organizations.execute().catch(ignoreCorruption)),
    ...toValidRecords('settings', await readSettings(context, transferredId !== null)),
  ];
}
