import { clamp, getAt, lerp } from '../basics/interpolation';
import { clipIntervals, containsTime, getDurationS, getMidpointS } from '../basics/intervals';
import { MILLISECONDS_PER_SECOND, type Interval, type WorkoutS } from '../basics/units';
import type { LatLon } from '../geo/LatLon';
import { findPasses } from '../route/findPasses';
import { toVideoTime, toWorkoutTime, type Timeline } from '../timeline/Timeline';
import { getWorkoutRange } from '../workout/analyzeRange';
import type { Workout } from '../workout/Workout';
import { getEditedWorkout } from './getEditedWorkout';
import { parseExifTime } from './parseExifTime';
import type { Project } from './Project';

interface PhotoMetadata {
  readonly exifDateTime: string | null;
  readonly exifOffset: string | null;
  readonly position: LatLon | null;
}

export interface PhotoPlacement {
  readonly workoutS: WorkoutS;
  readonly method: 'time' | 'position' | 'spread';
}

/** A photo from this long before the start or after the finish belongs to that end. */
const END_MARGIN_S = 1800;
/** Tried in order, so that the nearest stretch of the route wins. A photo beyond the last is not from this route. */
const SEARCH_RADII_M = [30, 100, 300];

/** The result can lie outside the workout. A camera that states no offset is taken to be in the workout's zone. */
function getCaptureTime(
  { exifDateTime, exifOffset }: PhotoMetadata,
  { startAt, isTimed }: Workout,
): WorkoutS | null {
  if (!startAt || !isTimed) return null;
  const epochMs = parseExifTime(exifDateTime, exifOffset, startAt.utcOffsetMin);
  return epochMs === null ? null : (epochMs - startAt.epochMs) / MILLISECONDS_PER_SECOND;
}

function placeByTime(
  photo: PhotoMetadata,
  workout: Workout,
  trim: Interval<WorkoutS>,
): PhotoPlacement | null {
  const captureS = getCaptureTime(photo, workout);
  if (captureS === null) return null;
  const recorded = getWorkoutRange(workout);
  if (containsTime(recorded, captureS)) return { workoutS: captureS, method: 'time' };
  const isNearEnd = captureS >= recorded.startS - END_MARGIN_S && captureS <= recorded.endS + END_MARGIN_S;
  return isNearEnd ? { workoutS: clamp(captureS, trim.startS, trim.endS), method: 'time' } : null;
}

/** Of several passes, it takes the one nearest to the capture time, or the first when that is unknown. */
function placeByPosition(
  photo: PhotoMetadata,
  workout: Workout,
  trim: Interval<WorkoutS>,
): PhotoPlacement | null {
  if (!photo.position) return null;
  const captureS = getCaptureTime(photo, workout) ?? trim.startS;
  for (const radiusM of SEARCH_RADII_M) {
    const passes = findPasses(workout.track, { center: photo.position, radiusM }, trim);
    const [workoutS] = clipIntervals(passes, trim)
      .map(getMidpointS)
      .sort((firstS, secondS) => Math.abs(firstS - captureS) - Math.abs(secondS - captureS));
    if (workoutS !== undefined) return { workoutS, method: 'position' };
  }
  return null;
}

/** `count` ascending times that divide the widest gaps which `occupiedS` leaves in the flight. */
function listSpreadTimes(count: number, occupiedS: readonly WorkoutS[], timeline: Timeline): WorkoutS[] {
  const edgesS = [
    timeline.introS,
    ...occupiedS
      .map((workoutS) => toVideoTime(timeline, workoutS))
      .sort((firstS, secondS) => firstS - secondS),
    timeline.durationS - timeline.outroS,
  ];
  const gaps = edgesS.slice(1).map((endS, index) => ({ startS: getAt(edgesS, index), endS, partCount: 1 }));
  for (let index = 0; index < count; index++) {
    const spacingsS = gaps.map((gap) => getDurationS(gap) / (gap.partCount + 1));
    getAt(gaps, spacingsS.indexOf(Math.max(...spacingsS))).partCount++;
  }
  return gaps.flatMap(({ startS, endS, partCount }) =>
    Array.from({ length: partCount - 1 }, (_value, index) =>
      toWorkoutTime(timeline, lerp(startS, endS, (index + 1) / partCount)),
    ),
  );
}

/** One placement for each of `photos`: by its time, else by its position, else spread between the others. */
export function placePhotos(
  photos: readonly PhotoMetadata[],
  { project, workout }: { readonly project: Project; readonly workout: Workout },
  timeline: Timeline,
): PhotoPlacement[] {
  const trim = getEditedWorkout(project, workout).range;
  const placements = photos.map(
    (photo) => placeByTime(photo, workout, trim) ?? placeByPosition(photo, workout, trim),
  );
  const located = placements.filter((placement) => placement !== null);
  const occupiedS = [...project.photos, ...located].map(({ workoutS }) => workoutS);
  const spreadTimesS = listSpreadTimes(photos.length - located.length, occupiedS, timeline);
  let spreadIndex = 0;
  return placements.map(
    (placement) => placement ?? { workoutS: getAt(spreadTimesS, spreadIndex++), method: 'spread' },
  );
}
