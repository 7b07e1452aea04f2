import { getPosition } from 'suncalc';
import { clamp, lerp, smoothstep } from '../basics/interpolation';
import { mixRgb, parseHexColor, type Rgb } from '../basics/Rgb';
import { RADIANS_PER_DEGREE } from '../basics/units';
import type { Vector } from '../geo/CameraPose';
import type { LatLon } from '../geo/LatLon';
import type { MapStyle } from './MapProvider';
import type { MapColoring, MapSpec } from './MapSpec';

interface Palette {
  readonly zenithColor: Rgb;
  readonly horizonColor: Rgb;
  /** The horizon on the sun's side. */
  readonly glowColor: Rgb;
  /** Thin haze; it turns into the sky's colour as it thickens. */
  readonly hazeColor: Rgb;
  /** Multipliers for ground that faces the sun and ground that faces away. Level ground gets their mean. */
  readonly sunlight: Rgb;
  readonly shade: Rgb;
  readonly saturation: number;
}

/** The sky, haze and light of one video. */
export interface Atmosphere extends Palette {
  /** A unit vector towards the sun. */
  readonly sunDirection: Vector;
  /** Scales how quickly the haze thickens with distance. */
  readonly hazeDensity: number;
}

function createSky(zenith: string, horizon: string, glow: string, haze: string) {
  return {
    zenithColor: parseHexColor(zenith),
    horizonColor: parseHexColor(horizon),
    glowColor: parseHexColor(glow),
    hazeColor: parseHexColor(haze),
  };
}

// Photos have shadows of their own, so their light is gentler than that of the drawn maps.
const PHOTO: Palette = {
  ...createSky('#2F78D6', '#B9D6F2', '#E4EEF4', '#6C9EE6'),
  sunlight: [1.3, 1.27, 1.18],
  shade: [0.84, 0.88, 0.96],
  saturation: 1.16,
};

const STYLE_PALETTES: Readonly<Record<MapStyle, Palette>> = {
  satellite: PHOTO,
  satLabels: PHOTO,
  standard: {
    ...createSky('#6FB1EC', '#E4EFF7', '#FAF6EC', '#C3D8EC'),
    sunlight: [1.12, 1.11, 1.07],
    shade: [0.68, 0.72, 0.8],
    saturation: 1.1,
  },
  dark: {
    ...createSky('#05070F', '#27324A', '#3C3F5C', '#141C2E'),
    sunlight: [1.75, 1.85, 2.1],
    shade: [0.4, 0.46, 0.62],
    saturation: 1,
  },
};

const COLORING_PALETTES: Readonly<Record<Exclude<MapColoring, 'natural'>, Palette>> = {
  goldenHour: {
    ...createSky('#4A6FAE', '#F4C39A', '#FFD98A', '#B58C8C'),
    sunlight: [1.75, 1.34, 0.86],
    shade: [0.7, 0.66, 0.8],
    saturation: 1.1,
  },
  night: {
    ...createSky('#040818', '#233763', '#41568C', '#101E42'),
    sunlight: [0.6, 0.78, 1.15],
    shade: [0.2, 0.28, 0.52],
    saturation: 0.4,
  },
  monochrome: {
    ...createSky('#4B4B4B', '#D2D2D2', '#F0F0F0', '#909090'),
    sunlight: [1.45, 1.45, 1.45],
    shade: [0.6, 0.6, 0.6],
    saturation: 0,
  },
};

/** Used when the workout has no time, or the sun was below the horizon. */
const DEFAULT_SUN = { azimuth: 225, altitude: 40 };
const TWILIGHT_ALTITUDE_DEG = -6;
/** A lower sun would leave slopes too dark to read, and a higher one would flatten the relief. */
const LIGHT_ALTITUDE_DEG = { min: 18, max: 55 };
/** Below this altitude the natural colouring warms, by at most `MAX_WARMTH` of the way to golden hour. */
const WARM_ALTITUDE_DEG = 16;
const MAX_WARMTH = 0.45;
const BLACK: Rgb = [0, 0, 0];
/** Distant labels are too foreshortened to read, so they fade sooner. */
const LABELLED_HAZE_DENSITY = 1.3;

function mixPalettes(from: Palette, to: Palette, fraction: number): Palette {
  return {
    zenithColor: mixRgb(from.zenithColor, to.zenithColor, fraction),
    horizonColor: mixRgb(from.horizonColor, to.horizonColor, fraction),
    glowColor: mixRgb(from.glowColor, to.glowColor, fraction),
    hazeColor: mixRgb(from.hazeColor, to.hazeColor, fraction),
    sunlight: mixRgb(from.sunlight, to.sunlight, fraction),
    shade: mixRgb(from.shade, to.shade, fraction),
    saturation: lerp(from.saturation, to.saturation, fraction),
  };
}

function getSun(epochMs: number | null, position: LatLon): typeof DEFAULT_SUN {
  if (epochMs === null) return DEFAULT_SUN;
  const sun = getPosition(new Date(epochMs), position.latDeg, position.lonDeg);
  return sun.altitude < TWILIGHT_ALTITUDE_DEG ? DEFAULT_SUN : sun;
}

/** A colouring's light suits photos. Unscaled, it would bleach the standard map or turn the dark map black. */
function exposeForStyle(palette: Palette, style: MapStyle): Palette {
  const exposure = { satellite: 1, satLabels: 1, standard: 0.72, dark: 1.5 }[style];
  return {
    ...palette,
    sunlight: mixRgb(BLACK, palette.sunlight, exposure),
    shade: mixRgb(BLACK, palette.shade, exposure),
  };
}

function getPalette({ style, coloring }: MapSpec, sunAltitudeDeg: number): Palette {
  if (coloring !== 'natural') return exposeForStyle(COLORING_PALETTES[coloring], style);
  if (STYLE_PALETTES[style] !== PHOTO) return STYLE_PALETTES[style];
  return mixPalettes(
    PHOTO,
    COLORING_PALETTES.goldenHour,
    MAX_WARMTH * smoothstep(WARM_ALTITUDE_DEG, 0, sunAltitudeDeg),
  );
}

export function getAtmosphere(map: MapSpec, position: LatLon): Atmosphere {
  const sun = getSun(map.sunEpochMs, position);
  const maxAltitudeDeg = map.coloring === 'goldenHour' ? LIGHT_ALTITUDE_DEG.min : LIGHT_ALTITUDE_DEG.max;
  const altitudeRad = clamp(sun.altitude, LIGHT_ALTITUDE_DEG.min, maxAltitudeDeg) * RADIANS_PER_DEGREE;
  const azimuthRad = sun.azimuth * RADIANS_PER_DEGREE;
  return {
    ...getPalette(map, sun.altitude),
    hazeDensity: map.imagery.hasLabels ? LABELLED_HAZE_DENSITY : 1,
    sunDirection: [
      Math.sin(azimuthRad) * Math.cos(altitudeRad),
      Math.cos(azimuthRad) * Math.cos(altitudeRad),
      Math.sin(altitudeRad),
    ],
  };
}
