import type { Timestamp } from '../time/timestamp';

export interface Strength {
  leaders: number;
  subleaders: number;
  crew: number;
}

/** `type` and `plate` are as typed; an unknown one is the empty string. */
export interface Vehicle {
  type: string;
  plate: string;
  is_trailer: boolean;
}

/** The values from which the force report computes hours. */
export interface ForceValues extends Strength {
  vehicles: Vehicle[];
}

export const PRESENT_STATUSES = ['resting', 'deployed', 'not_operational'] as const;
export type PresentStatus = (typeof PRESENT_STATUSES)[number];
export type UnitStatus = PresentStatus | 'checked_out';

/** The fields that a unit and an announced unit share. */
interface UnitDescription {
  callsign: string | null;
  vehicles: Vehicle[];
  home_station: string | null;
  formation: string | null;
  /** Example: `Bergungsgruppe`, `Type 3 engine`. */
  unit_type: string | null;
  /** When the unit must leave. */
  available_until: Timestamp | null;
  request_number: string | null;
  parking_area: string | null;
  contact_name: string | null;
  contact_phone: string | null;
  notes: string | null;
  vegetarian_count: number | null;
  vegan_count: number | null;
}

/** One unit is one stay: a unit that checks in again is a new unit with `previous_unit_id`. */
export interface UnitFields extends UnitDescription, Strength {
  unit_number: number;
  org_id: string;
  org_name: string;
  org_abbreviation: string;
  org_color: string;
  /** Start of the current strength and vehicles. A retroactive correction leaves it unchanged. */
  strength_since: Timestamp;
  status: UnitStatus;
  prev_status: PresentStatus | null;
  status_since: Timestamp;
  deployed_since: Timestamp | null;
  rest_until: Timestamp | null;
  /** The open task that the unit is on. */
  task_id: string | null;
  /** The open task that the unit is reserved for. */
  reserved_task_id: string | null;
  /** Why the unit is not operational. */
  status_reason: string | null;
  /** When a relief was sent for the deployed unit. It then causes no further alert. */
  relieved_at: Timestamp | null;
  checked_in_at: Timestamp;
  checked_out_at: Timestamp | null;
  /** Set on a mistaken check-in, which has the status `checked_out` and counts in no report. */
  voided_at: Timestamp | null;
  bed_count: number | null;
  diesel_liters: number | null;
  petrol_liters: number | null;
  two_stroke_mix_liters: number | null;
  idempotency_key: string | null;
  /** Identifies the unit on a scanned registration sheet, so that a second sheet finds it. */
  sheet_key: string | null;
  previous_unit_id: string | null;
  split_from_unit_id: string | null;
}

export type UnitValues = Partial<UnitFields>;

export interface Unit extends UnitFields {
  id: string;
  deployment_id: string;
}

export interface AnnouncedUnitFields extends UnitDescription {
  org_name: string | null;
  leaders: number | null;
  subleaders: number | null;
  crew: number | null;
  expected_at: Timestamp | null;
  state: 'expected' | 'arrived' | 'cancelled';
  /** Shared by the units that the versions of one imported list announced. */
  list_id: string | null;
  /** The unit that its arrival created. */
  unit_id: string | null;
}

export interface AnnouncedUnit extends AnnouncedUnitFields {
  id: string;
  deployment_id: string;
}
