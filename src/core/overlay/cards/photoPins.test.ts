import { expect, test } from 'vitest';
import { buildOverlayFrame } from '../../../../test/builders/buildOverlayFrame';
import { listVisiblePhotos } from './photoPins';

const buildPhotos = (point) =>
  Array.from({ length: 30 }, (_, index) => ({
    card: { kind: 'photo', assetId: `user:${index}`, startS: 3 * index, endS: 3 * index + 2 },
    point,
  }));

test('of 30 photos, a frame needs one at full size and its neighbours as thumbnails', () => {
  const frame = buildOverlayFrame({ videoS: 31, cards: buildPhotos({ xU: 50, yU: 50 }) });
  expect(listVisiblePhotos(frame)).toEqual({ full: ['user:10'], thumbnail: ['user:9', 'user:11'] });
});

test('a photo without an anchor has a card but no pin', () => {
  const frame = buildOverlayFrame({ videoS: 31, cards: buildPhotos(null) });
  expect(listVisiblePhotos(frame)).toEqual({ full: ['user:10'], thumbnail: [] });
});
