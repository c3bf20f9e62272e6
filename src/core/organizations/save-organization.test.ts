import { expect, test } from 'vitest';
import { createTestDeployment } from '../../../test/support/test-context';
import { getUnit } from '../units/get-unit';
import { saveOrganization } from './save-organization';

test('a renamed organization keeps its aliases and leaves recorded units unchanged', async () => {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  const unit = await checkInTestUnit();
  await saveOrganization(context, { name: 'County Fire', color: '#1565c0' }, unit.org_id);

  expect(await getUnit(context.database, deploymentId, unit.id)).toEqual(unit);
  expect(await checkInTestUnit({ org: ' ff ' })).toMatchObject({
    org_id: unit.org_id,
    org_name: 'County Fire',
    org_abbreviation: 'CF',
    org_color: '#1565c0',
  });
});

test('refuses a name, abbreviation or alias of another organization, and names that one', async () => {
  const { context } = await createTestDeployment();
  const { id } = await saveOrganization(context, { name: 'Deichverband Süd', color: '#1565c0' });
  for (const [name, expectedName] of [
    ['FEUERWEHR', 'Fire service'],
    ['THW', 'Federal Agency for Technical Relief'],
    ['Johanniter e.V.', 'St John Accident Assistance'],
    ['DS', 'Deichverband Süd'],
  ]) {
    await expect(saveOrganization(context, { name, color: '#1565c0' })).rejects.toMatchObject({
      fields: { name: { code: 'organization_name_taken', parameters: { name: expectedName } } },
    });
  }
  expect(await saveOrganization(context, { name: 'DS', color: '#1565c0' }, id)).toMatchObject({ name: 'DS' });
});

test('a check-in resolves aliases, creates an unknown organization once, and refuses an ambiguous alias', async () => {
  const { checkInTestUnit } = await createTestDeployment();
  expect(await checkInTestUnit({ org: 'Johanniter (JUH)' })).toMatchObject({
    org_abbreviation: 'JUH',
    home_station: null,
  });
  expect(await checkInTestUnit({ org: 'THW OV Ahrweiler' })).toMatchObject({
    org_abbreviation: 'THW',
    home_station: 'Ahrweiler',
  });
  const { org_id } = await checkInTestUnit({ org: 'Deichverband Süd' });
  expect(await checkInTestUnit({ org: 'deichverband sued' })).toMatchObject({ org_id });
  await expect(checkInTestUnit({ org: 'BW' })).rejects.toMatchObject({
    fields: { org: { code: 'organization_ambiguous' } },
  });
});
