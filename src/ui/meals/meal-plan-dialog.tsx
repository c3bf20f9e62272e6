import type { ReactNode } from 'react';
import type { MealPlan } from '../../domain/entities/meal-plan';
import { formatMealPlan, formatMealPlanSummary, formatMealQuantity } from '../../i18n/format-meal-plan';
import { mealMessages } from '../../i18n/meal-messages';
import { useLanguage } from '../application';
import { Column, Dialog, KeyValue, Text } from '../components';
import { ShareTextButton } from '../logbook/share-text-button';

export function MealPlanDialog({ plan, onClose }: { plan: MealPlan; onClose: () => void }): ReactNode {
  const language = useLanguage();
  const subject = mealMessages[language].planSubject(plan.title);
  return (
    <Dialog
      title={plan.title}
      onClose={onClose}
      actions={<ShareTextButton subject={subject} text={formatMealPlan(plan, language)} />}
    >
      <Text variant="label">{formatMealPlanSummary(plan, language)}</Text>
      <Column gap="xs">
        {plan.items.map((item, index) => (
          <KeyValue key={index} label={item.name} value={formatMealQuantity(item, language)} />
        ))}
      </Column>
    </Dialog>
  );
}
