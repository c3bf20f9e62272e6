import { listVehicles, unitDetailsSchema, type UnitDetails } from '../check-in/check-in-schema';
import type { UnitFields } from '../entities/unit';
import type { UnitMatch } from '../identity/match-unit';
import type { UnitRecord } from '../identity/unit-identity';
import { toGateDescription, type GateRecord, type GateTask, type GateUnit } from './gate-roster';
import type { UnitMatcher } from './unit-matcher';

export interface PendingCommand {
  commandId: string;
  commandName: string;
  input: Record<string, unknown>;
}

/** The roster as it will be when the phone has applied the pending commands. */
export interface GateView {
  /** Omits a stay that a later one continues. */
  units: GateUnit[];
  findUnit(idOrAlias: unknown): GateUnit | undefined;
  listMatches(candidate: UnitRecord): UnitMatch<GateUnit>[];
  /** Every id under which a queued command can name the unit. */
  listUnitKeys(unit: GateUnit): string[];
  /** The task that a deployed unit is on, or that another unit is reserved for. */
  findTask(unit: GateUnit): GateTask | undefined;
}

export type CheckInDescription = UnitDetails & Pick<UnitFields, 'org_name' | 'vehicles'>;

/** A check-in's input in the shape of a unit. Null for invalid input, which a loaded file can hold. */
export function describeCheckIn(input: unknown): CheckInDescription | null {
  const { data: details } = unitDetailsSchema.safeParse(input);
  return details ? { ...details, org_name: details.org, vehicles: listVehicles(details) } : null;
}

/** Null if the command does not apply to the unit, as when the roster already has its result. */
function predictChanges(unit: GateUnit, { commandName, input }: PendingCommand): Partial<GateUnit> | null {
  if (commandName === 'checkInAnnouncedUnits' && unit.state === 'expected') return { state: 'resting' };
  if (commandName === 'checkOutUnits') return { state: 'checked_out', task_id: null, reserved_task_id: null };
  if (commandName === 'dispatchUnits' && unit.reserved_task_id === input.task_id)
    return { state: 'deployed', task_id: unit.reserved_task_id, reserved_task_id: null };
  if (commandName === 'releaseUnits' && unit.state === 'deployed' && unit.task_id === input.task_id)
    return { state: 'resting', task_id: null };
  if (commandName === 'repeatCheckIn' && unit.state === 'deployed' && input.is_back)
    return { state: 'resting', task_id: null };
  return null;
}

export function buildGateView(
  records: readonly GateRecord[],
  commands: readonly PendingCommand[],
  matchUnits: UnitMatcher,
): GateView {
  const unitsById = new Map<unknown, GateUnit>();
  const tasksById = new Map<unknown, GateTask>();
  const unitIdsByAlias = new Map<unknown, string>();
  const findUnit = (id: unknown): GateUnit | undefined => unitsById.get(unitIdsByAlias.get(id) ?? id);

  function applyCheckIn({ commandId: id, input }: PendingCommand): void {
    const description = describeCheckIn(input);
    if (!description || findUnit(id)) return;
    const previous_unit_id = findUnit(input.previous_unit_id)?.id;
    unitsById.set(id, {
      kind: 'unit',
      id,
      state: 'resting',
      previous_unit_id,
      ...toGateDescription(description),
    });
    if (unitsById.get(input.announced_unit_id)?.state !== 'expected') return;
    unitsById.delete(input.announced_unit_id);
    unitIdsByAlias.set(input.announced_unit_id, id);
  }

  function applyUnitCommand(command: PendingCommand): void {
    for (const unit of [command.input.unit_id, command.input.unit_ids, command.input.announced_unit_ids]
      .flat()
      .flatMap((id) => findUnit(id) ?? []))
      unitsById.set(unit.id, { ...unit, ...predictChanges(unit, command) });
  }

  for (const record of records) {
    if (record.kind === 'task') tasksById.set(record.id, record);
    if (record.kind === 'arrival') unitIdsByAlias.set(record.id, record.unit_id);
    if (record.kind !== 'unit') continue;
    unitsById.set(record.id, record);
    if (record.idempotency_key) unitIdsByAlias.set(record.idempotency_key, record.id);
  }
  const revertedIds = new Set(commands.map(({ input }) => input.reverted_command_id));
  for (const command of commands.filter(({ commandId }) => !revertedIds.has(commandId))) {
    if (command.commandName === 'checkInUnit') applyCheckIn(command);
    else applyUnitCommand(command);
  }

  const continuedIds = new Set([...unitsById.values()].map((unit) => unit.previous_unit_id));
  const units = [...unitsById.values()].filter(
    ({ id, state }) => state !== 'checked_out' || !continuedIds.has(id),
  );
  return {
    units,
    listMatches: (candidate) => matchUnits(candidate, units),
    findUnit,
    listUnitKeys: ({ id }) => [
      id,
      ...[...unitIdsByAlias].flatMap(([alias, unitId]) => (unitId === id ? String(alias) : [])),
    ],
    findTask: (unit) => tasksById.get(unit.state === 'deployed' ? unit.task_id : unit.reserved_task_id),
  };
}
