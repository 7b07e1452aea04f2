import { useMemo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { HexColor } from '../../../../core/basics/units';
import type { PlanePoint } from '../../../../core/geo/WorldSpace';
import type { Polyline, RouteSketch } from '../../../../core/project/sketchRoute';
import { Text } from '../../../kit/Text';
import { COLORS, RADIUS, SPACE } from '../../../kit/tokens';

const PADDING = 12;
const MIN_STEP = 1.5;
const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export interface SketchArea {
  readonly center: PlanePoint;
  readonly widthM: number;
  readonly heightM: number;
}

interface SketchViewProps {
  readonly sketch: RouteSketch;
  /** One for each of `sketch.lines`. */
  readonly colors: readonly HexColor[];
  readonly area: SketchArea;
  readonly caption?: string;
  readonly style: StyleProp<ViewStyle>;
}

function layOutSketch(sketch: RouteSketch, area: SketchArea, width: number, height: number) {
  const scale = Math.min((width - 2 * PADDING) / area.widthM, (height - 2 * PADDING) / area.heightM);
  if (scale <= 0) return null;
  const toCenter = ({ xM, yM }: PlanePoint) => ({
    cx: width / 2 + (xM - area.center.xM) * scale,
    cy: height / 2 - (yM - area.center.yM) * scale,
  });

  /** Omits the points that make no visible difference. Outside the panel that is most of them. */
  function toPathData(polylines: readonly Polyline[]): string {
    let pathData = '';
    for (const points of polylines) {
      let previous = { cx: 0, cy: 0, minStep: 0 };
      points.forEach((point, index) => {
        const { cx, cy } = toCenter(point);
        if (index < points.length - 1 && Math.hypot(cx - previous.cx, cy - previous.cy) < previous.minStep)
          return;
        pathData += `${index === 0 ? 'M' : 'L'}${cx.toFixed(1)} ${cy.toFixed(1)}`;
        previous = { cx, cy, minStep: Math.max(MIN_STEP, Math.max(-cx, cx - width, -cy, cy - height) / 4) };
      });
    }
    return pathData;
  }

  return {
    circles: sketch.circles.map((circle) => ({ ...toCenter(circle), r: circle.radiusM * scale })),
    recordedPath: toPathData(sketch.lines.flatMap(({ recorded }) => recorded)),
    shownPaths: sketch.lines.map(({ shown }) => toPathData(shown)),
    ends: [sketch.finish, sketch.start].map(toCenter),
  };
}

/** One panel of the flat map, north up, scaled to hold `area`. The owner's line lies on top. */
export function SketchView({ sketch, colors, area, caption, style }: SketchViewProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const layout = useMemo(() => layOutSketch(sketch, area, width, height), [sketch, area, width, height]);
  return (
    <View style={[styles.panel, style]} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {layout && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {layout.circles.map((circle, index) => (
            <Circle key={index} {...circle} fill={COLORS.raised} />
          ))}
          <Path
            d={layout.recordedPath}
            stroke={COLORS.muted}
            strokeOpacity={0.65}
            strokeWidth={1.5}
            {...ROUND_STROKE}
          />
          {layout.shownPaths
            .map((pathData, index) => (
              <Path key={index} d={pathData} stroke={colors[index]} strokeWidth={3} {...ROUND_STROKE} />
            ))
            .reverse()}
          {layout.ends.map((center, index) => (
            <Circle key={index} {...center} r={3.5} fill={COLORS.text} stroke={COLORS.background} />
          ))}
        </Svg>
      )}
      {caption ? (
        <Text variant="tiny" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: COLORS.background },
  caption: {
    alignSelf: 'flex-start',
    paddingHorizontal: 6,
    paddingVertical: SPACE.xs,
    backgroundColor: COLORS.scrim,
    borderBottomRightRadius: RADIUS.control,
  },
});
