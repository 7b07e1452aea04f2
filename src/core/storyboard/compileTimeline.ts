import type { VideoS } from '../basics/units';
import { getFollowTarget } from '../project/crewEdits';
import { getEditedWorkout } from '../project/getEditedWorkout';
import { listUnparkedPhotos } from '../project/parkedItems';
import type { RouteInput } from '../project/RouteInput';
import type { RouteSet } from '../route/RouteSet';
import type { Summary } from '../stats/Summary';
import { planTimeline } from '../timeline/planTimeline';
import { rankHighlights } from '../timeline/rankHighlights';
import type { Timeline } from '../timeline/Timeline';

export function compileTimeline(
  { project, workout }: RouteInput,
  compiled: { routes: RouteSet; summary: Summary; durationS: VideoS; beatsS: readonly VideoS[] },
): Timeline {
  const { routes, summary, durationS, beatsS } = compiled;
  const edited = getEditedWorkout(project, workout);
  const { range } = edited;
  return planTimeline({
    durationS,
    range,
    routes,
    stops: edited.analysis.stops,
    skipStops: project.skipStops,
    segments: summary.segments,
    highlights: rankHighlights(routes, edited.workout).filter(
      ({ content }) => project.highlightToggles[content.kind],
    ),
    highlightEmphasis: project.highlightEmphasis,
    photos: listUnparkedPhotos(project, workout).map(({ id, workoutS, assetId, aspectRatio, caption }) => ({
      workoutS,
      content: { kind: 'photo', photoId: id, assetId, aspectRatio, caption },
    })),
    distanceMarkUnits: project.highlightToggles.km ? project.units : null,
    beatsS,
    followTarget: getFollowTarget(project),
  });
}
