import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getFraction, lerp } from '../../../../core/basics/interpolation';

const HEIGHT = 100;
/** The lowest value still has a band under it, and the highest some room above. */
const Y_RANGE = { lowest: 82, highest: 12 };

interface AreaChartProps {
  /** At even steps. */
  readonly values: readonly number[];
  /** A smaller spread of values does not fill the height, so that noise looks flat. */
  readonly minSpread: number;
  readonly color: string;
}

/** Fills its parent. */
export function AreaChart({ values, minSpread, color }: AreaChartProps) {
  const min = Math.min(...values);
  const max = Math.max(min + minSpread, ...values);
  const outline = values.map(
    (value, index) =>
      `L${index} ${lerp(Y_RANGE.lowest, Y_RANGE.highest, getFraction(value, min, max)).toFixed(1)}`,
  );
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${values.length - 1} ${HEIGHT}`}
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Path d={`M0 ${HEIGHT}${outline.join('')}V${HEIGHT}Z`} fill={color} />
    </Svg>
  );
}
