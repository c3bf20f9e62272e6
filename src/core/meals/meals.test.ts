import { describe, expect, test } from 'vitest';
import { announceUnits, changeUnitStatus, revertEntries, saveMealPlan } from '../../../test/support/commands';
import { mergeAndListConflicts, setUpSpareDevice } from '../../../test/support/diverged-devices';
import { createTestDeployment } from '../../../test/support/test-context';
import { buildMealPlan } from '../../domain/meals/build-meal-plan';
import { calculateComponents, getEditBasis } from '../../domain/meals/calculate-portions';
import { DISHES } from '../../domain/meals/dishes';
import { restoreMealFormValues } from '../../domain/meals/meal-form-values';
import { menuSchema } from '../../domain/meals/meal-plan-schema';
import { formatMealQuantity } from '../../i18n/format-meal-plan';
import { createCommandExecutor } from '../commands/execute-command';
import { verifyChain } from '../hash-chain/verify-chain';
import { getLogEntry } from '../logbook/entry-queries';
import { getSavedMealPlan, getSupplyNeeds, listMealPlans } from './meal-queries';
import { getHeadCounts, listOpenNeeds, listUnitsWithNeed } from './supply-queries';

const STEW = { persons: 100, reserve_percent: 0, dishes: [{ dish_id: 'pea_stew', serving_count: 1 }] };

function getQuantities(overrides) {
  const { items } = buildMealPlan({ ...STEW, ...overrides }, 'en');
  return Object.fromEntries(
    items.map((item) => [item.name, formatMealQuantity(item, 'en').split(' of ')[0]]),
  );
}

describe('buildMealPlan', () => {
  test('@req:meals multiplies portions by persons, meals and reserve, in kilograms, liters and pieces', () => {
    expect(
      getQuantities({ reserve_percent: 10, dishes: [{ dish_id: 'pea_stew', serving_count: 2 }] }),
    ).toMatchObject({
      'Split peas, dry': '18\u00a0kg',
      'Vegetable stock': '88\u00a0l',
      Sausage: '220\u00a0pcs',
    });
  });

  test('vegetarians and vegans get a variant of the dish, and shared ingredients are summed', () => {
    expect(getQuantities({ vegetarian_count: 8, vegan_count: 2 })).toMatchObject({
      Sausage: '90\u00a0pcs',
      'Potatoes, peeled': '13\u00a0kg',
      'Vegetables, trimmed': '2\u00a0kg',
      Bread: '200\u00a0pcs',
    });
  });

  test('no meal gives vegans an animal product', () => {
    const dishes = DISHES.filter(({ kind }) => kind === 'meal').map(({ id }) => ({
      dish_id: id,
      serving_count: 1,
    }));
    const names = Object.keys(getQuantities({ vegan_count: 100, dishes })).join();
    expect(names).not.toMatch(/butter|cheese|egg|yoghurt|,milk|cream|sausage|bacon|beef|chicken|cold cuts/i);
  });

  test('daily drinks follow the days and not the meals', () => {
    const dishes = [
      { dish_id: 'pea_stew', serving_count: 3 },
      { dish_id: 'cold_drinks', serving_count: 1 },
    ];
    expect(getQuantities({ dishes })['Drinking water']).toBe('200\u00a0l');
    expect(buildMealPlan({ ...STEW, dishes }, 'en').meals).toBe(3);
  });

  test('@req:meals an edited portion or total is preserved, and follows a later change of the head count', () => {
    const edits = {
      peas: { field: 'portion', quantity: '92,5', portion_count: 100 },
      sausage: { field: 'total', quantity: '137', portion_count: 100 },
      bacon: { field: 'total', quantity: '0', portion_count: 100 },
      rice: { field: 'total', quantity: 'not on the menu', portion_count: 100 },
    };
    expect(getQuantities({ edits })).toMatchObject({
      'Split peas, dry': '9.3\u00a0kg',
      Sausage: '137\u00a0pcs',
    });
    expect(getQuantities({ edits })).not.toHaveProperty('Bacon');
    expect(getQuantities({ edits, persons: 150 }).Sausage).toBe('206\u00a0pcs');
  });

  test.each([
    ['total', '10', '87\u00a0l'],
    ['portion', '500', '88\u00a0l'],
    ['total', '0', '77\u00a0l'],
  ])('an edit of the %s to %s does not scale a dish that is added later', (field, quantity, expected) => {
    const [coffee, coldDrinks] = ['coffee', 'cold_drinks_heat'].map((dish_id) => ({
      dish_id,
      serving_count: 1,
    }));
    const menu = menuSchema.parse({ persons: 20, dishes: [coffee] });
    const water = calculateComponents(menu).find(({ ingredient }) => ingredient.id === 'water');
    const getWater = (values, dishes) => getQuantities({ ...values, dishes })['Drinking water'];
    const values = { ...menu, edits: { water: { field, quantity, ...getEditBasis(water) } } };
    const planWithoutBasis = buildMealPlan(
      { ...menu, edits: { water: { field, quantity, portion_count: 22 } } },
      'en',
    );

    expect(getWater(values, [coffee, coldDrinks])).toBe(expected);
    expect(getWater(values, [coldDrinks])).toBe('77\u00a0l');
    expect(getWater(restoreMealFormValues(planWithoutBasis, 'en'), [coffee, coldDrinks])).toBe(expected);
  });

  test('calculated totals can be ordered, pieces state their weight, and a typed total stays as typed', () => {
    expect(getQuantities({ persons: 1191 })['Potatoes, peeled']).toBe('143\u00a0kg');
    const bread = buildMealPlan({ ...STEW, persons: 22 }, 'en').items.at(-1);
    expect(formatMealQuantity(bread, 'en')).toBe('44\u00a0pcs of 50\u00a0g (2.2\u00a0kg)');
    const edits = { peas: { field: 'total', quantity: '22,25', portion_count: 100 } };
    expect(getQuantities({ edits })['Split peas, dry']).toBe('22.25\u00a0kg');
  });

  test.each([
    [{ persons: 0 }, 'persons', 'number_out_of_range'],
    [{ vegetarian_count: 60, vegan_count: 41 }, 'vegan_count', 'diet_count_too_high'],
    [{ dishes: [] }, 'dishes', 'value_required'],
    [
      { edits: { bread: { field: 'total', quantity: '1.200', portion_count: 100 } } },
      'edits.bread.quantity',
      'decimal_ambiguous',
    ],
  ])('refuses %j', (overrides, path, code) => {
    expect(() => getQuantities(overrides)).toThrow(
      expect.objectContaining({ fields: { [path]: expect.objectContaining({ code }) } }),
    );
  });
});

test('@req:meals a saved plan is listed, logged and covered by the chain', async () => {
  const { context, deploymentId } = await createTestDeployment({ language: 'de' });
  const extra_items = [{ name: 'Löffel', quantity: '120', display_unit: 'piece' }];
  const plan = await saveMealPlan(context, deploymentId, { ...STEW, reserve_percent: 10, extra_items });

  expect(await listMealPlans(context.database, deploymentId)).toEqual([plan]);
  const { subject, text } = await getLogEntry(context.database, deploymentId, 2);
  expect(subject).toBe('Verpflegungsplan: Erbseneintopf mit Bockwurst');
  expect(text).toMatch(
    /^100\u00a0Personen · 1\u00a0Mahlzeit\nErbsen, getrocknet: 8,8\u00a0kg\n[^]*Löffel: 120\u00a0Stück$/,
  );
  expect((await verifyChain(context, deploymentId)).chainBreak).toBeNull();
});

test('supply needs sum persons, diets, beds and fuel', async () => {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  expect((await getSupplyNeeds(context.database, deploymentId)).persons).toBe(0);
  await checkInTestUnit({ vegetarian_count: 2, bed_count: 9, diesel_liters: 120 });
  await checkInTestUnit({
    crew: 1,
    vegetarian_count: 1,
    vegan_count: 1,
    diesel_liters: 30,
    petrol_liters: 20,
  });
  expect(await getSupplyNeeds(context.database, deploymentId)).toEqual({
    persons: 11,
    vegetarian_count: 3,
    vegan_count: 1,
    bed_count: 9,
    diesel_liters: 150,
    petrol_liters: 20,
    two_stroke_mix_liters: 0,
  });
});

test('@req:meals an edited plan replaces the saved one, and keeps its edited portions and extra items', async () => {
  const { context, deploymentId } = await createTestDeployment();
  const input = {
    ...STEW,
    edits: { bread: { field: 'portion', quantity: '72,5', portion_count: 100 } },
    extra_items: [{ name: 'Mustard', quantity: '1', display_unit: 'piece' }],
  };
  const { id } = await saveMealPlan(context, deploymentId, input);
  const values = restoreMealFormValues(await getSavedMealPlan(context.database, deploymentId, id), 'de');
  await saveMealPlan(context, deploymentId, { ...values, persons: 200, plan_id: id });

  const { items } = buildMealPlan({ ...input, persons: 200 }, 'en');
  expect(await listMealPlans(context.database, deploymentId)).toMatchObject([{ id, persons: 200, items }]);
  expect(getQuantities(values)).toMatchObject({ Bread: '145\u00a0pcs', Mustard: '1\u00a0pc' });
  expect((await verifyChain(context, deploymentId)).chainBreak).toBeNull();
});

test('a plan without a logged menu is edited as a list of extra items', () => {
  const values = restoreMealFormValues({ ...buildMealPlan(STEW, 'en'), menu: undefined }, 'en');
  expect(getQuantities(values)).toEqual(getQuantities());
});

test('a stored plan with every ingredient and 30 extra items can be saved again without its menu', () => {
  const dishes = DISHES.map(({ id }) => ({ dish_id: id, serving_count: 1 }));
  const extra_items = Array(30).fill({ name: 'Spoons', quantity: '1', display_unit: 'piece' });
  const plan = buildMealPlan({ ...STEW, dishes, extra_items }, 'en');
  const listTotals = ({ items }) => items.map((item) => formatMealQuantity(item, 'en'));
  const values = restoreMealFormValues({ ...plan, menu: undefined }, 'en');
  expect(plan.items).toHaveLength(70);
  expect(listTotals(buildMealPlan(values, 'en'))).toEqual(listTotals(plan));
});

test('a withdrawn plan leaves the list, and returns with its menu when that is reverted', async () => {
  const { context, deploymentId } = await createTestDeployment();
  const plan = await saveMealPlan(context, deploymentId, STEW);
  const receipt = await createCommandExecutor(context, deploymentId)('withdrawMealPlan', {
    plan_id: plan.id,
  });
  expect(await listMealPlans(context.database, deploymentId)).toEqual([]);
  await expect(saveMealPlan(context, deploymentId, { ...STEW, plan_id: plan.id })).rejects.toMatchObject({
    code: 'not_found',
  });

  await revertEntries(context, deploymentId, receipt);
  expect(await listMealPlans(context.database, deploymentId)).toEqual([plan]);
  expect((await getSavedMealPlan(context.database, deploymentId, plan.id)).menu.dishes).toEqual(STEW.dishes);
  expect((await verifyChain(context, deploymentId)).chainBreak).toBeNull();
});

test('head counts separate the persons on site, out and expected', async () => {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  await checkInTestUnit({ vegetarian_count: 2 });
  const unit = await checkInTestUnit({ crew: 3, vegan_count: 1 });
  await changeUnitStatus(context, deploymentId, { unit_ids: [unit.id], status: 'deployed' });
  await announceUnits(context, deploymentId, [
    { callsign: 'Heros 1', strength: '0/1/5', vegetarian_count: 3, vegan_count: 1 },
    { callsign: 'Heros 2' },
  ]);
  expect(await getHeadCounts(context.database, deploymentId)).toEqual({
    on_site: { persons: 9, vegetarian_count: 2, vegan_count: 0 },
    out: { persons: 4, vegetarian_count: 0, vegan_count: 1 },
    expected: { persons: 6, vegetarian_count: 3, vegan_count: 1 },
    unknownStrengthUnitCount: 1,
  });
});

test('a fulfilled need is logged once, leaves the open needs, and can be reverted', async () => {
  const { context, deploymentId, checkInTestUnit } = await createTestDeployment();
  const { database } = context;
  const unit = await checkInTestUnit({ diesel_liters: 120, bed_count: 9 });
  const otherUnit = await checkInTestUnit({ diesel_liters: 30 });
  const fulfillDieselNeed = () =>
    createCommandExecutor(context, deploymentId)('fulfillNeed', { unit_id: unit.id, field: 'diesel_liters' });

  const receipt = await fulfillDieselNeed();
  expect((await fulfillDieselNeed()).seqs).toEqual([]);
  expect((await getLogEntry(database, deploymentId, receipt.seqs[0])).text).toBe('Diesel: 120\u00a0l');
  expect(await listUnitsWithNeed(database, deploymentId, 'diesel_liters')).toMatchObject([
    { id: otherUnit.id },
  ]);
  expect(await listOpenNeeds(database, deploymentId)).toEqual([
    { field: 'diesel_liters', quantity: 30, unitCount: 1 },
    { field: 'bed_count', quantity: 9, unitCount: 1 },
  ]);

  await revertEntries(context, deploymentId, receipt);
  expect((await getSupplyNeeds(database, deploymentId)).diesel_liters).toBe(150);
  expect((await verifyChain(context, deploymentId)).chainBreak).toBeNull();
});

test('a merge applies a fulfilled need and a withdrawal', async () => {
  const { first, spare, deploymentId } = await setUpSpareDevice();
  const executeCommand = createCommandExecutor(first.context, deploymentId);
  await spare.checkInTestUnit({ callsign: 'Heros 1', plate: 'THW-1', diesel_liters: 30 });
  const unit = await first.checkInTestUnit({
    callsign: 'Florian 9',
    plate: 'AW-F 9',
    diesel_liters: 120,
    bed_count: 9,
  });
  await executeCommand('fulfillNeed', { unit_id: unit.id, field: 'diesel_liters' });
  await executeCommand('withdrawMealPlan', {
    plan_id: (await saveMealPlan(first.context, deploymentId, STEW)).id,
  });

  expect(await mergeAndListConflicts(first, spare)).toEqual([]);
  const { database } = spare.context;
  expect(await getSupplyNeeds(database, deploymentId)).toMatchObject({ diesel_liters: 30, bed_count: 9 });
  expect(await listMealPlans(database, deploymentId)).toEqual([]);
});
