import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { lerp } from '../../../core/basics/interpolation';
import { COLORS } from '../../kit/tokens';

const VIEW_WIDTH = 400;
const VIEW_HEIGHT = 340;
const RIDGE_COUNT = 30;
const RIDGE_POINT_COUNT = 70;
const ROUTE_POINT_COUNT = 120;
const ATHLETE_FRACTION = 0.7;

/** Ground coordinates: `across` runs from -1 (left) to 1, and `depth` from 0 (near) to 1. */
const PEAKS = [
  { across: 0.14, depth: 0.8, spread: 0.26, height: 112 },
  { across: -0.42, depth: 0.9, spread: 0.2, height: 62 },
  { across: 0.68, depth: 0.55, spread: 0.2, height: 52 },
  { across: -0.62, depth: 0.4, spread: 0.17, height: 34 },
];

function projectGround(across: number, depth: number): [x: number, y: number] {
  const height = PEAKS.reduce(
    (sum, peak) =>
      sum +
      peak.height * Math.exp(-((Math.hypot(across - peak.across, depth - peak.depth) / peak.spread) ** 1.5)),
    0,
  );
  const roughness =
    (1.2 + 0.05 * height) * Math.sin(23 * across + 9 * depth) * Math.cos(11 * across - 14 * depth);
  return [
    VIEW_WIDTH / 2 + across * lerp(330, 250, depth),
    VIEW_HEIGHT - 14 - 210 * depth - height - roughness,
  ];
}

function projectRoute(fraction: number) {
  const hairpinWidth = lerp(0.36, 0.02, fraction);
  return projectGround(
    lerp(-0.08, 0.14, fraction) - hairpinWidth * Math.cos(15 * fraction ** 1.25),
    lerp(0.07, 0.79, fraction),
  );
}

function createPathData(pointCount: number, getPoint: (fraction: number) => readonly number[]): string {
  const points = Array.from({ length: pointCount + 1 }, (_, index) => getPoint(index / pointCount));
  return `M${points.map((point) => point.map((value) => value.toFixed(1)).join(' ')).join('L')}`;
}

/** A route that climbs a mountain of ridge lines. */
export function TerrainIllustration() {
  const [athleteX, athleteY] = projectRoute(ATHLETE_FRACTION);
  const travelled = createPathData(ROUTE_POINT_COUNT, (fraction) =>
    projectRoute(fraction * ATHLETE_FRACTION),
  );
  const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      style={StyleSheet.absoluteFill}
    >
      {Array.from({ length: RIDGE_COUNT + 1 }, (_, index) => {
        const depth = 1 - index / RIDGE_COUNT;
        return (
          <Path
            key={index}
            d={createPathData(RIDGE_POINT_COUNT, (fraction) =>
              projectGround(lerp(-1.2, 1.2, fraction), depth),
            )}
            fill={COLORS.background}
            stroke={COLORS.muted}
            strokeOpacity={0.08 + 0.5 * Math.sin(2.5 * depth)}
          />
        );
      })}
      <Path
        {...line}
        d={createPathData(ROUTE_POINT_COUNT, projectRoute)}
        stroke={COLORS.text}
        strokeWidth={2}
        strokeDasharray="0.1 5"
      />
      <Path {...line} d={travelled} stroke={COLORS.background} strokeWidth={9} />
      <Path {...line} d={travelled} stroke={COLORS.accent} strokeWidth={4} />
      <Circle cx={athleteX} cy={athleteY} r={15} fill={COLORS.accent} opacity={0.22} />
      <Circle cx={athleteX} cy={athleteY} r={6} fill={COLORS.accent} stroke={COLORS.text} strokeWidth={2.5} />
    </Svg>
  );
}
