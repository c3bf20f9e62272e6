import { expect, test } from 'vitest';
import { listUnitMatches, matchUnit } from './match-unit';
import { createUnitIndex } from './unit-match-index';

function buildRecord({ type = '', plate = '', ...fields }) {
  const vehicles = type || plate ? [{ type, plate, is_trailer: false }] : [];
  return { org_name: 'Feuerwehr', vehicles, ...fields };
}

/** The verdict, followed by "!" for a duplicate by plate or callsign. It must not depend on the order. */
function getVerdict(firstFields, secondFields, options = {}) {
  const [first, second] = [buildRecord(firstFields), buildRecord(secondFields)];
  const [verdict, reverseVerdict] = [
    matchUnit(first, createUnitIndex([second], options)),
    matchUnit(second, createUnitIndex([first], options)),
  ].map((result) => result.verdict + (result.unit && result.isDuplicate ? '!' : ''));
  expect(reverseVerdict).toBe(verdict);
  return verdict;
}

test.each([
  ['ABC123', 'abc 123', 'match!'],
  ['B-RK 1234', 'b rk1234', 'match!'],
  ['K-LE 112', 'KLE112', 'match!'],
  ['THW-12345', 'THW - 12 345', 'match!'],
  ['GÖ-WL 112', 'GOE-WL 112', 'match!'],
  ['BN-RK 1', 'ＢＮ－ＲＫ　１', 'match!'],
  ['BN-RK 1', 'BN-RK 1, BN-RK 2', 'match!'],
  ['BN-RK 2', 'BN-RK 1 und BN-RK 2', 'match!'],
  ['BN-RK 2', 'BN-RK 1 BN-RK 2', 'match!'],
  ['BN-RK 1', 'BN-RK 1 (Anh. BN-RK 2)', 'match!'],
  ['TÜ-RK 1', 'TU-RK 1', 'possible_match'],
  ['BN-RK 1, BN-RK 3', 'BN-RK 2, BN-RK 3', 'possible_match!'],
  ['K-LE 112', 'KL-E 112', 'possible_match'],
  ['K-LE 112', 'K-LE 112E', 'possible_match'],
  ['THW-84001', '84001', 'possible_match'],
  ['WST-RK 112', 'AUR-RK 112', 'non_match'],
  ['', '', 'non_match'],
  ['ohne', 'ohne', 'non_match'],
  ['K.A.', 'k.a.', 'non_match'],
  ['WST-XXX', 'WST-XXX', 'non_match'],
])('plates %j and %j: %s @req:duplicate-check', (first, second, expected) => {
  expect(getVerdict({ plate: first }, { plate: second })).toBe(expected);
});

test.each([
  ['Florian Sinzig 1/46-1', 'Fl. Sinzig 01-46-01', 'match!'],
  ['Florian Sinzig 1/46-1', 'Sinzig 1/46-1', 'match!'],
  ['Florian Köln 1-HLF20-1', 'florian  koeln 01 HLF 20 01', 'match!'],
  ['Rotkreuz Bonn 1/83', 'Rot Kreuz Bonn 1/83', 'match!'],
  ['Rotkreuz Bonn 1/83', 'DRK Bonn 1/83', 'match!'],
  ['Florian Sinzig 1/44-1', 'FlorianSinzig 1/44-1', 'match!'],
  ['Florian Sinzig 1/44-1', 'Florian Sinzig 1441', 'match!'],
  ['Florian Sinzig 1/44-1', 'Florian Sinzig 014401', 'match!'],
  ['Engine 12', 'E12', 'match!'],
  ['Florian Köln 1/44', 'Florian Koln 1/44', 'possible_match'],
  ['Florian Bad Neuenahr 1/44', 'Florian Neuenahr 1/44', 'possible_match'],
  ['1/44', '1/44-1', 'possible_match'],
  ['Florian Sinzig 1/11-1', 'Florian Sinzig 11/1-1', 'possible_match'],
  ['Heros Sinzig 22/51', 'Heros 22/51', 'possible_match'],
  ['Florian Bonn 1/83', 'Rotkreuz Bonn 1/83', 'possible_match'],
  ['Florian Sinzig 1/44-1', 'Florian Sinzig 1/44-2', 'non_match'],
  ['Heros Sinzig 22/51', 'Heros Ahrweiler 22/51', 'non_match'],
  ['Heros 1', 'Florian 1', 'non_match'],
  ['Heros Bonn 12', 'Florian Bonn 1/2', 'non_match'],
  ['Engine 1', 'Engine 10', 'non_match'],
  ['Kipper 1', '1', 'non_match'],
  ['ohne', 'ohne', 'non_match'],
  ['k.A.', 'k. A.', 'non_match'],
])('callsigns %j and %j: %s @req:duplicate-check', (first, second, expected) => {
  expect(getVerdict({ callsign: first }, { callsign: second })).toBe(expected);
});

test.each([
  [{ callsign: 'Florian 1/44', plate: 'AW-F 1' }, { plate: 'AW-F 2' }, 'possible_match!'],
  [{ callsign: 'Florian 1/44', plate: 'AW-F 1' }, { callsign: 'Florian 2/19' }, 'possible_match!'],
  [{ callsign: 'Florian 1/44', plate: 'AW-F 1' }, { callsign: '1/44-1', plate: 'AW-F 2' }, 'non_match'],
  [{ callsign: 'Kipper 1' }, { org_name: 'THW' }, 'possible_match'],
  [{ callsign: 'Kipper 1' }, { org_name: 'FF' }, 'match!'],
  [{ callsign: 'Kipper 1' }, { org_name: null }, 'match!'],
  [{ callsign: 'Kipper 1', home_station: 'Müller Bau' }, { home_station: 'Kies AG' }, 'possible_match!'],
  [{ callsign: 'Florian Ahr 1/44', home_station: 'Sinzig' }, { home_station: 'Wache 1' }, 'match!'],
])('%j changed by %j: %s', (fields, changes, expected) => {
  expect(getVerdict(fields, { ...fields, ...changes })).toBe(expected);
});

test.each([
  [{ type: 'LF 20', plate: 'AW-F 1' }, { type: 'lf20', callsign: 'Florian 1/44' }, 'possible_match'],
  [{ type: 'LF 20', plate: 'AW-F 1' }, { type: 'MTW', callsign: 'Florian 1/19' }, 'non_match'],
  [{ type: 'LF 20', plate: 'AW-F 1' }, { type: 'LF 20', plate: 'AW-F 2' }, 'non_match'],
  [{ type: 'LF 20', home_station: 'Sinzig' }, { type: 'LF 20', home_station: 'Remagen' }, 'non_match'],
  [{ crew: 5 }, { crew: 5 }, 'possible_match'],
  [{ crew: 5 }, { crew: 5, org_name: 'THW' }, 'non_match'],
  [{ crew: 1, contact_name: 'Mara Test' }, { crew: 1, contact_name: 'Jonas Test' }, 'non_match'],
])('%j and %j by description: %s', (first, second, expected) => {
  expect(getVerdict(first, second, { matchesByDescription: true })).toBe(expected);
  expect(getVerdict(first, second)).toBe('non_match');
});

test('the best match is first, with its fields, and a removed unit is not offered', () => {
  const units = ['1/44-1', '1/44'].map((callsign) => buildRecord({ callsign, crew: 8 }));
  const unitIndex = createUnitIndex(units);
  const candidate = buildRecord({ callsign: 'Florian 1/44', crew: 5, notes: 'Pump' });

  expect(listUnitMatches(candidate, unitIndex)).toMatchObject([
    { unit: units[1], agreeingFields: ['callsign', 'org_name'], differingFields: ['strength'] },
    { unit: units[0], agreeingFields: ['org_name'], differingFields: ['callsign', 'strength'] },
  ]);
  unitIndex.removeUnit(units[1]);
  expect(matchUnit(candidate, unitIndex).unit).toBe(units[0]);
});
