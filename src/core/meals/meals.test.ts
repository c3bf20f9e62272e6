import { describe, expect, test } from 'vitest';
import { saveMealPlan } from '../../../test/support/commands';
import { createTestDeployment } from '../../../test/support/test-context';
import { buildMealPlan } from '../../domain/meals/build-meal-plan';
import { DISHES } from '../../domain/meals/dishes';
import { restoreMealFormValues } from '../../domain/meals/meal-form-values';
import { formatMealQuantity } from '../../i18n/format-meal-plan';
import { verifyChain } from '../hash-chain/verify-chain';
import { getLogEntry } from '../logbook/entry-queries';
import { getSavedMealPlan, getSupplyNeeds, listMealPlans } from './meal-queries';

const STEW = { persons: 100, reserve_percent: 0, dishes: [{ dish_id: 'pea_stew', serving_count: 1 }] };

function getQuantities(overrides) {
  const { items } = buildMealPlan({ ...STEW, ...overrides }, 'en');
  return Object.fromEntries(items.map((item) => [item.name, formatMealQuantity(item, 'en')]));
}

describe('buildMealPlan', () => {
  test('@req:meals multiplies portions by persons, meals and reserve, in kilograms, liters and pieces', () => {
    expect(
      getQuantities({ reserve_percent: 10, dishes: [{ dish_id: 'pea_stew', serving_count: 2 }] }),
    ).toMatchObject({
      'Split peas, dry': '17.6\u00a0kg',
      'Vegetable stock': '88\u00a0l',
      Sausage: '220\u00a0pcs',
    });
  });

  test('vegetarians and vegans get their own dish, and shared ingredients are summed', () => {
    expect(getQuantities({ vegetarian_count: 8, vegan_count: 2 })).toMatchObject({
      Sausage: '90\u00a0pcs',
      'Potatoes, peeled': '12.6\u00a0kg',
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

  test('@req:meals an edited portion or total is kept, and follows a later change of the head count', () => {
    const edits = {
      peas: { field: 'portion', quantity: '92,5', portion_count: 100 },
      sausage: { field: 'total', quantity: '137', portion_count: 100 },
      bacon: { field: 'total', quantity: '0', portion_count: 100 },
      rice: { field: 'total', quantity: 'not on the menu', portion_count: 100 },
    };
    expect(getQuantities({ edits })).toMatchObject({
      'Split peas, dry': '9.25\u00a0kg',
      Sausage: '137\u00a0pcs',
    });
    expect(getQuantities({ edits })).not.toHaveProperty('Bacon');
    expect(getQuantities({ edits, persons: 150 }).Sausage).toBe('206\u00a0pcs');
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

test('@req:meals an edited plan replaces the saved one, and keeps its edited portions and own items', async () => {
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

test('a plan without a logged menu is edited as a list of own items', () => {
  const values = restoreMealFormValues({ ...buildMealPlan(STEW, 'en'), menu: undefined }, 'en');
  expect(getQuantities(values)).toEqual(getQuantities());
});
