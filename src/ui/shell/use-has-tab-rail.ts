import { useIsWide } from '../application';
import { useIsShortWindow } from '../components';

/** A short window has no height to spare for a bottom tab bar. */
export function useHasTabRail(): boolean {
  const isShortWindow = useIsShortWindow();
  return useIsWide() || isShortWindow;
}
