/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import type { Unit, Vehicle } from '../../domain/entities/unit';
import { toEpochMinutes } from '../../domain/exports/epoch-minutes';
import type { LogSnapshot } from '../../domain/exports/log-snapshot';
import { toCompactKey } from '../../domain/input/text';
import { getDurationMs } from '../../domain/time/timestamp';
import { getStrengthTotal, sumStrengths } from '../../domain/units/strength';
import { formatVehicles, getUnitName } from '../../domain/units/unit-labels';
import { getCategoryName, listVehicleCategories } from '../../domain/vehicles/vehicle-presets';
import { icsMessages } from '../../i18n/ics-messages';
import { statusMessages } from '../../i18n/status-messages';
import { renderWithNotes } from '../forces/unit-cells';
import type { TableRow } from '../pdf/pdf-document';
import type { ReportScope } from '../report-scope';
import { formatIcsTime } from './print-ics-form';

const messages = icsMessages.checkInList;

/** The columns of ICS 211 in order, with their relative widths. */
export const CHECK_IN_COLUMN_WEIGHTS = {
  state: 3.2,
  agency: 5,
  category: 3.2,
  kind: 6.8,
  type: 6,
  resource: 12.4,
  teamCode: 2.6,
  requestNumber: 5.6,
  checkIn: 6.6,
  leader: 7.4,
  personnel: 5.2,
  contact: 8.6,
  homeUnit: 7,
  departurePoint: 5.2,
  travelMethod: 5,
  assignment: 8.4,
  qualifications: 4.2,
  dataProvided: 5.4,
};
export type CheckInColumn = keyof typeof CHECK_IN_COLUMN_WEIGHTS;

function createRow(
  values: Partial<Record<CheckInColumn, ComponentChildren>>,
  variant?: TableRow['variant'],
): TableRow {
  return {
    variant,
    cells: Object.keys(CHECK_IN_COLUMN_WEIGHTS).map((column) => values[column as CheckInColumn]),
  };
}

/** `ST` or `TF` if one of `names` contains that designation. The vehicle count does not imply one. */
function findTeamCode(names: readonly (string | null)[]): string | undefined {
  const text = names.join(' ');
  if (/strike.?team/i.test(text) || /\bS\/?T\b(?!\.)/.test(text)) return 'ST';
  return /task.?force/i.test(text) || /\bTF\b/.test(text) ? 'TF' : undefined;
}

function formatKinds(vehicles: readonly Vehicle[]): string {
  const categories = listVehicleCategories(vehicles).filter((category) => category !== 'other');
  return categories.map((category) => getCategoryName(category, 'en-US', 1)).join(', ');
}

/** The ICS type that a name such as "Engine T3" or "Type 6 Engine" states. */
function findTypeNumber(vehicle: Vehicle | undefined): string | undefined {
  return /\b(?:(?:engine|tender|dozer) T|type ?)([1-7])\b/i.exec(vehicle?.type ?? '')?.[1];
}

function formatAssignment(unit: Unit, { tasksById }: LogSnapshot): string {
  if (unit.checked_out_at) return messages.checkedOut(formatIcsTime(unit.checked_out_at));
  const task = tasksById.get(unit.task_id ?? '');
  if (task) return task.destination ?? task.title;
  return unit.status === 'deployed' ? statusMessages.en.deployed : messages.staging;
}

function* generateUnitRows(unit: Unit, snapshot: LogSnapshot): Generator<TableRow> {
  const hasSeveralVehicles = unit.vehicles.length > 1;
  yield createRow({
    agency: unit.org_abbreviation,
    kind: !hasSeveralVehicles && formatKinds(unit.vehicles),
    type: unit.unit_type ?? (!hasSeveralVehicles && findTypeNumber(unit.vehicles[0])),
    resource: renderWithNotes(<b>{getUnitName(unit)}</b>, [unit.formation]),
    teamCode: findTeamCode([unit.formation, unit.callsign, unit.unit_type]),
    requestNumber: unit.request_number,
    checkIn: formatIcsTime(unit.checked_in_at),
    leader: unit.contact_name,
    personnel: getStrengthTotal(unit),
    contact: unit.contact_phone,
    homeUnit: unit.home_station ?? unit.org_name,
    travelMethod: !hasSeveralVehicles && unit.vehicles[0]?.type,
    assignment: formatAssignment(unit, snapshot),
  });
  for (const vehicle of hasSeveralVehicles ? unit.vehicles : []) {
    yield createRow(
      { kind: formatKinds([vehicle]), type: findTypeNumber(vehicle), resource: formatVehicles([vehicle]) },
      'detail',
    );
  }
}

/** A split-off unit counts only if its `checked_in_at` equals its parent's, whose first period then excludes it. */
function isCheckIn(unit: Unit, snapshot: LogSnapshot): boolean {
  if (!unit.split_from_unit_id) return true;
  const parent = snapshot.unitRecords.find((record) => record.unit.id === unit.split_from_unit_id)?.unit;
  return (
    !parent || (getDurationMs(parent.checked_in_at, unit.checked_in_at) === 0 && isCheckIn(parent, snapshot))
  );
}

/** The units as they checked in during the half-open time range, in that order. */
export function listCheckIns({ snapshot, options: { from, until } }: ReportScope): Unit[] {
  return snapshot.unitRecords
    .filter(({ unit }) => isCheckIn(unit, snapshot))
    .map(({ unit, strengthPeriods: [period] }) => ({
      ...unit,
      ...period?.strength,
      vehicles: period?.vehicles ?? [],
    }))
    .filter(({ checked_in_at }) => !from || toEpochMinutes(checked_in_at) >= toEpochMinutes(from))
    .filter(({ checked_in_at }) => !until || toEpochMinutes(checked_in_at) < toEpochMinutes(until))
    .sort((first, second) => Date.parse(first.checked_in_at) - Date.parse(second.checked_in_at));
}

/** A formation has one line at its first check-in, and its units follow. So do the vehicles of a unit with several. */
export function* generateCheckInRows(units: readonly Unit[], snapshot: LogSnapshot): Generator<TableRow> {
  const membersByKey = new Map<string, Unit[]>();
  for (const unit of units) {
    const key = toCompactKey(unit.formation ?? '') || unit.id;
    membersByKey.set(key, [...(membersByKey.get(key) ?? []), unit]);
  }
  for (const members of membersByKey.values()) {
    const formation = members[0]?.formation;
    if (formation) {
      // In parentheses, so that the column can be added up.
      const personnel = `(${getStrengthTotal(sumStrengths(members))})`;
      const resource = messages.formation(formation, members.length);
      yield createRow({ resource, teamCode: findTeamCode([formation]), personnel }, 'group');
    }
    for (const unit of members) yield* generateUnitRows(unit, snapshot);
  }
}
