import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildStoryboard } from '../../../test/builders/buildStoryboard';
import { buildWorkout } from '../../../test/builders/buildWorkout';
import { ASPECTS } from '../basics/frameGeometry';
import { measureMarginU } from '../overlay/boxes';
import { PANEL_THEME_IDS, THEME_IDS } from '../overlay/OverlaySpec';
import { getFrameBox } from '../overlay/safeArea';
import { STAT_IDS } from '../stats/StatId';
import { getFraming } from './getFraming';

const { overlay } = buildStoryboard({
  workout: buildWorkout({ heartRateBpm: 150, cadencePerMin: 85, powerW: 250 }),
});

function getBoxes(choices) {
  const { introRoute, athlete, outroRoute } = getFraming({ ...overlay, ...choices }, 0);
  return { introRoute, athlete, outroRoute };
}

test.each(THEME_IDS)(
  'with the default stats, %s leaves the route a quarter of the short side in every aspect',
  (themeId) => {
    for (const aspect of ASPECTS) {
      for (const [name, box] of Object.entries(getBoxes({ themeId, aspect }))) {
        expect.soft(Math.min(box.widthU, box.heightU), `${aspect} ${name}`).toBeGreaterThanOrEqual(25);
      }
    }
  },
);

test('any choice leaves the camera boxes inside the frame', () => {
  const member = { name: 'Jo', color: '#FFFFFF', totals: overlay.summary.totals };
  const choice = fc.record({
    themeId: fc.constantFrom(...THEME_IDS),
    aspect: fc.constantFrom(...ASPECTS),
    panelTheme: fc.constantFrom(...PANEL_THEME_IDS),
    statIds: fc.oneof(fc.constant(STAT_IDS), fc.subarray([...STAT_IDS])),
    legend: fc.constantFrom(null, { metric: 'pace', low: 2, high: 4 }),
    crew: fc.constantFrom([], Array(21).fill(member)),
  });
  const property = fc.property(choice, (choices) => {
    for (const box of Object.values(getBoxes(choices))) {
      expect(measureMarginU(box, getFrameBox(choices.aspect))).toBeGreaterThan(0);
      expect(Math.min(box.widthU, box.heightU)).toBeGreaterThan(12);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
