import { smoothstep } from '../../basics/interpolation';
import type { VideoS } from '../../basics/units';
import type { ActivityClip } from '../AthleteFrame';

export const BLEND_S = 0.7;
/** In a shorter rest, turning to the viewer and back would be a spin. */
const MIN_TURNED_REST_S = 2;

/** Each blend is centred on a clip's start. The weights sum to 1, however short the clips are. */
export function listWeightedClips(clips: readonly ActivityClip[], videoS: VideoS) {
  const getProgress = (clip: ActivityClip | undefined) =>
    clip ? smoothstep(clip.startS - BLEND_S / 2, clip.startS + BLEND_S / 2, videoS) : 0;
  return clips
    .map((clip, index) => ({
      clip,
      weight: (index === 0 ? 1 : getProgress(clip)) - getProgress(clips[index + 1]),
    }))
    .filter(({ weight }) => weight > 0);
}

function facesViewer(clip: ActivityClip, clips: readonly ActivityClip[]): boolean {
  if (clip.action !== 'stand') return clip.action === 'celebrate';
  const endS = clips[clips.indexOf(clip) + 1]?.startS ?? Infinity;
  return clip.sport !== 'ride' && endS - clip.startS >= MIN_TURNED_REST_S;
}

/** How far the figure has turned to the viewer, as it does to celebrate or to rest on foot. */
export function getViewerWeight(clips: readonly ActivityClip[], videoS: VideoS): number {
  return listWeightedClips(clips, videoS).reduce(
    (sum, { clip, weight }) => (facesViewer(clip, clips) ? sum + weight : sum),
    0,
  );
}

/** When the blend at `videoS` began, with overlapping blends counted as one. Outside a blend, `videoS` itself. */
export function findBlendStartS(clips: readonly ActivityClip[], videoS: VideoS): VideoS {
  let blendStartS = videoS;
  for (const { startS } of clips.slice(1).reverse()) {
    if (Math.abs(blendStartS - startS) < BLEND_S / 2) blendStartS = startS - BLEND_S / 2;
  }
  return blendStartS;
}
