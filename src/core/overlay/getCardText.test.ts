import { expect, test } from 'vitest';
import { getCardText } from './getCardText';

test.each([
  [{ kind: 'rest', restS: 180 }, 'km', 'Rest 03:00'],
  [{ kind: 'rest', restS: 3725 }, 'km', 'Rest 1:02:05'],
  [{ kind: 'T1', durationS: 95, nextSport: 'ride' }, 'km', 'T1 · Transition 1:35 · Next: Ride'],
  [{ kind: 'maxSpeed', speedMps: 20, sport: 'ride' }, 'km', 'Top speed 72.0 km/h'],
  [{ kind: 'maxSpeed', speedMps: 4, sport: 'run' }, 'mi', 'Fastest pace 6:42 /mi'],
  [{ kind: 'maxSpeed', speedMps: 1, sport: 'swim' }, 'km', 'Fastest pace 1:40 /100 m'],
  [{ kind: 'km', unitCount: 5 }, 'mi', '5 mi'],
  [
    { kind: 'peak', elevationM: 1000, merged: [{ kind: 'hrMax', heartRateBpm: 181 }] },
    'mi',
    'Highest point 3,281 ft · Max heart rate 181 bpm',
  ],
])('%o in %s reads "%s"', (card, units, expected) => {
  expect(getCardText(card, { language: 'en', units, crew: [] })).toBe(expected);
});
