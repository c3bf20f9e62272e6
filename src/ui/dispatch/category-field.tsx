import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import type { TaskFormValues } from '../../domain/tasks/task-form';
import { PERSONNEL_CATEGORY } from '../../domain/units/resource-counts';
import { listRequestableTypes } from '../../domain/vehicles/regional-vehicle-types';
import {
  getCategoryName,
  getVehicleTypeName,
  VEHICLE_PRESETS,
  type VehiclePreset,
} from '../../domain/vehicles/vehicle-presets';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { useLanguage, useRouteState } from '../application';
import { PickerSheet, SelectField, useFieldBinding } from '../components';

interface CategoryOption {
  value: { category: string | null; vehicleType: string | null };
  label: string;
  description?: string;
  keywords?: string;
}

function joinPresetNames(presets: readonly VehiclePreset[]): string {
  return presets.flatMap(({ abbreviation, name }) => [abbreviation, name.de, name.en]).join(' ');
}

/** The categories, with their vehicle names as `keywords`, followed by the vehicle types of the region of `language`. */
function listOptions(language: Language): CategoryOption[] {
  const categories = new Set([PERSONNEL_CATEGORY, ...VEHICLE_PRESETS.map(({ category }) => category)]);
  const categoryOptions = [...categories].map((category) => ({
    value: { category, vehicleType: null },
    label: getCategoryName(category, language),
    keywords: [
      getCategoryName(category, 'de'),
      getCategoryName(category, 'en'),
      joinPresetNames(VEHICLE_PRESETS.filter((preset) => preset.category === category)),
    ].join(' '),
  }));
  const typeOptions = listRequestableTypes(language).map(({ vehicleType, preset }) => ({
    value: { category: preset.category, vehicleType },
    label: vehicleType,
    description: joinTextParts([
      getVehicleTypeName(vehicleType, language),
      getCategoryName(preset.category, language),
    ]),
    keywords: joinPresetNames([preset]),
  }));
  const anyOption = {
    value: { category: null, vehicleType: null },
    label: dispatchMessages[language].anyCategory,
  };
  return [anyOption, ...categoryOptions, ...typeOptions];
}

export function CategoryField({
  control,
  label,
}: {
  control: Control<TaskFormValues>;
  label: string;
}): ReactNode {
  const language = useLanguage();
  const category = useFieldBinding<TaskFormValues, string | null>(control, 'required_category', null);
  const vehicleType = useFieldBinding<TaskFormValues, string | null>(control, 'required_vehicle_type', null);
  const [isOpen, setIsOpen] = useRouteState('category-picker', false);
  const text = category.value
    ? joinTextParts([vehicleType.value, getCategoryName(category.value, language)])
    : dispatchMessages[language].anyCategory;

  function selectOption(value: CategoryOption['value']): void {
    category.onChange(value.category);
    vehicleType.onChange(value.vehicleType);
  }

  return (
    <>
      <SelectField label={label} error={category.error} text={text} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet
          title={label}
          options={listOptions(language)}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
