import type { Units } from '../../core/basics/units';
import type { Language } from '../../core/language/Language';
import type { Project } from '../../core/project/Project';

export type MarkerChoice = Pick<Project, 'marker' | 'badgeAssetId' | 'avatar'>;

export interface Settings {
  readonly language: Language;
  /** The default for new projects, like `units` and `privacyM`. */
  readonly videoLang: Language;
  readonly units: Units;
  readonly privacyM: number;
  readonly sendsCrashReports: boolean;
  /** Offsets the privacy circles. Drawn once per install, so that several videos do not reveal their centre. */
  readonly privacySeed: number;
  /** The marker and avatar last chosen, which new projects start with. */
  readonly lastMarker: MarkerChoice | null;
}
