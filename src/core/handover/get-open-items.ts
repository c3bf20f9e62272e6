import { sql } from 'kysely';
import type { AnnouncedUnit } from '../../domain/entities/unit';
import type { LogEntry } from '../../domain/logbook/readable-entry';
import { countExpectedUnits } from '../announced-units/announced-unit-queries';
import { toAnnouncedUnit } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { countOpenEntries, listOpenEntries } from '../logbook/open-entry-queries';

const MAX_LISTED_ITEM_COUNT = 8;

/** For a briefing or a report, whose length must not grow with the deployment. */
export interface OpenItems {
  openEntryCount: number;
  oldestOpenEntries: LogEntry[];
  announcedCount: number;
  /** By expected arrival; units without one come last. */
  nextAnnouncedUnits: AnnouncedUnit[];
}

export async function getOpenItems(reader: DatabaseReader, deploymentId: string): Promise<OpenItems> {
  const announcedRows = await reader
    .selectFrom('announced_units')
    .selectAll()
    .where('deployment_id', '=', deploymentId)
    .where('state', '=', 'expected')
    .orderBy(sql`unixepoch(expected_at) NULLS LAST, rowid`)
    .limit(MAX_LISTED_ITEM_COUNT)
    .execute();
  return {
    openEntryCount: await countOpenEntries(reader, deploymentId),
    oldestOpenEntries: (await listOpenEntries(reader, deploymentId, { limit: MAX_LISTED_ITEM_COUNT })).items,
    announcedCount: await countExpectedUnits(reader, deploymentId),
    nextAnnouncedUnits: announcedRows.map(toAnnouncedUnit),
  };
}
