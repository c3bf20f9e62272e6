import { expect, test } from 'vitest';
import { matchOrganization } from './match-organization';
import { mergeHomeStations } from './merge-home-stations';
import { buildOrganization, listSeededOrganizations } from './organization';

const ORGANIZATIONS = [...listSeededOrganizations('en'), buildOrganization('custom', 'Deichverband', 0)];

test.each([
  ['Fire Brigade Springfield', 'FW', 'Springfield'],
  ['Fire Department of New York', 'FW', 'New York'],
  ['Fire and Rescue', 'FW', null],
  ['fire', 'FW', null],
  ['Freiw. Feuerwehr Sinzig', 'FW', 'Sinzig'],
  ['FF-Bad Neuenahr-Ahrweiler', 'FW', 'Bad Neuenahr-Ahrweiler'],
  ['BF Frankfurt (Oder)', 'FW', 'Frankfurt (Oder)'],
  ['THW (Sinzig)', 'THW', 'Sinzig'],
  ['THW - Ortsverband Sinzig', 'THW', 'Sinzig'],
  ['DRK-Kreisverband Ahrweiler e. V.', 'DRK', 'Kreisverband Ahrweiler'],
  ['Deutsches Rotes Kreuz (DRK) Sinzig', 'DRK', 'Sinzig'],
  ['DRK Wasserwacht Bonn', 'WW', 'Bonn'],
  ['Johanniter-Unfall-Hilfe e.V.', 'JUH', null],
  ['Police Department', 'POL', null],
])('%s is %s with the home station %s', (text, abbreviation, homeStation) => {
  expect(matchOrganization(text, ORGANIZATIONS)).toMatchObject({
    organization: { abbreviation },
    homeStation,
  });
});

test.each([
  'Red Cross Youth',
  'THW-Jugend',
  'El Paso Fire Department',
  'Kit Carson County EMS',
  'Army Corps of Engineers',
  'Volunteers of America',
  "Sheriff's Posse",
  'Feuerwehr und Bauhof',
  'Deichverband Süd',
])('%s is a new organization', (text) => {
  expect(matchOrganization(text, ORGANIZATIONS)).toBeNull();
});

test.each([
  ['Müller Bau', 'Sinzig', 'Müller Bau, Sinzig'],
  ['Sinzig', 'sinzig-Löhndorf', 'sinzig-Löhndorf'],
  ['Kreisverband Ahrweiler', 'Ahrweiler', 'Kreisverband Ahrweiler'],
])('the implied station %s and the typed station %s give %s', (impliedStation, typedStation, expected) => {
  expect(mergeHomeStations(impliedStation, typedStation)).toBe(expected);
});
