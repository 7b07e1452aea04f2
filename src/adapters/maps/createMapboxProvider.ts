import { SECONDS_PER_HOUR } from '../../core/basics/units';
import type { MapProvider, TileSource } from '../../core/maps/MapProvider';

export interface MapboxSettings {
  /** A public token (`pk.…`) without URL restrictions. */
  readonly token: string | undefined;
  readonly baseUrl?: string | undefined;
}

/** The longest that Mapbox's terms allow a device to keep a tile. */
const MAX_CACHE_AGE_S = 30 * 24 * SECONDS_PER_HOUR;
const MAX_IMAGERY_ZOOM = 18;
const MAX_TERRAIN_ZOOM = 14;
const STREETS_CREDIT = '© Mapbox © OpenStreetMap';
const SATELLITE_CREDIT = `${STREETS_CREDIT} © Maxar`;

export function createMapboxProvider({
  token,
  baseUrl = 'https://api.mapbox.com',
}: MapboxSettings): MapProvider {
  const createSource = (path: string, maxZoom: number, typicalTileBytes: number): TileSource => ({
    urlTemplate: `${baseUrl.replace(/\/$/, '')}${path}?access_token=${encodeURIComponent(token ?? '')}`,
    isTokenMissing: !token,
    tileSizePx: 512,
    maxZoom,
    maxCacheAgeS: MAX_CACHE_AGE_S,
    typicalTileBytes,
  });
  const createStyleSource = (styleId: string, typicalTileBytes: number) =>
    createSource(`/styles/v1/mapbox/${styleId}/tiles/512/{z}/{x}/{y}`, MAX_IMAGERY_ZOOM, typicalTileBytes);

  return {
    imagery: {
      satellite: {
        ...createSource('/v4/mapbox.satellite/{z}/{x}/{y}@2x.jpg90', MAX_IMAGERY_ZOOM, 90_000),
        hasLabels: false,
        credit: SATELLITE_CREDIT,
      },
      satLabels: {
        ...createStyleSource('satellite-streets-v12', 80_000),
        hasLabels: true,
        credit: SATELLITE_CREDIT,
      },
      standard: { ...createStyleSource('streets-v12', 45_000), hasLabels: true, credit: STREETS_CREDIT },
      dark: { ...createStyleSource('dark-v11', 30_000), hasLabels: true, credit: STREETS_CREDIT },
    },
    terrain: {
      ...createSource('/v4/mapbox.terrain-rgb/{z}/{x}/{y}@2x.pngraw', MAX_TERRAIN_ZOOM, 250_000),
      encoding: 'mapbox',
    },
    attributions: [
      { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
      { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
      { label: '© Maxar', url: 'https://www.maxar.com/' },
      { label: 'Improve this map', url: 'https://apps.mapbox.com/feedback/' },
    ],
  };
}
