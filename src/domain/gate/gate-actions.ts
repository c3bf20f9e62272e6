import { getUnitLabel, getUnitName } from '../units/unit-labels';
import type { GateUnit } from './gate-roster';
import type { PendingCommand } from './gate-view';

/** In the order of the search results. */
export const GATE_ACTIONS = ['return', 'depart', 'checkIn', 'checkOut'] as const;
export type GateAction = (typeof GATE_ACTIONS)[number];

/** One unit, or the units of a formation that have the same action and task. */
export interface GateTarget {
  units: [GateUnit, ...GateUnit[]];
  formation?: string;
}

export function getGateAction({ state, reserved_task_id }: GateUnit): GateAction {
  if (state === 'expected' || state === 'checked_out') return 'checkIn';
  if (state === 'deployed') return 'return';
  return reserved_task_id ? 'depart' : 'checkOut';
}

export function getGateUnitLabel({ unit_number, ...unit }: GateUnit): string {
  const namedUnit = { ...unit, org_name: unit.org_name ?? unit.unit_type ?? unit.home_station ?? '' };
  return unit_number ? getUnitLabel({ ...namedUnit, unit_number }) : getUnitName(namedUnit);
}

/** Null if the target needs the check-in form. */
export function buildGateCommand({ units }: GateTarget): Omit<PendingCommand, 'commandId'> | null {
  const [{ task_id = null, reserved_task_id }] = units;
  const unit_ids = units.map(({ id }) => id);
  switch (getGateAction(units[0])) {
    case 'return':
      return { commandName: 'releaseUnits', input: { unit_ids, task_id, is_back: true } };
    case 'depart':
      return { commandName: 'dispatchUnits', input: { unit_ids, task_id: reserved_task_id } };
    case 'checkOut':
      return { commandName: 'checkOutUnits', input: { unit_ids } };
    case 'checkIn':
      return null;
  }
}
