/** @jsxImportSource preact */
import { Square, SquareCheck } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import { applySuggestion, listInheritedValues } from '../../../domain/check-in/form-prefill';
import { applyDefaults } from '../../../domain/check-in/form-updates';
import type { UnitSuggestion } from '../../../domain/check-in/unit-suggestions';
import { checkInFormMessages } from '../../../i18n/check-in-form-messages';
import { useMessages } from '../../shared/preferences';
import { TextField } from '../../shared/text-field';
import { DraftNotices } from './draft-notices';
import { OptionalFields } from './optional-fields';
import { OrganizationField } from './organization-field';
import { StrengthField } from './strength-field';
import { SuggestionChips } from './suggestion-chips';
import type { DraftEditor } from './use-draft-editor';
import { VehicleFields } from './vehicle-fields';

export function UnitFields({ editor }: { editor: DraftEditor }): ComponentChildren {
  const { fields } = useMessages(checkInFormMessages);
  const { draft, config, errors, updateDraft } = editor;
  const [lastTypedText, setLastTypedText] = useState('');

  function selectSuggestion(suggestion: UnitSuggestion, name: string): void {
    const announcement = suggestion.source === 'announced' ? { id: suggestion.id, name } : null;
    setLastTypedText('');
    updateDraft({
      ...applySuggestion(draft, suggestion, config.organizations),
      announcement,
      previousUnit: null,
    });
  }

  function renderSuggestions(fieldText?: string): ComponentChildren {
    return (
      fieldText === lastTypedText && (
        <SuggestionChips
          query={fieldText}
          suggestions={config.unit_suggestions}
          onSelect={selectSuggestion}
        />
      )
    );
  }

  function changeCallsign(callsign: string): void {
    setLastTypedText(callsign);
    updateDraft(applyDefaults({ ...draft, callsign }, config.organizations));
  }

  return (
    <>
      <DraftNotices editor={editor} />
      <div className="tile fields">
        <VehicleFields editor={editor} onPlateInput={setLastTypedText} />
        {renderSuggestions(draft.vehicles[0]?.plate)}
      </div>
      <div className="tile fields">
        <TextField
          label={fields.callsign}
          autoCapitalize="words"
          value={draft.callsign}
          error={errors.callsign}
          onChange={changeCallsign}
        />
        {renderSuggestions(draft.callsign)}
        <OrganizationField editor={editor} />
        <div className="chips">
          {listInheritedValues(draft).map(({ field, text, isApplied }) => (
            <button
              key={field}
              type="button"
              aria-pressed={isApplied}
              onClick={() => updateDraft({ [field]: isApplied ? '' : text })}
            >
              {isApplied ? <SquareCheck /> : <Square />}
              {`${fields[field]}: ${text}`}
            </button>
          ))}
        </div>
      </div>
      <StrengthField editor={editor} />
      <OptionalFields editor={editor} />
    </>
  );
}
