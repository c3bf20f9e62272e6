import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useApplication } from '../application';

/** Restarts the idle timeout on each touch inside it, without becoming the responder. */
export function UserActivityView(viewProps: ViewProps): ReactNode {
  const { lock } = useApplication();
  return (
    <View
      {...viewProps}
      onStartShouldSetResponderCapture={() => {
        lock.recordUserActivity();
        return false;
      }}
    />
  );
}
