/** @jsxImportSource preact */
import { Plus, X } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import {
  addVehicle,
  removeVehicle,
  setVehicleType,
  updateVehicle,
} from '../../../domain/check-in/form-updates';
import type { VehicleFormValues } from '../../../domain/check-in/form-values';
import {
  findSelectedOrganizationId,
  isTrailer,
  needsTrailerChoice,
} from '../../../domain/check-in/vehicle-choices';
import { searchVehicleTypes } from '../../../domain/vehicles/search-vehicle-types';
import { getVehicleTypeName } from '../../../domain/vehicles/vehicle-presets';
import { checkInFormMessages } from '../../../i18n/check-in-form-messages';
import { useMessages, usePreferences } from '../../shared/preferences';
import { FieldError, TextField } from '../../shared/text-field';
import type { DraftEditor } from './use-draft-editor';

const CHIP_COUNT = 12;

interface VehicleFieldsProps {
  editor: DraftEditor;
  onPlateInput: (plate: string) => void;
}

interface TypeChipsProps {
  editor: DraftEditor;
  query: string;
  selectedType: string;
  onSelect: (type: string) => void;
}

function TypeChips({
  editor: { draft, config },
  query,
  selectedType,
  onSelect,
}: TypeChipsProps): ComponentChildren {
  const { language } = usePreferences();
  const organizationId = findSelectedOrganizationId(draft, config.organizations);
  return (
    <div className="chips">
      {searchVehicleTypes(query, { language, organizationId })
        .slice(0, CHIP_COUNT)
        .map((type) => (
          <button
            key={type}
            type="button"
            title={getVehicleTypeName(type, language)}
            aria-pressed={type === selectedType}
            onClick={() => onSelect(type)}
          >
            {type}
          </button>
        ))}
    </div>
  );
}

function VehicleRow({
  editor,
  vehicle,
  index,
  onPlateInput,
}: VehicleFieldsProps & { vehicle: VehicleFormValues; index: number }): ComponentChildren {
  const messages = useMessages(checkInFormMessages);
  const [typedType, setTypedType] = useState('');
  const { draft, errors, updateDraft } = editor;
  const { organizations } = editor.config;
  const labelSuffix = index > 0 ? ` ${index + 1}` : '';
  const changeType = (type: string): void => updateDraft(setVehicleType(draft, index, type, organizations));
  const toggleTrailer = (): void =>
    updateDraft(updateVehicle(draft, index, { is_trailer: !isTrailer(vehicle) }, organizations));
  return (
    <>
      <div className="columns vehicle-row">
        <TextField
          label={messages.fields.vehicle + labelSuffix}
          value={vehicle.type}
          error={errors[`vehicles.${index}.type`]}
          onChange={(type) => {
            setTypedType(type);
            changeType(type);
          }}
        />
        <TextField
          label={messages.fields.plate + labelSuffix}
          autoCapitalize="characters"
          value={vehicle.plate}
          error={errors[`vehicles.${index}.plate`]}
          onChange={(plate) => {
            onPlateInput(plate);
            updateDraft(updateVehicle(draft, index, { plate }, organizations));
          }}
        />
        {index === 0 ? (
          <button
            type="button"
            aria-label={messages.addVehicle}
            onClick={() => updateDraft(addVehicle(draft))}
          >
            <Plus />
          </button>
        ) : (
          <button
            type="button"
            aria-label={messages.removeVehicle(index + 1)}
            onClick={() => updateDraft(removeVehicle(draft, index, organizations))}
          >
            <X />
          </button>
        )}
      </div>
      <TypeChips
        editor={editor}
        query={typedType === vehicle.type ? typedType : ''}
        selectedType={vehicle.type}
        onSelect={changeType}
      />
      {needsTrailerChoice(vehicle, index) && (
        <button type="button" aria-pressed={isTrailer(vehicle)} onClick={toggleTrailer}>
          {messages.trailer}
        </button>
      )}
    </>
  );
}

export function VehicleFields(props: VehicleFieldsProps): ComponentChildren {
  return (
    <>
      {props.editor.draft.vehicles.map((vehicle, index) => (
        <VehicleRow key={index} {...props} vehicle={vehicle} index={index} />
      ))}
      <FieldError error={props.editor.errors.vehicles} />
    </>
  );
}
