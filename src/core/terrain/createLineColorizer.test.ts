import { expect, test } from 'vitest';
import { createLineColorizer } from './createLineColorizer';

const timeS = Array.from({ length: 1001 }, (_, index) => index);
const buildSeries = (columns) => ({ timeS, distanceM: timeS.map((time) => 3 * time), ...columns });
const getWarmth = ([red, , blue]) => red - blue;

test('each leg keeps its colour until the next leg starts', () => {
  const legs = [
    { startS: 0, color: '#0000FF' },
    { startS: 400, color: '#FF0000' },
  ];
  const getColor = createLineColorizer({ kind: 'legs', legs }, buildSeries({}));
  expect([getColor(399), getColor(400)]).toEqual([
    [0, 0, 1],
    [1, 0, 0],
  ]);
});

test.each([
  { metric: 'pace', columns: { speedMps: timeS.map((time) => (time < 500 ? 2 : 4)) } },
  { metric: 'heartRate', columns: { heartRateBpm: timeS.map((time) => (time < 500 ? 120 : 170)) } },
  { metric: 'gradient', columns: { elevationM: timeS.map((time) => 0.3 * Math.abs(time - 500)) } },
])('$metric runs from blue at its lowest to red at its highest', ({ metric, columns }) => {
  const getColor = createLineColorizer({ kind: 'metric', metric }, buildSeries(columns));
  expect(getWarmth(getColor(200))).toBeLessThan(-0.5);
  expect(getWarmth(getColor(800))).toBeGreaterThan(0.5);
});

test('a steady heart rate is not stretched over the whole ramp', () => {
  const series = buildSeries({ heartRateBpm: timeS.map((time) => (time < 500 ? 150 : 151)) });
  const getColor = createLineColorizer({ kind: 'metric', metric: 'heartRate' }, series);
  expect(getWarmth(getColor(800)) - getWarmth(getColor(200))).toBeLessThan(0.3);
});
