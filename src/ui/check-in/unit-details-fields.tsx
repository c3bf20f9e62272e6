import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { applyDefaults } from '../../domain/check-in/form-updates';
import {
  OPTIONAL_FIELDS,
  type CheckInFormValues,
  type OptionalField,
} from '../../domain/check-in/form-values';
import type { UnitSuggestion } from '../../domain/check-in/unit-suggestions';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { useMessages } from '../application';
import { Column, TextField, Tile } from '../components';
import { InheritedValueChips } from './inherited-value-chips';
import { OptionalFields, type ExtraField } from './optional-fields';
import { OrganizationField } from './organization-field';
import { StrengthField } from './strength-field';
import { SuggestionStrip } from './suggestion-strip';
import { useUnitEditor } from './use-unit-editor';
import { VehicleFields } from './vehicle-fields';

type SuggestingField = 'plate' | 'callsign';

interface UnitDetailsFieldsProps<Values extends CheckInFormValues> {
  form: UseFormReturn<Values>;
  optionalFields?: readonly OptionalField[];
  extraField?: ExtraField;
  /** Enables suggestions while a callsign or plate is typed. */
  onSelectSuggestion?: (suggestion: UnitSuggestion) => void;
}

/** The tiles that describe a unit, for checking in, announcing and editing. */
export function UnitDetailsFields<Values extends CheckInFormValues>({
  form,
  optionalFields = OPTIONAL_FIELDS,
  extraField,
  onSelectSuggestion,
}: UnitDetailsFieldsProps<Values>): ReactNode {
  const { fields } = useMessages(checkInFormMessages);
  const editor = useUnitEditor(form);
  const { values, organizations, updateValues, getError } = editor;
  const [lastInput, setLastInput] = useState<{ field: SuggestingField; text: string } | null>(null);

  function selectSuggestion(suggestion: UnitSuggestion): void {
    setLastInput(null);
    Keyboard.dismiss();
    onSelectSuggestion?.(suggestion);
  }

  function renderSuggestions(field: SuggestingField, text: string | undefined): ReactNode {
    const isTypedText = lastInput?.field === field && lastInput.text === text;
    return onSelectSuggestion && isTypedText && <SuggestionStrip query={text} onSelect={selectSuggestion} />;
  }

  function setCallsign(callsign: string): void {
    setLastInput({ field: 'callsign', text: callsign });
    updateValues((currentValues) => applyDefaults({ ...currentValues, callsign }, organizations));
  }

  return (
    <>
      <Tile>
        <Column>
          <VehicleFields editor={editor} onPlateTyped={(text) => setLastInput({ field: 'plate', text })} />
          {renderSuggestions('plate', values.vehicles[0]?.plate)}
        </Column>
      </Tile>
      <Tile>
        <Column>
          <TextField
            label={fields.callsign}
            autoCapitalize="words"
            value={values.callsign}
            onChange={setCallsign}
            error={getError('callsign')}
          />
          {renderSuggestions('callsign', values.callsign)}
          <OrganizationField editor={editor} />
          <InheritedValueChips editor={editor} />
        </Column>
      </Tile>
      <Tile>
        <StrengthField
          value={values.strength}
          onChange={(strength) => updateValues(() => ({ strength }))}
          error={getError('strength')}
        />
      </Tile>
      <OptionalFields editor={editor} fields={optionalFields} extraField={extraField} />
    </>
  );
}
