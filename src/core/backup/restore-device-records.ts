import { changesDeployment } from '../../domain/backup/restore-plan';
import { foldText } from '../../domain/input/text';
import type { Language } from '../../domain/language';
import type { WriterProfile } from '../../domain/profiles/writer-profile';
import { insertRows } from '../database/insert-rows';
import type { DatabaseTransaction } from '../database/schema';
import { listProfiles } from '../profiles/profile-queries';
import type { RestorePreview } from './preview-restore';
import { restoreOrganizations } from './restore-organizations';

/** The first start asks for a name only, so a missing role matches any. */
function isSameWriter(first: WriterProfile, second: WriterProfile): boolean {
  return (
    foldText(first.name) === foldText(second.name) &&
    (!first.role || !second.role || first.role === second.role)
  );
}

/** Adds the profiles, organizations, settings and activity records that the device lacks. */
export async function restoreDeviceRecords(
  transaction: DatabaseTransaction,
  { manifest, deviceRecords, plans }: RestorePreview,
  language: Language,
): Promise<void> {
  const deviceProfiles = await listProfiles(transaction);
  const profiles = deviceRecords.flatMap(({ type, value }) =>
    type === 'profile' && !deviceProfiles.some((profile) => isSameWriter(profile, value)) ? value : [],
  );
  await insertRows(transaction, 'writer_profiles', profiles, 'IGNORE');

  const settings = deviceRecords
    .flatMap(({ type, value }) => (type === 'settings' ? Object.entries(value) : []))
    .map(([key, value]) => ({ key, value: JSON.stringify(value) }));
  // A deployment that is taken over keeps its timers.
  const isTakeover = manifest.kind === 'transfer' && plans.some(changesDeployment);
  await insertRows(transaction, 'settings', settings, isTakeover ? 'REPLACE' : 'IGNORE');

  const activityRecords = deviceRecords.flatMap(({ type, value }) =>
    type === 'activity_record' ? { ...value, detail: JSON.stringify(value.detail) } : [],
  );
  await insertRows(transaction, 'activity_records', activityRecords, 'IGNORE');

  const organizations = deviceRecords.flatMap(({ type, value }) => (type === 'organization' ? value : []));
  await restoreOrganizations(transaction, organizations, plans, language);
}
