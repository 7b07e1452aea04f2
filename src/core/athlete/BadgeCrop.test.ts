import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createBadgeCrop, getCropRectangle, MAX_BADGE_ZOOM, panCrop, zoomCrop } from './BadgeCrop';

const PHOTO = { widthPx: 1200, heightPx: 800 };
const INITIAL_CROP = createBadgeCrop(PHOTO);

test('a new crop is the largest centred square', () => {
  expect(getCropRectangle(INITIAL_CROP, PHOTO)).toEqual({ xPx: 200, yPx: 0, widthPx: 800, heightPx: 800 });
});

test('dragging the photo to the right reveals its left', () => {
  expect(getCropRectangle(panCrop(INITIAL_CROP, PHOTO, { x: 0.1, y: 0 }), PHOTO).xPx).toBe(120);
});

test('a pinch keeps the point between the fingers in position', () => {
  const crop = zoomCrop(INITIAL_CROP, PHOTO, 2, { x: 0.5, y: -0.5 });
  expect(getCropRectangle(crop, PHOTO)).toEqual({ xPx: 600, yPx: 0, widthPx: 400, heightPx: 400 });
});

test('the zoom is clamped', () => {
  expect([0.2, 100].map((zoom) => zoomCrop(INITIAL_CROP, PHOTO, zoom).zoom)).toEqual([1, MAX_BADGE_ZOOM]);
});

test('no sequence of gestures moves the crop outside the photo', () => {
  const anySidePx = fc.integer({ min: 1, max: 16_000 });
  const anyOffset = fc.double({ min: -3, max: 3, noNaN: true });
  const anyGesture = fc.record({
    zoom: fc.double({ min: 0, max: 20, noNaN: true }),
    x: anyOffset,
    y: anyOffset,
  });
  const property = fc.property(
    fc.record({ widthPx: anySidePx, heightPx: anySidePx }),
    fc.array(anyGesture),
    (photo, gestures) => {
      const crop = gestures.reduce(
        (current, gesture) => panCrop(zoomCrop(current, photo, gesture.zoom, gesture), photo, gesture),
        createBadgeCrop(photo),
      );
      const { xPx, yPx, widthPx, heightPx } = getCropRectangle(crop, photo);
      return (
        widthPx >= 1 &&
        xPx >= 0 &&
        yPx >= 0 &&
        xPx + widthPx <= photo.widthPx &&
        yPx + heightPx <= photo.heightPx
      );
    },
  );
  fc.assert(property, { seed: 7 });
});
