import { clamp, smoothstep } from '../../../src/core/basics/interpolation';
import { RADIANS_PER_DEGREE } from '../../../src/core/basics/units';
import {
  createField,
  getCoveringGrid,
  resampleSmoothly,
  sampleField,
  toMapUnits,
  WORLD_SIZE,
  type Field,
  type Grid,
} from './Grid';
import { createNoise } from './noise';

type Position = readonly [latDeg: number, lonDeg: number];
type MountainRange = readonly [from: Position, to: Position, radiusKm: number, summitM: number];

const MOUNTAIN_RANGES: Readonly<Record<string, MountainRange>> = {
  westernAlps: [[44.4, 6.8], [45.9, 7.1], 100, 3300],
  centralAlps: [[46.1, 7.5], [46.7, 10.2], 125, 3100],
  easternAlps: [[46.8, 10.5], [47.2, 14], 115, 2900],
  pyrenees: [[42.8, -0.7], [42.5, 2.1], 55, 2700],
  apennines: [[44.3, 10], [41.8, 14.2], 50, 1700],
  massifCentral: [[45.4, 2.8], [44.5, 3.9], 90, 1300],
  germanUplands: [[48, 7.3], [50.6, 11], 130, 700],
  dinaricAlps: [[45.5, 14.7], [40, 21], 80, 1800],
  carpathians: [[49.2, 19.7], [46.8, 25.5], 70, 1800],
  highlands: [[56.6, -4.8], [57.7, -4.8], 75, 1100],
  scandes: [[60, 7], [68.5, 18], 130, 1700],
  caucasus: [[43.6, 40.5], [41.3, 47.8], 90, 3900],
  zagros: [[39, 42], [29, 54], 220, 3000],
  atlas: [[31, -8], [33.5, -4], 90, 3200],
  eastAfrica: [[12, 38.5], [-3, 36], 220, 2900],
  drakensberg: [[-30.7, 28], [-28.8, 29], 110, 2900],
  westernHimalaya: [[38, 73], [29.5, 82], 260, 6000],
  easternHimalaya: [[29.5, 82], [29.5, 99], 260, 6000],
  japaneseAlps: [[35.7, 137.7], [39.5, 140.8], 75, 2100],
  greatDividingRange: [[-37, 147], [-29.5, 151.8], 90, 1400],
  southernAlps: [[-45.2, 167.8], [-42.3, 172.6], 75, 2400],
  coastMountains: [[61, -142], [50.5, -123], 170, 2600],
  cascades: [[49, -121.2], [42, -122.1], 75, 2200],
  sierraNevada: [[39.6, -120.5], [36.4, -118.3], 80, 3300],
  californiaCoastRanges: [[40.5, -123.8], [35.2, -120.6], 80, 1200],
  northernRockies: [[55, -122], [44, -110], 230, 2900],
  southernRockies: [[41, -106.8], [36.5, -106.3], 170, 3900],
  sierraMadre: [[29, -108], [18.5, -98.5], 190, 2800],
  appalachians: [[35.3, -83.4], [44.3, -71.8], 110, 1300],
  northernAndes: [[6.5, -73.5], [-6, -79], 180, 3800],
  centralAndes: [[-8, -77.5], [-19, -67.5], 210, 5300],
  southernAndes: [[-20, -67.8], [-40, -71.3], 140, 4500],
};

const EQUATOR_KM = 40_075;
const CELL_SIZE = 8192;
/** A range has its full height within this fraction of its radius. */
const CORE_EXTENT = 0.4;
const OUTLINE_NOISE = { seed: 5, maxWavelength: 262_144, minWavelength: 32_768, persistence: 0.9 };

const SEGMENTS = Object.values(MOUNTAIN_RANGES).map(([from, to, radiusKm, summitM]) => {
  const start = toMapUnits({ latDeg: from[0], lonDeg: from[1] });
  const end = toMapUnits({ latDeg: to[0], lonDeg: to[1] });
  const radius = (radiusKm * WORLD_SIZE) / (EQUATOR_KM * Math.cos(from[0] * RADIANS_PER_DEGREE));
  return { start, spanX: end.x - start.x, spanY: end.y - start.y, radius, summitM };
});

/** `extent` scales the radius of every range. */
function getSummitHeightM(x: number, y: number, extent: number): number {
  let heightM = 0;
  for (const { start, spanX, spanY, radius, summitM } of SEGMENTS) {
    const fraction = clamp(
      ((x - start.x) * spanX + (y - start.y) * spanY) / (spanX * spanX + spanY * spanY),
      0,
      1,
    );
    const offsetX = x - start.x - fraction * spanX;
    const offsetY = y - start.y - fraction * spanY;
    const distance = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
    if (distance < radius * extent)
      heightM = Math.max(heightM, summitM * smoothstep(radius * extent, radius * CORE_EXTENT, distance));
  }
  return heightM;
}

/** The rough height of the nearby summits: 0 away from the Earth's main mountain ranges. */
export function computeSummitHeights(grid: Grid): Field {
  const cells = getCoveringGrid(grid, Math.max(CELL_SIZE, 4 * grid.step), 1);
  const extents = createNoise(cells, OUTLINE_NOISE).map(
    (value) => CORE_EXTENT + (1 - CORE_EXTENT) * Math.exp(0.7 * value),
  );
  const heightsM = createField(cells, (x, y) => getSummitHeightM(x, y, sampleField(extents, cells, x, y)));
  return resampleSmoothly(heightsM, cells, grid);
}
