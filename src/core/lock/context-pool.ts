import { AppError } from '../../domain/errors/app-error';
import { openContext, type CoreContext } from '../context';
import type { DatabaseCredentials } from '../database/open-database';
import type { Ports } from '../ports/ports';

interface PooledContext {
  context: CoreContext;
  referenceCount: number;
  closePromise?: Promise<void>;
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
    const pooledContext = pooledContexts.get(context.fileName);
    if (!pooledContext || --pooledContext.referenceCount > 0) return;
    // All work is committed, so a failure to close loses nothing and must not prevent the next unlock.
    pooledContext.closePromise = context
      .close()
      .catch(() => undefined)
      .then(() => void pooledContexts.delete(context.fileName));
    await pooledContext.closePromise;
  }

  return {
    async acquire(credentials) {
      const { fileName } = credentials;
      const pooledContext = pooledContexts.get(fileName);
      if (pooledContext && !pooledContext.closePromise) {
        pooledContext.referenceCount++;
        return pooledContext.context;
      }
      await pooledContext?.closePromise;
      // Opening a missing file would silently create an empty database.
      if (!(await ports.sqlDriver.listDatabases()).includes(fileName))
        throw new AppError('database_unavailable', `The database file is missing: fileName=${fileName}`);
      const context = await openContext(ports, credentials, onUpgradeProgress);
      pooledContexts.set(fileName, { context, referenceCount: 1 });
      return context;
    },
    release(context) {
      const releasePromise = closeWhenIdle(context);
      pendingReleases = pendingReleases.then(() => releasePromise);
      return releasePromise;
    },
    waitUntilReleased: () => pendingReleases,
  };
}
