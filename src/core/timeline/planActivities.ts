import type { ActivityClip } from '../athlete/AthleteFrame';
import { getDurationS } from '../basics/intervals';
import type { Interval, VideoS, WorkoutS } from '../basics/units';
import { getPathInterval } from '../route/pathIntervals';
import type { RoutePath } from '../route/RouteSet';
import type { LegSport, Segment } from '../workout/Workout';
import { toVideoInterval, toVideoTime, type Timeline } from './Timeline';

/** A stop that passes more quickly than this does not interrupt the stride. */
const MIN_STAND_S = 0.35;
const TRANSITION_SPORT: LegSport = 'run';

/** All on the owner's clock. */
interface ActivitySource {
  readonly path: RoutePath;
  readonly stops: readonly Interval<WorkoutS>[];
  readonly segments: readonly Segment[];
}

export function planActivities(
  { path, stops, segments }: ActivitySource,
  timeline: Timeline,
): ActivityClip[] {
  const legs = segments.map(({ startS, sport }, index) => ({
    startS: index === 0 ? 0 : toVideoTime(timeline, startS),
    sport,
  }));
  const getSport = (videoS: VideoS) =>
    legs.findLast(({ startS }) => startS <= videoS)?.sport ?? TRANSITION_SPORT;
  if (path.timeS.length === 0) return [{ startS: 0, action: 'stand', sport: getSport(0) }];

  const underWay = toVideoInterval(timeline, getPathInterval(path));
  const waits = stops
    .map((stop) => toVideoInterval(timeline, stop))
    .filter((wait) => getDurationS(wait) >= MIN_STAND_S);

  function getAction(videoS: VideoS): ActivityClip['action'] {
    if (videoS >= underWay.endS) return 'celebrate';
    const isWaiting = waits.some(({ startS, endS }) => videoS >= startS && videoS < endS);
    return videoS < underWay.startS || isWaiting ? 'stand' : 'move';
  }

  const changeTimesS = new Set([
    ...legs.map(({ startS }) => startS),
    ...[underWay, ...waits].flatMap(({ startS, endS }) => [startS, endS]),
  ]);
  return [...changeTimesS]
    .sort((a, b) => a - b)
    .map((startS) => ({ startS, action: getAction(startS), sport: getSport(startS) }))
    .filter(
      ({ action, sport }, index, clips) =>
        action !== clips[index - 1]?.action || sport !== clips[index - 1]?.sport,
    );
}
