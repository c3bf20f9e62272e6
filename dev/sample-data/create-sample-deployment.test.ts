import { expect, test } from 'vitest';
import { verifyChain } from '../../src/core/hash-chain/verify-chain';
import { getSituation } from '../../src/core/situation-reports/get-situation';
import { LOG_ENTRY_KINDS } from '../../src/domain/log/log-entry';
import { isBackdated } from '../../src/domain/logbook/readable-entry';
import { createTestPorts, openTestContext, START_TIME } from '../../test/support/test-context';
import { createSampleDeployment } from './create-sample-deployment';

async function createSample(options) {
  const context = await openTestContext(createTestPorts().ports);
  const deploymentId = await createSampleDeployment(context, options);
  expect((await verifyChain(context, deploymentId)).chainBreak).toBeNull();
  return {
    situation: await getSituation(context.database, deploymentId, START_TIME),
    units: await context.database.selectFrom('units').selectAll().orderBy('unit_number').execute(),
    entries: await context.database.selectFrom('log_entries').selectAll().orderBy('seq').execute(),
  };
}

test('a sample has the exact counts, every status and every kind of entry, and ends now', async () => {
  const { units, entries } = await createSample({ unitCount: 10, entryCount: 100, language: 'de' });

  expect([units.length, entries.length]).toEqual([10, 100]);
  expect(new Set(units.map(({ status }) => status)).size).toBe(4);
  expect(new Set(entries.map(({ kind }) => kind))).toEqual(new Set(LOG_ENTRY_KINDS));
  expect(entries.some(isBackdated)).toBe(true);
  expect(entries.at(-1).ts).toBe(START_TIME);
  expect(units[0].contact_name).toBe('Mara Test');
  expect(entries.some(({ text }) => text.includes('Mara Test'))).toBe(true);
});

test('the demo has nobody overdue, and uses requests, reservations, destinations and open items', async () => {
  const { situation } = await createSample({ unitCount: 40, entryCount: 160 });

  expect(situation).toMatchObject({
    dueReliefs: { unitCount: 0 },
    requests: [{ missingCount: 3 }],
    reservations: [{ missingCount: 0 }],
    openEntryCount: 1,
    announcedCount: 3,
  });
  expect(situation.destinations.length).toBeGreaterThan(1);
  expect(situation.leavingUnitCount).toBeGreaterThan(0);
  for (const [state, { unitCount }] of Object.entries(situation.summary.byState))
    expect(unitCount, state).toBeGreaterThan(0);
});

test('equal seeds give equal entries, and entryCount includes the archiving', async () => {
  const listSubjects = async () =>
    (await createSample({ unitCount: 4, entryCount: 30, seed: 7, isArchived: true })).entries.map(
      ({ subject }) => subject,
    );

  const subjects = await listSubjects();

  expect(subjects).toHaveLength(30);
  expect(await listSubjects()).toEqual(subjects);
});

test.each([
  [0, 20],
  [12, 0],
])('unitCount=%i is exact with entryCount=%i', async (unitCount, entryCount) => {
  expect((await createSample({ unitCount, entryCount })).units).toHaveLength(unitCount);
});
