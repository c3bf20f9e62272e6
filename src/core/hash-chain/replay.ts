import { ARCHIVE_EVENT_TYPE, type EntityChange, type LogEvent } from '../../domain/log/log-entry';
import { ENTITY_TABLES, TABLE_BY_ENTITY_TYPE, toEntityRow, type EntityTable } from '../database/entity-rows';
import type { SqlRow } from '../ports/sql-driver';
import { parseEvent, parsePersonalChanges } from './json-columns';
import type { PartialEntry } from './stored-entries';

export const REPLAYED_COLUMNS = ['event', 'changes', 'hash', 'personal_salt'] as const;

interface ReplayedEntity {
  fieldValues: object;
  /** The last entry that changed the entity. */
  lastSeq: number;
}

/** The state that a log describes. */
export interface Replay {
  entities: Record<EntityTable, Map<string, ReplayedEntity>>;
  masterHash: string | null;
  hasPersonalData: boolean;
}

export function createReplay(): Replay {
  const entities = Object.fromEntries(ENTITY_TABLES.map((table) => [table, new Map()])) as Replay['entities'];
  return { entities, masterHash: null, hasPersonalData: false };
}

function mergeChanges(replay: Replay, changes: readonly EntityChange[], seq: number): void {
  for (const change of changes) {
    const entities = replay.entities[TABLE_BY_ENTITY_TYPE[change.entity_type]];
    const entity = entities.get(change.entity_id);
    if (entity) {
      Object.assign(entity.fieldValues, change.field_values);
      entity.lastSeq = seq;
    } else {
      entities.set(change.entity_id, { fieldValues: { ...change.field_values }, lastSeq: seq });
    }
  }
}

/** A shallow merge with no business rule, so that it keeps working when the rules change. */
export function replayEntry(
  replay: Replay,
  entry: PartialEntry<(typeof REPLAYED_COLUMNS)[number]>,
  event: LogEvent | null = parseEvent(entry.event),
  personalChanges: EntityChange[] | null = parsePersonalChanges(entry.changes),
): void {
  if (event) mergeChanges(replay, event.changes, entry.seq);
  if (personalChanges) mergeChanges(replay, personalChanges, entry.seq);
  if (event?.type === ARCHIVE_EVENT_TYPE) replay.masterHash = entry.hash;
  if (entry.personal_salt !== null) replay.hasPersonalData = true;
}

export function isReplayAnonymised(replay: Replay): boolean {
  return replay.masterHash !== null && !replay.hasPersonalData;
}

/** The row that the log implies, without its null columns; undefined if the log does not know the entity. */
export function getReplayedRow(
  replay: Replay,
  table: EntityTable,
  deploymentId: string,
  entityId: string,
): SqlRow | undefined {
  const entity = replay.entities[table].get(entityId);
  if (!entity) return undefined;
  const row = toEntityRow(table, deploymentId, entityId, entity.fieldValues);
  return table === 'deployments'
    ? { ...row, master_hash: replay.masterHash, anonymised: Number(isReplayAnonymised(replay)) }
    : row;
}
