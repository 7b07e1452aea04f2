import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { VideoS } from '../../core/basics/units';
import type { Project } from '../../core/project/Project';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import type { FlowContext } from '../FlowContext';
import { renderThumbnail } from '../library/renderThumbnail';

const MAX_CACHED_THUMBNAILS = 120;

/** A moment of the video: its first frame, the middle of the flight, or the summary. */
export type Moment = 'poster' | 'flight' | 'summary';

const FLIGHT_FRACTION = 0.4;
const SUMMARY_FRACTION = 0.6;

export function getMomentTime({ timeline }: Storyboard, moment: Moment): VideoS {
  const { durationS, introS, outroS, cards } = timeline;
  if (moment === 'poster') return 0;
  if (moment === 'summary') return durationS - (1 - SUMMARY_FRACTION) * outroS;
  const videoS = introS + FLIGHT_FRACTION * (durationS - introS - outroS);
  const coveringCard = cards.find(({ startS, endS }) => startS < videoS && videoS < endS);
  return coveringCard?.startS ?? videoS;
}

/** Pictures of the open project's route under other choices, rendered one at a time and cached in memory. */
export function createPickerThumbnails(
  context: Pick<FlowContext, 'engines' | 'ports'>,
  compileVariant: (variant: Project) => Storyboard | null,
  waitForPreview: (signal: AbortSignal) => Promise<void>,
) {
  const uris = new LRUCache<string, string>({ max: MAX_CACHED_THUMBNAILS });
  const runExclusively = pLimit(1);

  /** Equal for variants that give the same picture. */
  function getThumbnailKey(
    { mode, musicVolume, res, fps, updatedAtMs, ...visible }: Project,
    moment: Moment,
  ) {
    return JSON.stringify([moment, visible]);
  }

  /** Resolves to a data URI, or to null when it cannot be drawn or `signal` aborts while it is queued. */
  function requestThumbnail(variant: Project, moment: Moment, signal: AbortSignal): Promise<string | null> {
    const key = getThumbnailKey(variant, moment);
    return runExclusively(async () => {
      await waitForPreview(signal);
      const storyboard = uris.has(key) || signal.aborted ? null : compileVariant(variant);
      const base64 =
        storyboard && (await renderThumbnail(context, storyboard, getMomentTime(storyboard, moment)));
      if (base64) uris.set(key, `data:image/jpeg;base64,${base64}`);
      return uris.get(key) ?? null;
    });
  }

  return { getThumbnailKey, getCachedThumbnail: (key: string) => uris.get(key), requestThumbnail };
}
