import type { Size } from '../basics/frameGeometry';
import type { Interval, WorkoutS } from '../basics/units';
import { createProjector, getFocalLength, type CameraPose, type ProjectedPoint } from '../geo/CameraPose';
import { interpolateVertex, type LineSpan, type LineVertex } from './drapePath';
import { getViewRange } from './viewRange';

export interface ProjectedVertex {
  readonly point: ProjectedPoint;
  readonly workoutS: WorkoutS;
}

/** How far the drawn line may stray from the true line: about half a pixel at 720p. */
const MAX_ERROR_U = 0.08;
/** Short enough for colour and width to vary smoothly along the line. */
const MAX_SEGMENT_U = 5;
/** Covers the line's width when spans outside the frame are culled. */
const CULL_MARGIN_U = 2;

/** The on-screen polylines of the part of `spans` within `interval`, with no more points than the view can show. */
export function projectLine(
  spans: readonly LineSpan[],
  interval: Interval<WorkoutS>,
  pose: CameraPose,
  frame: Size,
): ProjectedVertex[][] {
  const project = createProjector(pose, frame);
  const focalLengthU = getFocalLength(pose.verticalFovDeg, frame.heightU);
  const { nearM, farM } = getViewRange(pose);
  const polylines: ProjectedVertex[][] = [];
  let polyline: ProjectedVertex[] = [];
  let polylineEndS = NaN;

  function isOutsideFrame(start: ProjectedPoint, end: ProjectedPoint, marginU: number): boolean {
    return (
      Math.max(start.xU, end.xU) < -marginU ||
      Math.max(start.yU, end.yU) < -marginU ||
      Math.min(start.xU, end.xU) > frame.widthU + marginU ||
      Math.min(start.yU, end.yU) > frame.heightU + marginU
    );
  }

  function clampVertex(span: LineSpan, vertex: LineVertex, point: ProjectedPoint): ProjectedVertex {
    const workoutS = Math.min(interval.endS, Math.max(interval.startS, vertex.workoutS));
    return {
      workoutS,
      point:
        workoutS === vertex.workoutS ? point : project(interpolateVertex(span.start, span.end, workoutS)),
    };
  }

  function appendSegment(start: ProjectedVertex, end: ProjectedVertex) {
    if (start.workoutS !== polylineEndS) {
      polyline = [start];
      polylines.push(polyline);
    }
    polyline.push(end);
    polylineEndS = end.workoutS;
  }

  function visitSpan(span: LineSpan, start: ProjectedPoint, end: ProjectedPoint) {
    if (span.end.workoutS <= interval.startS || span.start.workoutS >= interval.endS) return;
    const minDepthM = Math.min(start.depthM, end.depthM) - span.errorM;
    if (Math.max(start.depthM, end.depthM) + span.errorM < nearM || minDepthM > farM) return;

    const isInFront = minDepthM >= nearM;
    const scaleUPerM = focalLengthU / minDepthM;
    // Towards the corners of the frame an offset projects up to twice as large as at the centre.
    if (isInFront && isOutsideFrame(start, end, 2 * span.errorM * scaleUPerM + CULL_MARGIN_U)) return;

    const isWithinInterval = span.start.workoutS >= interval.startS && span.end.workoutS <= interval.endS;
    const isAccurate =
      isInFront && span.errorM * scaleUPerM <= MAX_ERROR_U && span.lengthM * scaleUPerM <= MAX_SEGMENT_U;
    if (span.halves && !(isWithinInterval && isAccurate)) {
      const middle = project(span.halves[0].end);
      visitSpan(span.halves[0], start, middle);
      visitSpan(span.halves[1], middle, end);
    } else if (isInFront) {
      appendSegment(clampVertex(span, span.start, start), clampVertex(span, span.end, end));
    }
  }

  for (const span of spans) visitSpan(span, project(span.start), project(span.end));
  return polylines;
}
