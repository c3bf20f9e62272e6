import List from 'lucide-react-native/icons/list';
import type { ComponentProps, ReactNode } from 'react';
import { Chip, ChipStrip, IconButton, memoizeControl } from '../components';

interface ChoiceStripProps {
  choices: readonly (Omit<ComponentProps<typeof Chip>, 'onPress'> & { value: string })[];
  pickerLabel: string;
  onSelect: (value: string) => void;
  onOpenPicker: () => void;
}

/** The likely values of a field as chips, and a button that opens the picker with all values. */
export const ChoiceStrip = memoizeControl(function ChoiceStrip({
  choices,
  pickerLabel,
  onSelect,
  onOpenPicker,
}: ChoiceStripProps): ReactNode {
  return (
    <ChipStrip trailing={<IconButton hasBorder icon={List} label={pickerLabel} onPress={onOpenPicker} />}>
      {choices.map(({ value, ...chipProps }) => (
        <Chip key={value} {...chipProps} onPress={() => onSelect(value)} />
      ))}
    </ChipStrip>
  );
});
