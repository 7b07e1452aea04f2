import { expect } from 'vitest';
import type { FlightMetrics } from './measureFlight';

/** The limits that hold for every camera, route and terrain. */
export function expectFlightLimits(metrics: FlightMetrics): void {
  expect(metrics.minClearanceM, 'minClearanceM').toBeGreaterThanOrEqual(50);
  expect(metrics.inFrameShare, 'inFrameShare').toBe(1);
  expect(metrics.inSightShare, 'inSightShare').toBeGreaterThanOrEqual(0.99);
  expect(metrics.medianTurnDegPerS, 'medianTurnDegPerS').toBeLessThanOrEqual(15);
  expect(metrics.maxTurnDegPerS, 'maxTurnDegPerS').toBeLessThanOrEqual(25);
  expect(metrics.isRouteInPoster, 'isRouteInPoster').toBe(true);
  expect(metrics.isRouteUnderSummary, 'isRouteUnderSummary').toBe(true);
}
