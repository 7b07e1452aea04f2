import type { FlightContext } from './FlightContext';
import { measureCompositionCost, type Composition } from './frameOutline';
import { COST_STEP_DEG, tabulateHeadingCost, type EndCosts, type HeadingCost } from './HeadingCost';

/** Converts a composition's cost into that of travel. The poster weighs most, because feeds show it as the cover. */
const POSTER_WEIGHT = 9;
const SUMMARY_WEIGHT = 5;

export function getPosterComposition({ camera }: FlightContext): Composition {
  return { box: camera.framing.introRoute, sightAngleDeg: 60 };
}

export function getSummaryComposition({ camera }: FlightContext): Composition {
  return { box: camera.framing.outroRoute, sightAngleDeg: 52 };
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
