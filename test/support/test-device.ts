import { createFakeClock } from '../../dev/fakes/fake-clock';
import { createLockController } from '../../src/core/lock/create-lock-controller';
import { readActiveCredentials } from '../../src/core/lock/database-files';
import { createWriterAndDeployment, executeSqlOnFile } from './core-access';

export const TEST_PIN = '482915';

/** Access to the storage behind `ports` that bypasses the UI. */
export function createTestDevice(ports) {
  /**
   * Unlocks the database with `TEST_PIN`, creating it if necessary, and runs `handler` on the real core.
   * `clock` starts at the real time and moves only when told to. Call it while the app is closed or locked.
   */
  async function runInCore(handler) {
    const clock = createFakeClock(Date.now());
    const lock = createLockController({ ...ports, clock });
    await lock.start();
    await (lock.getState().status === 'setup' ? lock.setUpPin(TEST_PIN) : lock.unlockWithPin(TEST_PIN));
    try {
      return await handler({ context: lock.getState().context, clock, lock });
    } finally {
      await lock.lock();
    }
  }

  /** Creates a writer and a deployment that began 12 hours ago, then runs `handler` as `runInCore` does. */
  function seedDeployment(handler = () => undefined) {
    return runInCore(async ({ context, clock, lock }) => {
      clock.advanceMinutes(-720);
      const deployment = await createWriterAndDeployment(context);
      clock.advanceMinutes(720);
      return handler({ context, clock, lock, ...deployment });
    });
  }

  /** `executeSqlOnFile` for the active database. */
  async function executeRawSql(statement, parameters = []) {
    return executeSqlOnFile(
      ports.sqlDriver,
      await readActiveCredentials(ports, TEST_PIN),
      statement,
      parameters,
    );
  }

  return { ports, runInCore, seedDeployment, executeRawSql };
}
