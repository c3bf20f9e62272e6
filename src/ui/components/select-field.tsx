import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { controlStyles } from './button';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { layoutStyles } from './layout';
import { Surface } from './surface';
import { Text } from './text';

interface SelectFieldProps extends FieldProps {
  /** The label of the selected option. */
  text: string;
  leading?: ReactNode;
  onPress: () => void;
}

/** A field that opens a `PickerSheet`. */
export function SelectField({ text, leading, onPress, ...fieldProps }: SelectFieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <Surface
        kind="control"
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={controlStyles.button}
      >
        {leading}
        <Text variant="strong" numberOfLines={1} style={layoutStyles.fill}>
          {text}
        </Text>
        <Icon icon={ChevronDown} size={20} />
      </Surface>
    </Field>
  );
}
