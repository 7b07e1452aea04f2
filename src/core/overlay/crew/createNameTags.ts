import type { Box } from '../../basics/frameGeometry';
import { clamp, getAt } from '../../basics/interpolation';
import { getCenter, getRight, ORIGIN } from '../boxes';
import type { OverlayFrame } from '../OverlayFrame';
import { pickTextColor } from '../palettes';
import type { Pen } from '../Pen';
import type { Stage } from '../Stage';
import { fitText } from '../text/fitText';
import { placeNameTags, TAG_HEIGHT_U } from './placeNameTags';

const PADDING_U = 1;
const MAX_NAME_WIDTH_U = 17;

/** Returns the painter of the crew's name tags. They stay inside `area` and clear of `obstacles`. */
export function createNameTags(stage: Stage, area: Box) {
  const { crew } = stage.spec;
  const nameArea = { ...ORIGIN, xU: PADDING_U, widthU: MAX_NAME_WIDTH_U, heightU: TAG_HEIGHT_U };
  const names = crew.map(({ name, color }) =>
    fitText(
      stage,
      name,
      nameArea,
      { font: 'label', sizeU: 2.4, color: pickTextColor(color) },
      { minSizeU: 2.1 },
    ),
  );
  const widthsU = names.map((name) => name.box.widthU + 2 * PADDING_U);

  return (pen: Pen, frame: OverlayFrame, obstacles: readonly Box[]): void => {
    const placements = placeNameTags(frame, widthsU, area, obstacles);
    for (const { athleteIndex, box, markerTop, opacity } of placements) {
      const leader = [markerTop, { xU: clamp(markerTop.xU, box.xU, getRight(box)), yU: getCenter(box).yU }];
      const stroke = getAt(crew, athleteIndex).color;
      pen.withOpacity(opacity, () => pen.drawPolyline(leader, { stroke, strokeWidthU: 0.25 }));
    }
    for (const { athleteIndex, box, opacity } of placements) {
      pen.withOpacity(opacity, () => {
        pen.drawBox(box, { fill: getAt(crew, athleteIndex).color }, 0.6);
        pen.withTransform({ origin: box }, () => getAt(names, athleteIndex).draw(pen, 1));
      });
    }
  };
}
