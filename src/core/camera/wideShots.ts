import type { VideoS } from '../basics/units';
import { placeOnGround } from '../geo/placeOnGround';
import type { WorldPoint } from '../geo/WorldSpace';
import { samplePath } from '../route/samplePath';
import { toWorkoutTime } from '../timeline/Timeline';
import type { Composition } from './Composition';
import type { FlightContext } from './FlightContext';
import { measureCompositionCost } from './frameOutline';
import { COST_STEP_DEG, tabulateHeadingCost, type EndCosts, type HeadingCost } from './HeadingCost';

/** Converts a composition's cost into that of travel. The poster weighs most, because feeds show it as the cover. */
const POSTER_WEIGHT = 11;
const SUMMARY_WEIGHT = 5;

function listAthletePositions({ routes, timeline, ground }: FlightContext, videoS: VideoS): WorldPoint[] {
  return routes.paths
    .filter((path) => path.timeS.length > 0)
    .map((path) => placeOnGround(samplePath(path, toWorkoutTime(timeline, videoS)), ground));
}

export function getPosterComposition(context: FlightContext): Composition {
  const markerPositions = listAthletePositions(context, 0);
  return { box: context.camera.framing.introRoute, sightAngleDeg: 60, markerPositions };
}

export function getSummaryComposition(context: FlightContext): Composition {
  const markerPositions = listAthletePositions(context, context.timeline.durationS);
  return { box: context.camera.framing.outroRoute, sightAngleDeg: 52, markerPositions };
}

/** The dive and the rise can turn by about `COST_STEP_DEG`, so a heading costs as little as its better neighbour. */
function tabulateReachableCost(
  context: FlightContext,
  composition: Composition,
  weight: number,
): HeadingCost {
  const getCost = tabulateHeadingCost((headingDeg) =>
    measureCompositionCost(context, composition, headingDeg),
  );
  return (headingDeg) =>
    weight *
    Math.min(getCost(headingDeg - COST_STEP_DEG), getCost(headingDeg), getCost(headingDeg + COST_STEP_DEG));
}

/** Prices the first and the last heading of the travel phase by the poster and the summary that they lead to. */
export function measureEndCosts(context: FlightContext): EndCosts {
  return {
    getFirstCost: tabulateReachableCost(context, getPosterComposition(context), POSTER_WEIGHT),
    getLastCost: tabulateReachableCost(context, getSummaryComposition(context), SUMMARY_WEIGHT),
  };
}
