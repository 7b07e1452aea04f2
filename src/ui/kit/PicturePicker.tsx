import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from '../../core/basics/interpolation';
import type { ChoiceProps, Option } from './Option';
import { ProBadge } from './ProBadge';
import { ScrollRow } from './ScrollRow';
import { Text } from './Text';
import { COLORS, RADIUS, SPACE } from './tokens';
import { Touchable } from './Touchable';

export interface PictureOption<Value> extends Omit<Option<Value>, 'icon'> {
  /** Centred in the picture's frame and clipped to it. */
  readonly picture: ReactNode;
}

interface PicturePickerProps<Value> extends ChoiceProps<Value, PictureOption<Value>> {
  /** Each picture's width divided by its height. */
  readonly aspectRatio?: number;
}

/** Every aspect ratio gets the area of a square with this side. */
const PICTURE_SIZE = { min: 72, max: 92, windowHeightFraction: 0.1 };

export function PicturePicker<Value>({
  label,
  options,
  value,
  onChange,
  aspectRatio = 1,
}: PicturePickerProps<Value>) {
  const side = clamp(
    useWindowDimensions().height * PICTURE_SIZE.windowHeightFraction,
    PICTURE_SIZE.min,
    PICTURE_SIZE.max,
  );
  const width = Math.round(side * Math.sqrt(aspectRatio));
  const size = { width, height: Math.round(width / aspectRatio) };
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollRow selectedIndex={options.findIndex((option) => option.value === value)}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              disabled={option.isDisabled}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              <View aria-hidden style={[styles.picture, size]}>
                {option.picture}
                {isSelected && <View style={styles.outline} />}
              </View>
              <Text variant="tiny" color={isSelected ? 'accent' : 'muted'}>
                {option.label}
              </Text>
              {option.isLocked && <ProBadge style={[styles.badge, { top: size.height - 21 }]} />}
            </Touchable>
          );
        })}
      </ScrollRow>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: 'center', gap: SPACE.xs },
  picture: {
    // A press is lost when the view under the finger unmounts, as a placeholder does when its picture arrives.
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.raised,
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: COLORS.accent,
  },
  badge: { position: 'absolute' },
});
