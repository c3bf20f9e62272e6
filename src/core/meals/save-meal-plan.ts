import type { MealPlan } from '../../domain/entities/meal-plan';
import { buildMealPlan } from '../../domain/meals/build-meal-plan';
import type { MealPlanInput } from '../../domain/meals/meal-plan-schema';
import { formatMealPlan } from '../../i18n/format-meal-plan';
import { mealMessages } from '../../i18n/meal-messages';
import type { CoreContext } from '../context';
import { runCommand } from '../database/run-command';

export function saveMealPlan(
  context: CoreContext,
  deploymentId: string,
  input: MealPlanInput,
): Promise<MealPlan> {
  return runCommand(context, deploymentId, async ({ appendLogEntry, createId, language, now }) => {
    const id = createId();
    const fields = { ...buildMealPlan(input, language), saved_at: now };
    await appendLogEntry({
      subject: mealMessages[language].planSubject(fields.title),
      text: formatMealPlan(fields, language),
      event: {
        type: 'meal_plan_saved',
        changes: [{ entity_type: 'meal_plan', entity_id: id, field_values: fields }],
      },
    });
    return { ...fields, id, deployment_id: deploymentId };
  });
}
