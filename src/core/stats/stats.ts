import { cadence } from './cadence';
import { distance } from './distance';
import { elevation } from './elevation';
import { heartRate } from './heartRate';
import { heartRateZone } from './heartRateZone';
import { pace } from './pace';
import { power } from './power';
import type { Figure, Stat, StatContext } from './Stat';
import type { StatId } from './StatId';
import type { Summary } from './Summary';
import { time } from './time';

/** In order of importance: where room is short, the later figures are left out. */
export const STATS: Readonly<Record<StatId, Stat>> = {
  title: { nameKey: 'stat.title', isAvailable: () => true },
  date: { nameKey: 'stat.date', isAvailable: ({ startAt }) => startAt !== null },
  distance,
  time,
  pace,
  elevation,
  heartRate,
  heartRateZone,
  power,
  cadence,
  profile: {
    nameKey: 'stat.profile',
    isAvailable: ({ profileM }) => profileM !== null && profileM.length > 1,
  },
};

interface StatSelection {
  readonly statIds: readonly StatId[];
  readonly summary: Summary;
}

/** A stat that is switched off is left out of the panel, the summary, the sticker and the caption alike. */
export function isStatShown({ statIds, summary }: StatSelection, statId: StatId): boolean {
  return statIds.includes(statId) && STATS[statId].isAvailable(summary);
}

export function listShownStatFigures(selection: StatSelection) {
  const statIds = Object.keys(STATS) as StatId[];
  return statIds
    .filter((statId) => isStatShown(selection, statId))
    .flatMap((statId) => STATS[statId].figures ?? []);
}

export function listTotals(selection: StatSelection, context: StatContext): Figure[] {
  return listShownStatFigures(selection).flatMap(
    (figures) => figures.readTotal(selection.summary, context) ?? [],
  );
}

export function getShownProfile(selection: StatSelection): readonly number[] | null {
  return isStatShown(selection, 'profile') ? selection.summary.profileM : null;
}
