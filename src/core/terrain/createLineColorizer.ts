import { findFloorIndex, getAt, getFraction, interpolateSeries } from '../basics/interpolation';
import { mixRgb, parseHexColor, type Rgb } from '../basics/Rgb';
import type { WorkoutS } from '../basics/units';
import { measureLineMetric, METRIC_COLORS } from '../route/measureLineMetric';
import type { LineMetric, LineStyle } from '../route/LineStyle';
import type { RouteSeries } from '../route/RouteSet';

const METRIC_RAMP = METRIC_COLORS.map(parseHexColor);

function createMetricColorizer(metric: LineMetric, series: RouteSeries): (workoutS: WorkoutS) => Rgb {
  const { values, binCentersM, low, high } = measureLineMetric(metric, series);
  return (workoutS) => {
    const value = interpolateSeries(
      binCentersM,
      values,
      interpolateSeries(series.timeS, series.distanceM, workoutS),
    );
    const position = getFraction(value, low, high) * (METRIC_RAMP.length - 1);
    return mixRgb(
      getAt(METRIC_RAMP, Math.floor(position)),
      getAt(METRIC_RAMP, Math.ceil(position)),
      position % 1,
    );
  };
}

/** Returns the line's colour as a function of workout time. */
export function createLineColorizer(style: LineStyle, series: RouteSeries): (workoutS: WorkoutS) => Rgb {
  if (style.kind === 'metric') return createMetricColorizer(style.metric, series);
  const legs = style.kind === 'legs' ? style.legs : [{ startS: 0, color: style.color }];
  const startsS = legs.map((leg) => leg.startS);
  const colors = legs.map((leg) => parseHexColor(leg.color));
  return (workoutS) => getAt(colors, findFloorIndex(startsS, workoutS));
}
