import type { DeploymentFields } from '../entities/deployment';
import type { MealPlanFields, MealPlanMenu } from '../entities/meal-plan';
import type { TaskFields } from '../entities/task';
import type { AnnouncedUnitFields, ForceValues, PresentStatus, UnitFields } from '../entities/unit';
import type { LoggedFact, Retraction } from '../history/unit-fact';
import type { Timestamp } from '../time/timestamp';
import type { EventType } from './event-type';

export const ANONYMISED_PLACEHOLDER = '[anonymised]';
/** The unit of redaction: a maximal run without U+0020 or U+000A. */
export const WORD_PATTERN = /[^ \n]+/g;
/** No entry follows this event, and its entry's hash is the master hash. */
export const ARCHIVE_EVENT_TYPE = 'deployment_archived';

export const LOG_ENTRY_KINDS = ['auto', 'manual', 'correction', 'handover', 'report'] as const;
export type LogEntryKind = (typeof LOG_ENTRY_KINDS)[number];

interface FieldsByEntityType {
  deployment: DeploymentFields;
  unit: UnitFields;
  announced_unit: AnnouncedUnitFields;
  task: TaskFields;
  meal_plan: MealPlanFields;
}

export type EntityType = keyof FieldsByEntityType;

/** New values for one of a unit's earlier strength periods. */
export interface PeriodCorrection {
  /** Among the unit's periods before they are fitted to its stay. */
  period_index: number;
  field_values: Partial<ForceValues>;
}

/** A status period that starts before the unit's last one, or before its departure. */
export interface InsertedStatus extends Pick<UnitFields, 'status_since' | 'task_id'> {
  status: PresentStatus;
}

/** The first change of an entity creates it. A list is replaced whole. */
export type EntityChange = {
  [Type in EntityType]: {
    entity_type: Type;
    entity_id: string;
    field_values: Partial<FieldsByEntityType[Type]>;
    /** This and `retracts` change the entity's history. Replay ignores them. */
    facts?: LoggedFact[];
    retracts?: Retraction[];
    /** Only 0.1.0 and 0.2.0 wrote this and `inserted_status`. */
    corrected_periods?: PeriodCorrection[];
    inserted_status?: InsertedStatus;
    menu?: MealPlanMenu;
  };
}[EntityType];

export interface LogEvent {
  type: EventType;
  changes: EntityChange[];
  /** Shared by all entries of one command. */
  command_id?: string;
  /** The open entry that this one closes. */
  resolves_seq?: number;
  /** The entry that this one reverts, wholly or in part. */
  reverts_seq?: number;
  /** The entry of another device's log that a merge repeated as this one. */
  origin?: ChainHead;
  /** Maps each entity that the original created, and that this log already had, to its id in this log. */
  linked_ids?: Record<string, string>;
  /** The fields that the personal data has, which anonymisation deletes. `appendLogEntry` sets it. */
  correspondent_fields?: ('sender' | 'recipient')[];
}

export interface LogHeader {
  id: string;
  deployment_id: string;
  seq: number;
  ts: Timestamp;
  occurred_at: Timestamp;
  kind: LogEntryKind;
  corrects_id: string | null;
  writer_number: number;
  content_hash: string;
  redactable_hash: string;
  personal_data_hash: string;
  prev_hash: string;
}

/** The last entry of a log. */
export interface ChainHead {
  seq: number;
  hash: string;
}

/** Its hash is the `prev_hash` of the first entry. */
export const EMPTY_CHAIN_HEAD: Readonly<ChainHead> = { seq: 0, hash: '0'.repeat(64) };

export const CHAIN_BREAK_CAUSES = [
  'link',
  'header',
  'content',
  'personal_data',
  'checkpoint',
  'unreadable_page',
  'row',
] as const;
export type ChainBreakCause = (typeof CHAIN_BREAK_CAUSES)[number];

export interface ChainBreak {
  seq: number;
  cause: ChainBreakCause;
}
