import type { UserAssetId } from '../basics/AssetId';

export interface SongAnalysis {
  readonly durationS: number;
  /** Null for a song without a steady beat. */
  readonly tempoBpm: number | null;
  /** Beat times from the start of the song. */
  readonly beatsS: readonly number[];
  /** The loudness of each second. */
  readonly levelsLufs: readonly number[];
}

export interface OwnSong {
  readonly kind: 'own';
  readonly assetId: UserAssetId;
  readonly name: string;
  readonly analysis: SongAnalysis;
  readonly startS: number;
}

/** The music that a project stores. */
export type MusicChoice =
  { readonly kind: 'none' } | { readonly kind: 'bundled'; readonly trackId: BundledTrackId } | OwnSong;

/** Moods, in order: upbeat, cinematic, calm, electronic. */
export const BUNDLED_TRACK_IDS = ['stride', 'summit', 'drift', 'pulse'] as const;
export type BundledTrackId = (typeof BUNDLED_TRACK_IDS)[number];
