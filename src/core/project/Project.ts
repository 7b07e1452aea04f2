import type { Avatar } from '../athlete/Avatar';
import type { MarkerKind } from '../athlete/Marker';
import type { UserAssetId } from '../basics/AssetId';
import type { Aspect } from '../basics/frameGeometry';
import type { HexColor, Interval, Units, WorkoutS } from '../basics/units';
import type { CameraMode } from '../camera/Flight';
import type { Language } from '../language/Language';
import type { MapStyle } from '../maps/MapProvider';
import type { MapColoring } from '../maps/MapSpec';
import type { MusicChoice } from '../music/MusicChoice';
import type { HighlightKind } from '../overlay/Card';
import type { Decoration } from '../overlay/Decoration';
import type { PanelThemeId, ThemeId } from '../overlay/OverlaySpec';
import type { LineMetric } from '../route/LineStyle';
import type { StatId } from '../stats/StatId';
import type { Segment, Sport } from '../workout/Workout';

export const DESTINATIONS = ['story', 'reels', 'shorts', 'youtube'] as const;
export type Destination = (typeof DESTINATIONS)[number];

export const RESOLUTIONS = [720, 1080] as const;
export const FRAME_RATES = [24, 30, 60] as const;

export interface Photo {
  readonly id: string;
  readonly assetId: UserAssetId;
  /** Width divided by height. */
  readonly aspectRatio: number;
  readonly caption: string;
  readonly workoutS: WorkoutS;
  /** Kept in the project but left out of the video. */
  readonly isExcluded?: boolean;
}

export interface CrewMember {
  readonly id: string;
  readonly workoutId: string;
  readonly name: string;
  readonly color: HexColor;
  readonly marker: Exclude<MarkerKind, 'photo'>;
}

export interface NamedSegment extends Segment {
  readonly name: string | null;
}

export interface ExportSettings {
  readonly aspect: Aspect;
  /** The short side, in pixels. */
  readonly res: (typeof RESOLUTIONS)[number];
  readonly fps: (typeof FRAME_RATES)[number];
  /** `auto` is the default speed-up, fitted to the length cap: the user has not set a length. */
  readonly lengthMode: 'auto' | 'speedup' | 'fixed';
  readonly speedup: number;
  readonly fixedS: number;
}

/** The user's choices, already clamped. Plain JSON. */
export interface Project extends ExportSettings {
  readonly id: string;
  readonly workoutId: string;
  readonly updatedAtMs: number;
  readonly mode: 'simple' | 'advanced';
  readonly destination: Destination | null;

  readonly title: string;
  readonly sport: Sport;
  /** The user's maximum heart rate, for zones; null uses an estimate. */
  readonly maxHeartRateBpm: number | null;
  readonly units: Units;
  readonly videoLang: Language;

  readonly camera: CameraMode;
  /** From -1 (closer) to 1 (wider). */
  readonly cameraDistance: number;
  /** `auto` stays near north on a labelled map and is free otherwise. */
  readonly cameraHeading: 'auto' | 'free' | 'north';
  /** 0..1. */
  readonly highlightEmphasis: number;
  readonly highlightToggles: Readonly<Record<HighlightKind, boolean>>;
  readonly mapStyle: MapStyle;
  readonly mapColoring: MapColoring;

  readonly marker: MarkerKind;
  readonly badgeAssetId: UserAssetId | null;
  readonly avatar: Avatar;

  readonly themeId: ThemeId;
  readonly raceName: string;
  readonly bib: string;
  /** The official time; null uses the recording's. */
  readonly finishTimeS: number | null;

  readonly decorations: readonly Decoration[];
  readonly photos: readonly Photo[];

  readonly statToggles: Readonly<Record<StatId, boolean>>;
  readonly panelTheme: PanelThemeId;
  readonly routeColor: HexColor;
  readonly routeColorBy: LineMetric | 'solid';

  readonly music: MusicChoice;
  /** 0..1. */
  readonly musicVolume: number;

  readonly trim: Interval<WorkoutS> | null;
  /** 0, or 200..500. */
  readonly privacyM: number;
  /** Whether later passes through the end circles are hidden. `undecided` hides them. */
  readonly privacyPasses: 'undecided' | 'hide' | 'show';
  readonly skipStops: boolean;
  /** The user's own legs; null uses the workout's. */
  readonly segments: readonly NamedSegment[] | null;
  /** The owner's name tag in a crew video; empty uses "Me". */
  readonly ownerName: string;
  readonly crew: readonly CrewMember[];
  readonly follow:
    { readonly kind: 'leader' | 'owner' } | { readonly kind: 'member'; readonly memberId: string };
}

export type ProjectEdit = (project: Project) => Project;
