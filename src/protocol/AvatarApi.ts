import type { AvatarPortrait } from '../core/athlete/AvatarPortrait';
import type { HexColor } from '../core/basics/units';

/** The avatar builder's live figure and pictures. A portrait's badge must be uploaded first. */
export interface AvatarApi {
  /** Fills the page with the animated figure. It resolves once the figure is drawn. */
  showAvatar(request: {
    readonly portrait: AvatarPortrait;
    readonly backgroundColor: HexColor;
  }): Promise<void>;
  /** Turns the live figure clockwise, as seen from above. */
  turnAvatar(angleDeg: number): void;
  /** A transparent, square PNG as base64. */
  renderAvatarPicture(request: {
    readonly portrait: AvatarPortrait;
    readonly sizePx: number;
  }): Promise<string>;
}
