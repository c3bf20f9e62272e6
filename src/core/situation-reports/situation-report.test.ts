import { describe, expect, test } from 'vitest';
import {
  changeUnitStatus,
  checkOutUnits,
  createTask,
  fileSituationReport,
  revertEntries,
  updateDeployment,
  voidUnit,
} from '../../../test/support/commands';
import { createTestDeployment, executeRawSql } from '../../../test/support/test-context';
import { formatShortHash } from '../../domain/log/short-hash';
import { detachRewrittenLines, refreshSectionEdit } from '../../domain/situation-reports/section-edit';
import { getNow } from '../context';
import { getChainHead } from '../hash-chain/stored-entries';
import { verifyChain } from '../hash-chain/verify-chain';
import { buildReportLines } from './build-report-lines';
import { getSituation } from './get-situation';

async function editSection({ context, deploymentId }, sectionId, changeText) {
  const situation = await getSituation(context.database, deploymentId, getNow(context));
  const { edit } = refreshSectionEdit(null, buildReportLines(situation, null, 'en')[sectionId]);
  return { ...edit, text: changeText(edit.text) };
}

describe('fileSituationReport', () => {
  test('@req:situation-report fills nine numbered sections from the data and states the head hash', async () => {
    const { context, deploymentId, clock, checkInTestUnit } = await createTestDeployment();
    await updateDeployment(context, deploymentId, {
      is_exercise: true,
      address: 'Paddock',
      location_lat: 50.335594,
      location_lon: 6.947492,
    });
    await checkInTestUnit({ callsign: 'Florian 1', vehicle: 'LF 20', vegan_count: 1, diesel_liters: 80 });
    const unit = await checkInTestUnit({ callsign: 'Heros 2', crew: 3 });
    await createTask(context, deploymentId, { title: 'Pump cellar', unit_ids: [unit.id] });
    clock.advanceMinutes(250);
    const head = await getChainHead(context.database, deploymentId);

    const { subject, text } = await fileSituationReport(context, deploymentId, {
      recipient: 'HQ',
      precedence: 'flash',
    });
    expect(subject).toBe('EXERCISE · FLASH · Situation report no. 1');
    expect(text.replace(formatShortHash(head.hash), '<head hash>')).toMatchInlineSnapshot(`
      "1. Report
      From: Flood
      To: HQ
      As of: 141610MAR25

      2. Staging area
      Location: Paddock · 32U LA 53934 77959
      Free capacity: –

      3. Strength and vehicles
      Total: 0/2/11/13 · 2\u00a0units · 1\u00a0vehicle
      Resting: 0/1/8/9 · 1\u00a0unit · 1\u00a0vehicle
      Deployed: 0/1/3/4 · 1\u00a0unit · 0\u00a0vehicles
      Not operational: none

      4. Available now
      Available: 0/1/8/9 · 1\u00a0unit · 1\u00a0vehicle
      By category: 1\u00a0Engine
      Longest wait: #1 Florian 1 since 141200MAR25

      5. Movements
      Since: 141200MAR25
      Arrivals: 2
      Dispatches: 1
      Departures: 0

      6. Open items
      Open tasks: 1 (Pump cellar)
      Units overdue for relief: 1 (#2 Heros 2 since 141200MAR25)
      Announced units: 0
      Open entries: 0

      7. Supply needs
      Meals: 13\u00a0persons (1\u00a0vegan)
      Beds: 0
      Fuel: 80\u00a0l Diesel

      8. Special events and requests
      –

      9. Closing
      Next report: 141710MAR25
      Writer: Alex Example (Leader)
      Logbook up to no. 5, hash <head hash>"
    `);
  });

  test('counts each movement in one report, and no undone or voided one', async () => {
    const { context, deploymentId, clock, checkInTestUnit } = await createTestDeployment();
    const units = [await checkInTestUnit(), await checkInTestUnit()];
    await fileSituationReport(context, deploymentId);
    clock.advanceMinutes(30);
    await checkInTestUnit({ occurred_at: '2025-03-14T11:50:00+01:00' });
    await voidUnit(context, deploymentId, (await checkInTestUnit()).id, {});
    const dispatchUnit = (unit) =>
      changeUnitStatus(context, deploymentId, { unit_ids: [unit.id], status: 'deployed' });
    const checkOutUnit = (unit) => checkOutUnits(context, deploymentId, { unit_ids: [unit.id] });
    await revertEntries(context, deploymentId, await dispatchUnit(units[0]));
    await checkOutUnit(units[0]);
    await dispatchUnit(units[1]);
    await revertEntries(context, deploymentId, await checkOutUnit(units[1]));
    await createTask(context, deploymentId, { title: 'Already deployed', unit_ids: [units[1].id] });

    const { subject, text } = await fileSituationReport(context, deploymentId);
    expect(subject).toBe('Situation report no. 2');
    expect(text).toContain('Arrivals: 1\nDispatches: 1\nDepartures: 1');
    expect((await fileSituationReport(context, deploymentId)).text).toContain(
      'Arrivals: 0\nDispatches: 0\nDepartures: 0',
    );
  });

  test('an altered log does not block the report, which names the break', async () => {
    const { context, ports, deploymentId, checkInTestUnit } = await createTestDeployment();
    await checkInTestUnit();
    await executeRawSql(ports, 'UPDATE log_entries SET event = substr(event, 2) WHERE seq = 2');
    await executeRawSql(ports, 'UPDATE deployments SET location_lat = 50, location_lon = 500');
    await verifyChain(context, deploymentId);
    expect((await fileSituationReport(context, deploymentId)).text).toMatch(/hash chain broken at no\. 2$/);
  });

  test('its length does not grow with the number of units and tasks', async () => {
    const { context, deploymentId, clock, checkInTestUnit } = await createTestDeployment();
    for (let index = 0; index < 30; index++) {
      const unit = await checkInTestUnit({ callsign: `${index} `.padEnd(200, 'x') });
      await createTask(context, deploymentId, { title: 'y'.repeat(200), unit_ids: [unit.id] });
    }
    clock.advanceMinutes(300);
    const { text } = await fileSituationReport(context, deploymentId);
    expect(text).toMatch(/Open tasks: 30 .*; …\)\nUnits overdue for relief: 30 .*; …\)/);
    expect(text.length).toBeLessThan(4000);

    const edits = { events: { text: 'z'.repeat(9000), base_lines: [] } };
    await expect(fileSituationReport(context, deploymentId, { edits })).rejects.toMatchObject({
      fields: { 'edits.events': { code: 'text_too_long' } },
    });
  });
});

describe('an older draft', () => {
  test('keeps the added text and takes the current figures', async () => {
    const environment = await createTestDeployment();
    await environment.checkInTestUnit();
    const strength = await editSection(
      environment,
      'strength',
      (text) => `Own staff: 4\n${text.replace('\n', ' (counted)\n')}`,
    );
    await environment.checkInTestUnit();

    const { text } = await fileSituationReport(environment.context, environment.deploymentId, {
      edits: { strength },
    });
    expect(text).toContain(
      'Own staff: 4\nTotal: 0/2/16/18 · 2\u00a0units · 0\u00a0vehicles (counted)\nResting: 0/2/16/18',
    );
  });

  test('is refused if a rewritten figure has changed, until the user confirms the wording', async () => {
    const environment = await createTestDeployment();
    const fileReport = (supply) =>
      fileSituationReport(environment.context, environment.deploymentId, { edits: { supply } });
    await environment.checkInTestUnit({ bed_count: 1 });
    const edit = await editSection(environment, 'supply', (text) => text.replace('Beds: 1', 'Beds: 12'));
    expect((await fileReport(edit)).text).toContain('Beds: 12');

    await environment.checkInTestUnit({ bed_count: 1 });
    await expect(fileReport(edit)).rejects.toMatchObject({
      fields: { 'edits.supply': { code: 'report_section_outdated' } },
    });
    expect((await fileReport(detachRewrittenLines(edit))).text).toContain('Meals: 18\u00a0persons\nBeds: 12');
  });
});
