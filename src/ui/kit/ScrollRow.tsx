import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SPACE } from './tokens';

/** A row that scrolls sideways. It extends through its parent's gutters to the edges of the screen. */
export function ScrollRow({ children }: { readonly children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  content: { gap: SPACE.sm, paddingHorizontal: GUTTER },
});
