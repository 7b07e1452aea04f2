import { getMarkerHeightU, getMarkerScale } from '../athlete/Marker';
import { getAt } from '../basics/interpolation';
import { getMidpointS } from '../basics/intervals';
import { MILLISECONDS_PER_SECOND, type VideoS } from '../basics/units';
import type { CameraSpec } from '../camera/Flight';
import { TIER_LIMITS, type Tier } from '../entitlement/tiers';
import type { MapProvider } from '../maps/MapProvider';
import type { MapSpec } from '../maps/MapSpec';
import { planSoundtrack } from '../music/planSoundtrack';
import type { LineLegend, OverlaySpec } from '../overlay/OverlaySpec';
import { estimateLength } from '../project/estimateLength';
import { fitDecorations } from '../project/fitDecorations';
import { getEditedWorkout } from '../project/getEditedWorkout';
import { getRouteSet } from '../project/getRouteSet';
import type { Project } from '../project/Project';
import type { RouteInput } from '../project/RouteInput';
import type { LineStyle } from '../route/LineStyle';
import { measureLineMetric, METRIC_COLORS } from '../route/measureLineMetric';
import type { RouteSeries } from '../route/RouteSet';
import { STAT_IDS } from '../stats/StatId';
import { getFraming } from '../themes/getFraming';
import { compileAthletes } from './compileAthletes';
import { compileCrew } from './compileCrew';
import { compileSummary } from './compileSummary';
import { compileTimeline } from './compileTimeline';
import type { Storyboard, StoryboardAthlete } from './Storyboard';

export interface StoryboardInput extends RouteInput {
  readonly tier: Tier;
  readonly mapProvider: MapProvider;
}

function compileMap({ project, workout, mapProvider }: StoryboardInput): MapSpec {
  const middleMs = Math.round(
    getMidpointS(getEditedWorkout(project, workout).range) * MILLISECONDS_PER_SECOND,
  );
  return {
    style: project.mapStyle,
    coloring: project.mapColoring,
    imagery: mapProvider.imagery[project.mapStyle],
    terrain: mapProvider.terrain,
    sunEpochMs: workout.startAt && workout.startAt.epochMs + middleMs,
  };
}

function compileLegend(line: LineStyle, series: RouteSeries): LineLegend | null {
  if (line.kind !== 'metric') return null;
  const { low, high } = measureLineMetric(line.metric, series);
  return { metric: line.metric, colors: METRIC_COLORS, low, high };
}

function compileOverlay(
  input: StoryboardInput,
  { summary, legend, mapCredit }: Pick<OverlaySpec, 'summary' | 'legend' | 'mapCredit'>,
  durationS: VideoS,
): OverlaySpec {
  const { project } = input;
  return {
    aspect: project.aspect,
    language: project.videoLang,
    units: project.units,
    themeId: project.themeId,
    panelTheme: project.panelTheme,
    accentColor: project.routeColor,
    statIds: STAT_IDS.filter((statId) => project.statToggles[statId]),
    summary,
    race: {
      name: project.raceName,
      bib: project.bib,
      finishTimeS: project.finishTimeS ?? summary.totals.elapsedS,
    },
    crew: compileCrew(input),
    decorations: fitDecorations(project.decorations, durationS),
    legend,
    mapCredit,
    hasBranding: TIER_LIMITS[input.tier].hasBranding,
  };
}

function compileCamera(
  project: Project,
  map: MapSpec,
  overlay: OverlaySpec,
  athletes: readonly StoryboardAthlete[],
): CameraSpec {
  const wideShotScale = getMarkerScale(athletes.length, 1);
  const markerHeightsU = athletes.map(({ marker }) => getMarkerHeightU(marker, wideShotScale));
  const autoHeading = map.imagery.hasLabels ? 'nearNorth' : 'free';
  return {
    mode: project.camera,
    distanceBias: project.cameraDistance,
    heading: project.cameraHeading === 'auto' ? autoHeading : project.cameraHeading,
    aspect: project.aspect,
    framing: getFraming(overlay, Math.max(...markerHeightsU)),
  };
}

/** Every position in the result comes from `getRouteSet`, which has removed the hidden ones. */
export function compileStoryboard(input: StoryboardInput): Storyboard {
  const { project, workout, tier } = input;
  const routes = getRouteSet(input);
  const { durationS } = estimateLength(project, workout, TIER_LIMITS[tier].maxDurationS);
  const soundtrack = planSoundtrack(project.music, project.musicVolume, durationS);
  const summary = compileSummary(project, workout, routes.series);
  const timeline = compileTimeline(input, { routes, summary, durationS, beatsS: soundtrack?.beatsS ?? [] });
  const athletes = compileAthletes(input, { routes, summary, timeline });
  const map = compileMap(input);
  const legend = compileLegend(getAt(athletes, 0).line, routes.series);
  const overlay = compileOverlay(input, { summary, legend, mapCredit: map.imagery.credit }, durationS);
  return {
    routes,
    timeline,
    camera: compileCamera(project, map, overlay, athletes),
    athletes,
    map,
    overlay,
    soundtrack,
  };
}
