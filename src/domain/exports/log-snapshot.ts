import type { DeploymentFields } from '../entities/deployment';
import type { TaskFields } from '../entities/task';
import type { Unit } from '../entities/unit';
import type { ChainBreak, ChainHead, LogHeader } from '../log/log-entry';
import type { EntryWriter } from '../logbook/readable-entry';
import type { Timestamp } from '../time/timestamp';
import type { UnitHistory } from '../units/unit-history';

export interface ChainState {
  head: ChainHead;
  /** Null unless the deployment is archived. It differs from `head.hash` only in a broken log. */
  masterHash: string | null;
  chainBreak: ChainBreak | null;
}

export interface EntrySummary
  extends EntryWriter, Pick<LogHeader, 'id' | 'seq' | 'ts' | 'occurred_at' | 'kind' | 'corrects_id'> {
  hash: string;
  /** The entry that this one reverts, wholly or in part. */
  reverts_seq?: number;
}

/** A log omits the null fields of a new unit. */
export const UNSET_UNIT_FIELDS: { [Field in keyof Unit as null extends Unit[Field] ? Field : never]: null } =
  {
    callsign: null,
    home_station: null,
    formation: null,
    unit_type: null,
    available_until: null,
    request_number: null,
    reserved_task_id: null,
    status_reason: null,
    relieved_at: null,
    contact_name: null,
    contact_phone: null,
    notes: null,
    prev_status: null,
    deployed_since: null,
    rest_until: null,
    task_id: null,
    checked_out_at: null,
    voided_at: null,
    parking_area: null,
    vegetarian_count: null,
    vegan_count: null,
    bed_count: null,
    diesel_liters: null,
    petrol_liters: null,
    two_stroke_mix_liters: null,
    idempotency_key: null,
    sheet_key: null,
    previous_unit_id: null,
    split_from_unit_id: null,
  };

/** `unit` has the real personal values. */
export interface UnitHistoryRecord extends UnitHistory {
  unit: Unit;
}

/** A deployment as its log describes it up to `chain.head`, whatever commands commit afterwards. */
export interface LogSnapshot {
  deploymentId: string;
  createdAt: Timestamp;
  /** Set on the sender's copy, which knows nothing about the time after it. */
  transferredAt: Timestamp | null;
  chain: ChainState;
  deployment: DeploymentFields;
  isAnonymised: boolean;
  entries: EntrySummary[];
  /** By `unit_number`, without voided units. */
  unitRecords: UnitHistoryRecord[];
  tasksById: ReadonlyMap<string, TaskFields>;
}

/** The time until which open periods count. */
export function getAsOfTime({ transferredAt, createdAt }: LogSnapshot): Timestamp {
  return transferredAt ?? createdAt;
}
