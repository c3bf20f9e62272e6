import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useApplication } from '../application';

/** Records each touch inside it and restarts the idle timeout, without becoming the responder. */
export function UserActivityView(viewProps: ViewProps): ReactNode {
  const { lock, repeatedTaps } = useApplication();
  return (
    <View
      {...viewProps}
      onStartShouldSetResponderCapture={({ nativeEvent }) => {
        repeatedTaps.recordTouch(nativeEvent);
        lock.recordUserActivity();
        return false;
      }}
    />
  );
}
