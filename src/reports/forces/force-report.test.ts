import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  archiveDeployment,
  changeUnitStatus,
  checkOutUnits,
  createTask,
  splitUnit,
  updateUnit,
  voidUnit,
} from '../../../test/support/commands';
import { exportFile, readForceTotals } from '../../../test/support/export-files';
import { readPdfPages, readPdfText } from '../../../test/support/read-pdf';
import { NEW_PASSWORD_INPUT } from '../../../test/support/test-backups';
import { createTestDeployment, START_TIME } from '../../../test/support/test-context';
import { getArchiveTimeline } from '../../core/exports/get-archive-timeline';
import { transferDeployment } from '../../core/transfer/transfer-deployment';
import { getDeployedMinutes } from '../../domain/exports/stays';
import { formatTime } from '../../domain/time/format-time';
import { toTimestamp } from '../../domain/time/timestamp';
import { formatStrength } from '../../domain/units/strength';

test('0/1/80 corrected to 0/1/8 after ten hours gives 90 person-hours and a peak of 9 @req:force-report-pdf', async () => {
  const localeSource = { getLanguageTag: () => 'en', getRegionCode: () => 'US' };
  const environment = await createTestDeployment({ localeSource });
  const { context, deploymentId, clock, checkInTestUnit } = environment;
  const unit = await checkInTestUnit({ crew: 80, vehicle: 'LF 20', home_station: 'Auenfeld' });
  await checkInTestUnit({ org: 'THW', callsign: 'Heros 22/51' });
  clock.advanceMinutes(600);
  await updateUnit(context, deploymentId, unit.id, { crew: 8, mode: 'correction' });

  const file = await exportFile(environment, 'force_report_pdf', { org_id: unit.org_id });

  const [page] = await readPdfPages(file.bytes);
  expect(file.name).toBe('Flood_2025-03-14_2200_Force-verification-report-FD.pdf');
  expect(page).toMatchObject({ width: 792, height: 612 });
  expect(page.text).toContain('Auenfeld 1 0/1/8/9 90.00 10.00 0.00');
  expect(page.text).toContain('Total 1 0/1/8/9 90.00');
  expect(page.text).toContain('Signature of the staging area leader');
  expect(page.text).not.toContain('Heros');
});

/** 12:00 nine persons arrive; 13:00 three of them leave; 14:00 the rest is relieved by five; now is 16:00. */
async function createRelief() {
  const environment = await createTestDeployment();
  const { context, deploymentId, clock, checkInTestUnit } = environment;
  const unit = await checkInTestUnit({
    home_station: 'Köln-Porz',
    vehicle: 'LF 20',
    additional_vehicles: [{ type: 'Anh' }],
  });
  const mistakenUnit = await checkInTestUnit({ crew: 500 });
  clock.advanceMinutes(30);
  await changeUnitStatus(context, deploymentId, { unit_ids: [unit.id], status: 'deployed' });
  clock.advanceMinutes(30);
  await voidUnit(context, deploymentId, mistakenUnit.id);
  await updateUnit(context, deploymentId, unit.id, { crew: 5, mode: 'change' });
  clock.advanceMinutes(60);
  const reliefUnit = await checkInTestUnit({ home_station: 'koeln porz', crew: 4, callsign: 'Florian 2' });
  await checkOutUnits(context, deploymentId, { unit_ids: [unit.id] });
  clock.advanceMinutes(120);
  return { ...environment, unit, reliefUnit };
}

test('a change of strength starts a period, a relief does not overlap, and a voided unit does not count @req:force-report-pdf', async () => {
  const totals = await readForceTotals(await createRelief());

  expect(totals).toMatchObject({
    personMin: (9 + 6 + 2 * 5) * 60,
    vehicleMin: 120,
    trailerMin: 120,
    peakAt: START_TIME,
  });
  expect(formatStrength(totals.peak.strength)).toBe('0/1/8/9');
  const [stay] = totals.stays;
  expect(stay.strengthPeriods.map((period) => getDeployedMinutes(stay, period))).toEqual([30, 60]);
});

test('a split changes neither the hours nor the peak', async () => {
  const environment = await createRelief();
  const { context, deploymentId, clock, reliefUnit } = environment;
  await splitUnit(context, deploymentId, reliefUnit.id, { leaders: 0, subleaders: 0, crew: 2 });
  clock.advanceMinutes(60);

  const totals = await readForceTotals(environment, { from: reliefUnit.checked_in_at });

  expect(totals.personMin).toBe(5 * 180);
  expect(formatStrength(totals.peak.strength)).toBe('0/1/4/5');
});

test('filters ignore the spelling of a home station, and follow a unit that checks in again', async () => {
  const environment = await createRelief();
  await environment.checkInTestUnit({ previous_unit_id: environment.unit.id });
  const listUnitNumbers = async (filter) =>
    (await readForceTotals(environment, filter)).stays.map(({ unit }) => unit.unit_number);

  expect(await listUnitNumbers({ home_station: 'KÖLN PORZ' })).toEqual([1, 3]);
  expect(await listUnitNumbers({ unit_id: environment.unit.id })).toEqual([1, 4]);
});

test('two adjacent time ranges add up to the whole', async () => {
  const environment = await createRelief();
  const property = fc.asyncProperty(fc.integer({ min: -600, max: 16_000 }), async (offsetSeconds) => {
    const boundary = toTimestamp(Date.parse(START_TIME) + offsetSeconds * 1000);
    const before = await readForceTotals(environment, { until: boundary });
    const after = await readForceTotals(environment, { from: boundary });
    expect(before.personMin + after.personMin).toBe(25 * 60);
  });
  await fc.assert(property, { seed: 1, numRuns: 15, examples: [[0], [3600], [7200], [14_400]] });
});

test('the force overview lists only the present units', async () => {
  const text = await readPdfText((await exportFile(await createRelief(), 'force_overview_pdf')).bytes);

  expect(text).toContain('Total 1 0 0 0 1 4 5');
  expect(text).toContain('Florian 2');
  expect(text).not.toContain('LF 20');
});

test('the force overview groups by destination in any spelling, with strengths and phone numbers', async () => {
  const environment = await createTestDeployment();
  const { context, deploymentId, checkInTestUnit } = environment;
  for (const [index, destination] of ['Norddeich', 'Hafen', 'nord-deich', null].entries()) {
    const unit = await checkInTestUnit({
      callsign: `Florian ${index}`,
      contact_phone: `0171 392001${index}`,
    });
    if (destination)
      await createTask(context, deploymentId, { title: 'Pump', destination, unit_ids: [unit.id] });
  }

  const text = await readPdfText((await exportFile(environment, 'force_overview_pdf')).bytes);

  expect(text.match(/(In the staging area|Destination: \S+)( \d+){4}|0171 \d+/g)).toEqual([
    'In the staging area 0 1 8 9',
    '0171 3920013',
    'Destination: Hafen 0 1 8 9',
    '0171 3920011',
    'Destination: Norddeich 0 2 16 18',
    '0171 3920010',
    '0171 3920012',
  ]);
});

test('the force overview counts the vehicles of each category by state, and a crew on foot in persons', async () => {
  const environment = await createTestDeployment();
  const { context, deploymentId, checkInTestUnit } = environment;
  await checkInTestUnit({ vehicle: 'ELW 1', additional_vehicles: Array(5).fill({ type: 'LF 10' }) });
  await checkInTestUnit({ subleaders: 2, crew: 18 });
  const reservedUnit = await checkInTestUnit({ vehicle: 'LF 20' });
  await createTask(context, deploymentId, { title: 'Pump', reserved_unit_ids: [reservedUnit.id] });

  const text = await readPdfText((await exportFile(environment, 'force_overview_pdf')).bytes);

  expect(text).toContain('Reserved 1 1 0 0 1 8 9');
  expect(text).toContain('Command 1 0 0 0 1 Engines 5 1 0 0 6 Persons 20 0 0 0 20');
});

test('the chart counts the persons in each status, in the force report and for an archive', async () => {
  const environment = await createRelief();
  const { context, deploymentId } = environment;
  await archiveDeployment(context, deploymentId);

  const steps = await getArchiveTimeline(context, deploymentId);

  expect(steps.map(({ time, resting, deployed }) => [formatTime(time), resting, deployed])).toEqual([
    ['12:00', 9, 0],
    ['12:30', 0, 9],
    ['13:00', 0, 6],
    ['14:00', 5, 0],
    ['16:00', 0, 0],
  ]);
  expect(await readPdfText((await exportFile(environment, 'force_report_pdf')).bytes)).toMatch(
    /Persons by status \(UTC\+01:00\) Deployed Resting Not operational.* 12:00 2025-03-14 12:30/,
  );
});

test('on a transferred copy the hours end at the transfer', async () => {
  const environment = await createTestDeployment();
  const { context, deploymentId, clock, checkInTestUnit } = environment;
  await checkInTestUnit();
  clock.advanceMinutes(120);
  await transferDeployment(context, deploymentId, NEW_PASSWORD_INPUT);
  clock.advanceMinutes(600);

  const text = await readPdfText((await exportFile(environment, 'force_report_pdf')).bytes);

  expect(text).toContain('Transferred to another device');
  expect(text).toContain('Total 1 0/1/8/9 18.00');
});
