import type { CheckIn } from '../../domain/check-in/check-in-schema';
import type { AnnouncedUnit, Unit } from '../../domain/entities/unit';
import { chooseAllFields, combineRecords } from '../../domain/identity/combine-records';
import type { UnitMatch } from '../../domain/identity/match-unit';
import { findAnnouncedUnit } from '../announced-units/announced-unit-queries';
import type { CommandScope } from '../commands/command-transaction';
import { findLatestStay } from '../identity/find-latest-stay';
import { findUnitMatches } from '../identity/find-unit-matches';
import { findUnits } from '../units/get-unit';
import type { UnitDetailFields } from './resolve-unit-details';

type LinkInput = Pick<
  CheckIn,
  'announced_unit_id' | 'previous_unit_id' | 'distinct_unit_ids' | 'is_prefilled'
>;

interface CheckInLinks {
  /** With the empty ones filled from `announcement`. */
  fields: UnitDetailFields;
  announcement: AnnouncedUnit | undefined;
  previousStay: Unit | undefined;
  duplicateUnit: Unit | undefined;
}

function fillFromAnnouncement(
  fields: UnitDetailFields,
  { expected_at, ...announcement }: AnnouncedUnit,
): UnitDetailFields {
  return combineRecords(fields, announcement, { ...chooseAllFields('known'), notes: 'both' });
}

/** The known units that a check-in refers to: those that `input` names, or else those with the verdict `match`. */
export async function resolveCheckInLinks(
  { transaction, deploymentId }: CommandScope,
  enteredFields: UnitDetailFields,
  { announced_unit_id, previous_unit_id, distinct_unit_ids, is_prefilled }: LinkInput,
): Promise<CheckInLinks> {
  const findMatchedUnit = <Known extends Unit | AnnouncedUnit>(
    matches: UnitMatch<Known>[],
  ): Known | undefined =>
    matches.find(({ verdict, unit }) => verdict === 'match' && !distinct_unit_ids.includes(unit.id))?.unit;

  const enteredMatches = await findUnitMatches(transaction, deploymentId, enteredFields);
  const namedAnnouncement = announced_unit_id
    ? await findAnnouncedUnit(transaction, deploymentId, announced_unit_id)
    : null;
  const announcement =
    namedAnnouncement?.state === 'expected' ? namedAnnouncement : findMatchedUnit(enteredMatches.announced);
  const fields =
    announcement && !is_prefilled ? fillFromAnnouncement(enteredFields, announcement) : enteredFields;
  const matches =
    fields === enteredFields ? enteredMatches : await findUnitMatches(transaction, deploymentId, fields);

  const [namedStay] = previous_unit_id ? await findUnits(transaction, deploymentId, [previous_unit_id]) : [];
  const latestStay =
    namedStay && !namedStay.voided_at
      ? await findLatestStay(transaction, namedStay)
      : findMatchedUnit(matches.departed);
  const hasReturned = latestStay !== undefined && latestStay.status !== 'checked_out';
  const duplicateUnits = matches.present.flatMap(({ isDuplicate, unit }) => (isDuplicate ? unit : []));
  return {
    fields,
    announcement,
    previousStay: hasReturned ? undefined : latestStay,
    duplicateUnit: hasReturned
      ? latestStay
      : (duplicateUnits.find(({ id }) => !distinct_unit_ids.includes(id)) ?? duplicateUnits[0]),
  };
}
