import { expect, test } from 'vitest';
import { listDuplicateKeys } from './duplicate-keys';

function listKeys({ plate = '', callsign = '', org_id = 'fire' }) {
  return listDuplicateKeys({ org_id, callsign, vehicles: [{ type: '', plate, is_trailer: false }] });
}

test.each([
  ['plate', 'ABC123', 'abc 123', true],
  ['plate', 'B-RK 1234', 'b rk1234', true],
  ['plate', 'THW-12345', 'THW - 12 345', true],
  ['plate', 'GÖ-WL 112', 'GOE-WL 112', true],
  ['plate', 'WST-RK 112', 'AUR-RK 112', false],
  ['plate', '', '', false],
  ['plate', 'ohne', 'ohne', false],
  ['plate', 'K.A.', 'k.a.', false],
  ['plate', 'WST-XXX', 'WST-XXX', false],
  ['callsign', '', '', false],
  ['callsign', 'ohne', 'ohne', false],
  ['callsign', 'k.A.', 'k. A.', false],
  ['callsign', 'Florian Sinzig 1/46-1', 'Fl. Sinzig 01-46-01', true],
  ['callsign', 'Florian Köln 1-HLF20-1', 'florian  koeln 01 HLF 20 01', true],
  ['callsign', 'Florian Sinzig 1/11-1', 'Florian Sinzig 11/1-1', false],
  ['callsign', 'Heros Sinzig 22/51', 'Heros Ahrweiler 22/51', false],
])('%s %j and %j are duplicates: %s @req:duplicate-check', (field, first, second, expected) => {
  const firstKeys = listKeys({ [field]: first });
  expect(listKeys({ [field]: second }).some((key) => firstKeys.includes(key))).toBe(expected);
});

test('the same callsign in another organization is no duplicate', () => {
  expect(listKeys({ callsign: '21/51' })).not.toEqual(listKeys({ callsign: '21/51', org_id: 'thw' }));
});
