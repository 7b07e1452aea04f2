import { clamp, findFloorIndex, getAt } from '../basics/interpolation';
import { getDurationS } from '../basics/intervals';
import type { Interval, VideoS } from '../basics/units';
import type { Card } from '../overlay/Card';

/** Crowded cards are shortened until they fill at most this share of the travel phase. */
const MAX_FILL_SHARE = 0.95;
/** Moving a photo to a beat takes at most this share of its own time, or of the previous card's. */
const MAX_BEAT_SHIFT_SHARE = 0.45;

/** Cards that follow each other without a pause. */
interface Sequence {
  readonly cards: readonly Card[];
  readonly startS: VideoS;
  readonly durationS: number;
}

/** Joins overlapping cards into sequences, each placed where its cards are on average closest to their own times. */
function resolveOverlaps(cards: readonly Card[], travel: Interval<VideoS>): Card[] {
  const totalS = cards.reduce((sumS, card) => sumS + getDurationS(card), 0);
  const scale = Math.min(1, (MAX_FILL_SHARE * getDurationS(travel)) / totalS);

  function createSequence(members: readonly Card[]): Sequence {
    let durationS = 0;
    let startSumS = 0;
    for (const card of members) {
      startSumS += card.startS + (getDurationS(card) * (1 - scale)) / 2 - durationS;
      durationS += getDurationS(card) * scale;
    }
    const startS = clamp(startSumS / members.length, travel.startS, travel.endS - durationS);
    return { cards: members, startS, durationS };
  }

  const sequences: Sequence[] = [];
  for (const card of cards) {
    let sequence = createSequence([card]);
    let previous = sequences.at(-1);
    while (previous && previous.startS + previous.durationS > sequence.startS) {
      sequence = createSequence([...previous.cards, ...sequence.cards]);
      sequences.pop();
      previous = sequences.at(-1);
    }
    sequences.push(sequence);
  }

  return sequences.flatMap((sequence) => {
    let endS = sequence.startS;
    return sequence.cards.map((card) => {
      const startS = endS;
      endS = startS + getDurationS(card) * scale;
      return { ...card, startS, endS };
    });
  });
}

function findNearestBeat(beatsS: readonly VideoS[], videoS: VideoS, allowed: Interval<VideoS>) {
  const index = findFloorIndex(beatsS, videoS);
  return beatsS
    .slice(index, index + 2)
    .filter((beatS) => beatS >= allowed.startS && beatS <= allowed.endS)
    .sort((a, b) => Math.abs(a - videoS) - Math.abs(b - videoS))[0];
}

function movePhotosToBeats(cards: readonly Card[], beatsS: readonly VideoS[], travel: Interval<VideoS>) {
  return cards.map((card, index): Card => {
    if (card.kind !== 'photo') return card;
    const previous = index > 0 ? getAt(cards, index - 1) : null;
    const allowed = {
      startS: previous ? previous.endS - MAX_BEAT_SHIFT_SHARE * getDurationS(previous) : travel.startS,
      endS: card.startS + MAX_BEAT_SHIFT_SHARE * getDurationS(card),
    };
    const startS = findNearestBeat(beatsS, card.startS, allowed) ?? card.startS;
    const isNear = Math.abs(startS - card.startS) < getDurationS(card);
    return isNear ? { ...card, startS, endS: Math.max(card.endS, startS + getDurationS(card)) } : card;
  });
}

/**
 * Fits `cards`, given in order at their requested times, into `travel` without overlap. Each photo then
 * starts on a beat, unless photos follow each other faster than the beats do.
 */
export function scheduleCards(
  cards: readonly Card[],
  beatsS: readonly VideoS[],
  travel: Interval<VideoS>,
): Card[] {
  const moved = movePhotosToBeats(resolveOverlaps(cards, travel), beatsS, travel);
  return moved.map((card, index) => ({
    ...card,
    endS: Math.min(card.endS, moved[index + 1]?.startS ?? travel.endS),
  }));
}
