import { expect, test } from 'vitest';
import { createTask, fileSituationReport } from '../../../test/support/commands';
import { createTestDeployment, START_TIME } from '../../../test/support/test-context';
import { refreshSectionEdit } from '../../domain/situation-reports/section-edit';
import { listDestinationContacts } from '../dashboard/destination-queries';
import { composeStrengthReport } from './compose-strength-report';
import { appendContacts } from './dispatch-lines';
import { getSituation } from './get-situation';

function normalizeSpaces(text) {
  return text.replaceAll('\u00a0', ' ');
}

test('a report lists destinations, requests and reservations, and only its shared text has phone numbers', async () => {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  const deployedUnit = await checkInTestUnit({
    callsign: 'Florian 1',
    vehicle: 'LF 20',
    contact_phone: '0171 3920011',
  });
  const reservedUnit = await checkInTestUnit({ crew: 3 });
  await createTask(context, deploymentId, {
    title: 'Sandbags',
    destination: 'North dike',
    unit_ids: [deployedUnit.id],
  });
  const due_at = '2025-03-14T14:00:00+01:00';
  await createTask(context, deploymentId, {
    title: 'Drain',
    destination: 'Tunnel',
    required_count: 3,
    required_category: 'pump',
    due_at,
  });
  await createTask(context, deploymentId, { title: 'Night watch', reserved_unit_ids: [reservedUnit.id] });

  const text = normalizeSpaces((await fileSituationReport(context, deploymentId)).text);
  expect(text).toContain('Resting: 0/1/3/4 · 1 unit · 0 vehicles (Reserved: 1 unit)');
  expect(text).toContain('Deployed by destination:\n– North dike: 0/1/8/9 · 1 unit · 1 vehicle\n\n');
  expect(text).toContain(
    'Open requests: 1 (3 Pumps · Tunnel · 141400MAR25)\nReservations: 1 (1 unit · Night watch)',
  );
  expect(text).not.toContain('3920011');

  const situation = await getSituation(context.database, deploymentId, START_TIME);
  const contacts = await listDestinationContacts(context.database, deploymentId, situation.destinations);
  expect(appendContacts(text, contacts, 'en')).toMatch(/\nNorth dike: #1 Florian 1 · 0171 3920011$/);
  expect(
    normalizeSpaces(composeStrengthReport({ ...situation, isExercise: false }, 'en').text).split('\n'),
  ).toEqual([
    'Total: 0/2/11/13 · 2 units · 1 vehicle',
    'Available: none',
    'Deployed: 0/1/8/9 · 1 unit · 1 vehicle',
  ]);
});

test('the smallest of more than twelve destinations are summed in one row', async () => {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  for (let crew = 1; crew <= 14; crew++)
    await createTask(context, deploymentId, {
      title: 'Pump',
      destination: `Site ${crew}`,
      unit_ids: [(await checkInTestUnit({ crew })).id],
    });
  const rows = normalizeSpaces((await fileSituationReport(context, deploymentId)).text).match(/^– .*/gm);
  expect(rows).toHaveLength(13);
  expect(rows.at(-1)).toBe('– Elsewhere: 0/2/3/5 · 2 units · 0 vehicles');
});

test('an edited section gains and loses an optional line', () => {
  const edit = { text: 'Tasks: 1\nOwn note', base_lines: ['Tasks: 1'] };
  const extendedEdit = refreshSectionEdit(edit, ['Tasks: 2', 'Requests: 1']).edit;
  expect(extendedEdit.text).toBe('Tasks: 2\nOwn note\nRequests: 1');
  expect(refreshSectionEdit(extendedEdit, ['Tasks: 1', '']).edit.text).toBe(edit.text);
  const rewrittenEdit = { ...extendedEdit, text: 'Tasks: 2\nOne request' };
  expect(refreshSectionEdit(rewrittenEdit, ['Tasks: 2', '']).outdatedLines).toEqual(['Requests: –']);
});
