import type { MealPlan } from '../../domain/entities/meal-plan';
import { buildMealPlan } from '../../domain/meals/build-meal-plan';
import type { MealPlanInput } from '../../domain/meals/meal-plan-schema';
import { formatMealPlan } from '../../i18n/format-meal-plan';
import { mealMessages } from '../../i18n/meal-messages';
import type { CoreContext } from '../context';
import { runCommand } from '../database/run-command';
import { getSavedMealPlan } from './meal-queries';

/** Replaces the plan with `planId`, or adds one. */
export function saveMealPlan(
  context: CoreContext,
  deploymentId: string,
  input: MealPlanInput,
  planId?: string,
): Promise<MealPlan> {
  return runCommand(
    context,
    deploymentId,
    async ({ transaction, appendLogEntry, createId, language, now }) => {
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
      return { ...fields, id, deployment_id: deploymentId };
    },
  );
}
