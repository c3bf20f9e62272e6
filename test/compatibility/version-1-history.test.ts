import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readLogSnapshot } from '../../src/core/exports/read-log-snapshot';
import { verifyChain } from '../../src/core/hash-chain/verify-chain';
import { createProfile } from '../../src/core/profiles/profile-commands';
import { computeForceTotals, sumResourceMinutes } from '../../src/domain/exports/force-totals';
import { collectStays, getDeployedMinutes } from '../../src/domain/exports/stays';
import { restoreBytes } from '../support/test-backups';
import { createTestPorts, openTestContext } from '../support/test-context';
import { startLockController } from '../support/test-lock';
import { FIXTURE_PASSWORD, FIXTURE_PIN } from './fixture-credentials';

// Release 0.2.0 wrote these files from seeded command sequences with undo, splits, corrections, clock jumps and merges.
const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../fixtures/version-1-history');

const readFixture = (name) => readFileSync(path.join(FIXTURE_DIRECTORY, name));

/** Joins adjacent `[start, end, value]` periods with equal values, and converts the times to epoch milliseconds. */
function joinEqualPeriods(periods) {
  const joinedPeriods = [];
  for (const [start, end, value] of periods) {
    if (joinedPeriods.at(-1)?.[2] === value) joinedPeriods.at(-1)[1] = Date.parse(end);
    else joinedPeriods.push([Date.parse(start), Date.parse(end), value]);
  }
  return joinedPeriods;
}

function normalizeStayFigures(figures) {
  return {
    ...figures,
    strengthPeriods: joinEqualPeriods(figures.strengthPeriods),
    statusPeriods: joinEqualPeriods(figures.statusPeriods),
  };
}

function listCountedPeriods(periods, formatValue) {
  return periods
    .filter(({ durationMin }) => durationMin > 0)
    .map((period) => [period.start, period.end, formatValue(period)]);
}

function getStayFigures(stay, { tasksById }) {
  return normalizeStayFigures({
    unit_number: stay.unit.unit_number,
    deployedMin: getDeployedMinutes(stay),
    ...sumResourceMinutes(stay.strengthPeriods),
    strengthPeriods: listCountedPeriods(
      stay.strengthPeriods,
      ({ strength, vehicleCount }) =>
        `${strength.leaders}/${strength.subleaders}/${strength.crew} ${vehicleCount}`,
    ),
    statusPeriods: listCountedPeriods(
      stay.statusPeriods,
      ({ status, taskId }) => `${status} ${tasksById.get(taskId)?.task_number ?? '-'}`,
    ),
  });
}

async function expectReportFigures(context) {
  for (const { deployment_id, name, as_of, totals, stays } of JSON.parse(
    readFixture('expected-figures.json'),
  )) {
    const verification = await verifyChain(context, deployment_id);
    expect(verification.chainBreak, name).toBeNull();
    const snapshot = { ...(await readLogSnapshot(context, deployment_id, verification)), createdAt: as_of };
    const actualStays = await collectStays(snapshot);
    const { peak, ...actualTotals } = computeForceTotals(actualStays);
    expect(
      actualStays.map((stay) => getStayFigures(stay, snapshot)),
      name,
    ).toEqual(stays.map(normalizeStayFigures));
    expect({ ...actualTotals, peakStrength: peak.strength }, name).toEqual(totals);
  }
}

test('a database of 0.2.0 verifies and gives the hours and strengths that it reported', async () => {
  const { ports, dataDirectory } = createTestPorts();
  cpSync(path.join(FIXTURE_DIRECTORY, 'device'), dataDirectory, { recursive: true });
  const lock = await startLockController(ports);
  await lock.unlockWithPin(FIXTURE_PIN);
  await expectReportFigures(lock.getState().context);
});

test('a backup of 0.2.0 verifies and gives the hours and strengths that it reported', async () => {
  const context = await openTestContext(createTestPorts().ports);
  await createProfile(context, { name: 'Sam Later' });
  await restoreBytes(context, readFixture('backup.brm'), FIXTURE_PASSWORD);
  await expectReportFigures(context);
});
