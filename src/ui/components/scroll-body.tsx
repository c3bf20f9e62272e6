import { createContext, useCallback, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { SPACING } from '../../theme/scales';
import { useScrollProps } from './use-scroll-props';

export type ViewInstance = ComponentRef<typeof View>;

/** Scrolls a descendant into view. Only the first call in an animation frame has an effect. */
export const ScrollIntoViewContext = createContext<((view: ViewInstance) => void) | null>(null);

interface ScrollBodyProps {
  /** The height of the sticky footer above the keyboard. */
  keyboardOffset: number;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

const styles = StyleSheet.create({
  scrollView: { outlineStyle: 'solid', outlineWidth: 0 },
  content: { flexGrow: 1, gap: SPACING.gap },
  container: { flexGrow: 1 },
});

/** Leaves room for a label above `view`. `content` is the scroll view's only child. */
export function scrollToDescendant(
  scrollView: Pick<ComponentRef<typeof ScrollView>, 'scrollTo'> | null,
  content: ViewInstance | null,
  view: ViewInstance,
): void {
  if (!content) return;
  view.measureLayout(content, (_left, top) => scrollView?.scrollTo({ y: Math.max(0, top - SPACING.xxl) }));
}

export function ScrollBody({ keyboardOffset, contentStyle, children }: ScrollBodyProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const isScrollPendingRef = useRef(false);

  const scrollIntoView = useCallback((view: ViewInstance) => {
    if (isScrollPendingRef.current) return;
    isScrollPendingRef.current = true;
    requestAnimationFrame(() => {
      isScrollPendingRef.current = false;
      scrollToDescendant(scrollViewRef.current, contentRef.current, view);
    });
  }, []);

  return (
    <KeyboardAwareScrollView
      {...useScrollProps()}
      ref={scrollViewRef}
      // Lets a keyboard scroll a body that has no control.
      tabIndex={0}
      style={styles.scrollView}
      bottomOffset={keyboardOffset + SPACING.xxl}
      extraKeyboardSpace={keyboardOffset}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
