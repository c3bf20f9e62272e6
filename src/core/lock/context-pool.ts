import { AppError } from '../../domain/errors/app-error';
import { openContext, type CoreContext } from '../context';
import type { DatabaseCredentials } from '../database/open-database';
import type { Ports } from '../ports/ports';

interface PooledContext {
  context: CoreContext;
  referenceCount: number;
  closing?: Promise<void>;
}

/** At most one connection for each file. Calls of `acquire` must not overlap. */
interface ContextPool {
  /** Reuses a released context whose tracked work is still running, without waiting for that work. */
  acquire(credentials: DatabaseCredentials): Promise<CoreContext>;
  /** Closes `context` when its tracked work has ended, unless it is acquired again before that. */
  release(context: CoreContext): Promise<void>;
  waitUntilReleased(): Promise<void>;
}

export function createContextPool(ports: Ports, onUpgradeProgress: (fraction: number) => void): ContextPool {
  const pooledContexts = new Map<string, PooledContext>();
  let pendingReleases = Promise.resolve();

  async function closeWhenIdle(context: CoreContext): Promise<void> {
    await context.waitUntilIdle();
    const pooled = pooledContexts.get(context.fileName);
    if (!pooled || --pooled.referenceCount > 0) return;
    // All work is committed, so a failure to close loses nothing and must not prevent the next unlock.
    pooled.closing = context
      .close()
      .catch(() => undefined)
      .then(() => void pooledContexts.delete(context.fileName));
    await pooled.closing;
  }

  return {
    async acquire(credentials) {
      const { fileName } = credentials;
      const pooled = pooledContexts.get(fileName);
      if (pooled && !pooled.closing) {
        pooled.referenceCount++;
        return pooled.context;
      }
      await pooled?.closing;
      // Opening a missing file would silently create an empty database.
      if (!(await ports.sqlDriver.listDatabases()).includes(fileName))
        throw new AppError('database_unavailable', `The database file is missing: fileName=${fileName}`);
      const context = await openContext(ports, credentials, onUpgradeProgress);
      pooledContexts.set(fileName, { context, referenceCount: 1 });
      return context;
    },
    release(context) {
      const released = closeWhenIdle(context);
      pendingReleases = pendingReleases.then(() => released);
      return released;
    },
    waitUntilReleased: () => pendingReleases,
  };
}
