import {
  isSameUnit,
  listIdentityKeys,
  type IdentifyingFields,
} from '../../domain/announced-units/announced-unit-identity';
import { listEquivalentKeys } from '../../domain/check-in/callsign-designators';
import type { AnnouncedUnit } from '../../domain/entities/unit';
import type { CommandScope } from '../commands/command-transaction';
import { listOrganizations } from '../organizations/organization-queries';
import { findAnnouncedUnit, listExpectedUnits } from './announced-unit-queries';

const CANDIDATE_COUNT = 20;

/**
 * The expected unit that a check-in fulfils: the one with `announcedUnitId` if it is still expected, else the one with
 * the same plate or callsign.
 */
export async function findAnnouncement(
  { transaction, deploymentId, language }: CommandScope,
  unit: IdentifyingFields,
  announcedUnitId: string | undefined,
): Promise<AnnouncedUnit | undefined> {
  const selectedUnit = announcedUnitId
    ? await findAnnouncedUnit(transaction, deploymentId, announcedUnitId)
    : null;
  if (selectedUnit?.state === 'expected') return selectedUnit;

  const keys = listIdentityKeys(unit).flatMap(listEquivalentKeys);
  if (keys.length === 0) return undefined;
  const alternatives = keys.map((key) => [`\n${key}\n`]);
  const { items } = await listExpectedUnits(transaction, deploymentId, {
    alternatives,
    limit: CANDIDATE_COUNT,
  });
  if (items.length === 0) return undefined;
  const organizations = await listOrganizations(transaction, language);
  const countSharedKeys = (candidate: AnnouncedUnit): number =>
    listIdentityKeys(candidate).filter((key) => keys.includes(key)).length;
  return items
    .filter((candidate) => isSameUnit(candidate, unit, organizations))
    .sort((first, second) => countSharedKeys(second) - countSharedKeys(first))[0];
}
