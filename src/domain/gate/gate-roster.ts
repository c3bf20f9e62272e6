import * as z from 'zod';
import type { Task } from '../entities/task';
import type { AnnouncedUnit, Unit, UnitStatus } from '../entities/unit';
import type { TerminalConfig } from '../lan/lan-api';
import type { Roster, RosterPage } from '../lan/roster';
import type { StationQuery } from '../lan/station-api';

// The gate's copy of the units. It is stored in the browser, so it holds no contact, note, task title or log text.

export type GateUnitDescription = Pick<
  AnnouncedUnit,
  | 'org_name'
  | 'callsign'
  | 'vehicles'
  | 'leaders'
  | 'subleaders'
  | 'crew'
  | 'unit_type'
  | 'home_station'
  | 'formation'
  | 'parking_area'
>;

export interface GateUnit
  extends
    GateUnitDescription,
    Partial<
      Pick<
        Unit,
        | 'unit_number'
        | 'org_id'
        | 'task_id'
        | 'reserved_task_id'
        | 'rest_until'
        | 'previous_unit_id'
        | 'idempotency_key'
      >
    > {
  kind: 'unit';
  /** Of the unit, of the expected announced unit, or an alias while the check-in is queued. */
  id: string;
  state: UnitStatus | 'expected';
}

export interface GateTask extends Pick<Task, 'id' | 'task_number' | 'destination' | 'radio_channel'> {
  kind: 'task';
}

/** An announced unit that has arrived. A queued command can still name the unit by this id. */
interface GateArrival {
  kind: 'arrival';
  id: string;
  unit_id: string;
}

export type GateRecord = GateUnit | GateTask | GateArrival;

const rosterCursorSchema = z.object({
  seq: z.int(),
  hash: z.string(),
  snapshot_id: z.string().nullable(),
});

export type GateRoster = Roster<GateRecord>;

const rosterInputSchema = z.object({ cursor: rosterCursorSchema.nullable() });

export const GATE_ROSTER_QUERY: StationQuery<typeof rosterInputSchema, RosterPage<GateRecord>> = {
  name: 'gate_roster',
  accessLevel: 'terminal',
  inputSchema: rosterInputSchema,
};

export type GateConfig = Pick<TerminalConfig, 'organizations' | 'unit_suggestions'>;

const configInputSchema = z.object({ etag: z.string() });

/** Null if `etag` is current. */
export const GATE_CONFIG_QUERY: StationQuery<
  typeof configInputSchema,
  (GateConfig & { etag: string }) | null
> = {
  name: 'gate_config',
  accessLevel: 'terminal',
  inputSchema: configInputSchema,
};

/** Lists each field explicitly, so that a new unit field never reaches the gate by default. */
export function toGateDescription(unit: GateUnitDescription): GateUnitDescription {
  const { org_name, callsign, vehicles, leaders, subleaders, crew } = unit;
  const { unit_type, home_station, formation, parking_area } = unit;
  return {
    org_name,
    callsign,
    vehicles,
    leaders,
    subleaders,
    crew,
    unit_type,
    home_station,
    formation,
    parking_area,
  };
}
