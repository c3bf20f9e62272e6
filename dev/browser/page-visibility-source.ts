import type { AppStateSource } from '../../src/core/ports/app-state-source';

/**
 * A hidden tab is the background. While the LAN server listens, the user's own tab switch is ignored, because the
 * other tab then stands for the second device.
 */
export function createPageVisibilitySource(isServerListening: () => boolean): AppStateSource {
  return {
    subscribe(listener) {
      function reportVisibility({ isTrusted }: Event): void {
        if (document.visibilityState === 'visible') listener('foreground');
        else if (!isTrusted || !isServerListening()) listener('background');
      }
      document.addEventListener('visibilitychange', reportVisibility);
      return () => document.removeEventListener('visibilitychange', reportVisibility);
    },
  };
}
