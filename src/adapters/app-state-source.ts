import { AppState } from 'react-native';
import type { AppStateSource } from '../core/ports/app-state-source';

export const appStateSource: AppStateSource = {
  subscribe(listener) {
    let isInBackground = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // Face ID passes through `inactive` and back to `active` without leaving the foreground.
      if (state !== 'background' && !(state === 'active' && isInBackground)) return;
      isInBackground = state === 'background';
      listener(isInBackground ? 'background' : 'foreground');
    });
    return () => subscription.remove();
  },
};
