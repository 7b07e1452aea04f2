import { CanvasTexture, LinearFilter, type Texture } from 'three';
import type { Outfit } from '../../core/athlete/Outfit';
import { CENTIMETRES_PER_METRE, paintFace } from '../../core/athlete/paintFace';
import { createContext } from '../canvas/createContext';
import { paintWithPen } from '../canvas/paintWithPen';
import type { Assets } from '../EngineContext';
import { loadBadgeResources } from './loadBadgeResources';
import type { MeshDetail } from './mesh/PartMesh';

/** The side of the square that is projected on the head from the front. */
export const FACE_SIZE_M = 0.3;

/** Close to the size at which each is drawn, so that no mipmaps are needed. */
const FACE_SIZES_PX: Readonly<Record<MeshDetail, number>> = { crowd: 48, video: 64, closeUp: 384 };

export async function createFaceTexture(
  outfit: Outfit,
  assets: Assets,
  detail: MeshDetail,
): Promise<Texture> {
  const resources = await loadBadgeResources(outfit.faceAssetId, assets);
  const sizePx = FACE_SIZES_PX[detail];
  const sizeCm = FACE_SIZE_M * CENTIMETRES_PER_METRE;
  const context = createContext(sizePx, sizePx);
  paintWithPen({ context, pxPerU: sizePx / sizeCm }, resources, (pen) => {
    pen.withTransform({ origin: { xU: sizeCm / 2, yU: sizeCm / 2 } }, () => paintFace(pen, outfit));
  });
  resources.images.dispose();
  const texture = new CanvasTexture(context.canvas);
  texture.premultiplyAlpha = true;
  texture.generateMipmaps = false;
  texture.minFilter = LinearFilter;
  return texture;
}
