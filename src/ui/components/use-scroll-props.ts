import type { ScrollViewProps } from 'react-native';
import { useTheme } from '../application';

type ScrollProps = Pick<
  ScrollViewProps,
  'keyboardShouldPersistTaps' | 'showsVerticalScrollIndicator' | 'indicatorStyle'
>;

/** The props that all vertical scroll views share. The system's scrollbar is grey, so the night theme hides it. */
export function useScrollProps(): ScrollProps {
  const { name } = useTheme();
  return {
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: name !== 'night',
    indicatorStyle: name === 'light' ? 'black' : 'white',
  };
}
