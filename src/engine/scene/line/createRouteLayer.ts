import { Group, Mesh, Vector2 } from 'three';
import { getFrameSize, type Size } from '../../../core/basics/frameGeometry';
import { clamp, getAt, getFraction, lerp, smoothstep } from '../../../core/basics/interpolation';
import { mixRgb, type Rgb } from '../../../core/basics/Rgb';
import type { WorkoutS } from '../../../core/basics/units';
import type { Frame } from '../../../core/storyboard/Frame';
import type { Storyboard } from '../../../core/storyboard/Storyboard';
import { createLineColorizer } from '../../../core/terrain/createLineColorizer';
import type { LineSpan } from '../../../core/terrain/drapePath';
import { projectLine, type ProjectedVertex } from '../../../core/terrain/projectLine';
import { toWorkoutTime, type Timeline } from '../../../core/timeline/Timeline';
import { RENDER_ORDER, type SceneLayer } from '../SceneLayer';
import { createSegmentBatch, type StrokePoint } from './createSegmentBatch';
import { createStrokeMaterial } from './createStrokeMaterial';

export interface RouteLayer extends SceneLayer {
  /** `spans` holds one draped path for each of the storyboard's athletes. */
  setRoutes(storyboard: Storyboard, spans: readonly (readonly LineSpan[])[]): void;
}

interface Line {
  readonly spans: readonly LineSpan[];
  readonly radiusU: number;
  readonly aheadWhiteness: number;
  readonly getColor: (workoutS: WorkoutS) => Rgb;
}

const OWNER_RADIUS_U = 0.46;
const CREW_RADIUS_U = 0.3;
const CASING = { extraRadiusU: 0.16, brightness: 0.24 };
const FILL = { extraRadiusU: 0, brightness: 1 };
/** The line thins with distance, within these factors, which suggests depth and keeps it readable. */
const WIDTH_FACTOR = { min: 0.55, max: 1.1 };
const WHITE: Rgb = [1, 1, 1];
/** A pale tint of the line, since plain white would pass for a road. */
const AHEAD = { radiusU: 0.26, whiteness: 0.68, opacity: 0.88, casingOpacity: 0.32 };
/** The poster shows the whole route at full strength; it fades to the way ahead over this part of the intro. */
const POSTER_FADE = { start: 0.35, end: 0.9 };
/** The line brightens over the ground covered in this much video time. */
const HEAD_DURATION_S = 0.6;
const HEAD_WHITENESS = 0.7;

function toStrokePoint(
  { point }: ProjectedVertex,
  radiusU: number,
  color: Rgb,
  { pose }: Frame,
): StrokePoint {
  const widthFactor = clamp(
    Math.sqrt(pose.focusDistanceM / point.depthM),
    WIDTH_FACTOR.min,
    WIDTH_FACTOR.max,
  );
  return { xU: point.xU, yU: point.yU, depthM: point.depthM, radiusU: radiusU * widthFactor, color };
}

function traceCoveredLine(line: Line, frame: Frame, frameSize: Size, headStartS: WorkoutS): StrokePoint[][] {
  return projectLine(line.spans, { startS: -Infinity, endS: frame.workoutS }, frame.pose, frameSize).map(
    (polyline) =>
      polyline.map((vertex) => {
        const color = line.getColor(vertex.workoutS);
        if (vertex.workoutS <= headStartS) return toStrokePoint(vertex, line.radiusU, color, frame);
        const whiteness = HEAD_WHITENESS * getFraction(vertex.workoutS, headStartS, frame.workoutS) ** 2;
        return toStrokePoint(vertex, line.radiusU, mixRgb(color, WHITE, whiteness), frame);
      }),
  );
}

function traceWayAhead(line: Line, frame: Frame, frameSize: Size, faintness: number): StrokePoint[][] {
  const radiusU = lerp(line.radiusU, AHEAD.radiusU, faintness);
  const getColor = (workoutS: WorkoutS) =>
    mixRgb(line.getColor(workoutS), WHITE, line.aheadWhiteness * faintness);
  return projectLine(line.spans, { startS: frame.workoutS, endS: Infinity }, frame.pose, frameSize).map(
    (polyline) => polyline.map((vertex) => toStrokePoint(vertex, radiusU, getColor(vertex.workoutS), frame)),
  );
}

export function createRouteLayer(): RouteLayer {
  const viewUniforms = { frameSize: { value: new Vector2() }, pixelSize: { value: 1 } };
  const aheadOpacity = { value: 1 };
  const aheadCasingOpacity = { value: 1 };
  const ahead = createSegmentBatch();
  const covered = createSegmentBatch();
  const passes = [
    { batch: ahead, ...FILL, opacity: { value: 0.25 }, isOccluded: true },
    { batch: ahead, ...CASING, opacity: aheadCasingOpacity, isOccluded: false },
    { batch: ahead, ...FILL, opacity: aheadOpacity, isOccluded: false },
    { batch: covered, ...FILL, opacity: { value: 0.35 }, isOccluded: true },
    { batch: covered, ...CASING, opacity: { value: 1 }, isOccluded: false },
    { batch: covered, ...FILL, opacity: { value: 1 }, isOccluded: false },
  ];
  const meshes = passes.map((pass, index) => {
    const mesh = new Mesh(pass.batch.geometry, createStrokeMaterial(pass, viewUniforms));
    mesh.frustumCulled = false;
    mesh.renderOrder = RENDER_ORDER.routeLine + index;
    return mesh;
  });
  let routes: { lines: Line[]; timeline: Timeline; frameSize: Size } | null = null;

  return {
    object: new Group().add(...meshes),
    setRoutes(storyboard, spans) {
      routes = {
        lines: storyboard.athletes.map((athlete, index) => ({
          spans: getAt(spans, index),
          radiusU: index === 0 ? OWNER_RADIUS_U : CREW_RADIUS_U,
          // A pale line would vanish on the light standard map.
          aheadWhiteness: storyboard.map.style === 'standard' ? 0 : AHEAD.whiteness,
          getColor: createLineColorizer(athlete.line, storyboard.routes.series),
        })),
        timeline: storyboard.timeline,
        frameSize: getFrameSize(storyboard.camera.aspect),
      };
    },
    update(frame, { size }) {
      if (!routes) throw new Error('update was called before setRoutes');
      const { lines, timeline, frameSize } = routes;
      viewUniforms.frameSize.value.set(frameSize.widthU, frameSize.heightU);
      viewUniforms.pixelSize.value = frameSize.heightU / size.heightPx;

      const faintness = smoothstep(POSTER_FADE.start, POSTER_FADE.end, frame.videoS / timeline.introS);
      aheadOpacity.value = lerp(1, AHEAD.opacity, faintness);
      aheadCasingOpacity.value = lerp(1, AHEAD.casingOpacity, faintness);
      ahead.setPolylines(traceWayAhead(getAt(lines, 0), frame, frameSize, faintness));

      const headStartS = toWorkoutTime(timeline, frame.videoS - HEAD_DURATION_S);
      // Reversed, so that the owner's line lies on top.
      covered.setPolylines(
        [...lines].reverse().flatMap((line) => traceCoveredLine(line, frame, frameSize, headStartS)),
      );
    },
    dispose() {
      for (const mesh of meshes) {
        mesh.geometry.dispose();
        mesh.material.dispose();
      }
    },
  };
}
