import type { AssetId } from '../basics/AssetId';
import type { Storyboard } from './Storyboard';

/** The photos and badges that a storyboard draws. */
export function listImageAssets({ timeline, athletes }: Storyboard): AssetId[] {
  return [
    ...timeline.cards.flatMap((card) => (card.kind === 'photo' ? [card.assetId] : [])),
    ...athletes.flatMap(({ marker }) => marker.badgeAssetId ?? []),
  ];
}
