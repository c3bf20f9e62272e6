import { expect, test } from 'vitest';
import { canCombineValues, combineRecords } from './combine-records';

const buildVehicle = (type, plate = '') => ({ type, plate, is_trailer: false });
const DUPLICATE = {
  callsign: 'Heros 22/51',
  vehicles: [buildVehicle('gkw')],
  leaders: 0,
  subleaders: 1,
  crew: 8,
};
const ORIGINAL = {
  callsign: 'HE 22-51',
  vehicles: [buildVehicle('MTW', 'THW-2'), buildVehicle('GKW', 'THW-1')],
  leaders: 1,
  subleaders: 2,
  crew: 12,
  contact_name: 'Mara Test',
};

test('a differing field needs a choice', () => {
  expect(() => combineRecords(DUPLICATE, ORIGINAL, { vehicles: 'candidate' })).toThrow('choices.strength');
});

test('empty fields are filled, and agreeing ones keep their spelling', () => {
  expect(combineRecords(DUPLICATE, ORIGINAL, { vehicles: 'candidate', strength: 'candidate' })).toEqual({
    ...ORIGINAL,
    callsign: DUPLICATE.callsign,
  });
  expect(combineRecords(DUPLICATE, ORIGINAL, { vehicles: 'known', strength: 'known' })).toEqual({
    ...DUPLICATE,
    vehicles: [buildVehicle('gkw', 'THW-1')],
    contact_name: 'Mara Test',
  });
});

test('both notes and both vehicle lists can be combined, with a shared vehicle once', () => {
  const known = { vehicles: [buildVehicle('GKW'), buildVehicle('Kipper')], notes: 'Winch' };
  const candidate = { vehicles: ORIGINAL.vehicles, notes: 'Pump' };

  expect(canCombineValues(known, candidate, 'vehicles')).toBe(true);
  expect(canCombineValues(DUPLICATE, ORIGINAL, 'vehicles')).toBe(false);
  expect(combineRecords(known, candidate, { vehicles: 'both', notes: 'both' })).toEqual({
    vehicles: [buildVehicle('GKW', 'THW-1'), buildVehicle('Kipper'), buildVehicle('MTW', 'THW-2')],
    notes: 'Winch\nPump',
  });
});

test('a contact never gets the phone of another person', () => {
  const known = { vehicles: [], contact_name: 'Mara Test', contact_phone: '0170 1' };
  const candidate = { vehicles: [], contact_name: 'Jonas Test' };

  expect(combineRecords(known, candidate, { contact: 'candidate' })).toEqual({
    ...candidate,
    contact_phone: null,
  });
  expect(combineRecords({ vehicles: [], contact_name: 'Mara Test' }, known, {})).toEqual(known);
});
