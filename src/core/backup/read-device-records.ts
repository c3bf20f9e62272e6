import { listRecordDeploymentIds, type ActivityRecord } from '../../domain/activity/activity-record';
import type { Settings } from '../../domain/settings/settings';
import { listActivityRecords } from '../activity/activity-records';
import { ignoreCorruption } from '../database/ignore-corruption';
import type { DatabaseReader } from '../database/schema';
import { parseJsonColumn } from '../hash-chain/json-columns';
import { backupRecordSchema, type BackupRecord, type DeviceRecord } from './backup-records';

/** The settings that govern a running deployment; the others belong to the device. */
const TRANSFERRED_SETTINGS: (keyof Settings)[] = [
  'report_interval_min',
  'deploy_warn_min',
  'rest_period_min',
];

/** Oldest first. A record that covers several deployments is narrowed to the transferred one. */
async function readActivityRecords(
  reader: DatabaseReader,
  transferredId: string | null,
): Promise<ActivityRecord[]> {
  const records = (await listActivityRecords(reader)).reverse();
  if (transferredId === null) return records;
  return records
    .filter((record) => listRecordDeploymentIds(record).includes(transferredId))
    .map((record) =>
      record.detail.deployment_ids
        ? { ...record, detail: { ...record.detail, deployment_ids: [transferredId] } }
        : record,
    );
}

/** All profiles, organizations, settings and activity records, or those that concern the deployment `transferredId`. */
export async function readDeviceRecords(
  reader: DatabaseReader,
  transferredId: string | null,
): Promise<BackupRecord[]> {
  let profiles = reader.selectFrom('writer_profiles').selectAll();
  let organizations = reader.selectFrom('organizations').selectAll();
  let settings = reader.selectFrom('settings').selectAll();
  if (transferredId !== null) {
    const writerIds = reader.selectFrom('log_personal_data').select('writer_id');
    const organizationIds = reader.selectFrom('units').select('org_id');
    profiles = profiles.where('id', 'in', writerIds.where('deployment_id', '=', transferredId));
    organizations = organizations.where(
      'id',
      'in',
      organizationIds.where('deployment_id', '=', transferredId),
    );
    settings = settings.where('key', 'in', TRANSFERRED_SETTINGS);
  }
  const settingRows = await settings.execute().catch(ignoreCorruption);
  const valuesByType: Record<DeviceRecord['type'], object[] | undefined> = {
    profile: await profiles.execute().catch(ignoreCorruption),
    organization: await organizations.execute().catch(ignoreCorruption),
    settings: settingRows?.map(({ key, value }) => ({ [key]: parseJsonColumn(value) })),
    activity_record: await readActivityRecords(reader, transferredId).catch(ignoreCorruption),
  };
  // A row that was altered outside the app is left out, because the reader would refuse the whole file.
  return Object.entries(valuesByType).flatMap(([type, values = []]) =>
    values.flatMap((value) => backupRecordSchema.safeParse({ type, value }).data ?? []),
  );
}
