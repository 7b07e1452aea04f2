import { getMarkerHeightU, getMarkerScale } from '../../../src/core/athlete/Marker';
import { getBottom, getCenter, getRight } from '../../../src/core/overlay/boxes';
import type { CardContent } from '../../../src/core/overlay/Card';
import type { OverlayFrame } from '../../../src/core/overlay/OverlayFrame';
import type { OverlaySpec } from '../../../src/core/overlay/OverlaySpec';
import { layOutTravel } from '../../../src/core/overlay/layOutTravel';
import { buildOverlayFrame } from '../../builders/buildOverlayFrame';

function listCards({ summary, crew }: OverlaySpec): CardContent[] {
  const leg = {
    kind: 'leg',
    sport: 'swim',
    name: null,
    color: '#2EC5FF',
    totals: summary.totals,
    startS: 0,
    endS: 1,
  };
  const merged = [
    { kind: 'climb', lengthM: 21_500, gradient: 0.104 },
    { kind: 'hrMax', heartRateBpm: 198 },
  ];
  return [
    { kind: 'rest', restS: 7384 },
    { kind: 'T1', durationS: 204, nextSport: 'ride' },
    { kind: 'leg', leg },
    { kind: 'maxSpeed', speedMps: 28, sport: 'ride' },
    { kind: 'peak', elevationM: 4808, merged },
    { kind: 'km', unitCount: 100 },
    { kind: 'photo', photoId: 'photo', assetId: 'user:photo.jpg', aspectRatio: 0.75, caption: summary.title },
    ...(crew.length > 0 ? [{ kind: 'crew' }] : []),
  ];
}

/** The poster, the summary, and every card with the tallest marker in the corners and the middle of its box. */
export function buildFrames(spec: OverlaySpec): Record<string, OverlayFrame> {
  const { totals, sport } = spec.summary;
  const box = layOutTravel(spec).athlete;
  const points = [
    getCenter(box),
    box,
    { xU: getRight(box), yU: getBottom(box) },
    { xU: getRight(box), yU: box.yU },
    { xU: box.xU, yU: getBottom(box) },
  ];
  const athleteIndices = [...Array(Math.max(1, spec.crew.length)).keys()];
  const buildTravelFrame = (point, cards) =>
    buildOverlayFrame({
      live: {
        sport: sport === 'multi' ? 'swim' : sport,
        distanceM: totals.distanceM,
        elapsedS: totals.elapsedS,
        speedMps: sport === 'ride' ? totals.maxSpeedMps : 0.75,
        elevationM: totals.maxElevationM,
        ascentM: totals.ascentM,
        heartRateBpm: 188,
        cadencePerMin: 188,
        powerW: 1088,
      },
      cards: cards.map((card) => ({ card: { ...card, startS: 14, endS: 16, anchor: null }, point })),
      athletePoints: athleteIndices.map((index) => ({
        xU: point.xU + (index % 5) * 4,
        yU: point.yU + (index % 7) * 2,
      })),
      markerHeightsU: athleteIndices.map(() =>
        getMarkerHeightU({ kind: 'avatar3d' }, getMarkerScale(athleteIndices.length, 0)),
      ),
      cardAthletePoints: cards.map(() => point),
      standings: spec.crew.map((_, rank) => ({
        athleteIndex: spec.crew.length - 1 - rank,
        gapM: 880 * rank,
      })),
    });

  return {
    poster: buildOverlayFrame({ videoS: 0 }),
    summary: buildOverlayFrame({ videoS: 29.9 }),
    ...Object.fromEntries(points.map((point, index) => [`travel${index}`, buildTravelFrame(point, [])])),
    ...Object.fromEntries(
      listCards(spec).map((card, index) => [
        card.kind,
        buildTravelFrame(points[index % points.length], [card]),
      ]),
    ),
  };
}
