import type { ThemeId } from '../overlay/OverlaySpec';
import { basic } from './basic';
import { cinema } from './cinema';
import { finisher } from './finisher/finisher';
import { magazine } from './magazine';
import { minimal } from './minimal';
import { polaroid } from './polaroid';
import type { Theme } from './Theme';
import { year } from './year';

export const THEMES: Readonly<Record<ThemeId, Theme>> = {
  basic,
  minimal,
  year,
  finisher,
  cinema,
  magazine,
  polaroid,
};
