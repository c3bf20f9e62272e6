/** @jsxImportSource preact */
import { ChevronDown } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import {
  OPTIONAL_COUNT_FIELDS,
  OPTIONAL_FIELDS,
  type OptionalField,
} from '../../../domain/check-in/form-values';
import { toDisplayedText, toMetricText } from '../../../domain/region/fuel-units';
import { formatDateTime } from '../../../domain/time/format-time';
import { checkInFormMessages } from '../../../i18n/check-in-form-messages';
import { timeMessages } from '../../../i18n/time-messages';
import { useMessages, usePreferences } from '../../shared/preferences';
import { TextField } from '../../shared/text-field';
import { TimeField } from '../../station/time-field';
import { createTypedTime } from '../../station/typed-time';
import type { DraftEditor } from './use-draft-editor';

function getInputMode(field: OptionalField): 'numeric' | 'tel' | undefined {
  if (field === 'contact_phone') return 'tel';
  return OPTIONAL_COUNT_FIELDS.some((countField) => countField === field) ? 'numeric' : undefined;
}

export function OptionalFields({
  editor: { draft, errors, clock, updateDraft },
}: {
  editor: DraftEditor;
}): ComponentChildren {
  const { fields, moreDetails } = useMessages(checkInFormMessages);
  const { now } = useMessages(timeMessages);
  const { language } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const hasError = ['occurred_at', 'available_until', ...OPTIONAL_FIELDS].some((field) => field in errors);
  const availabilityEnd =
    typeof draft.available_until === 'string'
      ? createTypedTime(formatDateTime(draft.available_until, language), clock, language)
      : draft.availabilityEnd;
  const filledValues = [
    draft.arrival?.text,
    availabilityEnd?.text,
    ...OPTIONAL_FIELDS.map((field) => toDisplayedText(field, draft[field], language)),
  ].filter(Boolean);
  return (
    <details open={isOpen || hasError} onToggle={(event) => setIsOpen(event.currentTarget.open)}>
      <summary className="row">
        {moreDetails}
        <span className="fill detail truncated">{filledValues.join(' · ')}</span>
        <ChevronDown />
      </summary>
      <div className="tile optional-fields">
        <TimeField
          label={fields.occurred_at}
          placeholder={now}
          direction="past"
          value={draft.arrival}
          error={errors.occurred_at}
          onChange={(arrival) => updateDraft({ arrival })}
        />
        <TimeField
          label={fields.available_until}
          direction="future"
          value={availabilityEnd}
          error={errors.available_until}
          onChange={(time) => updateDraft({ availabilityEnd: time, available_until: null })}
        />
        {OPTIONAL_FIELDS.map((field) => (
          <TextField
            key={field}
            label={fields[field]}
            variant={field === 'notes' ? 'multiline' : undefined}
            inputMode={getInputMode(field)}
            value={toDisplayedText(field, draft[field], language)}
            error={errors[field]}
            onChange={(text) => updateDraft({ [field]: toMetricText(field, text, language) })}
          />
        ))}
      </div>
    </details>
  );
}
