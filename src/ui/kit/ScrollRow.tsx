import { Children, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type ScrollViewInstance } from 'react-native';
import { clamp } from '../../core/basics/interpolation';
import { GUTTER, SPACE } from './tokens';

interface ScrollRowProps {
  /** The child that starts near the middle of the screen. */
  readonly initialIndex?: number;
  readonly children: ReactNode;
}

/** A row that scrolls sideways. It extends through its parent's gutters to the edges of the screen. */
export function ScrollRow({ initialIndex = 0, children }: ScrollRowProps) {
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const isPositionedRef = useRef(false);

  function revealInitialChild(contentWidth: number) {
    if (isPositionedRef.current) return;
    isPositionedRef.current = true;
    const childCenter = (contentWidth * (initialIndex + 0.5)) / Math.max(1, Children.count(children));
    scrollRef.current?.scrollTo({
      x: clamp(childCenter - width / 2, 0, Math.max(0, contentWidth - width)),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={revealInitialChild}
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
