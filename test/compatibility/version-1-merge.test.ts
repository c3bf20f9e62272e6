import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { previewMerge } from '../../src/core/merge/merge-backup';
import { createProfile } from '../../src/core/profiles/profile-commands';
import { describeUnits } from '../model/step-runner';
import { mergeBranch } from '../support/diverged-devices';
import { getChainBreak, previewBytes, restoreBytes } from '../support/test-backups';
import { createTestPorts, openTestContext } from '../support/test-context';
import { startLockController } from '../support/test-lock';
import { bindUnitScenario } from '../support/unit-scenario';
import { FIXTURE_PASSWORD, FIXTURE_PIN } from './fixture-credentials';

const getFixturePath = (name) => path.join(import.meta.dirname, '../fixtures', name);

function createFixturePorts() {
  const environment = createTestPorts();
  environment.clock.setNow('2025-03-20T12:00:00+01:00');
  return environment;
}

/** Without ids, which 0.2.0 changed in a merge, and without `strength_since`, which the strength periods cover. */
async function describeStays(scenario) {
  return (await describeUnits(scenario)).map(({ strength_since, ...unit }) => unit);
}

/** Answers "Another unit". */
async function mergeDivergedFile(context, clock) {
  const bytes = readFileSync(getFixturePath('version-1-history/diverged.brm'));
  const [branch] = (await previewBytes(context, bytes, FIXTURE_PASSWORD)).branches;
  const { deploymentId, entries, conflicts } = await mergeBranch(context, branch, null);
  expect(conflicts).toEqual([]);
  expect(await getChainBreak(context, deploymentId)).toBeNull();
  expect((await previewMerge(context, branch)).entries).toEqual([]);
  return {
    seqs: entries.map(({ seq }) => seq),
    units: await describeStays(bindUnitScenario({ context, deploymentId, clock })),
  };
}

async function restoreFixture(name) {
  const { ports, clock } = createFixturePorts();
  const context = await openTestContext(ports);
  await createProfile(context, { name: 'Sam Later' });
  const { deploymentId } = await restoreBytes(context, readFileSync(getFixturePath(name)), FIXTURE_PASSWORD);
  return bindUnitScenario({ context, deploymentId, clock });
}

test('a diverged file of 0.2.0 is merged, except the entries that 0.2.0 carried over', async () => {
  const { ports, dataDirectory, clock } = createFixturePorts();
  cpSync(getFixturePath('version-1-history/device'), dataDirectory, { recursive: true });
  const lock = await startLockController(ports);
  await lock.unlockWithPin(FIXTURE_PIN);
  const { seqs, units } = await mergeDivergedFile(lock.getState().context, clock);
  expect(seqs).toHaveLength(25);
  const fileUnits = await describeStays(await restoreFixture('version-1-history/diverged.brm'));
  expect(units.slice(-7)).toEqual(fileUnits.slice(-7));

  // Release 0.2.0 wrote this file from the same database, after it had carried over the first 7 entries.
  const { context } = await restoreFixture('partial-merge/transfer.brm');
  expect(await mergeDivergedFile(context, clock)).toEqual({ seqs: seqs.slice(7), units });
});
