import { createFakeClock } from '../../dev/fakes/fake-clock';
import { checkInUnit } from '../../src/core/check-in/check-in-unit';
import { openKeyedConnection } from '../../src/core/database/keyed-connection';
import { createDeployment } from '../../src/core/deployments/deployment-commands';
import { createLockController } from '../../src/core/lock/create-lock-controller';
import { readActiveCredentials } from '../../src/core/lock/database-files';
import { createProfile } from '../../src/core/profiles/profile-commands';

export const TEST_PIN = '482915';

/** Access to the storage behind `ports`, past the UI. */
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
      const writer = await createProfile(context, { name: 'Alex Example', role: 'Leader' });
      const { id: deploymentId } = await createDeployment(context, { name: 'Flood' });
      clock.advanceMinutes(720);
      const checkInTestUnit = (input = {}, options = {}) =>
        checkInUnit(
          context,
          deploymentId,
          { org: 'Feuerwehr', leaders: 0, subleaders: 1, crew: 8, ...input },
          options,
        );
      return handler({ context, clock, lock, writer, deploymentId, checkInTestUnit });
    });
  }

  /** Runs SQL on the active database file, past the service layer. */
  async function executeRawSql(statement, parameters = []) {
    const credentials = await readActiveCredentials(ports, TEST_PIN);
    const connection = await openKeyedConnection(ports.sqlDriver, credentials, () => undefined);
    try {
      return await connection.executeQuery(statement, parameters);
    } finally {
      await connection.close();
    }
  }

  return { ports, runInCore, seedDeployment, executeRawSql };
}
