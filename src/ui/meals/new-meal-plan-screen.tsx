import type { ReactNode } from 'react';
import { createMealFormValues } from '../../domain/meals/meal-form-values';
import { mealMessages } from '../../i18n/meal-messages';
import { useDeployment, useMessages } from '../application';
import { QueryScreen } from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { MealPlanForm } from './meal-plan-form';
import { useSupplyNeeds } from './use-supply-needs';

export function NewMealPlanScreen(): ReactNode {
  const title = useMessages(mealMessages).newPlan;
  const query = useSupplyNeeds();
  if (useDeployment().isReadOnly) return <ReadOnlyScreen title={title} />;
  return (
    <QueryScreen title={title} query={query}>
      {(needs) => <MealPlanForm title={title} defaultValues={createMealFormValues(needs)} />}
    </QueryScreen>
  );
}
