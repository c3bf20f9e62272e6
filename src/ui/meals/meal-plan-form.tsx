import type { ReactNode } from 'react';
import type { MealFormValues } from '../../domain/meals/meal-form-values';
import { MAX_PERSON_COUNT } from '../../domain/meals/meal-plan-schema';
import { mealMessages } from '../../i18n/meal-messages';
import { goBack, useAppForm, useDeployment, useMessages, useToast } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { DraftNotice, FormStepper, FormTextField, Screen, SubmitButton, Tile } from '../components';
import { DishFields } from './dish-fields';
import { ExtraItemFields } from './extra-item-fields';
import { HeadCountPresets } from './head-count-presets';
import { PortionFields } from './portion-fields';

interface MealPlanFormProps {
  title: string;
  defaultValues: MealFormValues;
  /** The saved plan to replace. */
  planId?: string;
}

export function MealPlanForm({ title, defaultValues, planId }: MealPlanFormProps): ReactNode {
  const executeCommand = useCommandExecutor();
  const deploymentId = useDeployment().deployment.id;
  const messages = useMessages(mealMessages);
  const showToast = useToast();
  const form = useAppForm({
    defaultValues,
    draftKey: { deploymentId, key: planId ? `meal-plan:${planId}` : 'meal-plan' },
    isEdit: !!planId,
    onSubmit: (values: MealFormValues) => executeCommand('saveMealPlan', { ...values, plan_id: planId }),
    onSuccess() {
      showToast({ message: messages.planSaved });
      goBack();
    },
  });
  const { control } = form;
  return (
    <Screen title={title} footer={<SubmitButton form={form} label={messages.savePlan} />}>
      <DraftNotice form={form} />
      <Tile isCompact>
        <HeadCountPresets control={control} />
        <FormStepper
          control={control}
          name="persons"
          label={messages.needs.persons}
          min={1}
          max={MAX_PERSON_COUNT}
        />
        <FormStepper
          control={control}
          name="vegetarian_count"
          label={messages.vegetarians}
          max={MAX_PERSON_COUNT}
        />
        <FormStepper control={control} name="vegan_count" label={messages.vegans} max={MAX_PERSON_COUNT} />
        <FormStepper control={control} name="reserve_percent" label={messages.reserve} step={5} max={100} />
      </Tile>
      <DishFields control={control} />
      <PortionFields control={control} />
      <ExtraItemFields control={control} />
      <Tile>
        <FormTextField control={control} name="title" label={messages.planTitle} />
      </Tile>
    </Screen>
  );
}
