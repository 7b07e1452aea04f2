import type { ViewProps } from 'react-native';

interface Adjustable {
  readonly label: string;
  readonly valueText: string | undefined;
  /** The native accessibility value holds integers, so it counts steps. Both numbers are rounded. */
  readonly stepIndex: number;
  readonly stepCount: number;
  readonly onAdjust: (direction: 1 | -1) => void;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The props that make a view a slider for screen readers. */
export function getAdjustableProps({
  label,
  valueText,
  stepIndex,
  stepCount,
  onAdjust,
}: Adjustable): ViewProps {
  return {
    accessible: true,
    focusable: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': Math.round(stepCount),
    'aria-valuenow': Math.round(stepIndex),
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
