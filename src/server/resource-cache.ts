import type { CoreContext } from '../core/context';
import type { TableName } from '../core/database/schema';
import { waitForDuration } from '../domain/wait-for-duration';
import { createTextResponse, type HttpResponse } from './http/http-message';

const MAX_RESOURCE_COUNT = 32;

// A query that took 5 ms runs again 20 ms later at the earliest. Requests wait for it, so no response is stale, and
// polling clients take about a fifth of the database connection however often check-ins invalidate the result.
const RELOAD_DELAY_FACTOR = 4;
const MAX_RELOAD_DELAY_MS = 500;

interface ResourceDefinition<Value> {
  key: string;
  /** A commit to one of these tables invalidates the resource. */
  tables: readonly TableName[];
  /** `expiresAtMs` is when the value changes without a commit, as at the end of a rest period. */
  loadValue: (now: Date) => Promise<{ value: Value; expiresAtMs: number }>;
}

export interface Resource<Value> {
  value: Value;
  expiresAtMs: number;
  etag: string;
  response: HttpResponse;
}

interface CacheEntry {
  tables: readonly TableName[];
  status: 'scheduled' | 'current' | 'stale';
  /** The wall-clock interval in which the value holds. */
  validity: { startMs: number; endMs: number };
  /** On the monotonic clock. */
  nextLoadMs: number;
  promise?: Promise<Resource<unknown>>;
}

/** Encoded JSON responses, so that any number of polling clients cause at most one query per change. */
export interface ResourceCache {
  getResource<Value>(definition: ResourceDefinition<Value>): Promise<Resource<Value>>;
  invalidateTables: (changedTables: readonly TableName[]) => void;
}

export function createResourceCache({ ports }: CoreContext): ResourceCache {
  const entriesByKey = new Map<string, CacheEntry>();

  function resolveEntry({ key, tables }: ResourceDefinition<unknown>): CacheEntry {
    const entry = entriesByKey.get(key) ?? {
      tables,
      status: 'stale',
      validity: { startMs: 0, endMs: 0 },
      nextLoadMs: 0,
    };
    entriesByKey.delete(key);
    entriesByKey.set(key, entry);
    const [leastRecentKey = key] = entriesByKey.keys();
    if (entriesByKey.size > MAX_RESOURCE_COUNT) entriesByKey.delete(leastRecentKey);
    return entry;
  }

  function isUsable({ status, validity }: CacheEntry): boolean {
    const nowMs = ports.clock.getNow().getTime();
    return (
      status === 'scheduled' || (status === 'current' && nowMs >= validity.startMs && nowMs < validity.endMs)
    );
  }

  async function loadResource(
    entry: CacheEntry,
    { loadValue }: ResourceDefinition<unknown>,
  ): Promise<Resource<unknown>> {
    entry.status = 'scheduled';
    const delayMs = entry.nextLoadMs - performance.now();
    if (delayMs > 0) await waitForDuration(delayMs);

    const startMs = performance.now();
    const now = ports.clock.getNow();
    const validity = { startMs: now.getTime(), endMs: Infinity };
    Object.assign(entry, { status: 'current', validity });
    const { value, expiresAtMs } = await loadValue(now).catch((error) => {
      validity.endMs = 0;
      throw error;
    });
    validity.endMs = expiresAtMs;
    const json = JSON.stringify(value);
    const etag = `W/"${ports.cryptoProvider.computeSha256(json).slice(0, 32)}"`;
    const endMs = performance.now();
    entry.nextLoadMs = endMs + Math.min((endMs - startMs) * RELOAD_DELAY_FACTOR, MAX_RELOAD_DELAY_MS);
    return { value, expiresAtMs, etag, response: createTextResponse(200, 'application/json', json) };
  }

  return {
    getResource<Value>(definition: ResourceDefinition<Value>) {
      const entry = resolveEntry(definition);
      if (!isUsable(entry)) entry.promise = loadResource(entry, definition);
      return entry.promise as Promise<Resource<Value>>;
    },
    invalidateTables(changedTables) {
      for (const entry of entriesByKey.values()) {
        const isAffected = entry.tables.some((table) => changedTables.includes(table));
        if (isAffected && entry.status === 'current') entry.status = 'stale';
      }
    },
  };
}
