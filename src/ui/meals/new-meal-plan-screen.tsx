import type { ReactNode } from 'react';
import { saveMealPlan } from '../../core/meals/save-meal-plan';
import { createMealFormValues, type MealFormValues } from '../../domain/meals/meal-form-values';
import { MAX_PERSON_COUNT } from '../../domain/meals/meal-plan-schema';
import type { SupplyNeeds } from '../../domain/meals/supply-needs';
import { mealMessages } from '../../i18n/meal-messages';
import { goBack, useAppForm, useCoreContext, useDeployment, useMessages, useToast } from '../application';
import {
  DraftNotice,
  FormStepper,
  FormTextField,
  QueryScreen,
  Screen,
  SubmitButton,
  Tile,
} from '../components';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { DishFields } from './dish-fields';
import { ExtraItemFields } from './extra-item-fields';
import { PortionFields } from './portion-fields';
import { useSupplyNeeds } from './use-supply-needs';

function MealPlanForm({ needs }: { needs: SupplyNeeds }): ReactNode {
  const context = useCoreContext();
  const deploymentId = useDeployment().deployment.id;
  const messages = useMessages(mealMessages);
  const showToast = useToast();
  const form = useAppForm({
    defaultValues: createMealFormValues(needs),
    draftKey: { deploymentId, key: 'meal-plan' },
    onSubmit: (values: MealFormValues) => saveMealPlan(context, deploymentId, values),
    onSuccess() {
      showToast({ message: messages.planSaved });
      goBack();
    },
  });
  const { control } = form;
  return (
    <Screen title={messages.newPlan} footer={<SubmitButton form={form} label={messages.savePlan} />}>
      <DraftNotice form={form} />
      <Tile isCompact>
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

export function NewMealPlanScreen(): ReactNode {
  const title = useMessages(mealMessages).newPlan;
  const query = useSupplyNeeds();
  if (useDeployment().isReadOnly) return <ReadOnlyScreen title={title} />;
  return (
    <QueryScreen title={title} query={query}>
      {(needs) => <MealPlanForm needs={needs} />}
    </QueryScreen>
  );
}
