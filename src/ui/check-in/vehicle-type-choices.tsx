import { useState, type ReactNode } from 'react';
import { findSelectedOrganizationId } from '../../domain/check-in/vehicle-choices';
import { searchVehicleTypes } from '../../domain/vehicles/search-vehicle-types';
import { findVehiclePresets, getVehicleTypeName } from '../../domain/vehicles/vehicle-presets';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { checkInMessages } from '../../i18n/check-in-messages';
import { useLanguage, useMessages } from '../application';
import { PickerSheet } from '../components';
import { ChoiceStrip } from './choice-strip';
import type { UnitEditor } from './use-unit-editor';

const CHIP_COUNT = 10;

interface VehicleTypeChoicesProps {
  editor: UnitEditor;
  selectedType: string;
  isFirstVehicle: boolean;
  query: string;
  onSelect: (type: string) => void;
}

export function VehicleTypeChoices({
  editor,
  selectedType,
  isFirstVehicle,
  query,
  onSelect,
}: VehicleTypeChoicesProps): ReactNode {
  const language = useLanguage();
  const messages = useMessages(checkInMessages);
  const { fields } = useMessages(checkInFormMessages);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { values, organizations, recentUnits } = editor;
  const organizationId = findSelectedOrganizationId(values, organizations);
  const recentTypes = recentUnits
    .filter(({ org_id }) => !organizationId || org_id === organizationId)
    .flatMap(({ vehicles }) => vehicles)
    .filter(({ type, is_trailer }) => type && !(isFirstVehicle && is_trailer))
    .map(({ type }) => type);
  const listTypes = (text: string): string[] =>
    searchVehicleTypes(text, { language, organizationId, recentTypes });
  // Empty while `recentUnits` load, because `recentTypes` would replace the default chips during a tap.
  const chipTypes = editor.isLoadingRecentUnits && !query ? [] : listTypes(query).slice(0, CHIP_COUNT);

  return (
    <>
      <ChoiceStrip
        choices={chipTypes.map((type) => ({ value: type, label: type, isSelected: type === selectedType }))}
        pickerLabel={messages.allVehicleTypes}
        onSelect={onSelect}
        onOpenPicker={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title={fields.vehicle}
          options={listTypes('').map((type) => {
            const [preset] = findVehiclePresets(type);
            return {
              value: type,
              label: type,
              description: getVehicleTypeName(type, language),
              keywords: preset?.variants.join(' '),
            };
          })}
          selectedValue={selectedType}
          onSelect={onSelect}
          onCreate={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
