import type { Ground } from './Ground';
import type { PlanePoint, WorldPoint } from './WorldSpace';

export function placeOnGround({ xM, yM }: PlanePoint, ground: Ground): WorldPoint {
  return { xM, yM, zM: ground.getHeightM(xM, yM) };
}
