import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { listMealPlans } from '../../core/meals/meal-queries';
import type { NeedField } from '../../domain/meals/supply-needs';
import { formatDateTime } from '../../domain/time/format-time';
import { formatMealPlanSummary } from '../../i18n/format-meal-plan';
import { mealMessages } from '../../i18n/meal-messages';
import { useCoreQuery, useDeployment, useLanguage, useRouteState } from '../application';
import { Button, EmptyState, ListRow, Screen, SectionHeader, VirtualList } from '../components';
import { MealPlanScreen } from './meal-plan-screen';
import { NeedChecklistScreen } from './need-checklist-screen';
import { SupplyNeedsTiles } from './supply-needs-tiles';

export function MealsScreen(): ReactNode {
  const { deployment, isReadOnly } = useDeployment();
  const language = useLanguage();
  const messages = mealMessages[language];
  const [openPlanId, setOpenPlanId] = useRouteState<string | null>('open-plan', null);
  const [openNeed, setOpenNeed] = useRouteState<NeedField | null>('open-need', null);
  const query = useCoreQuery(['meal-plans', deployment.id], ['meal_plans'], (reader) =>
    listMealPlans(reader, deployment.id),
  );
  const openPlan = query.data?.find(({ id }) => id === openPlanId);
  if (openPlan) return <MealPlanScreen plan={openPlan} onBack={() => setOpenPlanId(null)} />;
  if (openNeed) return <NeedChecklistScreen field={openNeed} onBack={() => setOpenNeed(null)} />;
  const newPlanButton = (
    <Button
      variant="primary"
      icon={Plus}
      label={messages.newPlan}
      onPress={() => router.navigate('/meal-plan/new')}
    />
  );
  return (
    <Screen title={messages.title} isScrollable={false} footer={!isReadOnly && newPlanButton}>
      <VirtualList
        query={query}
        getKey={({ id }) => id}
        header={
          <>
            {!isReadOnly && <SupplyNeedsTiles onOpenNeed={setOpenNeed} />}
            <SectionHeader title={messages.savedPlans} />
          </>
        }
        empty={
          <EmptyState
            icon={Utensils}
            title={messages.noPlans}
            message={isReadOnly ? undefined : messages.noPlansHint}
          />
        }
        renderItem={(plan) => (
          <ListRow
            title={plan.title}
            subtitle={`${formatMealPlanSummary(plan, language)}\n${formatDateTime(plan.saved_at, language)}`}
            onPress={() => setOpenPlanId(plan.id)}
          />
        )}
      />
    </Screen>
  );
}
