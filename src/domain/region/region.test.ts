import { expect, test } from 'vitest';
import { parseUnitList } from '../announced-units/parse-unit-list';
import { applyRegion, LANGUAGES } from '../language';
import { inferOrganizationName } from '../organizations/infer-organization';
import { matchOrganization } from '../organizations/match-organization';
import { buildOrganization, listSeededOrganizations } from '../organizations/organization';
import { searchOrganizations } from '../organizations/search-organizations';
import { formatDate } from '../time/format-time';
import { createTimestampInput, resolveTimestampInput, toTimestampInput } from '../time/timestamp-input';
import { searchVehicleTypes } from '../vehicles/search-vehicle-types';
import { findVehiclePresets, getCategoryName, listVehicleCategories } from '../vehicles/vehicle-presets';
import { formatFuel, sumDisplayedValues, toDisplayedText, toMetricText } from './fuel-units';
import { getPaperSize, resolveRegion } from './region';

const NOW = new Date('2025-06-14T12:00:00+02:00');
const MARCH_FOURTH = '2025-03-04T15:30:00+01:00';

test.each([
  ['de', 'DE', '04.03.2025', 'A4', 'FW', 'LF 20'],
  ['en', null, '2025-03-04', 'A4', 'FW', 'LF 20'],
  ['de', 'AT', '04.03.2025', 'A4', 'FW', 'LF 20'],
  ['en', 'US', '03/04/2025', 'Letter', 'FD', 'Engine T1'],
  ['en', 'GB', '2025-03-04', 'A4', 'FIRE', 'Fire engine'],
  ['en', 'CA', '2025-03-04', 'Letter', 'FIRE', 'Fire engine'],
])('a device with language=%s and region=%s has its defaults', (baseLanguage, regionCode, ...expected) => {
  const language = applyRegion(baseLanguage, resolveRegion(regionCode));
  expect([
    formatDate(MARCH_FOURTH, language),
    getPaperSize(resolveRegion(regionCode), regionCode),
    listSeededOrganizations(language)[0].abbreviation,
    searchVehicleTypes('', { language })[0],
  ]).toEqual(expected);
});

test.each(LANGUAGES)('everything that %s offers or prefills is read back', (language) => {
  const organizations = listSeededOrganizations(language);
  for (const { id, name } of organizations) {
    expect(matchOrganization(name, organizations).organization.id).toBe(id);
    for (const type of searchVehicleTypes('', { language, organizationId: id }))
      expect(findVehiclePresets(type), type).toHaveLength(1);
  }
  expect(resolveTimestampInput(createTimestampInput(MARCH_FOURTH, NOW, language))).toBe(MARCH_FOURTH);
});

test.each(LANGUAGES)('%s keeps the organization of every name that Germany stores', (language) => {
  const organizations = listSeededOrganizations(language);
  for (const { id, name } of ['de', 'en'].flatMap(listSeededOrganizations))
    expect(matchOrganization(name, organizations).organization.id, name).toBe(id);
});

test.each(['en-US', 'en-001'])(
  '%s offers no German preset, and parses its regional abbreviations',
  (language) => {
    const organizations = listSeededOrganizations(language);
    for (const { id, abbreviation } of searchOrganizations('', organizations)) {
      expect(abbreviation).not.toMatch(/^(THW|DRK|FW|RD|Bw|Bauhof|Firma|Sonstige)$/);
      expect(matchOrganization(abbreviation, organizations).organization.id).toBe(id);
    }
    for (const query of ['', 't', 'eng', 'tank', 'amb'])
      expect(searchVehicleTypes(query, { language }).join()).not.toMatch(/LF|TSF|RTW|Anh/);
    expect(searchVehicleTypes('lf 20', { language })[0]).toBe('LF 20');
  },
);

test.each([
  ['en', 'Red Cross', 'German Red Cross', null],
  ['en-US', 'Red Cross', 'Red Cross', null],
  ['de-001', 'Rotes Kreuz Salzburg', 'Rotes Kreuz', 'Salzburg'],
  ['en-US', 'USFS Plumas', 'US Forest Service', 'Plumas'],
  ['en-US', 'Sheriff’s Office', 'Sheriff', null],
  ['en-US', 'National Guard', 'National Guard', null],
])('%s reads "%s"', (language, text, name, homeStation) => {
  expect(matchOrganization(text, listSeededOrganizations(language))).toMatchObject({
    organization: { name },
    homeStation,
  });
});

test('a custom organization takes precedence over a seeded one of the same name', () => {
  const organizations = [
    ...listSeededOrganizations('en-US'),
    buildOrganization('custom', 'US Forest Service', 0),
  ];
  expect(matchOrganization('US Forest Service', organizations).organization.id).toBe('custom');
  expect(searchOrganizations('US Forest', organizations)).toMatchObject([{ id: 'custom' }]);
});

test.each([
  ['USFS E-31', 'Engine T3', '', 'US Forest Service'],
  ['WF 12', 'Excavator', 'Y123456', ''],
])(
  'in the US, only an agency in the callsign %s implies an organization',
  (callsign, type, plate, expected) => {
    const unit = { callsign, vehicles: [{ type, plate }] };
    expect(inferOrganizationName(unit, '', listSeededOrganizations('en-US'))).toBe(expected);
  },
);

test.each(['Tender', 'Tanker', 'TLF 3000'])('the US counts a %s as a water tender', (type) => {
  expect(getCategoryName(listVehicleCategories([{ type }])[0], 'en-US', 1)).toBe('Water tender');
});

test.each(['3/4 1530', '03/04/25 3:30 pm', 'Mar 4 1530', 'March 4th, 2025 at 15:30'])(
  'the US reads %s as March 4',
  (text) => {
    expect(resolveTimestampInput(toTimestampInput(text, NOW, 'en-US', 'past'))).toBe(MARCH_FOURTH);
  },
);

test('a US import reads the month first, and an agency within the home unit', async () => {
  const bytes = new TextEncoder().encode('Resource,Home unit,Last work day\nE-31,BLM Carson City,7/8/2025');
  expect((await parseUnitList(bytes, 'list.csv', { now: NOW, language: 'en-US' })).units).toMatchObject([
    {
      org: 'Bureau of Land Management',
      home_station: 'Carson City',
      available_until: '2025-07-08T23:59:00+02:00',
    },
  ]);
});

test('gallons read back as typed, alone and summed', () => {
  const field = 'diesel_liters';
  const texts = [...Array.from({ length: 26_000 }, (_, gallons) => String(gallons)), '', '2.', '2.5'];
  expect(texts.map((text) => toDisplayedText(field, toMetricText(field, text, 'en-US'), 'en-US'))).toEqual(
    texts,
  );
  expect(toMetricText(field, '100', 'en-US')).toBe('379');
  expect(toMetricText('bed_count', '100', 'en-US')).toBe('100');
  expect(formatFuel(sumDisplayedValues(field, Array(40).fill(4), 'en-US'), 'en-US')).toBe('40\u00a0gal');
});
