import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getSavedMealPlan } from '../../core/meals/meal-queries';
import { restoreMealFormValues } from '../../domain/meals/meal-form-values';
import { mealMessages } from '../../i18n/meal-messages';
import { useCoreQuery, useDeployment, useLanguage } from '../application';
import { QueryScreen } from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { MealPlanForm } from './meal-plan-form';

export function EditMealPlanScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { deployment, isReadOnly } = useDeployment();
  const language = useLanguage();
  const title = mealMessages[language].editPlan;
  const query = useCoreQuery(['meal-plan', id], [], (reader) => getSavedMealPlan(reader, deployment.id, id));
  if (isReadOnly) return <ReadOnlyScreen title={title} />;
  return (
    <QueryScreen title={title} query={query}>
      {(plan) => (
        <MealPlanForm title={title} planId={id} defaultValues={restoreMealFormValues(plan, language)} />
      )}
    </QueryScreen>
  );
}
