import type { UserAssetId } from '../basics/AssetId';
import type { Point } from '../basics/frameGeometry';
import type { Pen } from '../overlay/Pen';

export function paintRoundPhoto(pen: Pen, assetId: UserAssetId, center: Point, radiusU: number): void {
  const box = { xU: center.xU - radiusU, yU: center.yU - radiusU, widthU: 2 * radiusU, heightU: 2 * radiusU };
  pen.withClip(box, radiusU, () => pen.drawImage(assetId, box));
}
