import { expect, test } from 'vitest';
import { createTestDeployment } from '../../../test/support/test-context';
import { verifyChain } from '../hash-chain/verify-chain';
import { getForceSummary } from '../units/get-force-summary';

test('sums the strength and counts trailers apart @req:strength-totals', async () => {
  const { context, deploymentId, clock, checkInTestUnit } = await createTestDeployment();
  const unit = await checkInTestUnit({
    org: 'FF Sinzig',
    vehicle: 'LF 20',
    leaders: 1,
    subleaders: 2,
    crew: 6,
    contact_name: 'Mara Test',
  });
  await checkInTestUnit({ org: 'thw', vehicle: 'GKW', additional_vehicles: [{ type: 'Anh NEA' }], crew: 3 });

  expect(unit).toMatchObject({
    unit_number: 1,
    org_name: 'Fire service',
    home_station: 'Sinzig',
    contact_name: 'Mara Test',
  });
  expect((await getForceSummary(context.database, deploymentId, clock.getNow())).total).toEqual({
    strength: { leaders: 1, subleaders: 3, crew: 9 },
    unitCount: 2,
    vehicleCount: 2,
    trailerCount: 1,
  });
  expect(await verifyChain(context, deploymentId)).toMatchObject({
    chainBreak: null,
    verifiedHead: { seq: 3 },
  });
});

test('creates a duplicate only after confirmation @req:duplicate-check', async () => {
  const { checkInTestUnit } = await createTestDeployment();
  await checkInTestUnit({ plate: 'ABC123' });

  await expect(checkInTestUnit({ plate: 'abc 123' })).rejects.toMatchObject({
    code: 'duplicate_unit',
    parameters: { unit_number: 1 },
  });
  expect(await checkInTestUnit({ plate: 'abc 123', confirm_duplicate: true })).toMatchObject({
    unit_number: 2,
  });
});

test.each([
  [{ org: ' ' }, 'org', 'value_required'],
  [{ crew: 1000 }, 'crew', 'number_out_of_range'],
  [{ crew: 1.5 }, 'crew', 'integer_required'],
  [{ crew: undefined }, 'crew', 'value_required'],
  [{ subleaders: 0, crew: 0 }, 'strength', 'strength_empty'],
  [{ plate: 'A'.repeat(201) }, 'plate', 'text_too_long'],
  [{ occurred_at: '2025-03-14T12:00Z' }, 'occurred_at', 'time_in_future'],
])('names the invalid field of %j @req:strength-rule', async (input, field, code) => {
  const { checkInTestUnit } = await createTestDeployment();
  await expect(checkInTestUnit(input)).rejects.toMatchObject({
    code: 'invalid_input',
    fields: { [field]: { code } },
  });
});

test('a callsign without the usual prefix of its organization is a duplicate @req:duplicate-check', async () => {
  const { checkInTestUnit } = await createTestDeployment();
  await checkInTestUnit({ callsign: 'Florian Sinzig 1/46-1' });
  await expect(checkInTestUnit({ callsign: 'Sinzig 1/46-1' })).rejects.toMatchObject({
    code: 'duplicate_unit',
  });
});

test('keeps a company name beside a typed home station', async () => {
  const { checkInTestUnit } = await createTestDeployment();
  expect(await checkInTestUnit({ org: 'Firma Müller Bau', home_station: 'Sinzig' })).toMatchObject({
    home_station: 'Müller Bau, Sinzig',
  });
});

test('a dash or a negation counts as no vehicle, and an unknown plate as one', async () => {
  const { checkInTestUnit } = await createTestDeployment();
  const additional_vehicles = [
    { type: 'keins' },
    { type: 'none', plate: 'n/a' },
    { type: 'zu Fuß', plate: '-' },
    { type: 'Kein Fahrzeug' },
    { plate: 'unbekannt' },
  ];
  expect((await checkInTestUnit({ vehicle: '-', plate: '-', additional_vehicles })).vehicles).toMatchObject([
    { plate: 'unbekannt' },
  ]);
});
