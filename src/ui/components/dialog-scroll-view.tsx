import { useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { SPACING } from '../../theme/scales';
import { scrollToDescendant, type ViewInstance } from './scroll-body';
import { useScrollProps } from './use-scroll-props';

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { padding: SPACING.md, gap: SPACING.md },
});

/** The body of a dialog. When the keyboard shrinks it, it scrolls to the focused field. */
export function DialogScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewInstance>(null);

  function scrollToFocusedInput(): void {
    const input = KeyboardController.isVisible() && TextInput.State.currentlyFocusedInput();
    if (input) scrollToDescendant(scrollViewRef.current, contentRef.current, input);
  }

  return (
    <ScrollView
      {...useScrollProps()}
      ref={scrollViewRef}
      style={styles.scrollView}
      onLayout={scrollToFocusedInput}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}
