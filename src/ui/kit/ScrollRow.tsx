import { Children, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type ScrollViewInstance } from 'react-native';
import { clamp } from '../../core/basics/interpolation';
import { GUTTER, SPACE } from './tokens';

interface ScrollRowProps {
  /** This child is scrolled towards the middle of the screen, which brings its neighbours into view. */
  readonly selectedIndex?: number;
  readonly children: ReactNode;
}

/** A row that scrolls sideways. It extends through its parent's gutters to the edges of the screen. */
export function ScrollRow({ selectedIndex = -1, children }: ScrollRowProps) {
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const isPositionedRef = useRef(false);
  const [contentWidth, setContentWidth] = useState(0);
  const childCount = Children.count(children);

  useEffect(() => {
    if (contentWidth === 0 || selectedIndex < 0) return;
    const childCenter = (contentWidth * (selectedIndex + 0.5)) / childCount;
    scrollRef.current?.scrollTo({
      x: clamp(childCenter - width / 2, 0, Math.max(0, contentWidth - width)),
      animated: isPositionedRef.current,
    });
    isPositionedRef.current = true;
  }, [selectedIndex, childCount, contentWidth, width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={setContentWidth}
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
