import { sql } from 'kysely';
import type { CoreContext } from '../context';
import { defineDeviceValue } from '../device-values/device-values';

/** Set by an anonymisation, because `VACUUM` cannot be part of its transaction. */
export const isVacuumPendingValue = defineDeviceValue<boolean>('is_vacuum_pending');

/**
 * Rewrites the file: `secure_delete` misses the copies that earlier page splits left in the unused space of live
 * pages. It runs after an anonymisation, and after each unlock in case a crash or a full disk prevented that.
 */
export function runPendingVacuum(context: CoreContext): Promise<void> {
  return context.trackWork(async () => {
    try {
      if (!(await isVacuumPendingValue.read(context.database))) return;
      await sql`VACUUM`.execute(context.database);
      await context.runTransaction([], (transaction) => isVacuumPendingValue.write(transaction, false));
    } catch {
      // The flag stays set, so the next unlock retries.
    }
  });
}
