import * as z from 'zod';
import { createDeferredSchema } from '../../domain/input/field-schemas';
import { buildMealPlan } from '../../domain/meals/build-meal-plan';
import type { MealPlanInput } from '../../domain/meals/meal-plan-schema';
import { formatMealPlan } from '../../i18n/format-meal-plan';
import { mealMessages } from '../../i18n/meal-messages';
import { defineCommand } from '../commands/define-command';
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
