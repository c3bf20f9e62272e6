import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createTargetDevice } from '../../../test/support/backup-devices';
import {
  announceUnit,
  checkInUnit,
  fileSituationReport,
  saveMealPlan,
  updateUnit,
} from '../../../test/support/commands';
import { lowCostCryptoProvider as cryptoProvider } from '../../../test/support/low-cost-crypto';
import {
  createBackupBytes,
  listEntries,
  NEW_PASSWORD_INPUT,
  restoreBytes,
} from '../../../test/support/test-backups';
import { createTestDeployment, openTestContext } from '../../../test/support/test-context';
import { buildMealPlan } from '../../domain/meals/build-meal-plan';
import { restoreMealFormValues } from '../../domain/meals/meal-form-values';
import { formatMealPlan } from '../../i18n/format-meal-plan';
import { getLanguage } from '../context';
import { getSavedMealPlan } from '../meals/meal-queries';
import { transferDeployment } from '../transfer/transfer-deployment';
import { updateSettings } from './settings';

const US_DEVICE = {
  cryptoProvider,
  localeSource: { getLanguageTag: () => 'en-US', getRegionCode: () => 'US' },
};
const UNIT_INPUT = { org: 'USFS', leaders: 0, subleaders: 1, crew: 3 };

test('the setting overrides the device, survives a restart and follows a backup', async () => {
  const source = await createTestDeployment({ cryptoProvider });
  await updateSettings(source.context, { region: 'united_states' });
  expect(getLanguage(source.context)).toBe('en-US');
  const { context } = await createTargetDevice(source);
  await restoreBytes(context, await createBackupBytes(source.context));
  expect(getLanguage(context)).toBe('en-US');
  await source.context.close();
  expect(getLanguage(await openTestContext(source.ports))).toBe('en-US');
});

test('a transfer includes the region that the sender has by default', async () => {
  const source = await createTestDeployment(US_DEVICE);
  const { context } = await createTargetDevice(source);
  const { uri } = await transferDeployment(source.context, source.deploymentId, NEW_PASSWORD_INPUT);
  await restoreBytes(context, readFileSync(uri));
  expect(context.getRegion()).toBe('united_states');
});

test('an organization keeps its id across a change of the region', async () => {
  const { context, deploymentId } = await createTestDeployment(US_DEVICE);
  const { org_id } = await checkInUnit(context, deploymentId, UNIT_INPUT);
  await updateSettings(context, { region: 'germany' });
  expect(await checkInUnit(context, deploymentId, UNIT_INPUT)).toMatchObject({ org_id });
});

test('a check-in finds the announcement that abbreviates its agency', async () => {
  const { context, deploymentId } = await createTestDeployment(US_DEVICE);
  await announceUnit(context, deploymentId, { org: 'USFS', callsign: 'E-31', request_number: 'E-12' });
  const input = { ...UNIT_INPUT, org: 'US Forest Service', callsign: 'E-31' };
  expect(await checkInUnit(context, deploymentId, input)).toMatchObject({ request_number: 'E-12' });
});

test('log texts state fuel in gallons, and a report sums the gallons shown', async () => {
  const { context, deploymentId } = await createTestDeployment(US_DEVICE);
  let unit;
  for (let index = 0; index < 10; index++)
    unit = await checkInUnit(context, deploymentId, { ...UNIT_INPUT, petrol_liters: 8 });
  await updateUnit(context, deploymentId, unit.id, { petrol_liters: 19 });
  expect((await listEntries(context, deploymentId)).at(-1).text).toBe('Gasoline (gal): 2 → 5');
  expect((await fileSituationReport(context, deploymentId, {})).text).toContain('23\u00a0gal Gasoline');
});

test('a meal plan is stored in grams, and its pounds, ounces and gallons read back as typed', async () => {
  const { context, deploymentId } = await createTestDeployment(US_DEVICE);
  const edits = {
    cheese: { field: 'total', quantity: '10', measure: 'lb', portion_count: 110 },
    cold_cuts: { field: 'portion', quantity: '4', measure: 'oz', portion_count: 110 },
  };
  const extra_items = [
    { name: 'Ice', quantity: '12.35', display_unit: 'lb' },
    { name: 'Lemonade', quantity: '5', display_unit: 'gal' },
  ];
  const dishes = [{ dish_id: 'packed_meal', serving_count: 1 }];
  const { id } = await saveMealPlan(context, deploymentId, { persons: 100, dishes, edits, extra_items });
  const plan = await getSavedMealPlan(context.database, deploymentId, id);

  expect(plan.items.at(-1)).toMatchObject({ display_unit: 'l', total_g: 18_927 });
  expect(formatMealPlan(plan, 'en-US').replaceAll('\u00a0', ' ').split('\n')).toEqual(
    expect.arrayContaining([
      'Cheese: 10 lb',
      'Cold cuts: 28 lb',
      'Drinking water: 15 gal',
      'Ice: 12.35 lb',
      'Lemonade: 5 gal',
    ]),
  );
  const formValues = restoreMealFormValues(plan, 'en-US');
  expect(formValues).toMatchObject({ edits, extra_items });
  expect(buildMealPlan(formValues, 'en-US').items).toEqual(plan.items);
});
