/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { splitNames, suggestNames } from '../../../domain/logbook/flagged-names';
import { isOpenMark } from '../../../domain/logbook/open-items';
import type { ControlField as ControlFieldName } from '../../../domain/logbook/readable-entry';
import { formatDateTime } from '../../../domain/time/format-time';
import { entryMessages } from '../../../i18n/entry-messages';
import { openItemMessages } from '../../../i18n/open-item-messages';
import { timeMessages } from '../../../i18n/time-messages';
import { TextField } from '../../shared/text-field';
import { TimeField } from '../../station/time-field';
import { useDesk } from '../use-desk';
import { CompletionField } from './completion-field';
import { ControlField } from './control-field';
import { getEventTime, type EntryDraft } from './draft';
import { bindField, type FieldsProps } from './field-binding';

export function EntryFields(props: FieldsProps<EntryDraft>): ComponentChildren {
  const { draft, errors, onChange } = props;
  const { values, original } = draft;
  const { clock, language } = useDesk();
  const { fields } = entryMessages[language];
  const { keepOpen, states } = openItemMessages[language];
  const renderControlField = (field: ControlFieldName): ComponentChildren => (
    <ControlField field={field} label={fields[field]} {...bindField(props, field)} />
  );

  function listNameOptions(text: string): string[] {
    const names = splitNames(text);
    return suggestNames(`${values.subject}\n${values.text}`, names).map((name) =>
      [...names, name].join(', '),
    );
  }

  return (
    <>
      <div className="columns">
        {renderControlField('sender')}
        {renderControlField('recipient')}
      </div>
      <TextField label={fields.text} variant="multiline" {...bindField(props, 'text')} />
      <label className="row checkbox">
        <input
          type="checkbox"
          checked={isOpenMark(values.control_mark)}
          onChange={(event) =>
            bindField(props, 'control_mark').onChange(event.currentTarget.checked ? states.open : '')
          }
        />
        {keepOpen}
      </label>
      <div className="columns">
        <TimeField
          label={fields.occurred_at}
          direction="past"
          placeholder={original ? formatDateTime(original.occurred_at, language) : timeMessages[language].now}
          value={getEventTime(draft, clock)}
          error={errors.occurred_at}
          onChange={(eventTime) => onChange({ eventTime })}
        />
        {renderControlField('medium')}
      </div>
      <TextField label={fields.subject} {...bindField(props, 'subject')} />
      <div className="columns">
        {renderControlField('control_mark')}
        <CompletionField
          label={fields.flagged_names}
          listOptions={listNameOptions}
          {...bindField(props, 'flagged_names')}
        />
      </div>
    </>
  );
}
