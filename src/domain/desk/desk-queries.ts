import * as z from 'zod';
import type { Task } from '../entities/task';
import { shortTextSchema } from '../input/field-schemas';
import type { StationQuery } from '../lan/station-api';
import { LOG_ENTRY_KINDS } from '../log/log-entry';
import type { ControlValues } from '../logbook/control-values';
import type { ListedEntry } from '../logbook/open-items';

export const MAX_DESK_LIST_LENGTH = 500;

function defineDeskQuery<Result, Schema extends z.ZodType>(
  name: string,
  inputSchema: Schema,
): StationQuery<Schema, Result> {
  return { name, accessLevel: 'desk', inputSchema };
}

const logFilterSchema = z.object({ searchText: shortTextSchema, kind: z.enum(LOG_ENTRY_KINDS).nullable() });
const logHeadSchema = z.object({ seq: z.int(), hash: z.string() });

export type LogFilter = z.output<typeof logFilterSchema>;
export type LogHead = z.output<typeof logHeadSchema>;

export interface LogPage {
  /** Newest first. */
  entries: ListedEntry[];
  /** The `before_seq` of the next page. */
  next_before_seq: number | null;
}

/**
 * The first page if the desk's cached entries are invalid. Otherwise the matching new entries, and the older ones
 * that have changed.
 */
export type LogUpdate = { head: LogHead } & (
  { first_page: LogPage } | { new_entries: ListedEntry[]; changed_entries: ListedEntry[] }
);

const logUpdateSchema = z.object({ filter: logFilterSchema, head: logHeadSchema.nullable() });
export const LOG_UPDATE_QUERY: StationQuery<typeof logUpdateSchema, LogUpdate> = defineDeskQuery(
  'log_update',
  logUpdateSchema,
);

const logPageSchema = z.object({ filter: logFilterSchema, before_seq: z.int() });
export const LOG_PAGE_QUERY: StationQuery<typeof logPageSchema, LogPage> = defineDeskQuery(
  'log_page',
  logPageSchema,
);

const logEntrySchema = z.object({ seq: z.int() });
export const LOG_ENTRY_QUERY: StationQuery<
  typeof logEntrySchema,
  Record<'entry' | 'latest', ListedEntry>
> = defineDeskQuery('log_entry', logEntrySchema);

const listSchema = z.object({ limit: z.int().min(1).max(MAX_DESK_LIST_LENGTH), etag: z.string() });

export interface DeskList<Item> {
  items: Item[];
  total_count: number;
}

/** The first `limit` items of a list. Null if `etag` is current. */
export type ListQuery<Item> = StationQuery<typeof listSchema, (DeskList<Item> & { etag: string }) | null>;

export interface DeskTask extends Omit<Task, 'unit_ids' | 'dispatched_unit_ids'> {
  unit_labels: string[];
  reserved_unit_labels: string[];
  /** Above 0 for a request. */
  missing_count: number;
}

export const OPEN_ENTRIES_QUERY: ListQuery<ListedEntry> = defineDeskQuery('open_entries', listSchema);
export const OPEN_TASKS_QUERY: ListQuery<DeskTask> = defineDeskQuery('open_tasks', listSchema);

export interface DeskSuggestions {
  /** Newest first. */
  control_values: ControlValues[];
  callsigns: string[];
  destinations: string[];
}

const suggestionsSchema = z.object({});
export const DESK_SUGGESTIONS_QUERY: StationQuery<typeof suggestionsSchema, DeskSuggestions> =
  defineDeskQuery('desk_suggestions', suggestionsSchema);
