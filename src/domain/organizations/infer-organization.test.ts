import { expect, test } from 'vitest';
import { inferOrganizationName } from './infer-organization';
import { listSeededOrganizations } from './organization';

test.each([
  ['RotKreuzBonn 1/83', '', 'Deutsches Rotes Kreuz'],
  ['HerosSinzig 22/51', '', 'Technisches Hilfswerk'],
  ['', 'ＴＨＷ－８４００１', 'Technisches Hilfswerk'],
])('after a fire unit, the callsign %j with the plate %j implies %s', (callsign, plate, expected) => {
  const unit = { callsign, vehicles: [{ type: '', plate }] };
  expect(inferOrganizationName(unit, 'Feuerwehr', listSeededOrganizations('de'))).toBe(expected);
});
