import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type { EntryFormValues } from '../../domain/logbook/entry-form-values';
import { splitNames, suggestNames } from '../../domain/logbook/flagged-names';
import { entryMessages } from '../../i18n/entry-messages';
import { logbookMessages } from '../../i18n/logbook-messages';
import { useMessages } from '../application';
import { Chip, Collapsible, Row, TextField, useFieldBinding } from '../components';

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
  const field = useFieldBinding<EntryFormValues, string>(control, 'flagged_names', '');
  return (
    <Collapsible title={messages.flagNames} summary={field.value} hasError={!!field.error}>
      <TextField
        label={fields.flagged_names}
        hint={messages.flaggedNamesHint}
        autoCapitalize="words"
        {...field}
      />
      <NameSuggestions
        control={control}
        names={splitNames(field.value)}
        onChange={(names) => field.onChange(names.join(', '))}
      />
    </Collapsible>
  );
}
