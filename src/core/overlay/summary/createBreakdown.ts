import type { Box } from '../../basics/frameGeometry';
import { joinQuantity } from '../../language/formatQuantity';
import { formatDuration } from '../../language/formatTime';
import { formatSportDistance } from '../../stats/distance';
import { formatSportSpeed } from '../../stats/pace';
import { getShownProfile, isStatShown } from '../../stats/stats';
import type { PaceTotals } from '../../workout/Analysis';
import type { Sport } from '../../workout/Workout';
import { splitBottom } from '../boxes';
import { getSegmentName } from '../cards/describeCard';
import { createProfile } from '../createProfile';
import { addWipe, staggerDrawings, type Drawing } from '../Drawing';
import type { OverlaySpec } from '../OverlaySpec';
import type { Stage } from '../Stage';
import { createSplitBars, type ChartStyle } from './createSplitBars';
import { createTable } from './createTable';
import { createZoneBar } from './createZoneBar';

const ZONE_BAR_HEIGHT_U = 2.8;
const ZONE_BAR_GAP_U = 1;

export function selectChart(spec: OverlaySpec): 'crew' | 'legs' | 'splits' | 'profile' | 'none' {
  if (spec.crew.length > 1) return 'crew';
  if (spec.summary.segments.length > 1) return 'legs';
  if (isStatShown(spec, 'pace') && spec.summary.splits.length > 2) return 'splits';
  return isStatShown(spec, 'profile') ? 'profile' : 'none';
}

/** The height that `createBreakdown` needs; 0 when it has nothing to show. */
export function getBreakdownHeight(spec: OverlaySpec): number {
  const isCompact = spec.aspect === '1:1';
  const maxTableHeightU = isCompact ? 15 : 21;
  const chartHeightsU = {
    crew: Math.min(4.2 * spec.crew.length, maxTableHeightU),
    legs: Math.min(4.2 * spec.summary.segments.length, maxTableHeightU),
    splits: isCompact ? 14 : 17,
    profile: 9,
    none: 0,
  };
  const zonesHeightU = isStatShown(spec, 'heartRateZone') ? ZONE_BAR_HEIGHT_U + ZONE_BAR_GAP_U : 0;
  return chartHeightsU[selectChart(spec)] + zonesHeightU;
}

/** Time, distance and pace. `sport` is null in a transition, which has only a time. */
function listRowValues(stage: Stage, totals: PaceTotals, sport: Sport | null): string[] {
  const { elapsedS, distanceM, averageSpeedMps } = totals;
  const hasDistance = sport !== null && distanceM > 0;
  const hasPace = hasDistance && sport !== 'multi' && averageSpeedMps !== null;
  const values = {
    time: elapsedS === null ? '' : formatDuration(elapsedS),
    distance: hasDistance ? joinQuantity(formatSportDistance(distanceM, sport, stage)) : '',
    pace: hasPace ? joinQuantity(formatSportSpeed(averageSpeedMps, sport, stage)) : '',
  };
  return (['time', 'distance', 'pace'] as const)
    .filter((statId) => isStatShown(stage.spec, statId))
    .map((statId) => values[statId]);
}

/** The whole elevation profile, wiped in. Null when it is not shown. */
export function createProfileChart(stage: Stage, box: Box): Drawing | null {
  const profileM = getShownProfile(stage.spec);
  if (!profileM) return null;
  const profile = createProfile(profileM, box, stage.palette);
  return addWipe(box, (pen) => profile.paintChart(pen, 1));
}

function createChart(stage: Stage, box: Box, style: ChartStyle): Drawing | null {
  const { crew, summary } = stage.spec;
  switch (selectChart(stage.spec)) {
    case 'crew': {
      const rows = crew.map((member) => ({
        ...member,
        values: listRowValues(stage, member.totals, summary.sport),
      }));
      return createTable(stage, rows, box);
    }
    case 'legs': {
      const rows = summary.segments.map((segment) => ({
        name: getSegmentName(segment, stage),
        color: segment.color,
        values: listRowValues(stage, segment.totals, segment.sport),
      }));
      return createTable(stage, rows, box);
    }
    case 'splits':
      return createSplitBars(stage, box, style);
    case 'profile':
      return createProfileChart(stage, box);
    case 'none':
      return null;
  }
}

/** The summary's chart: the crew, else the legs, else the splits, else the profile; and the heart-rate zones. */
export function createBreakdown(stage: Stage, box: Box, style: ChartStyle): Drawing | null {
  const zones = stage.spec.summary.heartRateZones;
  if (!zones || !isStatShown(stage.spec, 'heartRateZone')) return createChart(stage, box, style);
  const [chartBox, zoneBox] = splitBottom(box, ZONE_BAR_HEIGHT_U, ZONE_BAR_GAP_U);
  return staggerDrawings(
    [createChart(stage, chartBox, style), createZoneBar(stage, zones.durationsS, zoneBox)],
    0.8,
  );
}
