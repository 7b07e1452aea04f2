import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SPACE } from './tokens';

/** The scrolling column of a screen, a sheet or an editor tab: gutters, and a gap between its children. */
export function ScrollBody({ children }: { readonly children: ReactNode }) {
  return (
    <ScrollView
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
