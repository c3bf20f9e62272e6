import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { localizeText, type Language } from '../../domain/language';
import { DISHES, getDish, type Dish } from '../../domain/meals/dishes';
import type { MealFormValues } from '../../domain/meals/meal-form-values';
import { MAX_SERVING_COUNT } from '../../domain/meals/meal-plan-schema';
import { mealMessages } from '../../i18n/meal-messages';
import { useLanguage } from '../application';
import {
  Button,
  Column,
  Field,
  IconButton,
  layoutStyles,
  PickerSheet,
  Row,
  SectionHeader,
  SelectField,
  Stepper,
  Tile,
} from '../components';

function describeAlternatives(
  dish: Dish,
  vegetarianCount: number,
  veganCount: number,
  language: Language,
): string {
  const { needs, alternative } = mealMessages[language];
  return [
    { diet: needs.vegetarian_count, dishId: dish.vegetarian_id, personCount: vegetarianCount },
    { diet: needs.vegan_count, dishId: dish.vegan_id, personCount: veganCount },
  ]
    .filter(({ dishId, personCount }) => personCount > 0 && dishId !== dish.id)
    .map(({ diet, dishId }) => alternative(diet, localizeText(getDish(dishId).name, language)))
    .join('\n');
}

export function DishFields({ control }: { control: Control<MealFormValues> }): ReactNode {
  const language = useLanguage();
  const messages = mealMessages[language];
  const { value: servings, onChange } = useController({ control, name: 'dishes' }).field;
  const { errors } = useFormState({ control });
  const dietCounts = useWatch({ control, name: ['vegetarian_count', 'vegan_count'] });
  // `pickerIndex === servings.length` appends a dish.
  const [pickerIndex, setPickerIndex] = useState<number | null>(null);

  function setServing(
    index: number,
    dishId: string,
    servingCount = servings[index]?.serving_count ?? 1,
  ): void {
    onChange(Object.assign([...servings], { [index]: { dish_id: dishId, serving_count: servingCount } }));
  }

  return (
    <>
      <SectionHeader title={messages.dishes} />
      {servings.map(({ dish_id, serving_count }, index) => {
        const dish = getDish(dish_id);
        return (
          <Tile key={dish_id}>
            <Row gap="gap" align="flex-start">
              <Column style={layoutStyles.fill}>
                <SelectField
                  label={messages.dish}
                  isLabelHidden
                  text={localizeText(dish.name, language)}
                  hint={describeAlternatives(dish, ...dietCounts, language)}
                  onPress={() => setPickerIndex(index)}
                />
              </Column>
              <IconButton
                hasBorder
                icon={X}
                label={messages.removeItem(localizeText(dish.name, language))}
                onPress={() => onChange(servings.filter((serving) => serving.dish_id !== dish_id))}
              />
            </Row>
            <Stepper
              label={messages.servingLabels[dish.kind]}
              min={1}
              max={MAX_SERVING_COUNT}
              value={serving_count}
              onChange={(servingCount) => setServing(index, dish_id, servingCount)}
              error={errors.dishes?.[index]?.serving_count?.message}
            />
          </Tile>
        );
      })}
      <Tile>
        <Field label={messages.dishes} isLabelHidden error={errors.dishes?.message}>
          <Button icon={Plus} label={messages.addDish} onPress={() => setPickerIndex(servings.length)} />
        </Field>
      </Tile>
      {pickerIndex !== null && (
        <PickerSheet
          title={messages.dishes}
          options={DISHES.filter(({ id }) => servings.every(({ dish_id }) => dish_id !== id)).map(
            ({ id, name }) => ({
              value: id,
              label: localizeText(name, language),
            }),
          )}
          onSelect={(dishId) => setServing(pickerIndex, dishId)}
          onClose={() => setPickerIndex(null)}
        />
      )}
    </>
  );
}
