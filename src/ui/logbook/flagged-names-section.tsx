import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { EntryFormValues } from '../../domain/logbook/entry-form-values';
import { splitNames, suggestNames } from '../../domain/logbook/flagged-names';
import { entryMessages } from '../../i18n/entry-messages';
import { logbookMessages } from '../../i18n/logbook-messages';
import { useMessages } from '../application';
import { Chip, Collapsible, Row, TextField } from '../components';

interface NameSuggestionsProps {
  control: Control<EntryFormValues>;
  names: readonly string[];
  onChange: (names: string[]) => void;
}

function NameSuggestions({ control, names, onChange }: NameSuggestionsProps): ReactNode {
  const messages = useMessages(logbookMessages);
  const suggestions = suggestNames(useWatch({ control, name: ['subject', 'text'] }).join('\n'), names);
  if (suggestions.length === 0) return null;
  return (
    <Row gap="xs" isWrapping>
      {suggestions.map((name) => (
        <Chip
          key={name}
          icon={Plus}
          label={name}
          accessibilityLabel={messages.flagName(name)}
          onPress={() => onChange([...names, name])}
        />
      ))}
    </Row>
  );
}

export function FlaggedNamesSection({ control }: { control: Control<EntryFormValues> }): ReactNode {
  const messages = useMessages(logbookMessages);
  const { fields } = useMessages(entryMessages);
  const { field, fieldState } = useController({ control, name: 'flagged_names' });
  return (
    <Collapsible title={messages.flagNames} summary={field.value} hasError={!!fieldState.error}>
      <TextField
        label={fields.flagged_names}
        hint={messages.flaggedNamesHint}
        autoCapitalize="words"
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <NameSuggestions
        control={control}
        names={splitNames(field.value)}
        onChange={(names) => field.onChange(names.join(', '))}
      />
    </Collapsible>
  );
}
