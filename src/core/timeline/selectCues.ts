import type { Cue, Slowdown } from './Cue';

/** Slow-downs and waits together take at most this share of the travel time. */
const MAX_SLOWED_SHARE = 0.25;
/** A slow-down that gets less than this share of its time would be a jolt, and is dropped instead. */
const MIN_SLOWDOWN_SCALE = 0.7;
/** Optional cards are admitted while cards show for at most this share of the travel time. */
const MAX_CARD_SHARE = 0.55;

function fitSlowdown(slowdown: Slowdown, availableS: number): Slowdown | null {
  const scale = Math.min(1, availableS / (slowdown.easeS + slowdown.holdS));
  if (scale < MIN_SLOWDOWN_SCALE) return null;
  return { ...slowdown, easeS: slowdown.easeS * scale, holdS: slowdown.holdS * scale };
}

/** Shares out the travel time among `cues`, which are in order of priority. A card without a slow-down shows in flight. */
export function selectCues(cues: readonly Cue[], travelS: number): Cue[] {
  const requiredS = cues.reduce((sumS, { card }) => sumS + (card?.isRequired ? card.durationS : 0), 0);
  let cardBudgetS = MAX_CARD_SHARE * travelS - requiredS;
  let slowdownBudgetS = MAX_SLOWED_SHARE * travelS;
  const selected: Cue[] = [];
  for (const cue of cues) {
    if (cue.card && !cue.card.isRequired) {
      if (cue.card.durationS > cardBudgetS) continue;
      cardBudgetS -= cue.card.durationS;
    }
    const slowdown = cue.slowdown && fitSlowdown(cue.slowdown, slowdownBudgetS);
    if (slowdown) slowdownBudgetS -= slowdown.easeS + slowdown.holdS;
    selected.push({ ...cue, slowdown });
  }
  return selected;
}
