import { hasRadioPrefix } from '../identity/callsign-identity';
import { toCompactKey } from '../input/text';
import { getStrengthTotal } from '../units/strength';
import type { Announcement } from './announcement-schema';

// In ICS 211, a strike team or task force has one line, and its resources follow with separate personnel counts.

/** In ICS 211, a bare code marks a strike team or task force without naming it. */
export const TEAM_CODE_PATTERN = /^(ST|TF)$/i;
const TEAM_LABEL_PATTERN =
  /\b(S\/?T|T\/?F|[Ss]trike [Tt]eam|[Tt]ask [Ff]orce|STRIKE TEAM|TASK FORCE)(?![A-Za-z.])/;
const MIN_MEMBER_COUNT = 2;
const MAX_MEMBER_COUNT = 20;
/** The leader and a trainee count toward the team's line, and often have no separate line. */
const MAX_LEADER_COUNT = 2;

interface ListRow {
  cells: readonly string[];
  unit?: Announcement;
}

function toTeamKey(name: string | null): string {
  return toCompactKey((name ?? '').replace(TEAM_LABEL_PATTERN, ''));
}

function isNamedAfterFormation({ callsign }: Announcement, formation: string | null): boolean {
  return Boolean(callsign && formation) && toTeamKey(callsign) === toTeamKey(formation);
}

/** In "Florian ST 1/46", the letters are a German district. */
function hasTeamName(unit: Announcement): boolean {
  const callsign = unit.callsign ?? '';
  const hasLabel =
    TEAM_LABEL_PATTERN.test(callsign) && !hasRadioPrefix(callsign) && !/\d[/-]\d/.test(callsign);
  return hasLabel || isNamedAfterFormation(unit, unit.formation);
}

function countPersons(units: readonly Announcement[]): number {
  return units.reduce((sum, { strength }) => sum + (strength ? getStrengthTotal(strength) : 0), 0);
}

/** The units directly after `rowIndex` that satisfy `isMember`. */
function listMembers(
  rows: readonly ListRow[],
  rowIndex: number,
  isMember: (unit: Announcement, previousMembers: readonly Announcement[]) => boolean,
): Announcement[] {
  const members: Announcement[] = [];
  for (const { unit } of rows.slice(rowIndex + 1, rowIndex + 1 + MAX_MEMBER_COUNT)) {
    if (!unit || !isMember(unit, members)) break;
    members.push(unit);
  }
  return members;
}

/** Whether the row at `rowIndex` counts the persons of the rows after it, so that importing both would double them. */
export function isTeamSummary(
  rows: readonly ListRow[],
  rowIndex: number,
  formationColumnIndex: number,
): boolean {
  const team = rows[rowIndex]?.unit;
  if (!team) return false;
  const hasTeamCode = (index: number): boolean =>
    TEAM_CODE_PATTERN.test(rows[index]?.cells[formationColumnIndex] ?? '');
  const [hasName, hasCode] = [hasTeamName(team), hasTeamCode(rowIndex)];
  const personCount = countPersons([team]);

  const linkedMembers = listMembers(
    rows,
    rowIndex,
    ({ formation, request_number }) =>
      isNamedAfterFormation(team, formation) ||
      ((hasName || hasCode) && (request_number ?? '').startsWith(`${team.request_number}.`)),
  );
  if (linkedMembers.length >= MIN_MEMBER_COUNT) {
    // A line with fewer persons is the leader's line, and one above rows without a strength is the only count.
    const memberPersonCount = countPersons(linkedMembers);
    return personCount === 0 || (memberPersonCount > 0 && personCount >= memberPersonCount);
  }

  // Where each member has the code too, it does not identify the team's line.
  if (!hasName && (!hasCode || hasTeamCode(rowIndex - 1) || hasTeamCode(rowIndex + 1))) return false;
  const members = listMembers(
    rows,
    rowIndex,
    (unit, previousMembers) =>
      unit.strength !== null && !hasTeamName(unit) && countPersons([...previousMembers, unit]) <= personCount,
  );
  return members.length >= MIN_MEMBER_COUNT && personCount - countPersons(members) <= MAX_LEADER_COUNT;
}
