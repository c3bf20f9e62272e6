import { expect, test } from 'vitest';
import { changeUnitStatus, checkOutUnits, createTask, setRestPeriod } from '../../../test/support/commands';
import { createTestDeployment } from '../../../test/support/test-context';
import { countByCategory } from '../../domain/units/resource-counts';
import { formatStrength } from '../../domain/units/strength';
import { getUnitState } from '../../domain/units/unit-state';
import { formatCategoryCounts } from '../../i18n/format-forces';
import { createCommandExecutor } from '../commands/execute-command';
import { listUnits } from '../units/list-units';
import { listUnitsAtDestination } from './destination-queries';
import { getDashboard } from './get-dashboard';

const WARNING_MINUTES = 240;

async function createDashboardEnvironment() {
  const environment = await createTestDeployment();
  const { context, deploymentId, clock } = environment;
  return {
    ...environment,
    executeCommand: createCommandExecutor(context, deploymentId),
    loadDashboard: () => getDashboard(context.database, deploymentId, clock.getNow(), WARNING_MINUTES),
  };
}

test('sums the present units in total, by status and by organization, with trailers apart @req:strength-totals @req:organizations', async () => {
  const { context, deploymentId, checkInTestUnit, loadDashboard } = await createDashboardEnvironment();
  await checkInTestUnit({ vehicle: 'LF 20', leaders: 1, subleaders: 2, crew: 6 });
  const deployedUnit = await checkInTestUnit({
    org: 'THW',
    vehicle: 'GKW',
    crew: 3,
    additional_vehicles: [{ type: 'Anh', is_trailer: true }],
  });
  const departedUnit = await checkInTestUnit({ org: 'DRK', vehicle: 'RTW' });
  await changeUnitStatus(context, deploymentId, { unit_ids: [deployedUnit.id], status: 'deployed' });
  await checkOutUnits(context, deploymentId, { unit_ids: [departedUnit.id] });

  const { summary, availableCategories } = await loadDashboard();
  expect(formatStrength(summary.total.strength)).toBe('1/3/9/13');
  expect(summary.total).toMatchObject({ unitCount: 2, vehicleCount: 2, trailerCount: 1 });
  expect(formatStrength(summary.byStatus.resting.strength)).toBe('1/2/6/9');
  expect(formatStrength(summary.byStatus.deployed.strength)).toBe('0/1/3/4');
  expect(summary.organizations.map(({ abbreviation }) => abbreviation)).toEqual(['FW', 'THW']);
  expect(availableCategories).toMatchObject([{ categoryId: 'engine', unitCount: 1 }]);
});

test('counts each trailer of a unit, and no typed text that contains the stored flag', async () => {
  const { checkInTestUnit, loadDashboard } = await createDashboardEnvironment();
  const trailer = { type: 'Anhänger 🚤', is_trailer: true };
  await checkInTestUnit({
    vehicle: 'GKW',
    plate: '"is_trailer":true',
    additional_vehicles: [trailer, trailer],
  });
  expect((await loadDashboard()).summary.total).toMatchObject({ vehicleCount: 1, trailerCount: 2 });
});

test('nextChangeAtMs is the end of a rest period, then the moment a unit becomes overdue', async () => {
  const { context, deploymentId, clock, checkInTestUnit, loadDashboard } = await createDashboardEnvironment();
  const restingUnit = await checkInTestUnit({ vehicle: 'LF 20' });
  const deployedUnit = await checkInTestUnit();
  await setRestPeriod(context, deploymentId, {
    unit_ids: [restingUnit.id],
    rest_until: '2025-03-14T13:00:00+01:00',
  });
  await changeUnitStatus(context, deploymentId, { unit_ids: [deployedUnit.id], status: 'deployed' });
  expect(await loadDashboard()).toMatchObject({
    availableCategories: [],
    nextChangeAtMs: Date.parse('2025-03-14T13:00:00+01:00'),
  });

  clock.advanceMinutes(60);
  expect(await loadDashboard()).toMatchObject({
    availableCategories: [{ categoryId: 'engine', unitCount: 1 }],
    nextChangeAtMs: Date.parse('2025-03-14T16:00:00+01:00'),
  });

  clock.advanceMinutes(180);
  expect(await loadDashboard()).toMatchObject({
    dueReliefs: { unitCount: 1, longestDue: [{ id: deployedUnit.id }] },
    nextChangeAtMs: null,
  });
});

test('a category counts vehicles, or persons on foot, and keeps its position while its units are out', async () => {
  const { context, deploymentId, checkInTestUnit, loadDashboard } = await createDashboardEnvironment();
  const units = [
    await checkInTestUnit({ subleaders: 2, crew: 18 }),
    await checkInTestUnit({ vehicle: 'MLW IV', additional_vehicles: [{ type: 'Anh SwPu' }] }),
    await checkInTestUnit({ vehicle: 'LF 20', additional_vehicles: Array(4).fill({ type: 'LF 10' }) }),
    await checkInTestUnit({ vehicle: 'HLF 20' }),
    await checkInTestUnit({ vehicle: 'TSF-W' }),
  ];
  const { availableCategories } = await loadDashboard();
  expect(availableCategories).toMatchObject(countByCategory(units));
  expect(formatCategoryCounts(availableCategories, 'en').replaceAll('\u00a0', ' ')).toBe(
    '7 Engines · 1 × Logistics · 1 Pump · 20 Persons',
  );

  await createTask(context, deploymentId, { title: 'Dike', unit_ids: [units[1].id, units[2].id] });
  expect((await loadDashboard()).categories).toMatchObject([
    { categoryId: 'engine', resourceCount: 2, presentResourceCount: 7 },
    { categoryId: 'logistics', resourceCount: 0, presentResourceCount: 1 },
    { categoryId: 'pump', resourceCount: 0, presentResourceCount: 1 },
    { categoryId: 'personnel', resourceCount: 20, presentResourceCount: 20 },
  ]);
});

test('each unit counts in the one state that getUnitState gives it', async () => {
  const { context, deploymentId, clock, checkInTestUnit, executeCommand, loadDashboard } =
    await createDashboardEnvironment();
  const ids = [];
  for (const crew of [1, 2, 4, 8, 16]) ids.push((await checkInTestUnit({ crew })).id);
  await setRestPeriod(context, deploymentId, {
    unit_ids: ids.slice(1, 3),
    rest_until: '2025-03-14T13:00:00+01:00',
  });
  await createTask(context, deploymentId, { title: 'Dike', unit_ids: [ids[4]] });
  await executeCommand('createTask', {
    title: 'Bridge',
    due_at: '2025-03-15T06:00:00+01:00',
    required_count: 4,
    reserved_unit_ids: ids.slice(2),
  });

  const { summary, requests, reservations } = await loadDashboard();
  const { units } = await listUnits(context.database, deploymentId, clock.getNow());
  expect(units.map((unit) => getUnitState(unit, clock.getNow()))).toEqual([
    'available',
    'rest_period',
    'reserved',
    'reserved',
    'deployed',
  ]);
  expect(Object.entries(summary.byState).map(([state, { strength }]) => `${state} ${strength.crew}`)).toEqual(
    ['available 1', 'reserved 12', 'rest_period 2', 'deployed 16', 'not_operational 0'],
  );
  expect(requests).toMatchObject([{ missingCount: 1 }]);
  expect(reservations[0].reservedUnits).toHaveLength(3);
});

test('groups the deployed units by destination in any spelling, those without one last', async () => {
  const { context, deploymentId, checkInTestUnit, loadDashboard } = await createDashboardEnvironment();
  for (const destination of ['Norddeich', null, 'Klärwerk', 'nord-deich'])
    await createTask(context, deploymentId, {
      title: 'Pump',
      destination,
      unit_ids: [(await checkInTestUnit()).id],
    });
  await changeUnitStatus(context, deploymentId, {
    unit_ids: [(await checkInTestUnit()).id],
    status: 'deployed',
  });
  await checkInTestUnit();

  const rows = [];
  for (const { key, name, strength } of (await loadDashboard()).destinations) {
    const items = await listUnitsAtDestination(context.database, deploymentId, key);
    rows.push([name, formatStrength(strength), items.map(({ unit }) => unit.unit_number)]);
  }
  expect(rows).toEqual([
    ['Klärwerk', '0/1/8/9', [3]],
    ['Norddeich', '0/2/16/18', [1, 4]],
    ['', '0/2/16/18', [5, 2]],
  ]);
});

test('a relief is due at the planned end, as the alert is', async () => {
  const { context, deploymentId, clock, checkInTestUnit, loadDashboard } = await createDashboardEnvironment();
  const planned_end_at = '2025-03-14T18:00:00+01:00';
  await createTask(context, deploymentId, {
    title: 'Pump',
    planned_end_at,
    unit_ids: [(await checkInTestUnit()).id],
  });
  clock.advanceMinutes(300);
  expect(await loadDashboard()).toMatchObject({
    dueReliefs: { unitCount: 0 },
    nextChangeAtMs: Date.parse(planned_end_at),
  });
  clock.advanceMinutes(60);
  expect((await loadDashboard()).dueReliefs.unitCount).toBe(1);
});
