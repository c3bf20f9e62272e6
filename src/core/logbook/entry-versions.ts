import { sql } from 'kysely';
import { isOpenMark, type ListedEntry } from '../../domain/logbook/open-items';
import type { DatabaseReader } from '../database/schema';

/** An entry and its typed corrections, whichever of them each one references. */
interface EntryVersions {
  originalSeq: number;
  latestSeq: number;
  itemState: ListedEntry['item_state'];
  /** The entry that marked the item as done, while that is its state. */
  resolutionSeq: number | null;
}

interface VersionRow {
  requestedSeq: number;
  seq: number;
  controlMark: string | null;
  /** The last entry that resolved or reopened this version. */
  linkSeq: number | null;
  linkType: string | null;
}

// A typed entry of 0.2.0 has no event, and an altered database can hold a malformed one.
const EVENT_TYPE = sql`iif(json_valid(entry.event), entry.event ->> 'type', 'entry_corrected')`;
/** The entry of a command such as an undo can have `corrects_id` too, but is no version of the text. */
const PREVIOUS_ID = sql`iif(${EVENT_TYPE} IN ('entry_corrected', 'entry_copied'), entry.corrects_id, NULL)`;

/** `rows` are in ascending order, and there is at least one. */
function toEntryVersions(rows: readonly VersionRow[]): EntryVersions {
  const { seq: latestSeq, controlMark } = rows.at(-1) as VersionRow;
  const link = rows.reduce((first, second) =>
    (second.linkSeq ?? 0) > (first.linkSeq ?? 0) ? second : first,
  );
  const markedState = link.linkType === 'entry_resolved' ? 'done' : 'open';
  const itemState = isOpenMark(controlMark) ? markedState : null;
  const resolutionSeq = itemState === 'done' ? link.linkSeq : null;
  return { originalSeq: rows[0]?.seq ?? latestSeq, latestSeq, itemState, resolutionSeq };
}

/** By each of `seqs` that exists. */
export async function readEntryVersions(
  reader: DatabaseReader,
  deploymentId: string,
  seqs: readonly number[],
): Promise<Map<number, EntryVersions>> {
  if (seqs.length === 0) return new Map();
  // Ids are unique across deployments. A condition on deployment_id would make SQLite scan the whole log.
  const { rows } = await sql<VersionRow>`
    WITH RECURSIVE versions (requested_seq, seq, id, previous_id, control_mark) AS (
      SELECT seq, seq, id, ${PREVIOUS_ID}, control_mark
      FROM log_entries AS entry WHERE deployment_id = ${deploymentId} AND seq IN (${sql.join(seqs)})
      UNION
      SELECT requested_seq, entry.seq, entry.id, ${PREVIOUS_ID}, entry.control_mark
      FROM versions CROSS JOIN log_entries AS entry
      WHERE entry.id = previous_id OR (entry.corrects_id = versions.id AND ${PREVIOUS_ID} NOTNULL)
    )
    SELECT requested_seq AS requestedSeq, versions.seq, versions.control_mark AS controlMark,
      entry.seq AS linkSeq, ${EVENT_TYPE} AS linkType
    FROM versions LEFT JOIN log_entries AS entry ON entry.deployment_id = ${deploymentId} AND entry.seq = (
      SELECT max(seq) FROM log_relations
      WHERE relation_type = 'resolves_seq' AND target = CAST(versions.seq AS TEXT) AND deployment_id = ${deploymentId}
    )
    ORDER BY versions.seq`.execute(reader);
  const rowsBySeq = new Map<number, VersionRow[]>();
  for (const row of rows) rowsBySeq.set(row.requestedSeq, [...(rowsBySeq.get(row.requestedSeq) ?? []), row]);
  return new Map([...rowsBySeq].map(([seq, versionRows]) => [seq, toEntryVersions(versionRows)]));
}
