import { SECONDS_PER_HOUR } from '../../core/basics/units';
import type { ImagerySource, MapProvider } from '../../core/maps/MapProvider';

const MAX_CACHE_AGE_S = 90 * 24 * SECONDS_PER_HOUR;
const TERRAIN_CREDIT = 'Terrain: Mapzen, USGS and others';

function createEoxSource(layer: string, maxZoom: number, hasLabels: boolean, credit: string): ImagerySource {
  return {
    // WMTS puts the row before the column.
    urlTemplate: `https://tiles.maps.eox.at/wmts/1.0.0/${layer}/default/g/{z}/{y}/{x}.jpg`,
    tileSizePx: 256,
    maxZoom,
    maxCacheAgeS: MAX_CACHE_AGE_S,
    typicalTileBytes: 18_000,
    hasLabels,
    credit: `${credit} · ${TERRAIN_CREDIT}`,
  };
}

/** Needs no token. It has no labelled satellite map and no dark map, so those styles show the satellite picture. */
export function createOpenDataProvider(): MapProvider {
  // The layer without a year is the 2016 mosaic, the only one under CC BY 4.0.
  const satellite = createEoxSource(
    's2cloudless_3857',
    14,
    false,
    's2maps.eu © EOX, Copernicus Sentinel data 2016',
  );
  return {
    imagery: {
      satellite,
      satLabels: satellite,
      standard: createEoxSource('osm_3857', 17, true, '© OpenStreetMap © EOX'),
      dark: satellite,
    },
    terrain: {
      urlTemplate: 'https://s3.amazonaws.com/elevation-tiles-prod/terrarium/{z}/{x}/{y}.png',
      tileSizePx: 256,
      maxZoom: 15,
      maxCacheAgeS: MAX_CACHE_AGE_S,
      typicalTileBytes: 90_000,
      encoding: 'terrarium',
    },
    attributions: [
      {
        label:
          'Sentinel-2 cloudless by EOX IT Services GmbH (contains modified Copernicus Sentinel data 2016)',
        url: 'https://s2maps.eu/',
      },
      { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
      {
        label: 'Terrain Tiles: Mapzen, USGS and others',
        url: 'https://github.com/tilezen/joerd/blob/master/docs/attribution.md',
      },
    ],
  };
}
