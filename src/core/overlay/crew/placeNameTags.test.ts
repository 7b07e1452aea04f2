import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildOverlayFrame } from '../../../../test/builders/buildOverlayFrame';
import { measureGapU } from '../boxes';
import { placeNameTags } from './placeNameTags';

function placeTags(athletePoints) {
  const frame = buildOverlayFrame({ athletePoints, markerHeightsU: athletePoints.map(() => 3) });
  return placeNameTags(
    frame,
    athletePoints.map(() => 12),
    { xU: 0, yU: 0, widthU: 100, heightU: 100 },
    [],
  );
}

test('six athletes at one point all have a fully visible tag', () => {
  expect(placeTags(Array(6).fill({ xU: 50, yU: 50 })).map(({ opacity }) => opacity)).toEqual(
    Array(6).fill(1),
  );
});

test('no two tags collide, wherever 21 athletes are', () => {
  const coordinate = fc.integer({ min: 30, max: 70 });
  const points = fc.array(fc.record({ xU: coordinate, yU: coordinate }), { minLength: 21, maxLength: 21 });
  const property = fc.property(points, (athletePoints) => {
    const boxes = placeTags(athletePoints).map(({ box }) => box);
    const gapsU = boxes.flatMap((box, index) =>
      boxes.slice(index + 1).map((other) => measureGapU(box, other)),
    );
    expect(boxes).toHaveLength(7);
    expect(Math.min(...gapsU)).toBeGreaterThan(0);
  });
  fc.assert(property, { seed: 1 });
});
