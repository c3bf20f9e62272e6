import { expect, test } from 'vitest';
import {
  announceUnits,
  archiveDeployment,
  checkInUnit,
  createDeployment,
  voidUnit,
} from '../../../test/support/commands';
import { createTestDeployment } from '../../../test/support/test-context';
import { anonymiseDeployment } from '../anonymisation/anonymise-deployment';
import { listTerminalSuggestions, searchUnitSuggestions } from './list-unit-suggestions';

const PERSONAL_VALUES = { contact_name: 'Mara Test', contact_phone: '0171 3920012', notes: 'Allergy' };
const UNIT = {
  org: 'FF',
  callsign: 'Florian Sinzig 1/46-1',
  plate: 'AW-FW 46',
  leaders: 0,
  subleaders: 1,
  crew: 8,
};

test('suggests announced units, then the latest stay of each absent unit', async () => {
  const { context, deploymentId: earlierId, checkInTestUnit } = await createTestDeployment();
  await checkInTestUnit(UNIT);
  await checkInTestUnit({
    ...UNIT,
    ...PERSONAL_VALUES,
    crew: 5,
    formation: 'Zug 1',
    confirm_duplicate: true,
  });
  await voidUnit(context, earlierId, (await checkInTestUnit({ callsign: 'Florian Sinzig 9' })).id);
  const { id } = await createDeployment(context, { name: 'Storm' });
  await announceUnits(context, id, [{ callsign: 'Heros Sinzig 22/51' }]);
  const searchSuggestions = (query) => searchUnitSuggestions(context.database, id, query);
  const earlierSuggestion = { source: 'earlier', crew: 5, formation: null };

  expect(await searchSuggestions('sinzig')).toMatchObject([{ source: 'announced' }, earlierSuggestion]);
  for (const query of ['Fl. Sinzig 01-46', 'awfw4', '46 sinz'])
    expect(await searchSuggestions(query)).toMatchObject([earlierSuggestion]);
  for (const query of ['Mara', 's', '%%']) expect(await searchSuggestions(query)).toEqual([]);
  await checkInUnit(context, id, UNIT);
  expect(await searchSuggestions('Florian')).toEqual([]);
});

test('the terminal receives no contact, note or anonymised value', async () => {
  const { context, deploymentId: earlierId, checkInTestUnit } = await createTestDeployment();
  await checkInTestUnit({ ...PERSONAL_VALUES, callsign: 'Traktor Mara', plate: 'AW-T 1' });
  await archiveDeployment(context, earlierId, {});
  await anonymiseDeployment(context, earlierId, { terms: ['Mara'] });
  const { id } = await createDeployment(context, { name: 'Storm' });
  await announceUnits(context, id, [{ ...PERSONAL_VALUES, callsign: 'Heros 22/51' }]);

  const suggestions = await listTerminalSuggestions(context.database, id);
  expect(suggestions).toMatchObject([
    { callsign: 'Heros 22/51' },
    { callsign: null, vehicles: [{ plate: 'AW-T 1' }] },
  ]);
  expect(JSON.stringify(suggestions)).not.toMatch(/Mara|0171 39|Allergy|anonymised|contact|notes/);
});
