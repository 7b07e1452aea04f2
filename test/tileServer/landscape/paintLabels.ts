import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { getAt, lerp } from '../../../src/core/basics/interpolation';
import { getAncestorTile, type TileId } from '../../../src/core/geo/TileId';
import type { MapStyle } from '../../../src/core/maps/MapProvider';
import { TILE_SIZE_PX } from '../World';
import { computeLandness } from './computeLandness';
import { getPixelGrid, WORLD_SIZE } from './Grid';
import { deriveHash, getHash } from './noise';

interface Label {
  readonly x: number;
  readonly y: number;
  readonly name: string;
  readonly minZoom: number;
}

const NAME_STEMS =
  'Alder Ash Birch Clear Elm Fair Fern Glen Hazel High Lark Mill Oak Raven Stone Thorn Willow Wren'.split(
    ' ',
  );
const NAME_ENDINGS = 'bach bridge brook combe dale field ford holm mont ridge stead ton vale wick'.split(' ');
const TEXT_COLORS = {
  satLabels: { fill: '#ffffff', halo: '#000000b0' },
  standard: { fill: '#33373d', halo: '#ffffffe0' },
  dark: { fill: '#b9bdc4', halo: '#16181be0' },
};

let isFontRegistered = false;

/** Each tile holds one label: its parent's if that lies inside it, so a name stays put as the zoom rises. */
function getLabel(tile: TileId): Label {
  const tileSize = WORLD_SIZE / 2 ** tile.zoom;
  const inherited = tile.zoom > 0 ? getLabel(getAncestorTile(tile, tile.zoom - 1)) : null;
  if (
    inherited &&
    Math.floor(inherited.x / tileSize) === tile.x &&
    Math.floor(inherited.y / tileSize) === tile.y
  )
    return inherited;

  const positionHash = getHash(tile.x, tile.y, 50 + tile.zoom);
  const nameHash = getHash(tile.x, tile.y, 80 + tile.zoom);
  return {
    x: (tile.x + 0.15 + 0.7 * positionHash) * tileSize,
    y: (tile.y + 0.15 + 0.7 * deriveHash(positionHash)) * tileSize,
    name:
      getAt(NAME_STEMS, Math.floor(nameHash * NAME_STEMS.length)) +
      getAt(NAME_ENDINGS, Math.floor(deriveHash(nameHash) * NAME_ENDINGS.length)),
    minZoom: tile.zoom,
  };
}

/** Draws made-up place names over `pixels`, unless the style has no labels. */
export function paintLabels(pixels: Uint8ClampedArray, tile: TileId, style: MapStyle): void {
  if (style === 'satellite') return;
  isFontRegistered ||= Boolean(
    GlobalFonts.registerFromPath(
      require.resolve('@expo-google-fonts/archivo/600SemiBold/Archivo_600SemiBold.ttf'),
      'Label',
    ),
  );
  const { left, top, step } = getPixelGrid(tile);
  const context = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX).getContext('2d');
  context.textAlign = 'center';
  context.lineJoin = 'round';
  context.lineWidth = 3;
  context.fillStyle = TEXT_COLORS[style].fill;
  context.strokeStyle = TEXT_COLORS[style].halo;
  for (const offsetY of [-1, 0, 1]) {
    for (const offsetX of [-1, 0, 1]) {
      const { x, y, name, minZoom } = getLabel({ zoom: tile.zoom, x: tile.x + offsetX, y: tile.y + offsetY });
      if (getAt(computeLandness({ left: x, top: y, step: 1, size: 1 }), 0) < 0.5) continue;
      context.font = `${Math.min(22, 14 + 3 * (tile.zoom - minZoom))}px Label`;
      context.strokeText(name, (x - left) / step, (y - top) / step);
      context.fillText(name, (x - left) / step, (y - top) / step);
    }
  }

  const text = context.getImageData(0, 0, TILE_SIZE_PX, TILE_SIZE_PX).data;
  for (let index = 0; index < TILE_SIZE_PX ** 2; index++) {
    const opacity = (text[index * 4 + 3] ?? 0) / 255;
    for (let channel = 0; opacity > 0 && channel < 3; channel++) {
      pixels[index * 3 + channel] = lerp(
        getAt(pixels, index * 3 + channel),
        getAt(text, index * 4 + channel),
        opacity,
      );
    }
  }
}
