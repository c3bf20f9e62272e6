import * as z from 'zod';
import { createDeferredSchema } from '../../domain/input/field-schemas';
import { buildMealPlan } from '../../domain/meals/build-meal-plan';
import type { MealPlanInput } from '../../domain/meals/meal-plan-schema';
import { NEED_FIELDS } from '../../domain/meals/supply-needs';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { formatMealPlan, formatNeed } from '../../i18n/format-meal-plan';
import { mealMessages } from '../../i18n/meal-messages';
import { defineCommand } from '../commands/define-command';
import { assertUnitPresent, getUnit } from '../units/get-unit';
import { getSavedMealPlan } from './meal-queries';

/** Replaces the plan with `plan_id`, or adds one. */
export const saveMealPlan = defineCommand({
  inputSchema: createDeferredSchema<MealPlanInput>().and(z.object({ plan_id: z.string().optional() })),
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand(
    { transaction, deploymentId, appendLogEntry, createId, language, now },
    { plan_id: planId, ...input },
  ) {
    const id = planId ?? createId();
    const previousPlan = planId ? await getSavedMealPlan(transaction, deploymentId, planId) : null;
    const { menu, ...fields } = { ...buildMealPlan(input, language), saved_at: now };
    // Without dishes, the form has no field for the number of meals.
    if (previousPlan && !previousPlan.menu && !menu) fields.meals = previousPlan.meals;
    await appendLogEntry({
      subject: mealMessages[language][previousPlan ? 'changeSubject' : 'planSubject'](fields.title),
      text: formatMealPlan(fields, language),
      event: {
        type: 'meal_plan_saved',
        changes: [{ entity_type: 'meal_plan', entity_id: id, field_values: fields, menu }],
      },
    });
  },
});

export const withdrawMealPlan = defineCommand({
  inputSchema: z.object({ plan_id: z.string() }),
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand({ transaction, deploymentId, appendLogEntry, language, now }, { plan_id }) {
    const { title } = await getSavedMealPlan(transaction, deploymentId, plan_id);
    await appendLogEntry({
      subject: mealMessages[language].withdrawalSubject(title),
      text: '',
      event: {
        type: 'meal_plan_withdrawn',
        changes: [{ entity_type: 'meal_plan', entity_id: plan_id, field_values: { voided_at: now } }],
      },
    });
  },
});

/** Logs that a unit has received its fuel or beds, and sets `field` to 0. Without an open need it appends nothing. */
export const fulfillNeed = defineCommand({
  inputSchema: z.object({ unit_id: z.string(), field: z.enum(NEED_FIELDS) }),
  scope: 'deployment',
  accessLevel: 'leader',
  async handleCommand({ transaction, deploymentId, appendLogEntry, language }, { unit_id, field }) {
    const unit = await getUnit(transaction, deploymentId, unit_id);
    assertUnitPresent(unit);
    const quantity = unit[field];
    if (!quantity) return;
    await appendLogEntry({
      subject: mealMessages[language].fulfilledSubject(getUnitLabel(unit)),
      text: formatNeed(field, quantity, language),
      event: {
        type: 'unit_need_fulfilled',
        changes: [{ entity_type: 'unit', entity_id: unit_id, field_values: { [field]: 0 } }],
      },
    });
  },
});
