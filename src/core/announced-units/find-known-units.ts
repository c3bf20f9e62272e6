import {
  createIdentityIndex,
  isSameUnit,
  type IdentifyingFields,
} from '../../domain/announced-units/announced-unit-identity';
import type { Announcement } from '../../domain/announced-units/announcement-schema';
import type { Language } from '../../domain/language';
import { createTimeSlicer } from '../../domain/progress';
import type { DatabaseReader } from '../database/schema';
import { listOrganizations } from '../organizations/organization-queries';

export type KnownState = 'expected' | 'present';

/** The members of `announcements` that the deployment already expects or has checked in. */
export async function findKnownUnits(
  reader: DatabaseReader,
  deploymentId: string,
  announcements: readonly Announcement[],
  language: Language,
): Promise<Map<Announcement, KnownState>> {
  const rows = await reader
    .selectFrom('units')
    .select((eb) => ['org_name', 'callsign', 'vehicles', eb.val<KnownState>('present').as('state')])
    .where('deployment_id', '=', deploymentId)
    .where('status', '!=', 'checked_out')
    .$castTo<{ org_name: string | null; callsign: string | null; vehicles: string; state: KnownState }>()
    .unionAll(
      reader
        .selectFrom('announced_units')
        .select((eb) => ['org_name', 'callsign', 'vehicles', eb.val<KnownState>('expected').as('state')])
        .where('deployment_id', '=', deploymentId)
        .where('announced_units.state', '=', 'expected'),
    )
    .execute();
  const stateByAnnouncement = new Map<Announcement, KnownState>();
  if (rows.length === 0) return stateByAnnouncement;

  const slicer = createTimeSlicer();
  const identityIndex = createIdentityIndex<IdentifyingFields & { state: KnownState }>();
  for (const row of rows) {
    identityIndex.addUnit({ ...row, vehicles: JSON.parse(row.vehicles) });
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  const organizations = await listOrganizations(reader, language);
  for (const announcement of announcements) {
    const knownUnit = identityIndex
      .listCandidates(announcement)
      .find((unit) => isSameUnit(unit, { ...announcement, org_name: announcement.org }, organizations));
    if (knownUnit) stateByAnnouncement.set(announcement, knownUnit.state);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return stateByAnnouncement;
}
