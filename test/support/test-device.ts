import { createFakeClock } from '../../dev/fakes/fake-clock';
import { createNodePorts } from '../../dev/host/node-ports';
import { checkInUnit } from '../../src/core/check-in/check-in-unit';
import { openKeyedConnection } from '../../src/core/database/keyed-connection';
import { createDeployment } from '../../src/core/deployments/deployment-commands';
import { createLockController } from '../../src/core/lock/create-lock-controller';
import { createProfile } from '../../src/core/profiles/profile-commands';

export const TEST_PIN = '482915';

function observeCredentials(sqlDriver, onCredentials) {
  return {
    ...sqlDriver,
    async openConnection(fileName) {
      const connection = await sqlDriver.openConnection(fileName);
      return {
        ...connection,
        executeQuery(sql, parameters) {
          const keyHex = /^PRAGMA key = "x'(\w+)'"/.exec(sql)?.[1];
          if (keyHex) onCredentials({ fileName, keyHex });
          return connection.executeQuery(sql, parameters);
        },
      };
    },
  };
}

/** The storage of one device, with access past the UI. `languageTag` selects the language of seeded entries. */
export function createTestDevice(dataDirectory, languageTag = 'en') {
  const nodePorts = createNodePorts(dataDirectory);
  let credentials;
  const ports = {
    ...nodePorts,
    localeSource: { ...nodePorts.localeSource, getLanguageTag: () => languageTag },
    sqlDriver: observeCredentials(
      nodePorts.sqlDriver,
      (latestCredentials) => (credentials = latestCredentials),
    ),
  };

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

  /** Runs SQL on the database file that was opened last, past the service layer. */
  async function executeRawSql(statement, parameters = []) {
    const connection = await openKeyedConnection(nodePorts.sqlDriver, credentials, () => undefined);
    try {
      return await connection.executeQuery(statement, parameters);
    } finally {
      await connection.close();
    }
  }

  return { dataDirectory, ports, runInCore, seedDeployment, executeRawSql };
}
