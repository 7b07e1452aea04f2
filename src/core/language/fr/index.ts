import type { Catalogue } from '../Catalogue';
import { app } from './app';
import { athlete } from './athlete';
import { camera } from './camera';
import { common } from './common';
import { decor } from './decor';
import { exporting } from './exporting';
import { importing } from './importing';
import { music } from './music';
import { permissions } from './permissions';
import { purchases } from './purchases';
import { route } from './route';
import { video } from './video';

export const fr: Catalogue = {
  ...common,
  ...app,
  ...importing,
  ...route,
  ...camera,
  ...purchases,
  ...video,
  ...athlete,
  ...exporting,
  ...music,
  ...decor,
  ...permissions,
};
