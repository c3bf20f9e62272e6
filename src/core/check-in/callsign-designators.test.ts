import { expect, test } from 'vitest';
import { announceUnits } from '../../../test/support/commands';
import { createUnitScenario } from '../../../test/support/unit-scenario';
import { countExpectedUnits } from '../announced-units/announced-unit-queries';
import { findUnitMatches } from '../identity/find-unit-matches';
import { listLogEntries } from '../logbook/entry-queries';
import { findDuplicateUnit } from './find-duplicate-unit';
import { searchUnitSuggestions } from './list-unit-suggestions';

const CALLSIGNS = [
  'Engine 12',
  'Rescue 12',
  'L-7',
  'Truck 1',
  'Tanker 1',
  'Salem Medic 3',
  'Florian Ahr RTW 2',
];

/** The typed text, the callsigns that it finds, and the one that it duplicates. */
const CASES = [
  ['E12', ['Engine 12'], 'Engine 12'],
  ['eng. 12', ['Engine 12'], 'Engine 12'],
  ['Ladder 7', ['L-7'], 'L-7'],
  ['Salem M3', ['Salem Medic 3'], 'Salem Medic 3'],
  ['Ahr Rettungswagen 2', ['Florian Ahr RTW 2'], 'Florian Ahr RTW 2'],
  ['T1', ['Truck 1', 'Tanker 1'], undefined],
  ['Tower 1', [], undefined],
  ['E1', ['Engine 12'], undefined],
  ['M3', ['Salem Medic 3'], undefined],
  ['L12', [], undefined],
];

const listCallsigns = (units) => units.map(({ callsign }) => callsign);

test('a present unit is found with an abbreviated vehicle type @req:duplicate-check', async () => {
  const scenario = await createUnitScenario();
  const { database } = scenario.context;
  for (const callsign of CALLSIGNS) await scenario.checkInTestUnit({ callsign });
  const otherUnit = await scenario.checkInTestUnit();

  for (const [text, expectedCallsigns, expectedDuplicate] of CASES) {
    expect(listCallsigns((await scenario.listUnits({ search: text })).units), text).toEqual(
      expectedCallsigns,
    );
    const duplicateUnit = await findDuplicateUnit(database, { ...otherUnit, callsign: text });
    expect(duplicateUnit?.callsign, text).toBe(expectedDuplicate);
    const { items } = await listLogEntries(database, scenario.deploymentId, { searchText: text }, null);
    expect(items, text).toHaveLength(expectedCallsigns.length);
  }
});

test('an announced unit is suggested, recognized and marked as arrived with an abbreviated vehicle type', async () => {
  const { context, deploymentId, checkInTestUnit } = await createUnitScenario();
  const { database } = context;
  await announceUnits(
    context,
    deploymentId,
    CALLSIGNS.map((callsign) => ({ org: 'FF', callsign })),
  );

  for (const [callsign, expectedCallsigns, expectedDuplicate] of CASES) {
    expect(listCallsigns(await searchUnitSuggestions(database, deploymentId, callsign))).toEqual(
      expectedCallsigns,
    );
    const { announced } = await findUnitMatches(database, deploymentId, {
      org_name: 'FF',
      callsign,
      vehicles: [],
    });
    expect(announced[0]?.verdict === 'match', callsign).toBe(Boolean(expectedDuplicate));
  }
  for (const callsign of ['E12', 'T1']) await checkInTestUnit({ callsign });
  expect(await countExpectedUnits(database, deploymentId)).toBe(CALLSIGNS.length - 1);
});
