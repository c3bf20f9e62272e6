import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { listRecentControlValues } from '../../core/logbook/list-recent-control-values';
import { listControlValues } from '../../domain/logbook/control-values';
import type { ControlField as ControlFieldName } from '../../domain/logbook/readable-entry';
import { entryMessages } from '../../i18n/entry-messages';
import { logbookMessages } from '../../i18n/logbook-messages';
import { useCoreQuery, useDeployment, useMessages } from '../application';
import { ChipGroup, Column, TextField, useFieldBinding } from '../components';

const RECENT_ENTRY_COUNT = 40;
const MAX_SUGGESTION_COUNT = 8;

function useSuggestions(name: ControlFieldName): string[] {
  const { id } = useDeployment().deployment;
  const messages = useMessages(logbookMessages);
  const { data: rows = [] } = useCoreQuery(['recent-control-values', id], [], (reader) =>
    listRecentControlValues(reader, id, 'manual', RECENT_ENTRY_COUNT),
  );
  return listControlValues(rows, name, messages).slice(0, MAX_SUGGESTION_COUNT);
}

/** A text field with the recently used values as chips. */
export function ControlField<Values extends FieldValues>({
  control,
  name,
}: {
  control: Control<Values>;
  name: ControlFieldName & Path<Values>;
}): ReactNode {
  const field = useFieldBinding<Values, string>(control, name, '');
  const label = useMessages(entryMessages).fields[name];
  const messages = useMessages(logbookMessages);
  const suggestions = useSuggestions(name);
  return (
    <Column gap="xs">
      <TextField label={label} {...field} />
      {suggestions.length > 0 && (
        <ChipGroup<string>
          label={messages.suggestions(label)}
          isLabelHidden
          isScrollable
          options={suggestions.map((value) => ({ value, label: value }))}
          value={field.value}
          onChange={(value) => field.onChange(value === field.value ? '' : value)}
        />
      )}
    </Column>
  );
}
