import { expect, test, vi } from 'vitest';
import { changeUnitStatus, checkOutUnits, setRestPeriod, updateUnit } from '../../../test/support/commands';
import { lowCostCryptoProvider } from '../../../test/support/low-cost-crypto';
import { startTestServer } from '../../../test/support/test-server';
import { getDeploymentState } from '../../core/deployments/deployment-state';
import { updateSettings } from '../../core/settings/settings';

test('the state sums the present units, and its ETag follows each change @req:lan-dashboard', async () => {
  const { sendRequest, checkInTestUnit, getContext, deploymentId } = await startTestServer();
  const unit = await checkInTestUnit({ vehicle: 'LF 20', leaders: 1, subleaders: 2, crew: 6 });
  await checkInTestUnit({ org: 'THW', crew: 3 });
  const { json, headers } = await sendRequest('/api/state');
  expect(json).toMatchObject({
    deployment: { name: 'Flood', status: 'active' },
    strength: { leaders: 1, subleaders: 3, crew: 9, total: 13 },
    unit_count: 2,
    vehicle_count: 1,
    organizations: [{ abbreviation: 'FW' }, { abbreviation: 'THW' }],
  });
  const revalidateState = () =>
    sendRequest('/api/state', { headers: { 'If-None-Match': headers.get('ETag') } });
  expect(await revalidateState()).toMatchObject({ status: 304, text: '' });
  await updateUnit(getContext(), deploymentId, unit.id, { callsign: 'Florian 2' });
  expect((await revalidateState()).status).toBe(200);
});

test('twenty clients share one load of each resource per change', async () => {
  const computeSha256 = vi.fn(lowCostCryptoProvider.computeSha256);
  const { sendRequest, checkInTestUnit, getContext, deploymentId, restartPhone } = await startTestServer({
    cryptoProvider: { ...lowCostCryptoProvider, computeSha256 },
  });
  const pollDashboard = () => sendRequest('/api/state').then(() => sendRequest('/api/units'));
  /** Each load hashes its JSON for the ETag. */
  async function countLoads() {
    computeSha256.mockClear();
    await Promise.all(Array.from({ length: 20 }, pollDashboard));
    return computeSha256.mock.calls.filter(([text]) => /^{"(deployment|units)":/.test(text)).length;
  }
  // The first unlock starts a verification, whose commit would invalidate the state during a measurement.
  await restartPhone();
  const getVerificationTime = async () =>
    (await getDeploymentState(getContext().database, deploymentId)).verifiedAt;
  await expect.poll(getVerificationTime, { timeout: 60_000 }).not.toBeNull();
  for (let index = 0; index < 3; index++) {
    await checkInTestUnit();
    expect([await countLoads(), await countLoads()]).toEqual([2, 0]);
  }
});

test('cached responses expire when a rest period ends and when a unit becomes overdue', async () => {
  const { sendRequest, checkInTestUnit, getContext, deploymentId, clock } = await startTestServer();
  await updateSettings(getContext(), { idle_min: 120, deploy_warn_min: 30 });
  const [restingUnit, deployedUnit] = [await checkInTestUnit(), await checkInTestUnit()];
  await setRestPeriod(getContext(), deploymentId, {
    unit_ids: [restingUnit.id],
    rest_until: '2025-03-14T12:10:00+01:00',
  });
  await changeUnitStatus(getContext(), deploymentId, { unit_ids: [deployedUnit.id], status: 'deployed' });
  async function getAvailabilityValues() {
    const { units } = (await sendRequest('/api/units')).json;
    const state = (await sendRequest('/api/state')).json;
    return [state.available.unit_count, units[0].is_available, state.overdue_unit_count, units[1].is_overdue];
  }
  expect(await getAvailabilityValues()).toEqual([0, false, 0, false]);
  clock.advanceMinutes(10);
  expect(await getAvailabilityValues()).toEqual([1, true, 0, false]);
  clock.advanceMinutes(20);
  expect(await getAvailabilityValues()).toEqual([1, true, 1, true]);
});

test('units are paged, at most 200 at a time', async () => {
  const { sendRequest, checkInTestUnit } = await startTestServer();
  for (let index = 0; index < 202; index++) await checkInTestUnit();
  expect((await sendRequest('/api/units?offset=&limit=500')).json.units).toHaveLength(200);
  expect((await sendRequest('/api/units?offset=200&limit=1')).json).toMatchObject({
    units: [{ unit_number: 201 }],
    total_count: 202,
  });
  expect((await sendRequest('/api/units?status=deployed')).json).toEqual({ units: [], total_count: 0 });
  expect((await sendRequest('/api/units?offset=-1')).json.error.fields).toHaveProperty('offset');
});

test('no response holds a contact, a note or the writer', async () => {
  const { sendRequest, postCheckIn, checkInTestUnit, getContext, deploymentId } = await startTestServer();
  const personalFields = { contact_name: 'Mara Test', contact_phone: '0171 5550123', notes: 'Private note' };
  const departedUnit = await checkInTestUnit({ callsign: 'Florian 1', ...personalFields });
  await checkOutUnits(getContext(), deploymentId, { unit_ids: [departedUnit.id] });
  await checkInTestUnit({ callsign: 'Florian 2', ...personalFields });
  const config = await sendRequest('/api/terminal-config');
  expect(config.json).toMatchObject({
    deployment_id: deploymentId,
    server_time: '2025-03-14T12:00:00+01:00',
    unit_suggestions: [{ callsign: 'Florian 1' }],
  });
  const responses = [
    config,
    await sendRequest('/api/state'),
    await sendRequest('/api/units'),
    await postCheckIn({ callsign: 'Florian 2' }),
  ];
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 409]);
  expect(responses.map(({ text }) => text).join()).not.toMatch(/Mara|0171 555|Private note|Alex/);
});
