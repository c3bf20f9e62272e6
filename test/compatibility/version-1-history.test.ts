import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { listDeployments } from '../../src/core/deployments/deployment-queries';
import { readLogSnapshot } from '../../src/core/exports/read-log-snapshot';
import { verifyChain } from '../../src/core/hash-chain/verify-chain';
import { createProfile } from '../../src/core/profiles/profile-commands';
import { computeForceTotals, sumResourceMinutes } from '../../src/domain/exports/force-totals';
import { collectStays, getDeployedMinutes } from '../../src/domain/exports/stays';
import { tryCommand } from '../model/step-runner';
import { listEntries, restoreBytes } from '../support/test-backups';
import { createTestPorts, openTestContext } from '../support/test-context';
import { startLockController } from '../support/test-lock';
import { bindUnitScenario } from '../support/unit-scenario';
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

async function restoreActiveDeployments() {
  const { ports, clock } = createTestPorts();
  clock.setNow('2025-06-01T12:00:00+02:00');
  const context = await openTestContext(ports);
  await createProfile(context, { name: 'Sam Later' });
  await restoreBytes(context, readFixture('backup.brm'), FIXTURE_PASSWORD);
  const deployments = (await listDeployments(context.database)).filter(({ status }) => status === 'active');
  return {
    context,
    scenarios: deployments.map(({ id }) => bindUnitScenario({ context, clock, deploymentId: id })),
  };
}

test('the first strength of each unit of 0.2.0 can be corrected, and reverting that restores the figures', async () => {
  const { context, scenarios } = await restoreActiveDeployments();
  for (const scenario of scenarios) {
    for (const { id: unit_id } of (await scenario.listUnits({ status: 'all' })).units) {
      const getArrival = async () => (await scenario.getUnitHistory(unit_id)).arrival;
      const { seq, attribute, value } = await getArrival();
      const strength = { ...value, crew: value.crew + 1 };
      const receipt = await tryCommand(scenario, 'correctFacts', {
        facts: [{ unit_id, seq, attribute }],
        strength,
      });
      expect((await getArrival()).value.crew).toBe(strength.crew);
      await scenario.revertEntries(receipt);
    }
  }
  await expectReportFigures(context);
});

test('entries of 0.2.0 can be reverted, and reverting that restores the figures', async () => {
  const { context, scenarios } = await restoreActiveDeployments();
  const revertedTypes = new Set();
  for (const scenario of scenarios) {
    for (const { seq, event } of await listEntries(context, scenario.deploymentId)) {
      const { error, seqs, entity_ids } = await tryCommand(scenario, 'revertEntries', { seqs: [seq] });
      if (error) continue;
      revertedTypes.add(JSON.parse(event).type);
      for (const entityId of entity_ids)
        expect((await scenario.getUnitHistory(entityId)).facts.map((fact) => fact.seq)).not.toContain(seq);
      expect((await tryCommand(scenario, 'revertEntries', { seqs })).error, event).toBeUndefined();
    }
  }
  expect([...revertedTypes]).toEqual(
    expect.arrayContaining([
      'unit_checked_in',
      'unit_checked_out',
      'unit_corrected',
      'unit_split',
      'task_completed',
      'change_undone',
    ]),
  );
  await expectReportFigures(context);
});
