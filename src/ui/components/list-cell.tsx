import { useCallback, useLayoutEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

/**
 * FlashList's row container. A layout event can arrive after its row was recycled; the handler from before that holds
 * the former index, and throws if the list has shrunk. So the event goes to the current handler.
 */
export function ListCell({
  onLayout,
  index,
  ...viewProps
}: ComponentProps<typeof View> & { index: number }): ReactNode {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
  }, [onLayout]);
  const handleLayout = useCallback((event: LayoutChangeEvent) => handlerRef.current?.(event), []);
  return <View {...viewProps} onLayout={handleLayout} />;
}
