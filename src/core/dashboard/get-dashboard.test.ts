import { expect, test } from 'vitest';
import { changeUnitStatus, checkOutUnits, setRestPeriod } from '../../../test/support/commands';
import { createTestDeployment } from '../../../test/support/test-context';
import { formatStrength } from '../../domain/units/strength';
import { getDashboard } from './get-dashboard';

const WARNING_MINUTES = 240;

async function createDashboardEnvironment() {
  const environment = await createTestDeployment();
  const { context, deploymentId, clock } = environment;
  return {
    ...environment,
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
  expect(availableCategories).toEqual([{ categoryId: 'engine', unitCount: 1 }]);
});

test('counts each trailer of a unit, and no typed text that resembles the stored flag', async () => {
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
    overdue: { unitCount: 0 },
    nextChangeAtMs: Date.parse('2025-03-14T16:00:00+01:00'),
  });

  clock.advanceMinutes(180);
  expect(await loadDashboard()).toMatchObject({
    overdue: { unitCount: 1, longestDeployed: [{ id: deployedUnit.id }] },
    nextChangeAtMs: null,
  });
});
