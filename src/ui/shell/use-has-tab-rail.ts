import { useIsWide } from '../application';
import { useIsShortWindow } from '../components';

/** True in the wide layout, and in a short window, where a bottom tab bar would take too much height. */
export function useHasTabRail(): boolean {
  const isShortWindow = useIsShortWindow();
  return useIsWide() || isShortWindow;
}
