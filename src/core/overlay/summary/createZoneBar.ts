import type { Box } from '../../basics/frameGeometry';
import { getAt } from '../../basics/interpolation';
import { formatDuration } from '../../language/formatTime';
import { ZONE_COLORS } from '../../stats/heartRateZone';
import { addWipe, createBoxDrawing, groupDrawings, type Drawing } from '../Drawing';
import { joinWithDots } from '../headings';
import { NEAR_BLACK } from '../palettes';
import type { Stage } from '../Stage';
import { fitText } from '../text/fitText';

const LABEL_STYLE = { font: 'label', sizeU: 1.9, color: NEAR_BLACK } as const;

/** The time in each heart-rate zone as one stacked bar, labelled where a zone has room. */
export function createZoneBar(stage: Stage, durationsS: readonly number[], box: Box): Drawing {
  const totalS = Math.max(
    1,
    durationsS.reduce((sum, durationS) => sum + durationS, 0),
  );
  let xU = box.xU;
  const zones = durationsS.map((durationS, index) => {
    const zoneBox = { ...box, xU, widthU: (box.widthU * durationS) / totalS };
    xU += zoneBox.widthU;
    const name = stage.t('video.zoneNumber', { number: index + 1 });
    const label = [joinWithDots([name, formatDuration(durationS)]), name].find(
      (text) => stage.measurer.measureText(text, LABEL_STYLE) < zoneBox.widthU - 1,
    );
    return groupDrawings([
      createBoxDrawing(zoneBox, { fill: getAt(ZONE_COLORS, index) }),
      fitText(stage, label ?? '', zoneBox, LABEL_STYLE, { alignX: 'center' }).draw,
    ]);
  });
  return addWipe(box, groupDrawings(zones));
}
