/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { listCompletions } from '../../../domain/desk/list-completions';
import { deskMessages } from '../../../i18n/desk-messages';
import { entryMessages } from '../../../i18n/entry-messages';
import { taskLogMessages } from '../../../i18n/task-log-messages';
import { timeMessages } from '../../../i18n/time-messages';
import { TextField } from '../../shared/text-field';
import { TimeField } from '../../station/time-field';
import { SelectField } from '../select-field';
import { useDesk } from '../use-desk';
import { CompletionField } from './completion-field';
import { ControlField } from './control-field';
import { getEventTime, type RequestDraft } from './draft';
import { formatRequiredResources } from './draft-commands';
import { bindField, type FieldsProps } from './field-binding';
import { listKindOptions, parseKindValue } from './required-kinds';

export function RequestFields(props: FieldsProps<RequestDraft>): ComponentChildren {
  const { draft, errors, onChange } = props;
  const { store, clock, language } = useDesk();
  const messages = deskMessages[language];
  const { fields, priorities } = taskLogMessages[language];
  return (
    <>
      <TextField
        label={messages.requestTitle}
        placeholder={formatRequiredResources(draft.values, language)}
        {...bindField(props, 'title')}
      />
      <div className="columns">
        <TextField
          label={fields.required_count}
          inputMode="numeric"
          {...bindField(props, 'required_count')}
        />
        <SelectField
          label={fields.required_category}
          options={[['', messages.anyCategory], ...listKindOptions(language)]}
          value={draft.values.required_vehicle_type || draft.values.required_category}
          onChange={(value) => onChange({ values: { ...draft.values, ...parseKindValue(value) } })}
        />
      </div>
      <div className="columns">
        <CompletionField
          label={fields.destination}
          listOptions={(text) => listCompletions(store.getSuggestions().destinations, text)}
          {...bindField(props, 'destination')}
        />
        <TimeField
          label={fields.due_at}
          direction="due"
          value={draft.dueTime}
          error={errors.due_at}
          onChange={(dueTime) => onChange({ dueTime })}
        />
      </div>
      <div className="columns">
        <ControlField field="sender" label={fields.requester} {...bindField(props, 'requester')} />
        <SelectField
          label={fields.priority}
          options={Object.entries(priorities)}
          {...bindField(props, 'priority')}
        />
      </div>
      <TextField label={fields.description} variant="multiline" {...bindField(props, 'description')} />
      <TimeField
        label={entryMessages[language].fields.occurred_at}
        direction="past"
        placeholder={timeMessages[language].now}
        value={getEventTime(draft, clock)}
        error={errors.occurred_at}
        onChange={(eventTime) => onChange({ eventTime })}
      />
    </>
  );
}
