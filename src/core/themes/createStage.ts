import { createVideoTranslator } from '../language/VideoTranslator';
import type { MapStyle } from '../maps/MapProvider';
import type { OverlaySpec } from '../overlay/OverlaySpec';
import { createPicturePalette } from '../overlay/palettes';
import type { TextMeasurer } from '../overlay/Pen';
import { getFrameBox } from '../overlay/safeArea';
import type { Stage } from '../overlay/Stage';
import { THEMES } from './themes';

export function createStage(spec: OverlaySpec, mapStyle: MapStyle, measurer: TextMeasurer): Stage {
  return {
    spec,
    mapStyle,
    measurer,
    t: createVideoTranslator(spec.language),
    units: spec.units,
    frame: getFrameBox(spec.aspect),
    typography: THEMES[spec.themeId].typography,
    palette: createPicturePalette(spec.accentColor, mapStyle),
  };
}
