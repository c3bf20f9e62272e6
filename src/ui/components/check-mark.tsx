import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_BORDER } from '../../theme/scales';
import { Icon } from './icon';
import { Surface } from './surface';

const styles = StyleSheet.create({
  box: {
    ...CONTROL_BORDER,
    borderWidth: 2,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

/** The box of a checkbox. The row around it has the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <Surface kind={isChecked ? 'selected' : 'control'} style={styles.box}>
      {isChecked && <Icon icon={Check} size={22} />}
    </Surface>
  );
}
