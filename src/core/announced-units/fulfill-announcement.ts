import type { AnnouncedUnit, Unit } from '../../domain/entities/unit';
import { matchUnit } from '../../domain/identity/match-unit';
import type { CommandScope } from '../commands/command-transaction';
import { findUnitMatches } from '../identity/find-unit-matches';
import { findAnnouncedUnit } from './announced-unit-queries';
import { appendAnnouncementEntries } from './announcement-entries';

/** Logs that `announcement` has arrived as `unit`. */
export function appendFulfillmentEntry(
  scope: CommandScope,
  announcement: AnnouncedUnit,
  unit: Unit,
): Promise<void> {
  return appendAnnouncementEntries(scope, 'announcements_fulfilled', [announcement], () => [
    {
      id: announcement.id,
      unit: announcement,
      values: { state: 'arrived', unit_id: unit.id },
      remark: `#${unit.unit_number}`,
    },
  ]);
}

/**
 * Marks the expected unit that an edited unit turns out to be as arrived, and returns it: the one with
 * `announcedUnitId`, or else one that is a `match` only since the edit.
 */
export async function fulfillAnnouncement(
  scope: CommandScope,
  oldUnit: Unit,
  unit: Unit,
  announcedUnitId: string | undefined,
): Promise<AnnouncedUnit | null> {
  const { transaction, deploymentId } = scope;
  if (unit.status === 'checked_out') return null;
  const announcement = announcedUnitId
    ? await findAnnouncedUnit(transaction, deploymentId, announcedUnitId)
    : (await findUnitMatches(transaction, deploymentId, unit)).announced.find(
        (match) => match.verdict === 'match' && matchUnit(oldUnit, [match.unit]).verdict !== 'match',
      )?.unit;
  if (announcement?.state !== 'expected') return null;
  await appendFulfillmentEntry(scope, announcement, unit);
  return announcement;
}
