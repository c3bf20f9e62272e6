import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type { Language } from '../../domain/language';
import type { TaskFormValues } from '../../domain/tasks/task-form';
import { PERSONNEL_CATEGORY } from '../../domain/units/resource-counts';
import { getCategoryName, VEHICLE_PRESETS } from '../../domain/vehicles/vehicle-presets';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { useLanguage, useRouteState } from '../application';
import { PickerSheet, SelectField, useFieldBinding } from '../components';

const MAX_EXAMPLE_COUNT = 4;

/** The vehicles' names are keywords, so that "excavator" finds Heavy equipment. */
function listCategoryOptions(
  language: Language,
): Record<'value' | 'label' | 'description' | 'keywords', string>[] {
  return [...new Set([PERSONNEL_CATEGORY, ...VEHICLE_PRESETS.map(({ category }) => category)])].map(
    (value) => {
      const presets = VEHICLE_PRESETS.filter(({ category }) => category === value);
      const names = presets.flatMap(({ abbreviation, name }) => [abbreviation, name.de, name.en]);
      return {
        value,
        label: getCategoryName(value, language),
        description: presets
          .slice(0, MAX_EXAMPLE_COUNT)
          .map(({ abbreviation }) => abbreviation)
          .join(', '),
        keywords: [getCategoryName(value, 'de'), getCategoryName(value, 'en'), ...names].join(' '),
      };
    },
  );
}

export function CategoryField({
  control,
  label,
}: {
  control: Control<TaskFormValues>;
  label: string;
}): ReactNode {
  const language = useLanguage();
  const { anyCategory } = dispatchMessages[language];
  const { value, onChange, error } = useFieldBinding<TaskFormValues, string | null>(
    control,
    'required_category',
    null,
  );
  const [isOpen, setIsOpen] = useRouteState('category-picker', false);
  return (
    <>
      <SelectField
        label={label}
        error={error}
        text={value ? getCategoryName(value, language) : anyCategory}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={[{ value: null, label: anyCategory }, ...listCategoryOptions(language)]}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
