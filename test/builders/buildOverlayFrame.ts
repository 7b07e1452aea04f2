import type { OverlayFrame } from '../../src/core/overlay/OverlayFrame';

/** A frame in the middle of a 30 s video, with nobody visible. */
export function buildOverlayFrame(overrides: Partial<OverlayFrame> = {}): OverlayFrame {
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
    athletePoints: [null],
    markerHeightsU: [3],
    followedIndex: 0,
    cardAthletePoints: [],
    standings: [],
    ...overrides,
  };
}
