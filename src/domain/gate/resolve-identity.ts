import type { UnitDetailsInput } from '../check-in/check-in-schema';
import type { GateUnit } from './gate-roster';
import { describeCheckIn, type GateView } from './gate-view';

/** The input of `checkInUnit`, with the operator's answers about known units. */
export type GateCheckIn = UnitDetailsInput & {
  announced_unit_id?: string;
  previous_unit_id?: string;
  distinct_unit_ids?: string[];
};

/** The field that links a check-in to `unit`. A present unit has none, since it is not checked in again. */
export function getLinkField({ state }: GateUnit): 'announced_unit_id' | 'previous_unit_id' | null {
  if (state === 'expected') return 'announced_unit_id';
  return state === 'checked_out' ? 'previous_unit_id' : null;
}

export function markAsDistinct(input: GateCheckIn, unit: GateUnit): GateCheckIn {
  return { ...input, distinct_unit_ids: [...(input.distinct_unit_ids ?? []), unit.id] };
}

/** Links the expected and the departed unit that `input` matches. The operator decides about `uncertainUnit`. */
export function resolveIdentity(
  view: GateView,
  input: GateCheckIn,
): { input: GateCheckIn; uncertainUnit?: GateUnit } {
  const candidate = describeCheckIn(input);
  const distinctUnits = (input.distinct_unit_ids ?? []).map(view.findUnit);
  const matches = (candidate ? view.listMatches(candidate) : []).filter(
    ({ unit }) => !distinctUnits.includes(unit),
  );
  const presentMatch = matches.find(({ unit }) => !getLinkField(unit));
  if (presentMatch) return { input, uncertainUnit: presentMatch.unit };
  const linkedInput = { ...input };
  for (const { unit, verdict } of matches) {
    const linkField = getLinkField(unit);
    if (!linkField || linkedInput[linkField]) continue;
    if (verdict !== 'match') return { input: linkedInput, uncertainUnit: unit };
    linkedInput[linkField] = unit.id;
  }
  return { input: linkedInput };
}
