import type { ReactNode } from 'react';
import { createMealFormValues } from '../../domain/meals/meal-form-values';
import { addHeadCounts } from '../../domain/meals/supply-needs';
import { mealMessages } from '../../i18n/meal-messages';
import { useDeployment, useLanguage, useMessages } from '../application';
import { QueryScreen } from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { MealPlanForm } from './meal-plan-form';
import { useHeadCounts } from './use-head-counts';

export function NewMealPlanScreen(): ReactNode {
  const title = useMessages(mealMessages).newPlan;
  const language = useLanguage();
  const query = useHeadCounts();
  if (useDeployment().isReadOnly) return <ReadOnlyScreen title={title} />;
  return (
    <QueryScreen title={title} query={query}>
      {({ on_site, out }) => (
        <MealPlanForm
          title={title}
          defaultValues={createMealFormValues(addHeadCounts(on_site, out), language)}
        />
      )}
    </QueryScreen>
  );
}
