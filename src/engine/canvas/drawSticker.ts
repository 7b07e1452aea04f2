import { getAt } from '../../core/basics/interpolation';
import type { PlanePoint } from '../../core/geo/WorldSpace';
import { createSticker, STICKER_SIZE } from '../../core/overlay/createSticker';
import type { RoutePath } from '../../core/route/RouteSet';
import { createStage } from '../../core/themes/createStage';
import { listFontIds } from '../../core/themes/listFontAssets';
import { LINK } from '../../core/workout/Track';
import type { Content } from '../EngineContext';
import { createContext } from './createContext';
import { createImageStore } from './createImageStore';
import { createTypesetter } from './createTypesetter';
import { loadFonts } from './loadFonts';
import { paintWithPen } from './paintWithPen';

const PX_PER_U = 10.8;

function splitAtGaps({ xM, yM, link }: RoutePath): PlanePoint[][] {
  const lines: PlanePoint[][] = [];
  link.forEach((linkKind, index) => {
    if (index === 0 || linkKind === LINK.none) lines.push([]);
    lines.at(-1)?.push({ xM: getAt(xM, index), yM: getAt(yM, index) });
  });
  return lines;
}

/** The stats and the shape of the owner's visible route, on a transparent canvas. */
export async function drawSticker({ storyboard, assets }: Content): Promise<HTMLCanvasElement> {
  const { overlay, routes } = storyboard;
  await loadFonts(listFontIds(overlay), assets);
  const typesetter = createTypesetter(overlay.language);
  // A sticker is laid over a photo, so it takes the colours that suit satellite imagery.
  const sticker = createSticker(
    createStage(overlay, 'satellite', typesetter),
    splitAtGaps(getAt(routes.paths, 0)),
  );
  const context = createContext(STICKER_SIZE.widthU * PX_PER_U, STICKER_SIZE.heightU * PX_PER_U);
  paintWithPen({ context, pxPerU: PX_PER_U }, { typesetter, images: createImageStore(assets) }, (pen) =>
    sticker(pen, 1),
  );
  return context.canvas;
}
