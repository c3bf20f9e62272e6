import { expect, test } from 'vitest';
import { createUnitScenario, toTestTime } from '../../../test/support/unit-scenario';
import { countUnitsByGroup } from './count-units';
import { listFormations } from './filter-options';
import { readUnitListPage } from './read-unit-list-page';

async function listNumbers(scenario, filter) {
  return (await scenario.listUnits(filter)).units.map(({ unit_number }) => unit_number);
}

test('finds plates, callsigns and names as people type them @req:unit-list', async () => {
  const scenario = await createUnitScenario();
  await scenario.checkInTestUnit({ vehicle: 'LF 20', plate: 'ABC123', contact_name: 'Mara Müller' });
  await scenario.checkInTestUnit({ org: 'THW', callsign: 'Heros Sinzig 22/51', plate: 'THW-84 217' });
  await scenario.checkInTestUnits(9);

  for (const search of ['abc 123', 'ABC-123', 'lf20', 'MUELLER', '#1'])
    expect(await listNumbers(scenario, { search }), search).toEqual([1]);
  for (const search of ['thw84217', '22-51', '22 51 heros', 'He. Sinzig'])
    expect(await listNumbers(scenario, { search }), search).toEqual([2]);
  for (const search of ['%', '_', "' OR 1=1", 'abc 124', 'q '.repeat(5000)])
    expect(await listNumbers(scenario, { search })).toEqual([]);
});

test('filters by organization, category and formation @req:unit-list', async () => {
  const scenario = await createUnitScenario();
  await scenario.checkInTestUnit({ vehicle: 'LF 20', formation: 'KatS-Zug 1' });
  const { org_id } = await scenario.checkInTestUnit({ org: 'THW', formation: 'kats zug 1' });
  await scenario.checkInTestUnit({ org: 'THW', vehicle: 'GKW', formation: 'KatS-Zug 11' });

  expect(await listNumbers(scenario, { orgId: org_id })).toEqual([2, 3]);
  expect(await listNumbers(scenario, { category: 'personnel' })).toEqual([2]);
  expect(await listNumbers(scenario, { formation: 'KatS-Zug 1' })).toEqual([1, 2]);
  expect(await listFormations(scenario.context.database, scenario.deploymentId)).toMatchObject([
    { name: 'KatS-Zug 11', unitCount: 1 },
    { name: 'KatS-Zug 1', unitCount: 2 },
  ]);
});

test('filters by status, and pages with available units first, longest wait first @req:unit-list', async () => {
  const scenario = await createUnitScenario();
  const [defectiveId, deployedId, restingId, departedId, voidedId] = await scenario.checkInTestUnits(6);
  await scenario.checkInTestUnit({ occurred_at: toTestTime('09:00') });
  await scenario.changeUnitStatus({ unit_ids: [defectiveId], status: 'not_operational' });
  await scenario.changeUnitStatus({ unit_ids: [deployedId], status: 'deployed' });
  await scenario.setRestPeriod({ unit_ids: [restingId], rest_until: toTestTime('20:00') });
  await scenario.checkOutUnits({ unit_ids: [departedId] });
  await scenario.voidUnit(voidedId);
  scenario.setTime('15:59');
  expect(await listNumbers(scenario, { status: 'overdue' })).toEqual([]);
  scenario.setTime('16:00');

  const expectedNumbersByStatus = {
    present: [1, 2, 3, 6, 7],
    available: [6, 7],
    resting: [3, 6, 7],
    overdue: [2],
    checked_out: [4],
    voided: [5],
  };
  for (const [status, expectedNumbers] of Object.entries(expectedNumbersByStatus)) {
    expect(await listNumbers(scenario, { status }), status).toEqual(expectedNumbers);
  }
  expect(await listNumbers(scenario, { sort: 'availability' })).toEqual([7, 6, 3, 2, 1]);
  expect(await scenario.listUnits({ sort: 'availability', offset: 1, limit: 2 })).toMatchObject({
    units: [{ unit_number: 6 }, { unit_number: 3 }],
    totalCount: 5,
  });
});

test('each filter counts what it lists, and a search counts the matches that the filter hides', async () => {
  const scenario = await createUnitScenario();
  const { database } = scenario.context;
  const target = [database, scenario.deploymentId, scenario.clock.getNow()];
  const [reservedId, restingId, departedId] = await scenario.checkInTestUnits(3);
  for (const available_until of [
    '2025-03-16T00:01:00+01:00',
    '2025-03-15T23:59:00+01:00',
    toTestTime('18:00'),
  ])
    await scenario.checkInTestUnit({ org: 'THW', vehicle: 'GKW', available_until });
  await scenario.setRestPeriod({ unit_ids: [reservedId, restingId], rest_until: toTestTime('20:00') });
  await scenario.createTask({
    title: 'Pump',
    destination: 'Norddeich',
    due_at: toTestTime('21:00'),
    reserved_unit_ids: [reservedId],
  });
  await scenario.checkOutUnits({ unit_ids: [departedId] });

  const { items, summary } = await readUnitListPage(...target, {}, 0);
  expect(items[0].reservedTask.destination).toBe('Norddeich');
  expect(summary.statusCounts).toMatchObject({
    present: 5,
    available: 3,
    reserved: 1,
    rest_period: 1,
    leaving: 2,
  });
  for (const [status, unitCount] of Object.entries(summary.statusCounts))
    expect(await listNumbers(scenario, { status }), status).toHaveLength(unitCount);
  expect(await listNumbers(scenario, { status: 'leaving', sort: 'first_to_leave' })).toEqual([6, 5]);
  expect((await countUnitsByGroup(...target, { status: 'leaving' }, 'orgId')).get(items[4].unit.org_id)).toBe(
    2,
  );
  expect(
    (await countUnitsByGroup(...target, { category: 'other' }, 'category')).get('category:personnel'),
  ).toBe(2);

  const countHiddenMatches = async (filter) =>
    (await readUnitListPage(...target, filter, 0)).summary.hiddenMatchCount;
  expect(await countHiddenMatches({ search: '#3' })).toBe(1);
  expect(await countHiddenMatches({ search: 'gkw', category: 'personnel' })).toBe(3);
  expect(await countHiddenMatches({ status: 'deployed' })).toBe(0);
});
