import { sql } from 'kysely';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/input/field-schemas';
import { matchesSearchTerms, splitSearchTerms, toSearchText } from '../../domain/input/text';
import { memoizeByText } from '../../domain/memoize-by-text';
import { createTimeSlicer } from '../../domain/progress';
import { toDestinationKey } from '../../domain/tasks/group-by-destination';
import { listCategoryNames } from '../../domain/vehicles/vehicle-presets';
import type { DatabaseReader } from '../database/schema';

const TASK_TEXT = sql<string>`concat_ws(char(10), '#' || task_number, title, destination, requester, description,
  reporting_contact, radio_channel, required_vehicle_type,
  (SELECT group_concat(callsign, char(10)) FROM json_each(coalesce(dispatched_unit_ids, unit_ids)) AS unit_id
    JOIN units ON units.id = unit_id.value))`;

const toMemoizedDestinationKey = memoizeByText(toDestinationKey);

/** By task id: its number, its texts, its category in both languages, and its units' callsigns. */
export async function readTaskSearchTexts(
  reader: DatabaseReader,
  deploymentId: string,
): Promise<Map<string, string>> {
  const rows = await reader
    .selectFrom('tasks')
    .select(['id', 'destination', 'required_category', TASK_TEXT.as('text')])
    .where('deployment_id', '=', deploymentId)
    .execute();
  const reservations = await reader
    .selectFrom('units')
    .select(['reserved_task_id', sql<string | null>`group_concat(callsign, char(10))`.as('callsigns')])
    .where('deployment_id', '=', deploymentId)
    .where('reserved_task_id', 'is not', null)
    .groupBy('reserved_task_id')
    .execute();
  const callsignsByTaskId = new Map(reservations.map((row) => [row.reserved_task_id, row.callsigns]));
  const slicer = createTimeSlicer();
  const textsById = new Map<string, string>();
  for (const { id, destination, required_category: category, text } of rows) {
    const categoryNames = category ? listCategoryNames(category) : [];
    const texts = [
      text,
      toMemoizedDestinationKey(destination ?? ''),
      callsignsByTaskId.get(id),
      ...categoryNames,
    ];
    textsById.set(id, toSearchText(texts.join('\n')));
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return textsById;
}

/** The ids of the tasks whose text contains every word of `search`. `#7` and `Task 7` match that number only. */
export function searchTasks(textsById: ReadonlyMap<string, string>, search: string): Set<string> {
  const query = search.slice(0, MAX_SHORT_TEXT_LENGTH).replace(/^\s*(task|auftrag)\s*(?=\d+\s*$)/i, '#');
  const terms = splitSearchTerms(query).map((term) => (/^#\d+$/.test(term) ? `${term}\n` : term));
  return new Set([...textsById].filter(([, text]) => matchesSearchTerms(text, terms)).map(([id]) => id));
}
