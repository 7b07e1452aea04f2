import { expect, test } from 'vitest';
import { getAtmosphere } from './getAtmosphere';

const getAlpineAtmosphere = (isoTime) =>
  getAtmosphere(
    { style: 'satellite', coloring: 'natural', imagery: {}, sunEpochMs: Date.parse(isoTime) },
    { latDeg: 47, lonDeg: 10 },
  );

test('the morning sun stands in the east and the evening sun in the west', () => {
  expect(getAlpineAtmosphere('2026-08-22T06:00Z').sunDirection[0]).toBeGreaterThan(0.8);
  expect(getAlpineAtmosphere('2026-08-22T16:30Z').sunDirection[0]).toBeLessThan(-0.8);
});

test('a night run is as bright as a run at noon', () => {
  expect(getAlpineAtmosphere('2026-08-22T23:00Z').sunlight).toEqual(
    getAlpineAtmosphere('2026-08-22T11:30Z').sunlight,
  );
});

test('a low sun is warmer than a high one', () => {
  const getWarmth = ({ sunlight }) => sunlight[0] / sunlight[2];
  expect(getWarmth(getAlpineAtmosphere('2026-08-22T18:00Z'))).toBeGreaterThan(
    getWarmth(getAlpineAtmosphere('2026-08-22T11:30Z')),
  );
});
