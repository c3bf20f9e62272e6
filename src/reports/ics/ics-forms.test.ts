import { expect, test } from 'vitest';
import {
  addLogEntry,
  checkOutUnits,
  correctLogEntry,
  createTask,
  splitUnit,
} from '../../../test/support/commands';
import { exportFile } from '../../../test/support/export-files';
import { readPdfPages, readPdfText } from '../../../test/support/read-pdf';
import { createTestDeployment } from '../../../test/support/test-context';

const SECOND_ARRIVAL = '2025-03-14T13:00:00+01:00';

/** 12:00 an engine of a strike team and a crew arrive; 13:00 the team's second engine; 14:00 the crew splits. */
async function createWildfire() {
  const environment = await createTestDeployment({
    localeSource: { getLanguageTag: () => 'en', getRegionCode: () => 'US' },
  });
  const { context, deploymentId, clock, checkInTestUnit } = environment;
  const engine = await checkInTestUnit({
    callsign: 'Engine 31',
    formation: 'Strike Team 2',
    unit_type: 'Type 3',
    request_number: 'E-14',
    crew: 3,
    contact_name: 'Jo Sample',
    contact_phone: '555-0142',
    home_station: 'Auburn',
  });
  const crew = await checkInTestUnit({ callsign: 'St. Helena Crew', crew: 19 });
  clock.advanceMinutes(60);
  const secondEngine = await checkInTestUnit({ callsign: 'Engine 77', formation: 'strike team 2', crew: 2 });
  await createTask(context, deploymentId, {
    title: 'Hold the line',
    destination: 'Div A',
    unit_ids: [engine.id],
  });
  clock.advanceMinutes(60);
  await splitUnit(context, deploymentId, crew.id, { leaders: 0, subleaders: 0, crew: 5 });
  await checkOutUnits(context, deploymentId, { unit_ids: [secondEngine.id] });
  return environment;
}

test('ICS 211 lists each resource as it checked in, and a strike team before its resources', async () => {
  const [page] = await readPdfPages(
    (await exportFile(await createWildfire(), 'ics_211_pdf', { language: 'de' })).bytes,
  );

  expect(page).toMatchObject({ width: 792, height: 612 });
  expect(page.text).toMatch(/Strike Team 2 \(2\sunits\) ST \(7\).*Engine 31.*Engine 77.*St\. Helena/);
  expect(page.text).toContain(
    'Type 3 Engine 31 Strike Team 2 ST E-14 03/14/2025 1200 Jo Sample 4 555-0142 Auburn Div A',
  );
  expect(page.text).toContain('Checked out 03/14/2025 1400');
  expect(page.text).toMatch(/St\. Helena Crew 03\/14\/2025 1200 20 [^\d]+ Staging Personnel and vehicles/);
  expect(page.text).toContain('17. Prepared by: Name Alex Example Position/Title Leader');
  expect(page.text).toContain('Page 1 / 1');
});

test('a unit that splits at the instant of its check-in has its whole personnel', async () => {
  const environment = await createTestDeployment();
  const unit = await environment.checkInTestUnit({ callsign: 'Crew A', crew: 19 });
  await splitUnit(environment.context, environment.deploymentId, unit.id, {
    leaders: 0,
    subleaders: 0,
    crew: 5,
  });

  const text = await readPdfText((await exportFile(environment, 'ics_211_pdf')).bytes);

  expect(text.match(/(?<=1200 )\d+(?= )/g)).toEqual(['15', '5']);
});

test('two adjacent operational periods list each check-in once', async () => {
  const environment = await createWildfire();
  const listEngines = async (range) =>
    (await readPdfText((await exportFile(environment, 'ics_211_pdf', range)).bytes)).match(/Engine \d+/g);

  expect(await listEngines({ until: SECOND_ARRIVAL })).toEqual(['Engine 31']);
  expect(await listEngines({ from: SECOND_ARRIVAL })).toEqual(['Engine 77']);
});

test('ICS 214 holds the entries of the operational period, with their corrections', async () => {
  const environment = await createWildfire();
  const { context, deploymentId } = environment;
  const { seq } = await addLogEntry(context, deploymentId, { text: 'Wind from the west' });
  await correctLogEntry(context, deploymentId, seq, { text: 'Wind from the east' });

  const text = await readPdfText(
    (await exportFile(environment, 'ics_214_pdf', { from: SECOND_ARRIVAL })).bytes,
  );

  expect(text).toContain('2. Operational Period: From 03/14/2025 1300 To 03/14/2025 1400');
  expect(text).toMatch(/6\. Resources Assigned.*Alex Example Leader.*7\. Activity Log.*8\. Prepared by/);
  expect(text).toMatch(
    new RegExp(`${seq} 03/14/2025 1400 Wind from the west.*Corrected by no. ${seq + 1}.*east`),
  );
  expect(text).not.toContain('03/14/2025 1200');
});
