import type { UserAssetId } from '../basics/AssetId';

export interface SongAnalysis {
  readonly durationS: number;
  readonly tempoBpm: number;
  /** Beat times from the start of the song. */
  readonly beatsS: readonly number[];
}

/** The music that a project stores. */
export type MusicChoice =
  | { readonly kind: 'none' }
  | { readonly kind: 'bundled'; readonly trackId: BundledTrackId }
  | {
      readonly kind: 'own';
      readonly assetId: UserAssetId;
      readonly name: string;
      readonly analysis: SongAnalysis;
      readonly startS: number;
    };

/** Moods, in order: upbeat, cinematic, calm, electronic. */
export const BUNDLED_TRACK_IDS = ['stride', 'summit', 'drift', 'pulse'] as const;
export type BundledTrackId = (typeof BUNDLED_TRACK_IDS)[number];
