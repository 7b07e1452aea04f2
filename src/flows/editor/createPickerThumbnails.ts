import type { Atom } from 'jotai/vanilla';
import type { VideoS } from '../../core/basics/units';
import type { Project } from '../../core/project/Project';
import type { Storyboard } from '../../core/storyboard/Storyboard';
import { createPictureCache, type PictureSource } from '../createPictureCache';
import { renderThumbnail, THUMBNAIL_FORMATS, type ThumbnailCrop } from '../engineClient/renderThumbnail';
import type { FlowContext } from '../FlowContext';
import type { Preview } from './createPreview';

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

/** Returns the function that gives a picture of the open project's route under other choices. */
export function createPickerThumbnails(
  { engines, ports, store }: Pick<FlowContext, 'engines' | 'ports' | 'store'>,
  compileVariant: (variant: Project) => Storyboard | null,
  storyboardAtom: Atom<Storyboard | null>,
  preview: Preview,
) {
  const createSource = createPictureCache(ports.monitor);

  return function getThumbnail(variant: Project, moment: Moment, crop: ThumbnailCrop): PictureSource {
    const { mode, musicVolume, res, fps, updatedAtMs, ...visible } = variant;
    const key = JSON.stringify([moment, crop, visible]);
    return createSource(key, THUMBNAIL_FORMATS[crop].mimeType, async (signal) => {
      await preview.waitUntilLoaded(signal);
      const storyboard = signal.aborted ? null : compileVariant(variant);
      // The preview's page already holds the terrain, and keeps each picture's flight and meshes for the edit that
      // picks it. During playback a still there would stall the video, and other routes would displace its terrain.
      const hasOpenRoutes = storyboard?.routes.id === store.get(storyboardAtom)?.routes.id;
      const client =
        hasOpenRoutes && !store.get(preview.isPlayingAtom) ? engines.preview : engines.background;
      return storyboard && renderThumbnail(client, storyboard, getMomentTime(storyboard, moment), crop);
    });
  };
}
