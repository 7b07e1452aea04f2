import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { RecordingOptions } from '../../../test/builders/buildRecording';
import { buildStoryboard } from '../../../test/builders/buildStoryboard';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { expectFlightLimits } from '../../../test/camera/expectFlightLimits';
import { buildMountains, FLAT_GROUND } from '../../../test/camera/grounds';
import { measureFlight } from '../../../test/camera/measureFlight';
import { arbitraryFlightCase, buildFlightCase } from '../../../test/camera/randomFlights';
import { ASPECTS, getFrameSize } from '../basics/frameGeometry';
import { createProjector, getFocalLength } from '../geo/CameraPose';
import type { Ground } from '../geo/Ground';
import { THEME_IDS } from '../overlay/OverlaySpec';
import type { Project } from '../project/Project';
import { LINK } from '../workout/Track';
import { CAMERA_MODES, type Flight, type FlightInput } from './Flight';
import { planFlight } from './planFlight';

const TRACK_RADIUS_M = 400 / (2 * Math.PI);
const getTrackPosition = (distanceM: number) => ({
  eastM: TRACK_RADIUS_M * Math.cos(distanceM / TRACK_RADIUS_M),
  northM: TRACK_RADIUS_M * Math.sin(distanceM / TRACK_RADIUS_M),
});

/** By default a 5.4 km run due north, in a 30 s video that travels from 3 s to 25 s. */
function buildInput(recording: RecordingOptions = {}, project: Partial<Project> = {}): FlightInput {
  return buildStoryboard({
    workout: buildWorkout({ intervalS: 3, ...recording }),
    project: { lengthMode: 'fixed', fixedS: 30, privacyM: 0, highlightEmphasis: 0, ...project },
  });
}

const getTurnDeg = (flight: Flight, fromS: number, toS: number) =>
  Math.abs(flight.getPose(toS).headingDeg - flight.getPose(fromS).headingDeg);

const getMidFlightDistanceM = (input: FlightInput) =>
  planFlight(input, FLAT_GROUND).getPose(14).focusDistanceM;

function projectRoute(input: FlightInput, videoS: number) {
  const project = createProjector(
    planFlight(input, FLAT_GROUND).getPose(videoS),
    getFrameSize(input.camera.aspect),
  );
  const [path] = input.routes.paths;
  return path.xM.map((xM, index) => project({ xM, yM: path.yM[index], zM: 0 }));
}

describe('limits', () => {
  test('random routes over steep ground keep every limit', () => {
    fc.assert(
      fc.property(arbitraryFlightCase, (flightCase) => {
        const { storyboard, ground } = buildFlightCase(flightCase);
        expectFlightLimits(measureFlight(storyboard, ground));
      }),
      { seed: 4, numRuns: 40, endOnFailure: true },
    );
  });

  test.each(CAMERA_MODES)('%s keeps every limit on a 1,600 km tour', (camera) => {
    const tour = { sport: 'ride', path: 'loop', durationS: 200_000, intervalS: 60 } as const;
    expectFlightLimits(measureFlight(buildInput(tour, { camera }), buildMountains(1)));
  });

  test.each(CAMERA_MODES)('%s keeps every limit on a route without any movement', (camera) => {
    const input = buildInput({}, { camera });
    const paths = [{ timeS: [0, 1800], xM: [0, 0], yM: [0, 0], link: [LINK.none, LINK.solid] }];
    expectFlightLimits(measureFlight({ ...input, routes: { ...input.routes, paths } }, buildMountains(1)));
  });
});

describe('Follow', () => {
  test.each(ASPECTS)('keeps the nominal pitch and distance over flat ground in %s', (aspect) => {
    const metrics = measureFlight(buildInput({ path: 'loop' }, { aspect }), FLAT_GROUND);
    expect(metrics.nominalPitchShare).toBe(1);
    expect(metrics.nominalDistanceShare).toBeGreaterThanOrEqual(0.9);
  });

  test.each(ASPECTS)('shows the horizon in %s', (aspect) => {
    const { pitchDeg, verticalFovDeg } = planFlight(buildInput({}, { aspect }), FLAT_GROUND).getPose(14);
    expect(pitchDeg + verticalFovDeg / 2).toBeGreaterThan(90);
  });

  test('faces the way of travel on a loop', () => {
    expect(measureFlight(buildInput({ path: 'loop' }), FLAT_GROUND).facingCourseShare).toBeGreaterThan(0.9);
  });

  test('does not turn with track laps', () => {
    expect(measureFlight(buildInput({ path: getTrackPosition }), FLAT_GROUND).medianTurnDegPerS).toBeLessThan(
      1,
    );
  });

  test('shows a track at least a third as wide as the frame', () => {
    const xU = projectRoute(buildInput({ path: getTrackPosition }), 14).map((point) => point.xU);
    expect(Math.max(...xU) - Math.min(...xU)).toBeGreaterThan(33);
  });

  test('does not turn with hairpins', () => {
    expect(measureFlight(buildInput({ path: 'hairpins' }), FLAT_GROUND).medianTurnDegPerS).toBeLessThan(1);
  });

  test('holds its heading through a turnaround', () => {
    expect(getTurnDeg(planFlight(buildInput({ path: 'outAndBack' }), FLAT_GROUND), 12, 16)).toBeLessThan(15);
  });

  test('films a ride from higher than a walk', () => {
    const [rideM, walkM] = (['ride', 'walk'] as const).map((sport) =>
      getMidFlightDistanceM(buildInput({ sport })),
    );
    expect(rideM).toBeGreaterThan(3 * walkM);
  });

  test('starts to rise before the athlete drops behind a ridge', () => {
    const ridge: Ground = { getHeightM: (_xM, yM) => Math.max(0, 600 - 1.5 * Math.abs(yM)) };
    const flight = planFlight(buildInput({}, { cameraHeading: 'north' }), ridge);
    const crestS = 14;
    expect(flight.getPose(crestS - 1).pitchDeg).toBeLessThan(flight.getPose(crestS - 6).pitchDeg - 10);
  });
});

describe('Orbit', () => {
  test('circles at a steady rate', () => {
    const flight = planFlight(buildInput({}, { camera: 'orbit' }), FLAT_GROUND);
    expect([getTurnDeg(flight, 6, 11), getTurnDeg(flight, 16, 21)]).toEqual([
      expect.closeTo(60),
      expect.closeTo(60),
    ]);
  });

  test('swings to both sides of north on a labelled map', () => {
    const flight = planFlight(
      buildInput({}, { camera: 'orbit', mapStyle: 'standard', fixedS: 45 }),
      FLAT_GROUND,
    );
    const headingsDeg = Array.from({ length: 45 }, (_value, videoS) => flight.getPose(videoS).headingDeg);
    expect(Math.max(...headingsDeg) - Math.min(...headingsDeg)).toBeGreaterThan(100);
  });
});

describe('Overview', () => {
  test.each([4, 14, 24])('holds the whole route in the frame at %d s', (videoS) => {
    const points = projectRoute(buildInput({ path: 'loop' }, { camera: 'overview' }), videoS);
    const { widthU, heightU } = getFrameSize('9:16');
    expect(points.filter(({ xU, yU }) => xU < 0 || xU > widthU || yU < 0 || yU > heightU)).toEqual([]);
  });
});

describe('the poster and the summary', () => {
  const measureWidthU = (input: FlightInput, videoS: number) => {
    const xU = projectRoute(input, videoS).map((point) => point.xU);
    return Math.max(...xU) - Math.min(...xU);
  };

  test.each(THEME_IDS)('show a loop over two thirds of the width of 9:16 in %s', (themeId) => {
    const input = buildInput({ path: 'loop' }, { themeId, marker: 'avatar3d' });
    expect(Math.min(measureWidthU(input, 0), measureWidthU(input, 29))).toBeGreaterThan(67);
  });

  test('keep the head of an avatar at the far end of the route inside the box', () => {
    const input = buildInput({}, { cameraHeading: 'north', marker: 'avatar3d' });
    const { outroRoute, markerHeightU } = input.camera.framing;
    expect(projectRoute(input, 28).at(-1).yU - markerHeightU).toBeGreaterThan(outroRoute.yU);
  });

  test('lose no room to an avatar at the near end of the route', () => {
    const [dotPoints, avatarPoints] = (['dot', 'avatar3d'] as const).map((marker) =>
      projectRoute(buildInput({}, { cameraHeading: 'north', marker }), 0),
    );
    expect(avatarPoints).toEqual(dotPoints);
  });
});

describe('settings', () => {
  test.each(CAMERA_MODES)('%s stays within 60° of north on a labelled map', (camera) => {
    const input = buildInput({ path: 'loop' }, { camera, mapStyle: 'satLabels' });
    expect(measureFlight(input, buildMountains(2)).maxOffNorthDeg).toBeLessThanOrEqual(60);
  });

  test.each(['follow', 'overview'] as const)('%s never turns with north up', (camera) => {
    const input = buildInput({ path: 'loop' }, { camera, cameraHeading: 'north' });
    expect(measureFlight(input, buildMountains(2)).maxOffNorthDeg).toBe(0);
  });

  test.each(CAMERA_MODES)('closer and wider change the distance of %s', (camera) => {
    const [closerM, normalM, widerM] = [-1, 0, 1].map((cameraDistance) =>
      getMidFlightDistanceM(buildInput({}, { camera, cameraDistance })),
    );
    expect(closerM / normalM).toBeLessThan(0.7);
    expect(widerM / normalM).toBeGreaterThan(1.6);
  });

  test('a stroll at the closest setting still shows 180 m across the frame', () => {
    const input = buildInput({ sport: 'walk', durationS: 300 }, { cameraDistance: -1 });
    const { focusDistanceM, verticalFovDeg } = planFlight(input, FLAT_GROUND).getPose(14);
    const { widthU, heightU } = getFrameSize('9:16');
    expect((widthU * focusDistanceM) / getFocalLength(verticalFovDeg, heightU)).toBeGreaterThan(180);
  });
});

describe('close-ups', () => {
  const input = buildInput();
  const closeUps = [{ startS: 12, endS: 14.6, strength: 1 }];
  const flight = planFlight({ ...input, timeline: { ...input.timeline, closeUps } }, FLAT_GROUND);
  const getDistanceRatio = (videoS: number) =>
    flight.getPose(videoS).focusDistanceM / getMidFlightDistanceM(input);

  test('the camera has not moved when the slow-down starts', () => {
    expect(getDistanceRatio(12)).toBeCloseTo(1, 1);
  });

  test('the camera closes in during the slow-down', () => {
    expect(getDistanceRatio(14)).toBeLessThan(0.7);
  });

  test('the camera returns to its distance afterwards', () => {
    expect(getDistanceRatio(18)).toBeCloseTo(1, 1);
  });
});

describe('continuity', () => {
  /** The largest change between frames at 60 fps of the eye's position (order 1), velocity (2) or acceleration (3). */
  function getMaxChange(flight: Flight, order: number): number {
    const poses = Array.from({ length: 30 * 60 }, (_value, index) => flight.getPose(index / 60));
    const changes = (['xM', 'yM', 'zM'] as const).flatMap((axis) => {
      let values = poses.map(({ eye }) => eye[axis]);
      for (let count = 0; count < order; count++)
        values = values.slice(1).map((value, index) => value - values[index]);
      return values.map(
        (value, index) => (Math.abs(value) * 60 ** (order - 1)) / poses[index].focusDistanceM,
      );
    });
    return Math.max(...changes);
  }

  function buildLeaderChange(gapM: number): FlightInput {
    const { routes, timeline, camera } = buildInput();
    const [path] = routes.paths;
    const paths = [path, { ...path, xM: path.xM.map((xM) => xM + gapM) }];
    const follows = [...timeline.follows, { startS: 14.03, athleteIndex: 1 }];
    return { camera, routes: { ...routes, paths }, timeline: { ...timeline, follows } };
  }

  test.each(CAMERA_MODES)(
    'the acceleration of %s changes by less than half a distance per s² in a frame',
    (camera) => {
      const flight = planFlight(buildInput({ path: 'hairpins' }, { camera }), buildMountains(3));
      expect(getMaxChange(flight, 3)).toBeLessThan(0.5);
    },
  );

  test.each([200, 3000, 40_000])('a change to a leader %d m away keeps every limit', (gapM) => {
    expectFlightLimits(measureFlight(buildLeaderChange(gapM), buildMountains(4)));
  });

  test.each([200, 3000, 40_000])('a change to a leader %d m away is a move, not a cut', (gapM) => {
    expect(getMaxChange(planFlight(buildLeaderChange(gapM), FLAT_GROUND), 1)).toBeLessThan(0.08);
  });

  test('the view keeps drifting under the summary', () => {
    expect(getTurnDeg(planFlight(buildInput(), FLAT_GROUND), 29, 30)).toBeGreaterThan(1);
  });
});
