import { getAt } from '../basics/interpolation';
import { getDurationS, getMidpointS } from '../basics/intervals';
import { roundToDecimals } from '../basics/roundToDecimals';
import type { Interval, VideoS, WorkoutS } from '../basics/units';
import type { PlanePoint } from '../geo/WorldSpace';
import type { Card } from '../overlay/Card';
import type { RouteSet } from '../route/RouteSet';
import { samplePath } from '../route/samplePath';
import { buildClock } from './buildClock';
import type { Cue } from './Cue';
import { listCues } from './listCues';
import { listDistanceMarks, type DistanceMark } from './listDistanceMarks';
import { planBaseClock, type BaseClock } from './planBaseClock';
import { planFollows, type FollowChange } from './planFollows';
import { scheduleCards } from './scheduleCards';
import { selectCues } from './selectCues';
import {
  INTRO_S,
  OUTRO_S,
  toVideoInterval,
  toVideoTime,
  type Clock,
  type CloseUp,
  type Timeline,
} from './Timeline';
import type { TimelineInput } from './TimelineInput';

const DISTANCE_MARK = { leadS: 0.2, durationS: 1.3, clearanceS: 0.3 };
/** An athlete who is within this much video time of the followed one is in the picture. */
const IN_VIEW_TRAVEL_S = 0.8;

function getAnchor(routes: RouteSet, workoutS: WorkoutS): PlanePoint | null {
  const { xM, yM, isVisible } = samplePath(getAt(routes.paths, 0), workoutS);
  return isVisible ? { xM: roundToDecimals(xM, 1), yM: roundToDecimals(yM, 1) } : null;
}

function centerOnCue(cue: Cue, clock: Clock, durationS: number): Interval<VideoS> {
  const centerS = getMidpointS(toVideoInterval({ clock }, cue));
  return { startS: centerS - durationS / 2, endS: centerS + durationS / 2 };
}

function listCards(cues: readonly Cue[], clock: Clock, routes: RouteSet): Card[] {
  return cues.flatMap((cue) => {
    if (!cue.card) return [];
    const anchor = cue.card.isPinned ? getAnchor(routes, getMidpointS(cue)) : null;
    return { ...cue.card.content, ...centerOnCue(cue, clock, cue.card.durationS), anchor };
  });
}

function listCloseUps(cues: readonly Cue[], clock: Clock, travel: Interval<VideoS>): CloseUp[] {
  return cues.flatMap((cue) => {
    if (!cue.slowdown?.closeUpStrength) return [];
    const { startS, endS } = centerOnCue(cue, clock, cue.slowdown.easeS);
    return {
      startS: Math.max(travel.startS, startS),
      endS: Math.min(travel.endS, endS),
      strength: cue.slowdown.closeUpStrength,
    };
  });
}

/** A distance mark takes no time from the flight or from another card: it shows only where there is room. */
function addDistanceMarks(
  cards: readonly Card[],
  marks: readonly DistanceMark[],
  { clock, routes, travel }: { clock: Clock; routes: RouteSet; travel: Interval<VideoS> },
): Card[] {
  const { leadS, durationS, clearanceS } = DISTANCE_MARK;
  const allCards = [...cards];
  for (const { unitCount, workoutS } of marks) {
    const startS = toVideoTime({ clock }, workoutS) - leadS;
    const endS = startS + durationS;
    const anchor = getAnchor(routes, workoutS);
    const isClear = allCards.every(
      (card) => card.endS + clearanceS <= startS || endS + clearanceS <= card.startS,
    );
    if (anchor && isClear && startS >= travel.startS && endS <= travel.endS) {
      allCards.push({ kind: 'km', unitCount, startS, endS, anchor });
    }
  }
  return allCards.sort((a, b) => a.startS - b.startS);
}

/** The owner's highlights and distance marks would confuse while the camera is with someone far away. */
function isOwnerInView(
  routes: RouteSet,
  changes: readonly FollowChange[],
  base: BaseClock,
  workoutS: WorkoutS,
) {
  const followedIndex = changes.findLast((change) => change.workoutS <= workoutS)?.athleteIndex ?? 0;
  const owner = samplePath(getAt(routes.paths, 0), workoutS);
  const followed = samplePath(getAt(routes.paths, followedIndex), workoutS);
  return Math.hypot(owner.xM - followed.xM, owner.yM - followed.yM) <= IN_VIEW_TRAVEL_S * base.groundSpeedMps;
}

export function planTimeline(input: TimelineInput): Timeline {
  const { durationS, routes, range, distanceMarkUnits } = input;
  const travel = { startS: INTRO_S, endS: durationS - OUTRO_S };
  const travelS = getDurationS(travel);
  const base = planBaseClock(routes, input.stops, travelS);
  const followChanges = planFollows(routes, input.followTarget, base);
  const isInView = ({ workoutS }: { workoutS: WorkoutS }) =>
    isOwnerInView(routes, followChanges, base, workoutS);

  const requestedCues = listCues({ ...input, highlights: input.highlights.filter(isInView) }, base);
  const cues = selectCues(requestedCues, travelS).sort((a, b) => getMidpointS(a) - getMidpointS(b));
  const clock = buildClock(base, cues, range, durationS);
  const cards = scheduleCards(listCards(cues, clock, routes), input.beatsS, travel);
  const marks = distanceMarkUnits ? listDistanceMarks(routes.series, distanceMarkUnits, travelS) : [];
  return {
    durationS,
    introS: INTRO_S,
    outroS: OUTRO_S,
    clock,
    cards: addDistanceMarks(cards, marks.filter(isInView), { clock, routes, travel }),
    closeUps: listCloseUps(cues, clock, travel),
    follows: [
      { startS: 0, athleteIndex: 0 },
      ...followChanges.map(({ workoutS, athleteIndex }) => ({
        startS: toVideoTime({ clock }, workoutS),
        athleteIndex,
      })),
    ],
  };
}
