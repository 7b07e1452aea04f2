import { fail, succeed, type Result } from '../../src/core/basics/Result';
import type { TileId } from '../../src/core/geo/TileId';
import type { MapStyle } from '../../src/core/maps/MapProvider';

export interface TileJob {
  readonly layer: MapStyle | 'terrain';
  readonly tile: TileId;
  readonly sizePx: number;
}

export interface HttpError {
  readonly status: number;
  readonly message: string;
}

const MAX_ZOOM = 22;
const TILE_PATH = /^(?<prefix>.+)\/(?<zoom>\d+)\/(?<x>\d+)\/(?<y>\d+)(?<scale>@2x)?(\.\w+)?$/;

const LAYERS_BY_PREFIX: Readonly<Record<string, Omit<TileJob, 'tile'>>> = {
  '/v4/mapbox.satellite': { layer: 'satellite', sizePx: 256 },
  '/v4/mapbox.terrain-rgb': { layer: 'terrain', sizePx: 256 },
  '/styles/v1/mapbox/satellite-streets-v12/tiles/512': { layer: 'satLabels', sizePx: 512 },
  '/styles/v1/mapbox/streets-v12/tiles/512': { layer: 'standard', sizePx: 512 },
  '/styles/v1/mapbox/dark-v11/tiles/512': { layer: 'dark', sizePx: 512 },
};

/** Reads a path of Mapbox's Raster Tiles API or Static Tiles API. */
export function parseTilePath(path: string): Result<TileJob, HttpError> {
  const groups = TILE_PATH.exec(path)?.groups ?? {};
  const match = LAYERS_BY_PREFIX[groups.prefix ?? ''];
  if (!match) return fail({ status: 404, message: 'Not Found' });

  const tile = { zoom: Number(groups.zoom), x: Number(groups.x), y: Number(groups.y) };
  if (tile.zoom > MAX_ZOOM)
    return fail({ status: 422, message: `Zoom level must be between 0-${MAX_ZOOM}.` });
  if (Math.max(tile.x, tile.y) >= 2 ** tile.zoom) return fail({ status: 404, message: 'Tile not found' });
  return succeed({ layer: match.layer, tile, sizePx: match.sizePx * (groups.scale ? 2 : 1) });
}
