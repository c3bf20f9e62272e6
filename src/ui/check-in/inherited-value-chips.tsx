import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { listInheritedValues } from '../../domain/check-in/form-prefill';
import { checkInFormMessages } from '../../i18n/check-in-form-messages';
import { useMessages } from '../application';
import { Chip, Columns, layoutStyles } from '../components';
import type { UnitEditor } from './use-unit-editor';

/** A chip for each value inherited from the convoy's previous unit. Pressing it toggles `isApplied`. */
export function InheritedValueChips({ editor }: { editor: UnitEditor }): ReactNode {
  const { fields } = useMessages(checkInFormMessages);
  const inheritedValues = listInheritedValues(editor.values);
  if (inheritedValues.length === 0) return null;
  return (
    <Columns gap="xs">
      {inheritedValues.map(({ field, text, isApplied }) => (
        <Chip
          key={field}
          role="checkbox"
          icon={isApplied ? SquareCheck : Square}
          label={text}
          accessibilityLabel={`${fields[field]}: ${text}`}
          isSelected={isApplied}
          onPress={() => editor.updateValues(() => ({ [field]: isApplied ? '' : text }))}
          style={layoutStyles.fill}
        />
      ))}
    </Columns>
  );
}
