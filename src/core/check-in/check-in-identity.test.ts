import fc from 'fast-check';
import { expect, test } from 'vitest';
import { announceUnits } from '../../../test/support/commands';
import {
  createSpellingVariant,
  ORIGINAL_RECORDS,
  spellingVariationArbitrary,
} from '../../../test/support/spelling-variants';
import { createUnitScenario, toTestTime } from '../../../test/support/unit-scenario';
import { matchUnit } from '../../domain/identity/match-unit';
import { createUnitIndex } from '../../domain/identity/unit-match-index';
import { listIdentityQuestions } from './list-identity-questions';

const UNIT = { callsign: 'Florian Sinzig 1/44-1', vehicle: 'LF 20', plate: 'K-LE 112' };
const buildVehicles = (type, plate) => [{ type, plate, is_trailer: false }];

async function createScenario() {
  const scenario = await createUnitScenario();
  const { context, deploymentId } = scenario;
  return {
    ...scenario,
    listQuestions: (record, isScanned = false) =>
      listIdentityQuestions(
        context.database,
        { vehicles: [], ...record },
        { deploymentId, language: 'en', isScanned },
      ),
    async recordStay(input, departureTime) {
      const unit = await scenario.checkInTestUnit(input);
      scenario.setTime(departureTime);
      await scenario.checkOutUnits({ unit_ids: [unit.id] });
      return unit;
    },
  };
}

test('a returning unit continues its latest stay, and cannot overlap it', async () => {
  const { checkInTestUnit, recordStay } = await createScenario();
  const firstStay = await recordStay(UNIT, '13:00');
  await expect(checkInTestUnit({ plate: 'kle112', occurred_at: toTestTime('12:30') })).rejects.toMatchObject({
    fields: { occurred_at: { code: 'stays_overlap' } },
  });
  const secondStay = await recordStay({ plate: 'kle112', callsign: 'Sinzig 1441' }, '14:00');
  const thirdStay = await checkInTestUnit({ callsign: 'Fl. Sinzig 01-44-01' });

  expect([secondStay.previous_unit_id, thirdStay.previous_unit_id]).toEqual([firstStay.id, secondStay.id]);
});

test('checking an old record in again follows its later stays', async () => {
  const { checkInTestUnit, recordStay } = await createScenario();
  const input = { previous_unit_id: (await recordStay({}, '13:00')).id };
  const secondStay = await recordStay(input, '14:00');

  expect((await checkInTestUnit(input)).previous_unit_id).toBe(secondStay.id);
  await expect(checkInTestUnit(input)).rejects.toMatchObject({
    code: 'duplicate_unit',
    parameters: { unit_number: 3 },
  });
});

test('a possible match is neither linked nor refused, and "Another unit" overrides a match', async () => {
  const { checkInTestUnit, recordStay } = await createScenario();
  const departedUnit = await recordStay(UNIT, '13:00');
  expect((await checkInTestUnit({ plate: 'KL-E 112' })).previous_unit_id).toBeNull();

  const presentUnit = await checkInTestUnit({ ...UNIT, distinct_unit_ids: [departedUnit.id] });
  expect(presentUnit.previous_unit_id).toBeNull();
  expect((await checkInTestUnit({ ...UNIT, distinct_unit_ids: [presentUnit.id] })).unit_number).toBe(4);
  await expect(checkInTestUnit({ ...UNIT, distinct_unit_ids: [presentUnit.id] })).rejects.toMatchObject({
    parameters: { unit_number: 4 },
  });
});

test('a voided check-in is not continued', async () => {
  const { checkInTestUnit, recordStay, voidUnit } = await createScenario();
  const firstStay = await recordStay(UNIT, '13:00');
  await voidUnit((await checkInTestUnit(UNIT)).id);
  expect((await checkInTestUnit(UNIT)).previous_unit_id).toBe(firstStay.id);
});

test('sheets of one section are one unit only if no field distinguishes them', async () => {
  const { checkInTestUnit, listQuestions } = await createScenario();
  const section = { org_name: 'THW', home_station: 'Sinzig' };
  const crew = { ...section, unit_type: 'Bergungsgruppe' };
  const adviser = { ...section, unit_type: 'Fachberater', contact_name: 'Mara Test' };
  await checkInTestUnit({
    ...crew,
    org: 'THW',
    callsign: 'Heros Sinzig 22/51',
    vehicle: 'GKW',
    plate: 'THW-84001',
  });
  await checkInTestUnit({ ...adviser, org: 'THW' });
  const listUnitNumbers = async (record, isScanned = true) =>
    (await listQuestions(record, isScanned)).present.map(({ unit }) => unit.unit_number);

  expect(
    await listUnitNumbers({
      ...crew,
      callsign: 'Heros Sinzig 24/51',
      vehicles: buildVehicles('GKW', 'THW-84002'),
    }),
  ).toEqual([]);
  expect(await listUnitNumbers({ ...adviser, contact_name: 'Jonas Test' })).toEqual([]);
  expect(await listUnitNumbers(crew)).toEqual([1]);
  expect(await listUnitNumbers(crew, false)).toEqual([]);
  expect(await listUnitNumbers(adviser, false)).toEqual([2]);
});

test.each(['present', 'departed', 'announced'])(
  'a spelling variant of a %s unit is never a non_match @req:duplicate-check',
  async (state) => {
    const { context, deploymentId, checkInTestUnit, recordStay, listQuestions } = await createScenario();
    const records = ORIGINAL_RECORDS;
    if (state === 'announced') await announceUnits(context, deploymentId, records);
    else
      for (const record of records)
        await (state === 'present' ? checkInTestUnit(record) : recordStay(record, '13:00'));
    const importIndex = createUnitIndex(records, { matchesByDescription: true });

    await fc.assert(
      fc.asyncProperty(spellingVariationArbitrary, fc.boolean(), async (variation, isScanned) => {
        const [original, variant] = [records[variation.index], createSpellingVariant(variation)];
        const questions = await listQuestions(variant, isScanned);
        expect(questions[state][0]?.unit.callsign, variant.callsign).toBe(original.callsign);
        expect(matchUnit(variant, importIndex).unit, variant.callsign).toBe(original);
        expect(matchUnit(original, [variant]).unit, variant.callsign).toBe(variant);
      }),
      { seed: 1, numRuns: 200 },
    );
  },
);
