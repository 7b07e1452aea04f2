import type { OverlayFrame, Standing } from '../../src/core/overlay/OverlayFrame';

/** A frame in the middle of a 30 s video, with nobody visible and the crew's order settled. */
export function buildOverlayFrame({
  athletePoints = [null],
  followedIndex = 0,
  standings = [],
  ...overrides
}: Partial<OverlayFrame> & { standings?: readonly Standing[] } = {}): OverlayFrame {
  const crewSample = { athletePoints, followedIndex, standings };
  return {
    videoS: 15,
    phases: { durationS: 30, introS: 3, outroS: 5 },
    live: {
      sport: 'run',
      distanceM: 0,
      elapsedS: null,
      speedMps: null,
      elevationM: null,
      ascentM: null,
      heartRateBpm: null,
      cadencePerMin: null,
      powerW: null,
    },
    cards: [],
    athletePoints,
    markerHeightsU: [3],
    followedIndex,
    cardAthletePoints: [],
    crew: { previous: crewSample, current: crewSample, progress: 1 },
    ...overrides,
  };
}
