import { sql } from 'kysely';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/input/field-schemas';
import { matchesSearchTerms, splitSearchTerms, toSearchText } from '../../domain/input/text';
import { createTimeSlicer } from '../../domain/progress';
import { toDestinationKey } from '../../domain/tasks/group-by-destination';
import { getCategoryName } from '../../domain/vehicles/vehicle-presets';
import type { DatabaseReader } from '../database/schema';

const TASK_TEXT = sql<string>`concat_ws(char(10), '#' || task_number, title, destination, requester, description,
  reporting_contact, radio_channel,
  (SELECT group_concat(callsign, char(10)) FROM json_each(coalesce(dispatched_unit_ids, unit_ids)) AS unit_id
    JOIN units ON units.id = unit_id.value))`;

/**
 * The ids of the tasks whose number, texts, category in either language, or units' callsigns contain every word of
 * `search`. Null if `search` has no word.
 */
export async function searchTasks(
  reader: DatabaseReader,
  deploymentId: string,
  search: string,
): Promise<Set<string> | null> {
  const query = search.slice(0, MAX_SHORT_TEXT_LENGTH).replace(/^\s*(task|auftrag)\s*(?=\d+\s*$)/i, '#');
  const terms = splitSearchTerms(query).map((term) => (/^#\d+$/.test(term) ? `${term}\n` : term));
  if (terms.length === 0) return null;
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
  const taskIds = new Set<string>();
  for (const { id, destination, required_category: category, text } of rows) {
    const categoryNames = category ? [getCategoryName(category, 'de'), getCategoryName(category, 'en')] : [];
    const texts = [text, toDestinationKey(destination), callsignsByTaskId.get(id), ...categoryNames];
    if (matchesSearchTerms(toSearchText(texts.join('\n')), terms)) taskIds.add(id);
    if (slicer.isExpired()) await slicer.yieldToEventLoop();
  }
  return taskIds;
}
