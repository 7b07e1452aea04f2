import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACE } from './tokens';

interface SectionProps {
  readonly title: string;
  /** An explanation under the content. */
  readonly hint?: string;
  /** Rows are divided by their own hairlines, so they get no gap. */
  readonly isList?: boolean;
  readonly children: ReactNode;
}

export function Section({ title, hint, isList, children }: SectionProps) {
  return (
    <View style={styles.spaced}>
      <Text role="heading" variant="section" color="muted">
        {title}
      </Text>
      <View style={!isList && styles.spaced}>{children}</View>
      {hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { gap: SPACE.sm } });
