import { useWindowDimensions } from 'react-native';
import { SHORT_WINDOW_MAX_HEIGHT } from '../../theme/scales';

export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < SHORT_WINDOW_MAX_HEIGHT && width > height;
}
