/** @jsxImportSource preact */
import type { ComponentChildren, ComponentProps } from 'preact';
import { listCompletions } from '../../../domain/desk/list-completions';
import { listControlValues } from '../../../domain/logbook/control-values';
import type { ControlField as ControlFieldName } from '../../../domain/logbook/readable-entry';
import { logbookMessages } from '../../../i18n/logbook-messages';
import { useDesk } from '../use-desk';
import { CompletionField } from './completion-field';

interface ControlFieldProps extends Omit<ComponentProps<typeof CompletionField>, 'listOptions'> {
  field: ControlFieldName;
}

/** Completes recent values, and for a sender or recipient also the callsigns of the present units. */
export function ControlField({ field, ...fieldProps }: ControlFieldProps): ComponentChildren {
  const { store, language } = useDesk();

  function listOptions(text: string): string[] {
    const { control_values, callsigns } = store.getSuggestions();
    const values = listControlValues(control_values, field, logbookMessages[language]);
    if (field === 'sender' || field === 'recipient') return listCompletions([...values, ...callsigns], text);
    // A complete value, such as the prefilled means of transmission, offers the alternatives.
    return listCompletions(values, values.includes(text) ? '' : text).filter((value) => value !== text);
  }

  return <CompletionField {...fieldProps} listOptions={listOptions} />;
}
