import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { anonymisationMessages } from '../../i18n/anonymisation-messages';
import { useMessages } from '../application';
import { IconButton, TextField, Tile } from '../components';

interface AddTermFieldProps {
  value: string;
  onChange: (value: string) => void;
  onAdd: () => void;
}

export function AddTermField({ value, onChange, onAdd }: AddTermFieldProps): ReactNode {
  const messages = useMessages(anonymisationMessages);
  return (
    <Tile>
      <TextField
        label={messages.addTerm}
        value={value}
        onChange={onChange}
        onSubmitEditing={onAdd}
        trailing={<IconButton hasBorder icon={Plus} label={messages.add} onPress={onAdd} />}
      />
    </Tile>
  );
}
