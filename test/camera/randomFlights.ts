import fc from 'fast-check';
import { ASPECTS } from '../../src/core/basics/frameGeometry';
import { RADIANS_PER_DEGREE } from '../../src/core/basics/units';
import { CAMERA_MODES } from '../../src/core/camera/Flight';
import { THEME_IDS } from '../../src/core/overlay/OverlaySpec';
import { buildStoryboard } from '../builders/buildStoryboard';
import { buildWorkout } from '../builders/buildWorkout';
import { buildMountains } from './grounds';

const POINT_COUNT = 600;
/** The importer takes a smaller tangle for GPS wander at a standstill, and finds no route. */
const MIN_LAP_M = 400;

/** Equal straight legs joined by `turnsDeg`, then a leg back to the start if there is a further lap. */
function createLapPath(turnsDeg: readonly number[], lapCount: number) {
  let courseRad = 0;
  const corners = [{ x: 0, y: 0 }];
  for (const turnDeg of turnsDeg) {
    courseRad += turnDeg * RADIANS_PER_DEGREE;
    const { x, y } = corners[corners.length - 1];
    corners.push({ x: x + Math.sin(courseRad), y: y + Math.cos(courseRad) });
  }
  const legCount = lapCount * corners.length - 1;
  return (distanceM: number, totalM: number) => {
    const position = (legCount * distanceM) / totalM;
    const from = corners[Math.floor(position) % corners.length];
    const to = corners[(Math.floor(position) + 1) % corners.length];
    const toMetres = (start: number, end: number) =>
      ((start + (end - start) * (position % 1)) * totalM) / legCount;
    return { eastM: toMetres(from.x, to.x), northM: toMetres(from.y, to.y) };
  };
}

/** Routes from 600 m to 430 km, with every camera setting, over steep ground. */
export const arbitraryFlightCase = fc
  .record({
    groundSeed: fc.nat(1000),
    turnsDeg: fc.array(fc.integer({ min: -175, max: 175 }), { minLength: 1, maxLength: 40, size: 'max' }),
    lapCount: fc.constantFrom(1, 1, 1, 2, 6),
    speedMps: fc.constantFrom(1, 3, 7, 12),
    durationS: fc.constantFrom(600, 1800, 3600, 10_800, 36_000),
    project: fc.record({
      camera: fc.constantFrom(...CAMERA_MODES),
      aspect: fc.constantFrom(...ASPECTS),
      themeId: fc.constantFrom(...THEME_IDS),
      mapStyle: fc.constantFrom('satellite', 'standard'),
      cameraHeading: fc.constantFrom('auto', 'north'),
      cameraDistance: fc.constantFrom(0, -1, 1),
      highlightEmphasis: fc.constantFrom(0, 0.6, 1),
      privacyM: fc.constantFrom(0, 300),
      lengthMode: fc.constant('fixed'),
      fixedS: fc.constantFrom(30, 10, 16, 45),
    }),
  })
  .filter(({ speedMps, durationS, lapCount }) => (speedMps * durationS) / lapCount >= MIN_LAP_M);

type FlightCase = typeof arbitraryFlightCase extends fc.Arbitrary<infer Case> ? Case : never;

export function buildFlightCase({
  groundSeed,
  turnsDeg,
  lapCount,
  speedMps,
  durationS,
  project,
}: FlightCase) {
  const workout = buildWorkout({
    sport: speedMps > 5 ? 'ride' : 'run',
    speedMps,
    durationS,
    intervalS: durationS / POINT_COUNT,
    path: createLapPath(turnsDeg, lapCount),
    elevationM: ({ timeS }) => 1000 + 0.02 * speedMps * durationS * Math.sin((Math.PI * timeS) / durationS),
  });
  return { storyboard: buildStoryboard({ workout, project }), ground: buildMountains(groundSeed) };
}
