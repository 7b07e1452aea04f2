import { clamp, getAt, lerp } from '../basics/interpolation';
import { clipIntervals, getDurationS, subtractIntervals, sumDurationsS } from '../basics/intervals';
import type { Interval, WorkoutS } from '../basics/units';
import type { CardContent, HighlightContent } from '../overlay/Card';
import { getPathInterval, listPathBreaks } from '../route/pathIntervals';
import { MIN_STOP_S } from '../workout/findStops';
import type { Cue, Slowdown } from './Cue';
import { toBaseTime, type BaseClock } from './planBaseClock';
import { INTRO_S, OUTRO_S } from './Timeline';
import type { TimelineInput } from './TimelineInput';

const CARD_DURATIONS_S = { crew: 2.8, leg: 2.2, transition: 1.9, rest: 2, highlight: 2.4, photo: 2.6 };

const HALT = { minSpeed: 0.15, closeUpStrength: 0 };
const SLOWDOWNS = {
  start: { ...HALT, minSpeed: 0.4, easeS: 0.3, holdS: 0.05 },
  finish: { ...HALT, minSpeed: 0.4, easeS: 0.3, holdS: 0.2 },
  leg: { ...HALT, easeS: 0.2, holdS: 2.1 },
  transition: { ...HALT, easeS: 0.4, holdS: 1.5 },
  rest: { ...HALT, easeS: 0.7, holdS: 0.7 },
  wait: { ...HALT, easeS: 0.5, holdS: 2.4 },
  photo: { easeS: 2.2, minSpeed: 0.35, holdS: 0, closeUpStrength: 0 },
} satisfies Record<string, Slowdown>;

const HIGHLIGHT_EASE_RANGE_S = { min: 2, max: 3 };
const HIGHLIGHT_SPEED_RANGE = { min: 0.2, max: 0.7 };
/** Highlights this close in video time share one callout. */
const HIGHLIGHT_MERGE_S = 1.5;
/** Photos that follow each other faster than this flash, and none can be seen. */
const MIN_PHOTO_S = 0.6;
const VIDEO_S_PER_CLIMB = 40;
const VIDEO_S_PER_REST_CARD = 15;
const MIN_WAIT_S = 0.6;
const WAIT_SHARE = 0.15;
/** A leg with less than this share of its time on the visible route is told by a card. */
const MIN_FLOWN_LEG_SHARE = 0.35;

const createInstant = (workoutS: WorkoutS): Interval<WorkoutS> => ({ startS: workoutS, endS: workoutS });
const compareLongestFirst = (a: Interval<WorkoutS>, b: Interval<WorkoutS>) =>
  getDurationS(b) - getDurationS(a);
const getVisibleRange = ({ routes }: TimelineInput) => getPathInterval(getAt(routes.paths, 0));

function requireCard(content: CardContent, durationS: number, isPinned: boolean): Cue['card'] {
  return { content, durationS, isRequired: true, isPinned };
}

/** The athlete sets off and pulls up, while the counters run through the hidden ends. */
function listEndCues(input: TimelineInput): Cue[] {
  const { range, routes } = input;
  const visible = getVisibleRange(input);
  const crewCard =
    routes.paths.length > 1 ? requireCard({ kind: 'crew' }, CARD_DURATIONS_S.crew, false) : null;
  return [
    { ...createInstant(range.startS), card: crewCard, slowdown: null },
    { startS: range.startS, endS: visible.startS, card: null, slowdown: SLOWDOWNS.start },
    { startS: visible.endS, endS: range.endS, card: null, slowdown: SLOWDOWNS.finish },
  ];
}

function listSegmentCues(input: TimelineInput): Cue[] {
  const visible = subtractIntervals(getVisibleRange(input), listPathBreaks(getAt(input.routes.paths, 0)));
  return input.segments.flatMap((segment, index): Cue[] => {
    if (segment.kind !== 'leg') {
      const durationS = segment.totals.elapsedS;
      // A route without times has no transition time to show.
      if (durationS === null) return [];
      const content = { kind: segment.kind, durationS, nextSport: input.segments[index + 1]?.sport ?? null };
      const card = requireCard(content, CARD_DURATIONS_S.transition, true);
      return [{ startS: segment.startS, endS: segment.endS, card, slowdown: SLOWDOWNS.transition }];
    }
    const [longestUnseen] = subtractIntervals(segment, visible).sort(compareLongestFirst);
    const isFlown =
      sumDurationsS(clipIntervals(visible, segment)) >= MIN_FLOWN_LEG_SHARE * getDurationS(segment);
    if (isFlown || !longestUnseen) return [];
    const card = requireCard({ kind: 'leg', leg: segment }, CARD_DURATIONS_S.leg, false);
    return [{ ...longestUnseen, card, slowdown: SLOWDOWNS.leg }];
  });
}

/** The longest first. A stop within a hidden end is only cut, and so is the remnant of one that the trim divides. */
function listStopCues(input: TimelineInput): Cue[] {
  const visible = getVisibleRange(input);
  const stops = input.stops
    .filter((stop) => getDurationS(stop) > MIN_STOP_S && clipIntervals([stop], visible).length > 0)
    .sort(compareLongestFirst);
  if (!input.skipStops) {
    const shareS = (WAIT_SHARE * (input.durationS - INTRO_S - OUTRO_S)) / stops.length;
    const slowdown = { ...SLOWDOWNS.wait, holdS: clamp(shareS, MIN_WAIT_S, SLOWDOWNS.wait.holdS) };
    return stops.map((stop) => ({ ...stop, card: null, slowdown }));
  }
  const cardCount = Math.max(1, Math.floor(input.durationS / VIDEO_S_PER_REST_CARD));
  return stops.slice(0, cardCount).map((stop, index) => ({
    // The athlete stands through the stop's first second; the remainder is cut.
    startS: stop.startS,
    endS: Math.min(stop.endS, stop.startS + 1),
    card: {
      content: { kind: 'rest', restS: getDurationS(stop) },
      durationS: CARD_DURATIONS_S.rest,
      isRequired: index === 0,
      isPinned: true,
    },
    slowdown: SLOWDOWNS.rest,
  }));
}

/** Under a top speed, a climb would read as the slope on which that speed was reached. */
function canShareCallout(added: HighlightContent, other: HighlightContent): boolean {
  return added.kind !== 'climb' || (other.kind !== 'climb' && other.kind !== 'maxSpeed');
}

function listHighlightCues(
  { highlights, highlightEmphasis, durationS }: TimelineInput,
  base: BaseClock,
): Cue[] {
  const groups: { workoutS: WorkoutS; content: HighlightContent; merged: HighlightContent[] }[] = [];
  const climbs = highlights.filter(({ content }) => content.kind === 'climb');
  const omittedClimbs = climbs.slice(Math.ceil(durationS / VIDEO_S_PER_CLIMB));
  for (const { workoutS, content } of highlights.filter((highlight) => !omittedClimbs.includes(highlight))) {
    const nearGroup = groups.find(
      (group) => Math.abs(toBaseTime(base, group.workoutS) - toBaseTime(base, workoutS)) < HIGHLIGHT_MERGE_S,
    );
    if (!nearGroup) groups.push({ workoutS, content, merged: [] });
    else if ([nearGroup.content, ...nearGroup.merged].every((other) => canShareCallout(content, other))) {
      nearGroup.merged.push(content);
    }
  }
  const slowdown = {
    easeS: lerp(HIGHLIGHT_EASE_RANGE_S.min, HIGHLIGHT_EASE_RANGE_S.max, highlightEmphasis),
    minSpeed: lerp(HIGHLIGHT_SPEED_RANGE.max, HIGHLIGHT_SPEED_RANGE.min, highlightEmphasis),
    holdS: 0,
    closeUpStrength: highlightEmphasis,
  };
  return groups.map(({ workoutS, content, merged }) => ({
    ...createInstant(workoutS),
    card: {
      content: merged.length > 0 ? { ...content, merged } : content,
      durationS: CARD_DURATIONS_S.highlight,
      isRequired: false,
      isPinned: true,
    },
    slowdown: highlightEmphasis > 0 ? slowdown : null,
  }));
}

/** Where the video is too short for all photos, an evenly spaced selection shows and the others are parked. */
function listPhotoCues({ photos, durationS }: TimelineInput, otherCardCount: number): Cue[] {
  const maxCardCount = Math.floor((durationS - INTRO_S - OUTRO_S) / MIN_PHOTO_S);
  const shownCount = clamp(maxCardCount - otherCardCount, 0, photos.length);
  const sortedPhotos = [...photos].sort((a, b) => a.workoutS - b.workoutS);
  const shownPhotos = Array.from({ length: shownCount }, (_value, index) =>
    getAt(sortedPhotos, Math.floor(((index + 0.5) * photos.length) / shownCount)),
  );
  return photos
    .filter((photo) => shownPhotos.includes(photo))
    .map(({ workoutS, content }) => ({
      ...createInstant(workoutS),
      card: requireCard(content, CARD_DURATIONS_S.photo, true),
      slowdown: SLOWDOWNS.photo,
    }));
}

/** Everything that asks for video time, in order of priority. */
export function listCues(input: TimelineInput, base: BaseClock): Cue[] {
  const stops = listStopCues(input);
  const highlights = listHighlightCues(input, base);
  // With skipStops off the user has asked to see the waits, so all of them come before the highlights.
  const urgentStopCount = input.skipStops ? 1 : stops.length;
  const urgentCues = [...listEndCues(input), ...listSegmentCues(input), ...stops.slice(0, urgentStopCount)];
  const photos = listPhotoCues(input, urgentCues.filter(({ card }) => card).length);
  return [
    ...urgentCues,
    ...highlights.slice(0, 1),
    ...photos,
    ...highlights.slice(1, 3),
    ...stops.slice(urgentStopCount),
    ...highlights.slice(3),
  ];
}
