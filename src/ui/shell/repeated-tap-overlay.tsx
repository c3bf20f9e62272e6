import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET_SIZES } from '../../theme/scales';
import { useApplication } from '../application';

const OVERLAY_SIZE = TARGET_SIZES.standard;

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: OVERLAY_SIZE, height: OVERLAY_SIZE, margin: -OVERLAY_SIZE / 2 },
});

/** Receives the second tap of a double tap instead of the control that the first tap moved there. */
export function RepeatedTapOverlay(): ReactNode {
  const { repeatedTaps } = useApplication();
  const point = useSyncExternalStore(repeatedTaps.subscribe, repeatedTaps.getBlockedPoint);
  return (
    point && <View collapsable={false} style={[styles.overlay, { left: point.pageX, top: point.pageY }]} />
  );
}
