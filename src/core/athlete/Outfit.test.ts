import { expect, test } from 'vitest';
import { createCrewAvatar, DEFAULT_AVATAR } from './Avatar';
import { resolveOutfit } from './Outfit';

const BADGE = 'user:badge.jpg';

function buildOutfit({ sport = 'run', badgeAssetId = null, ...choices }) {
  return resolveOutfit({ avatar: { ...DEFAULT_AVATAR, ...choices }, badgeAssetId }, sport);
}

test.each([
  { face: 'auto', badgeAssetId: BADGE, expected: BADGE },
  { face: 'auto', badgeAssetId: null, expected: null },
  { face: 'drawn', badgeAssetId: BADGE, expected: null },
  { face: 'photo', badgeAssetId: BADGE, expected: BADGE },
  { face: 'photo', badgeAssetId: null, expected: null },
])('face $face with badge $badgeAssetId shows $expected', ({ expected, ...choices }) => {
  expect(buildOutfit(choices).faceAssetId).toBe(expected);
});

test('automatic headwear follows the sport', () => {
  const hats = ['swim', 'ride', 'run'].map((sport) => buildOutfit({ headwear: 'auto', sport }).hat);
  expect(hats).toEqual(['swimCap', 'helmet', null]);
});

test('chosen headwear stays on in every sport', () => {
  expect(buildOutfit({ headwear: 'cap', sport: 'ride' }).hat).toBe('cap');
});

test('an animal has its own fur and no hair', () => {
  const outfit = buildOutfit({ head: 'fox', hair: 'long' });
  expect(outfit.hair).toBe('bald');
  expect(outfit.colors.skin).not.toBe(DEFAULT_AVATAR.colors.skin);
});

test("a crew member's avatar wears the member's colour", () => {
  expect(buildOutfit(createCrewAvatar('#123456', 19)).colors).toMatchObject({
    top: '#123456',
    bike: '#123456',
  });
});
