import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `message` when it appears, since iOS ignores `aria-live`. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (Platform.OS === 'ios' && message)
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
