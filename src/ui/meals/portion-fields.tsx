import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { formatDecimal } from '../../domain/decimal';
import {
  calculateComponents,
  getEditBasis,
  isEditCurrent,
  toMealItem,
  type MealComponent,
} from '../../domain/meals/calculate-portions';
import { getStoredMeasure, getTypedMeasure, toMetricEdit } from '../../domain/meals/edit-measures';
import type { MealFormValues } from '../../domain/meals/meal-form-values';
import { menuSchema, quantitySchema, type PortionEditInput } from '../../domain/meals/meal-plan-schema';
import { convertQuantity, getDisplayQuantity } from '../../domain/meals/meal-quantities';
import { formatPieceWeight } from '../../i18n/format-meal-plan';
import { mealMessages } from '../../i18n/meal-messages';
import { useLanguage, useMessages } from '../application';
import {
  Banner,
  Columns,
  IconButton,
  layoutStyles,
  memoizeControl,
  Row,
  SectionHeader,
  Text,
  TextField,
  Tile,
} from '../components';

interface PortionRowProps {
  component: MealComponent;
  edit: PortionEditInput | undefined;
  error: string | undefined;
  /** Null restores the calculated value. */
  onChange: (edit: PortionEditInput | null) => void;
}

/** Typing in one of the two fields recalculates the other. */
const PortionRow = memoizeControl(function PortionRow({
  component,
  edit,
  error,
  onChange,
}: PortionRowProps): ReactNode {
  const language = useLanguage();
  const messages = mealMessages[language];
  const typedQuantity = quantitySchema.safeParse(edit?.quantity).data;
  const { ingredient } = component;
  const metricEdit = edit && toMetricEdit({ ...edit, quantity: typedQuantity ?? 0 }, ingredient);
  const item = toMealItem(component, metricEdit, language);
  const isRescaled = metricEdit && typedQuantity !== undefined && !isEditCurrent(component, metricEdit);

  function renderField(field: PortionEditInput['field']): ReactNode {
    const measure = getTypedMeasure(field, ingredient, language);
    const label = messages[field](messages.units[measure]);
    const calculatedValue =
      field === 'portion'
        ? convertQuantity(item.per_person_g, 'g', measure)
        : getDisplayQuantity(item, language);
    // A draft can be older than the region setting.
    const isShownAsTyped =
      edit?.field === field &&
      !isRescaled &&
      (edit.measure ?? getStoredMeasure(field, ingredient)) === measure;
    return (
      <TextField
        label={label}
        aria-label={`${item.name}: ${label}`}
        inputMode="decimal"
        selectTextOnFocus
        value={isShownAsTyped ? edit.quantity : formatDecimal(calculatedValue, language)}
        onChange={(text) => onChange({ field, quantity: text, measure, ...getEditBasis(component) })}
        error={edit?.field === field ? error : null}
      />
    );
  }

  return (
    <Tile isCompact>
      <Row align="baseline">
        <Text variant="strong" style={layoutStyles.fill}>
          {item.name}
          {item.piece_weight_g !== null &&
            `, ${messages.units.piece} ${formatPieceWeight(item.piece_weight_g, language)}`}
        </Text>
        <Text variant="detail" color="secondaryText">
          {messages.portionCount(component.portionCount)}
        </Text>
      </Row>
      <Row align="flex-end">
        <Columns style={layoutStyles.fill}>
          {renderField('portion')}
          {renderField('total')}
        </Columns>
        {edit && (
          <IconButton
            hasBorder
            icon={RotateCcw}
            label={messages.resetItem(item.name)}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Tile>
  );
});

export function PortionFields({ control }: { control: Control<MealFormValues> }): ReactNode {
  const messages = useMessages(mealMessages);
  const { value: edits, onChange } = useController({ control, name: 'edits' }).field;
  const { errors } = useFormState({ control });
  const menu = menuSchema.safeParse(useWatch({ control })).data;
  const components = menu ? calculateComponents(menu) : [];

  function setEdit(ingredientId: string, edit: PortionEditInput | null): void {
    const { [ingredientId]: previousEdit, ...otherEdits } = edits;
    onChange(edit ? { ...otherEdits, [ingredientId]: edit } : otherEdits);
  }

  return (
    <>
      <SectionHeader title={messages.quantities} />
      <Banner
        tone={menu ? 'neutral' : 'warning'}
        message={menu ? messages.quantitiesHint : messages.countsInvalid}
      />
      {components.map((component) => {
        const { id } = component.ingredient;
        return (
          <PortionRow
            key={id}
            component={component}
            edit={edits[id]}
            error={errors.edits?.[id]?.quantity?.message}
            onChange={(edit) => setEdit(id, edit)}
          />
        );
      })}
    </>
  );
}
