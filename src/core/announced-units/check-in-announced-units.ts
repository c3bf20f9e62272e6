import type * as z from 'zod';
import {
  getAnnouncedStrength,
  getAnnouncedUnitName,
  toAnnouncement,
} from '../../domain/announced-units/announced-details';
import { formationArrivalSchema, suggestArrivalValues } from '../../domain/announced-units/formation-arrival';
import { checkInCommandSchema, type CheckIn } from '../../domain/check-in/check-in-schema';
import { requireConfirmation } from '../../domain/commands/confirmations';
import type { AnnouncedUnit } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import { parseInput } from '../../domain/input/parse-input';
import type { Organization } from '../../domain/organizations/organization';
import { createTimeSlicer } from '../../domain/progress';
import { appendCheckInEntry } from '../check-in/check-in-unit';
import type { CommandScope } from '../commands/command-transaction';
import { defineCommand } from '../commands/define-command';
import { findUnitMatches } from '../identity/find-unit-matches';
import { listOrganizations } from '../organizations/organization-queries';
import { getAnnouncedUnits } from './announced-unit-queries';
import { changeAnnouncementStates } from './announcement-entries';

function toCheckIn(
  unit: AnnouncedUnit,
  { overrides, occurred_at, station_name }: z.output<typeof formationArrivalSchema>,
  organizations: readonly Organization[],
): CheckIn {
  const org = overrides[unit.id]?.org ?? suggestArrivalValues(unit, organizations).org;
  const strength = overrides[unit.id]?.strength ?? getAnnouncedStrength(unit);
  if (!org || !strength) {
    throw new AppError('announced_unit_incomplete', `overrides lacks org or strength for id=${unit.id}`, {
      parameters: { unit: getAnnouncedUnitName(unit) },
    });
  }
  const [firstVehicle, ...additional_vehicles] = unit.vehicles;
  return parseInput(checkInCommandSchema, {
    ...toAnnouncement(unit),
    ...firstVehicle,
    ...strength,
    org,
    vehicle: firstVehicle?.type,
    additional_vehicles,
    occurred_at,
    station_name,
    announced_unit_id: unit.id,
    is_prefilled: true,
    confirm_duplicate: true,
  });
}

/**
 * Whether `unit` may be present, or may be a departed unit, so that the user must compare the records. A similar unit
 * that fulfilled another announcement was declared distinct when it was announced.
 */
async function needsComparison(
  { transaction, deploymentId }: CommandScope,
  unit: AnnouncedUnit,
): Promise<boolean> {
  const { present, departed } = await findUnitMatches(transaction, deploymentId, unit);
  if (present[0]?.verdict === 'match') return true;
  const similarIds = [...present, ...(departed[0]?.verdict === 'match' ? [] : departed)].map(
    (match) => match.unit.id,
  );
  if (similarIds.length === 0) return false;
  const arrivals = await transaction
    .selectFrom('announced_units')
    .select('unit_id')
    .distinct()
    .where('deployment_id', '=', deploymentId)
    .where('state', '=', 'arrived')
    .where('unit_id', 'in', similarIds)
    .execute();
  return arrivals.length < similarIds.length;
}

/**
 * Checks in several announced units, each with a separate entry. Units that have already arrived are skipped, and one that
 * was cancelled meanwhile arrives nevertheless. Possible duplicates stay expected, after a confirmation that names them.
 */
export const checkInAnnouncedUnits = defineCommand({
  inputSchema: formationArrivalSchema,
  scope: 'deployment',
  accessLevel: 'terminal',
  async handleCommand(scope, input) {
    const { transaction, deploymentId, language, progress } = scope;
    const units = await getAnnouncedUnits(transaction, deploymentId, [...new Set(input.announced_unit_ids)]);
    const organizations = await listOrganizations(transaction, language);
    const slicer = createTimeSlicer(progress.signal);
    const skippedNames: string[] = [];
    for (const [index, unit] of units.filter(({ state }) => state !== 'arrived').entries()) {
      if (await needsComparison(scope, unit)) skippedNames.push(getAnnouncedUnitName(unit));
      else {
        if (unit.state === 'cancelled')
          await changeAnnouncementStates(scope, 'announcements_restored', [unit.id]);
        await appendCheckInEntry(scope, toCheckIn(unit, input, organizations));
      }
      progress.onProgress?.((index + 1) / units.length);
      if (slicer.isExpired()) await slicer.yieldToEventLoop();
    }
    if (skippedNames.length > 0)
      requireConfirmation(scope, 'skip_possible_duplicates', { units: skippedNames.join(', ') });
  },
});
