import { clamp, getAt } from '../basics/interpolation';
import { resampleSeries } from '../basics/resampleSeries';
import type { WorkoutS } from '../basics/units';
import type { Standing } from '../overlay/OverlayFrame';
import { createRouteMatcher, getTravelDirection } from './createRouteMatcher';
import { getPathLengthsM } from './getPathLengthsM';
import { getPathInterval } from './pathIntervals';
import type { CrewStandings, RoutePath } from './RouteSet';

/** A smaller lead is GPS error, and does not change the order. */
const OVERTAKE_M = 12;
/** An athlete who leaves the route is assumed to keep pace along it for this far, and then drops out of the order. */
const MAX_DETOUR_M = 500;
const SEARCH_WINDOW = { baseM: 100, share: 0.3 };
/** Each athlete's own ends are hidden, so those who share a start or a finish appear and vanish at different points. */
const END_TOLERANCE_M = 150;

/** The distance along the owner's visible line at each time; null while the athlete is not on it. */
type Progress = readonly (number | null)[];

function measureCrewProgress(paths: readonly RoutePath[], timesS: readonly WorkoutS[]): Progress[] {
  const ownerPath = getAt(paths, 0);
  const ownerLengthsM = getPathLengthsM(ownerPath);
  const totalM = getAt(ownerLengthsM, ownerLengthsM.length - 1);
  const ownerProgressM = resampleSeries(ownerPath.timeS, ownerLengthsM, timesS);
  const matchRoute = createRouteMatcher(ownerPath);

  function measureProgress(path: RoutePath): Progress {
    const { startS, endS } = getPathInterval(path);
    const xsM = resampleSeries(path.timeS, path.xM, timesS);
    const ysM = resampleSeries(path.timeS, path.yM, timesS);
    let lastMatch: { progressM: number; travelledM: number } | null = null;
    let isOnRoute = false;

    return resampleSeries(path.timeS, getPathLengthsM(path), timesS).map((travelledM, index) => {
      const timeS = getAt(timesS, index);
      const sinceMatchM = lastMatch ? travelledM - lastMatch.travelledM : Infinity;
      const expectedM = lastMatch ? lastMatch.progressM + sinceMatchM : getAt(ownerProgressM, index);
      const matchedM = matchRoute({
        xM: getAt(xsM, index),
        yM: getAt(ysM, index),
        direction: getTravelDirection(path, timeS),
        expectedM,
        windowM: isOnRoute ? SEARCH_WINDOW.baseM + SEARCH_WINDOW.share * sinceMatchM : Infinity,
      });
      if (matchedM !== null && timeS >= startS) lastMatch = { progressM: matchedM, travelledM };
      isOnRoute = timeS >= startS && (matchedM !== null || sinceMatchM <= MAX_DETOUR_M);

      const progressM = clamp(matchedM ?? expectedM, 0, totalM);
      if (timeS < startS) return matchedM !== null && matchedM < END_TOLERANCE_M ? 0 : null;
      if (!isOnRoute) return null;
      if (timeS > endS) return progressM > totalM - END_TOLERANCE_M ? totalM : null;
      return progressM;
    });
  }

  return [
    ownerProgressM,
    ...paths.slice(1).map((path) => (path.timeS.length > 0 ? measureProgress(path) : [])),
  ];
}

/** The order of the athletes at each of `timesS`, by progress along the owner's visible line, laps counted. */
export function rankCrew(paths: readonly RoutePath[], timesS: readonly WorkoutS[]): CrewStandings {
  const progressByAthlete = measureCrewProgress(paths, timesS);
  let order = paths.map((_path, athleteIndex) => athleteIndex);

  const rows = timesS.map((_timeS, timeIndex): Standing[] => {
    const ranked: { athleteIndex: number; progressM: number }[] = [];
    const absent: number[] = [];
    for (const athleteIndex of order) {
      const progressM = progressByAthlete[athleteIndex]?.[timeIndex] ?? null;
      if (progressM === null) {
        absent.push(athleteIndex);
        continue;
      }
      let rank = ranked.length;
      while (rank > 0 && getAt(ranked, rank - 1).progressM + OVERTAKE_M < progressM) rank--;
      ranked.splice(rank, 0, { athleteIndex, progressM });
    }
    order = [...ranked.map(({ athleteIndex }) => athleteIndex), ...absent];

    const leadM = getAt(ranked, 0).progressM;
    let gapM = 0;
    return ranked.map(({ athleteIndex, progressM }) => {
      gapM = Math.max(gapM, Math.round(leadM - progressM));
      return { athleteIndex, gapM };
    });
  });
  return { timeS: timesS, rows };
}
