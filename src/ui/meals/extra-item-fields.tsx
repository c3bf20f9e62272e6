import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import type { MealFormValues } from '../../domain/meals/meal-form-values';
import { DISPLAY_UNITS, MAX_EXTRA_ITEM_COUNT } from '../../domain/meals/meal-plan-schema';
import { getTotalMeasure, type TotalMeasure } from '../../domain/meals/meal-quantities';
import { mealMessages } from '../../i18n/meal-messages';
import { useLanguage, useMessages } from '../application';
import {
  Button,
  Column,
  FormSegmented,
  FormTextField,
  IconButton,
  layoutStyles,
  Row,
  Tile,
} from '../components';

const UNIT_COLUMN_STYLE = { flex: 2 };

export function ExtraItemFields({ control }: { control: Control<MealFormValues> }): ReactNode {
  const messages = useMessages(mealMessages);
  const { fields, append, remove } = useFieldArray({ control, name: 'extra_items' });
  const language = useLanguage();
  // A draft can be older than the region setting.
  const listMeasures = (draftMeasure: TotalMeasure): TotalMeasure[] => [
    ...new Set([...DISPLAY_UNITS.map((unit) => getTotalMeasure(unit, language)), draftMeasure]),
  ];
  return (
    <>
      {fields.map(({ id, display_unit }, index) => (
        <Tile key={id}>
          <FormTextField
            control={control}
            name={`extra_items.${index}.name`}
            label={messages.extraItem}
            trailing={
              <IconButton
                hasBorder
                icon={X}
                label={messages.removeItem(messages.extraItem)}
                onPress={() => remove(index)}
              />
            }
          />
          <Row align="flex-start">
            <Column style={layoutStyles.fill}>
              <FormTextField
                control={control}
                name={`extra_items.${index}.quantity`}
                label={messages.quantity}
                inputMode="decimal"
              />
            </Column>
            <Column style={UNIT_COLUMN_STYLE}>
              <FormSegmented
                control={control}
                name={`extra_items.${index}.display_unit`}
                label={messages.unit}
                options={listMeasures(display_unit).map((value) => ({ value, label: messages.units[value] }))}
              />
            </Column>
          </Row>
        </Tile>
      ))}
      {fields.length < MAX_EXTRA_ITEM_COUNT && (
        <Tile>
          <Button
            icon={Plus}
            label={messages.addExtraItem}
            onPress={() => append({ name: '', quantity: '', display_unit: 'piece' })}
          />
        </Tile>
      )}
    </>
  );
}
