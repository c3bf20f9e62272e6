import { sql } from 'kysely';
import type { DatabaseReader } from './schema';

// A negative size is in KiB.
export const DEFAULT_CACHE_PRAGMA = 'cache_size = -16000';
const LARGE_CACHE_PRAGMA = 'cache_size = -128000';

/** For `work` that reads a whole log several times: SQLCipher decrypts an evicted page again on each pass. */
export async function runWithLargePageCache<Result>(
  database: DatabaseReader,
  work: () => Promise<Result>,
): Promise<Result> {
  await sql.raw(`PRAGMA ${LARGE_CACHE_PRAGMA}`).execute(database);
  try {
    return await work();
  } finally {
    await sql.raw(`PRAGMA ${DEFAULT_CACHE_PRAGMA}`).execute(database);
  }
}
