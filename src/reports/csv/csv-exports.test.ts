import { expect, test } from 'vitest';
import { addLogEntry, correctLogEntry } from '../../../test/support/commands';
import { exportFile, readCsvRows } from '../../../test/support/export-files';
import { createTestDeployment, executeRawSql, START_TIME } from '../../../test/support/test-context';
import { parseUnitList } from '../../domain/announced-units/parse-unit-list';
import { encodeCsvRows } from './encode-csv';

const encodeValue = (value) => readCsvRows(encodeCsvRows([['value'], [value]]))[0].value;

test('text that a spreadsheet would evaluate or convert gets an apostrophe', () => {
  const formulas = ['=1+1', '+49 171 3920012', '-A1', '@SUM(A1)', ' =A1', '＝A1', '=A1\tB', 'WAHR', '#N/A'];
  const numbersAndDates = [
    '1/44',
    '22-5',
    '1.5',
    '3,5',
    '007',
    '1E5',
    '12:30',
    '5 PM',
    'MAI 12',
    '1-Oct',
    '50 %',
    '(5)',
  ];
  const values = [...formulas, ...numbersAndDates];
  expect(values.map(encodeValue)).toEqual(values.map((value) => `'${value}`));
});

test('a no-break space becomes a space, so that a spreadsheet filter finds the text', () => {
  expect(encodeValue('Checkout: 3\u00a0units')).toBe('Checkout: 3 units');
});

test('other text is unchanged', () => {
  const values = [
    'Florian 1/44',
    'LF 20',
    'MA-I 12',
    'A1',
    'P 3',
    'E5',
    '#3 Heros',
    'a;b,"c"\td',
    'Łódź 🚒',
    START_TIME,
  ];
  expect(values.map(encodeValue)).toEqual(values);
});

test('the units CSV is UTF-16LE with tabs and whole minutes', async () => {
  const environment = await createTestDeployment();
  await environment.checkInTestUnit({
    callsign: '1/44',
    vehicle: 'LF 20',
    contact_name: 'Ayşe Müller',
    notes: 'first\n=second',
  });
  environment.clock.advanceMinutes(90);

  const { name, bytes } = await exportFile(environment, 'units_csv', { language: 'de' });

  expect(name).toBe('Flood_2025-03-14_1330_Einheiten.csv');
  expect([...bytes.subarray(0, 2)]).toEqual([0xff, 0xfe]);
  expect(readCsvRows(bytes)).toMatchObject([
    {
      Funkrufname: "'1/44",
      Gesamt: '9',
      Ankunft: START_TIME,
      Abfahrt: '',
      Personenminuten: '810',
      Fahrzeugminuten: '90',
      Ansprechperson: 'Ayşe Müller',
      Bemerkungen: 'first ¶ =second',
    },
  ]);
});

test.each(['de', 'en'])('the units CSV in %s imports as announced units', async (language) => {
  const environment = await createTestDeployment();
  const details = {
    callsign: '1/44',
    home_station: 'Sinzig',
    formation: 'Zug 1',
    unit_type: 'Bergungsgruppe',
    request_number: '0017',
    contact_name: 'Ayşe Müller',
    contact_phone: '+49 171 3920012',
    notes: 'Winch defective\nNeeds diesel',
  };
  const [firstVehicle, ...otherVehicles] = [
    { type: 'Unimog Eigenbau', plate: '' },
    { type: 'LF 20', plate: 'AW-FW 12' },
    { type: 'Anh NEA', plate: '', is_trailer: true },
  ];
  await environment.checkInTestUnit({
    ...details,
    vehicle: firstVehicle.type,
    additional_vehicles: otherVehicles,
  });
  await environment.checkInTestUnit({ callsign: 'On foot' });
  const { bytes } = await exportFile(environment, 'units_csv', { language });

  const { units, errors } = await parseUnitList(bytes, 'units.csv');

  expect(errors).toEqual([]);
  expect(units).toMatchObject([
    {
      ...details,
      vehicles: [firstVehicle, ...otherVehicles],
      strength: { leaders: 0, subleaders: 1, crew: 8 },
    },
    { callsign: 'On foot', vehicles: [] },
  ]);
});

test('a time range selects its entries and their later corrections', async () => {
  const environment = await createTestDeployment();
  const { context, deploymentId, clock } = environment;
  for (const text of ['at 13:00', 'at 14:00', 'at 15:00']) {
    clock.advanceMinutes(60);
    await addLogEntry(context, deploymentId, { text });
  }
  await correctLogEntry(context, deploymentId, 2, { text: 'correction' });
  const [from, until] = ['2025-03-14T13:00:00+01:00', '2025-03-14T14:00:00+01:00'];

  expect(readCsvRows((await exportFile(environment, 'logbook_csv', { from, until })).bytes)).toMatchObject([
    { Text: 'at 13:00', 'Corrected by no.': '5', Writer: 'Alex Example (Leader)' },
    { Text: 'at 14:00', Verification: 'Hash chain intact up to entry no. 5' },
    { Text: 'correction', 'Corrects no.': '2' },
  ]);
  await expect(exportFile(environment, 'logbook_csv', { from: until, until: from })).rejects.toMatchObject({
    fields: { until: { code: 'time_range_reversed' } },
  });
});

test('an altered row does not change the figures, and a malformed event does not block the export', async () => {
  const environment = await createTestDeployment();
  await environment.checkInTestUnit();
  await environment.checkInTestUnit();
  await executeRawSql(environment.ports, 'UPDATE units SET crew = 80');
  await executeRawSql(
    environment.ports,
    `UPDATE log_entries SET event = replace(event, '"vehicles":[]', '"vehicles":7') WHERE seq = 3`,
  );

  expect(readCsvRows((await exportFile(environment, 'units_csv')).bytes)).toMatchObject([
    { Crew: '8', Verification: 'Hash chain broken at entry no. 3' },
  ]);
});
