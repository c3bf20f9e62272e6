import { expect, test } from 'vitest';
import { announceUnits } from '../../../test/support/commands';
import { createUnitScenario } from '../../../test/support/unit-scenario';
import { matchesSearchTerms, splitSearchTerms, toSearchText } from '../../domain/input/text';
import { searchVehicleTypes } from '../../domain/vehicles/search-vehicle-types';
import { searchUnitSuggestions } from '../check-in/list-unit-suggestions';

const SPELLINGS = ['Öztürk', 'OEZTUERK', 'ozturk'];

test('each spelling of an umlaut finds the others among present and announced units', async () => {
  const { context, deploymentId, checkInTestUnit, listUnits } = await createUnitScenario();
  for (const [index, home_station] of SPELLINGS.entries()) {
    await checkInTestUnit({ callsign: `Heros ${index + 1}`, home_station });
    await announceUnits(context, deploymentId, [
      { org: 'FF', callsign: `Florian ${index + 7}`, home_station },
    ]);
  }
  for (const search of SPELLINGS) {
    expect((await listUnits({ search })).units, search).toHaveLength(3);
    expect(await searchUnitSuggestions(context.database, deploymentId, search), search).toHaveLength(3);
  }
});

test('a vehicle type is found without its umlaut', () => {
  expect(searchVehicleTypes('rustwagen', { language: 'de' })).toContain(
    searchVehicleTypes('Rüstwagen', { language: 'de' })[0],
  );
});

test.each([
  ['einheit', 'Baueinheit', true],
  ['strasse', 'Hauptstraße', true],
  ['soren', 'Søren', true],
  ['yilmaz', 'YILMAZ, Yılmaz', true],
  ['OE', 'Olpe', false],
])('%j in %j gives %s', (query, text, expected) => {
  expect(matchesSearchTerms(toSearchText(text), splitSearchTerms(query))).toBe(expected);
});
