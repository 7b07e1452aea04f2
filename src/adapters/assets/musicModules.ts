import drift from '../../../assets/music/drift.mp3';
import pulse from '../../../assets/music/pulse.mp3';
import stride from '../../../assets/music/stride.mp3';
import summit from '../../../assets/music/summit.mp3';
import type { BundledAssetId } from '../../core/basics/AssetId';
import { getTrackAssetId } from '../../core/music/bundledTracks';

export const MUSIC_MODULES: Readonly<Record<BundledAssetId, number>> = {
  [getTrackAssetId('stride')]: stride,
  [getTrackAssetId('summit')]: summit,
  [getTrackAssetId('drift')]: drift,
  [getTrackAssetId('pulse')]: pulse,
};
