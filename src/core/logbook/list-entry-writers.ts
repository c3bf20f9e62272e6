import { sql } from 'kysely';
import type { EntryWriter } from '../../domain/logbook/readable-entry';
import type { DatabaseReader } from '../database/schema';

/**
 * Each writer under each of their names, with the last role. It reads only the entries that can end a name's use, and
 * the recursion seeks the index instead of scanning it.
 */
export async function listEntryWriters(reader: DatabaseReader, deploymentId: string): Promise<EntryWriter[]> {
  const entries = sql`log_entries WHERE deployment_id = ${deploymentId}`;
  const { rows } = await sql<EntryWriter>`
    WITH RECURSIVE writers (number) AS (
      SELECT 0
      UNION ALL
      SELECT (SELECT min(writer_number) FROM ${entries} AND writer_number > number)
      FROM writers WHERE number IS NOT NULL
    )
    SELECT writer_number, writer_name, writer_role
    FROM log_entries LEFT JOIN log_personal_data USING (deployment_id, seq)
    WHERE deployment_id = ${deploymentId} AND seq IN (
      SELECT (SELECT min(seq) FROM ${entries} AND writer_number = number) FROM writers
      UNION ALL SELECT (SELECT max(seq) FROM ${entries} AND writer_number = number) FROM writers
      UNION ALL SELECT seq FROM ${entries} AND kind = 'handover'
      UNION ALL SELECT seq FROM log_relations
        WHERE relation_type = 'event_type' AND target = 'writer_renamed' AND deployment_id = ${deploymentId}
    )
    ORDER BY seq`.execute(reader);
  const writers = new Map(rows.map((row) => [`${row.writer_number}:${row.writer_name}`, row]));
  return [...writers.values()].sort((first, second) => first.writer_number - second.writer_number);
}
