import { openKeyedConnection } from '../../src/core/database/keyed-connection';
import { createProfile } from '../../src/core/profiles/profile-commands';
import { checkInUnit, createDeployment } from './commands';

// Imports no test runner, so Vitest, Playwright and Jest can all use it.

export const CHECK_IN_INPUT = { org: 'Feuerwehr', leaders: 0, subleaders: 1, crew: 8 };

/** `checkInUnit` for one deployment, with `defaultInput` for the fields that a call omits. */
export function bindCheckIn(context, deploymentId, defaultInput = CHECK_IN_INPUT) {
  return (input = {}, options = {}) =>
    checkInUnit(context, deploymentId, { ...defaultInput, ...input }, options);
}

export async function createWriterAndDeployment(context) {
  const writer = await createProfile(context, { name: 'Alex Example', role: 'Leader' });
  const { id: deploymentId } = await createDeployment(context, { name: 'Flood' });
  return { writer, deploymentId, checkInTestUnit: bindCheckIn(context, deploymentId) };
}

/** Runs SQL on a second connection, which bypasses the service layer. */
export async function executeSqlOnFile(sqlDriver, credentials, statement, parameters = []) {
  const connection = await openKeyedConnection(sqlDriver, credentials, () => undefined);
  try {
    return await connection.executeQuery(statement, parameters);
  } finally {
    await connection.close();
  }
}
