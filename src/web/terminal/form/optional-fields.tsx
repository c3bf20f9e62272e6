/** @jsxImportSource preact */
import { ChevronDown } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import {
  OPTIONAL_COUNT_FIELDS,
  OPTIONAL_FIELDS,
  type OptionalField,
} from '../../../domain/check-in/form-values';
import { checkInFormMessages } from '../../../i18n/check-in-form-messages';
import { timeMessages } from '../../../i18n/time-messages';
import { useMessages } from '../../shared/preferences';
import { TextField } from '../../shared/text-field';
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
  const { now, example } = useMessages(timeMessages);
  const [isOpen, setIsOpen] = useState(false);
  const hasError = ['occurred_at', ...OPTIONAL_FIELDS].some((field) => field in errors);
  const filledValues = [draft.arrival?.text, ...OPTIONAL_FIELDS.map((field) => draft[field])].filter(Boolean);
  return (
    <details open={isOpen || hasError} onToggle={(event) => setIsOpen(event.currentTarget.open)}>
      <summary className="row">
        {moreDetails}
        <span className="fill detail truncated">{filledValues.join(' · ')}</span>
        <ChevronDown />
      </summary>
      <div className="tile optional-fields">
        <TextField
          label={fields.occurred_at}
          placeholder={now}
          hint={example}
          value={draft.arrival?.text ?? ''}
          error={errors.occurred_at}
          onChange={(text) => updateDraft({ arrival: { text, typedAtMs: clock.getNowMs() } })}
        />
        {OPTIONAL_FIELDS.map((field) => (
          <TextField
            key={field}
            label={fields[field]}
            variant={field === 'notes' ? 'multiline' : undefined}
            inputMode={getInputMode(field)}
            value={draft[field]}
            error={errors[field]}
            onChange={(text) => updateDraft({ [field]: text })}
          />
        ))}
      </div>
    </details>
  );
}
