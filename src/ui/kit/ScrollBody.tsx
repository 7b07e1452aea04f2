import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, type ScrollViewInstance } from 'react-native';
import { GUTTER, SPACE } from './tokens';

/** Room above a revealed field, for its label. */
const FIELD_MARGIN = 36;

/** iOS does not scroll to the focused field when the keyboard shrinks the view around it. */
function revealFocusedField(scrollView: ScrollViewInstance | null): void {
  const content = scrollView?.getInnerViewRef();
  if (!scrollView || !content) return;
  // The callback does not run for a field outside `content`.
  TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, y) =>
    scrollView.scrollTo({ y: Math.max(0, y - FIELD_MARGIN) }),
  );
}

/** The scrolling column of a screen, a sheet or an editor tab: gutters, and a gap between its children. */
export function ScrollBody({ children }: { readonly children: ReactNode }) {
  const scrollRef = useRef<ScrollViewInstance>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => revealFocusedField(scrollRef.current));
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      focusable
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.lg, paddingHorizontal: GUTTER, paddingVertical: SPACE.md },
});
