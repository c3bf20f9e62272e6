import type { Kysely, Transaction } from 'kysely';
import type { ActivityRecord } from '../../domain/activity/activity-record';
import type { Deployment } from '../../domain/entities/deployment';
import type { MealPlan } from '../../domain/entities/meal-plan';
import type { Task } from '../../domain/entities/task';
import type { AnnouncedUnit, Unit } from '../../domain/entities/unit';
import type { LiveBackup } from '../../domain/live-backup/live-backup';
import type { ChainBreakCause, LogHeader } from '../../domain/log/log-entry';
import type { Organization } from '../../domain/organizations/organization';
import type { WriterProfile } from '../../domain/profiles/writer-profile';
import type { Timestamp } from '../../domain/time/timestamp';

/** Booleans are stored as 0 or 1, lists and objects as JSON text. */
export type Row<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean
    ? number
    : Entity[Key] extends object
      ? string
      : Entity[Key];
};

/** `event` and `redaction_proofs` are canonical JSON. */
export interface LogEntryRow extends LogHeader {
  hash: string;
  salt: string | null;
  subject: string;
  text: string;
  medium: string | null;
  control_mark: string | null;
  writer_role: string | null;
  event: string | null;
  redaction_proofs: string | null;
}

/** `flagged_names` and `changes` are canonical JSON. */
export interface PersonalDataColumns {
  salt: string;
  writer_id: string;
  writer_name: string;
  sender: string | null;
  recipient: string | null;
  flagged_names: string | null;
  changes: string | null;
}

/** The device-local state of a deployment, which is not logged. */
export interface DeploymentStateRow {
  deployment_id: string;
  /** Set while the deployment is read-only because it was sent to another device. */
  transferred_at: Timestamp | null;
  /** A `LogEntryDraft` as JSON, which is appended before the next command's entries. */
  pending_entry: string | null;
  /** The result of the last verification. */
  verified_at: Timestamp | null;
  break_seq: number | null;
  break_cause: ChainBreakCause | null;
  /** A break that is no longer detectable after an anonymisation or a restore. Verification keeps reporting it. */
  inherited_break_seq: number | null;
  inherited_break_cause: ChainBreakCause | null;
}

interface EntryKey {
  deployment_id: string;
  seq: number;
}

export interface DatabaseSchema {
  log_entries: LogEntryRow;
  log_personal_data: EntryKey & PersonalDataColumns;

  // The replay of the log.
  deployments: Row<Deployment>;
  units: Row<Unit>;
  announced_units: Row<AnnouncedUnit>;
  tasks: Row<Task>;
  meal_plans: Row<MealPlan>;

  // Lookup tables, derived from the tables above and reported as changed with them.
  log_search: EntryKey & { search_text: string; designator_keys: string | null };
  /** The open items. `seq` is the latest version of the entry at `original_seq`. */
  open_entries: EntryKey & { original_seq: number };
  log_entry_entities: EntryKey & { entity_id: string };
  /** `target` is an event's `command_id`, its `resolves_seq` or `reverts_seq` in decimal, the hash of its `origin`, a key of its `linked_ids`, or its type. */
  log_relations: EntryKey & {
    relation_type: 'command_id' | 'resolves_seq' | 'reverts_seq' | 'origin' | 'linked_id' | 'event_type';
    target: string;
  };
  /** `resource_count` is set on the keys of categories. */
  unit_keys: { deployment_id: string; key: string; unit_id: string; resource_count: number | null };
  unit_search: { deployment_id: string; unit_id: string; search_text: string };
  announced_unit_search: { deployment_id: string; announced_unit_id: string; search_text: string };

  // Device data.
  writer_profiles: WriterProfile;
  /** Custom organizations, and edited seeded ones. */
  organizations: Organization;
  settings: { key: string; value: string };
  activity_records: Row<ActivityRecord>;

  // Device data that no backup holds.
  deployment_states: DeploymentStateRow;
  device_values: { key: string; value: string };
  live_backups: LiveBackup;
  drafts: { deployment_id: string; key: string; value: string };
}

export type TableName = keyof DatabaseSchema;

/** The read-only view that both the database and a transaction satisfy. */
export type DatabaseReader = Pick<Kysely<DatabaseSchema>, 'selectFrom' | 'selectNoFrom' | 'getExecutor'>;

export type DatabaseTransaction = Transaction<DatabaseSchema>;
