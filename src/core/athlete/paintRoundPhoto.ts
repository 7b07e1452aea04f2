import type { UserAssetId } from '../basics/AssetId';
import type { Box, Point } from '../basics/frameGeometry';
import { centerBox } from '../overlay/boxes';
import type { Pen } from '../overlay/Pen';

const FACE_ZOOM = 1.25;

function createSquare(center: Point, halfSideU: number): Box {
  return centerBox(center, { widthU: 2 * halfSideU, heightU: 2 * halfSideU });
}

export function paintRoundPhoto(
  pen: Pen,
  assetId: UserAssetId,
  center: Point,
  radiusU: number,
  zoom = 1,
): void {
  pen.withClip(createSquare(center, radiusU), radiusU, () =>
    pen.drawImage(assetId, createSquare(center, radiusU * zoom)),
  );
}

/** The badge as an avatar's face: enlarged, which crops most of its background, and with a rim. */
export function paintPhotoFace(pen: Pen, assetId: UserAssetId, center: Point, radiusU: number): void {
  paintRoundPhoto(pen, assetId, center, radiusU, FACE_ZOOM);
  pen.drawEllipse(center, radiusU, radiusU, { stroke: '#FFFFFF', strokeWidthU: radiusU / 16 });
}
