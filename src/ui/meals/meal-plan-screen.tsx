import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import type { MealPlan } from '../../domain/entities/meal-plan';
import { formatSharedText } from '../../i18n/format-entry';
import { formatMealPlan, formatMealPlanSummary, formatMealQuantity } from '../../i18n/format-meal-plan';
import { mealMessages } from '../../i18n/meal-messages';
import { useCommand, useDeployment, useLanguage } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { Button, Column, IconButton, KeyValue, Screen, ShareTextButton, Text, Tile } from '../components';
import { useChangeToast } from '../units/use-change-toast';

/** Not a dialog: iOS does not dismiss a modal that presents a share sheet, so it would cover the lock screen. */
export function MealPlanScreen({ plan, onBack }: { plan: MealPlan; onBack: () => void }): ReactNode {
  const language = useLanguage();
  const messages = mealMessages[language];
  const { isReadOnly } = useDeployment();
  const executeCommand = useCommandExecutor();
  const showChangeToast = useChangeToast();
  const withdrawCommand = useCommand(() => executeCommand('withdrawMealPlan', { plan_id: plan.id }), {
    onSuccess(receipt) {
      onBack();
      showChangeToast(messages.planWithdrawn, receipt);
    },
  });
  const sharedText = formatSharedText({
    subject: messages.planSubject(plan.title),
    text: formatMealPlan(plan, language),
  });
  const editButton = !isReadOnly && (
    <IconButton
      icon={Pencil}
      label={messages.editPlan}
      onPress={() => router.navigate(`/meal-plan/${plan.id}`)}
    />
  );
  return (
    <Screen
      title={plan.title}
      onBack={onBack}
      actions={editButton}
      footer={<ShareTextButton text={sharedText} />}
    >
      <Tile testID="meal-plan">
        <Text variant="heading">{formatMealPlanSummary(plan, language)}</Text>
        <Column gap="xs">
          {plan.items.map((item, index) => (
            <KeyValue key={index} label={item.name} value={formatMealQuantity(item, language)} />
          ))}
        </Column>
      </Tile>
      {!isReadOnly && (
        <Tile>
          <Button label={messages.withdrawPlan} onPress={withdrawCommand.run} />
        </Tile>
      )}
    </Screen>
  );
}
