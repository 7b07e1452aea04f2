import type { Aspect } from '../basics/frameGeometry';
import type { HexColor, Units } from '../basics/units';
import type { Language } from '../language/Language';
import type { StatId } from '../stats/StatId';
import type { Summary } from '../stats/Summary';
import type { PaceTotals } from '../workout/Analysis';
import type { Decoration } from './Decoration';

export const THEME_IDS = ['basic', 'minimal', 'year', 'finisher', 'cinema', 'magazine', 'polaroid'] as const;
export type ThemeId = (typeof THEME_IDS)[number];

export const PANEL_THEME_IDS = ['broadcast', 'clean', 'glass', 'paper'] as const;
export type PanelThemeId = (typeof PANEL_THEME_IDS)[number];

export interface CrewEntry {
  readonly name: string;
  readonly color: HexColor;
  readonly totals: PaceTotals;
}

/** The values at the ends of the line's colour ramp: metres per second, beats per minute, or rise over run. */
export interface LineLegend {
  readonly metric: 'pace' | 'heartRate' | 'gradient';
  /** From `low` to `high`. */
  readonly colors: readonly HexColor[];
  readonly low: number;
  readonly high: number;
}

/** Everything that the 2D painters need and that is constant through the video. */
export interface OverlaySpec {
  readonly aspect: Aspect;
  readonly language: Language;
  readonly units: Units;
  readonly themeId: ThemeId;
  readonly panelTheme: PanelThemeId;
  readonly accentColor: HexColor;
  /** The stats that are switched on, whether or not the workout has their data. */
  readonly statIds: readonly StatId[];
  readonly summary: Summary;
  readonly race: { readonly name: string; readonly bib: string; readonly finishTimeS: number | null };
  /** In the order of the storyboard's athletes, the owner first; empty without a crew. */
  readonly crew: readonly CrewEntry[];
  /** Already fitted inside the video. */
  readonly decorations: readonly Decoration[];
  /** Null unless the line is coloured by a metric. */
  readonly legend: LineLegend | null;
  readonly mapCredit: string;
  readonly hasBranding: boolean;
}
