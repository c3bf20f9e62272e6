import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useIsScreenFocused } from '../application';
import { DOUBLE_TAP_TIMEOUT_MS } from '../application/repeated-tap-store';

const styles = StyleSheet.create({ blocked: { pointerEvents: 'box-only' } });

/**
 * Ignores touches for `DOUBLE_TAP_TIMEOUT_MS` after it mounts or its screen gets the focus. All primary actions share
 * one position, so the second tap of a double tap would otherwise trigger the action of the next screen or dialog.
 */
export function DoubleTapGuard({ style, ...viewProps }: ViewProps): ReactNode {
  const isFocused = useIsScreenFocused();
  const [isBlocked, setIsBlocked] = useState(true);
  if (!isFocused && !isBlocked) setIsBlocked(true);
  useEffect(() => {
    if (!isFocused) return;
    const timeout = setTimeout(() => setIsBlocked(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isFocused]);
  // View flattening would re-parent the children when the block ends, and an input among them would lose its focus.
  return <View {...viewProps} collapsable={false} style={[style, isBlocked && styles.blocked]} />;
}
