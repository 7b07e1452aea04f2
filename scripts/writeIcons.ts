import path from 'node:path';
import sharp from 'sharp';
import { LOGO_DIAMETER, LOGO_PATHS } from '../src/core/overlay/logo';
import { COLORS } from '../src/ui/kit/tokens';
import { REPOSITORY_ROOT } from './buildEnginePage';

interface Icon {
  readonly sizePx: number;
  /** The diameter of the circle that holds the mark, as a fraction of `sizePx`. */
  readonly scale: number;
  readonly palette: { readonly mountain: string; readonly flight: string };
  readonly background?: string;
}

const COLOR = { mountain: COLORS.accent, flight: COLORS.text };
/** Android tints these icons, and uses only their alpha channel. */
const WHITE = { mountain: '#fff', flight: '#fff' };
/** A launcher may mask all of an adaptive icon but a circle of 66/108 of its size. */
const ADAPTIVE_SCALE = 0.56;

const ICONS: Readonly<Record<string, Icon>> = {
  icon: { sizePx: 1024, scale: 0.88, palette: COLOR, background: COLORS.background },
  adaptive: { sizePx: 1024, scale: ADAPTIVE_SCALE, palette: COLOR },
  monochrome: { sizePx: 1024, scale: ADAPTIVE_SCALE, palette: WHITE },
  splash: { sizePx: 1024, scale: 0.96, palette: COLOR },
  notification: { sizePx: 96, scale: 1.12, palette: WHITE },
};

function createSvg({ sizePx, scale, palette }: Icon): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
    <g transform="translate(${sizePx / 2} ${sizePx / 2}) scale(${(scale * sizePx) / LOGO_DIAMETER})">
      <path d="${LOGO_PATHS.mountain}" fill="${palette.mountain}"/>
      <path d="${LOGO_PATHS.flight}" fill="${palette.flight}"/>
    </g>
  </svg>`;
}

async function writeIcons(): Promise<void> {
  for (const [name, icon] of Object.entries(ICONS)) {
    const image = sharp(Buffer.from(createSvg(icon)));
    // The App Store refuses an icon with an alpha channel.
    if (icon.background) image.flatten({ background: icon.background });
    await image.toFile(path.join(REPOSITORY_ROOT, `assets/icons/${name}.png`));
  }
}

void writeIcons();
