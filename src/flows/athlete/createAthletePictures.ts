import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import type { AvatarPortrait } from '../../core/athlete/AvatarPortrait';
import type { MarkerKind } from '../../core/athlete/Marker';
import type { Result } from '../../core/basics/Result';
import type { Project } from '../../core/project/Project';
import { getMomentTime } from '../editor/createPickerThumbnails';
import type { FlowContext } from '../FlowContext';
import { uploadBadge } from './uploadBadge';

/** A picker's picture, which is rendered on demand. */
export interface PictureSource {
  /** Equal for sources that give the same picture. */
  readonly key: string;
  readonly cachedUri: string | undefined;
  /** Resolves to a data URI, or to null when it cannot be drawn or `signal` aborts while it is queued. */
  readonly loadUri: (signal: AbortSignal) => Promise<string | null>;
}

type RenderBase64 = (signal: AbortSignal) => Promise<Result<string, unknown> | null>;

const MAX_CACHED_PICTURES = 80;
/** A picture 76 pt wide on a 3x screen. */
const PORTRAIT_SIZE_PX = 228;
const MARKER_STILL = { shortSidePx: 720, markerCropU: 23, mimeType: 'image/png' } as const;

export function createAthletePictures({
  ports,
  engines,
  editor,
}: Pick<FlowContext, 'ports' | 'engines' | 'editor'>) {
  const uris = new LRUCache<string, string>({ max: MAX_CACHED_PICTURES });
  const markerQueue = pLimit(1);
  const portraitQueue = pLimit(1);

  function createSource(key: string, queue: LimitFunction, render: RenderBase64): PictureSource {
    async function renderIntoCache(signal: AbortSignal): Promise<void> {
      try {
        const picture = await render(signal);
        if (picture?.ok) uris.set(key, `data:image/png;base64,${picture.value}`);
      } catch (error) {
        ports.monitor.reportError('engine', error);
      }
    }

    const loadUri = (signal: AbortSignal) =>
      queue(async () => {
        if (!signal.aborted && !uris.has(key)) await renderIntoCache(signal);
        return uris.get(key) ?? null;
      });
    return { key, cachedUri: uris.get(key), loadUri };
  }

  /** A close-up of `marker` on the project's own route. */
  function getMarkerPicture(project: Project, marker: MarkerKind): PictureSource {
    const variant: Project = {
      ...project,
      marker,
      decorations: [],
      photos: [],
      crew: [],
      follow: { kind: 'owner' },
    };
    return createSource(editor.thumbnails.getThumbnailKey(variant, 'flight'), markerQueue, async (signal) => {
      await editor.preview.waitUntilLoaded(signal);
      const storyboard = signal.aborted ? null : editor.compileVariant(variant);
      if (!storyboard) return null;
      const upload = await engines.background.uploadStoryboard({ ...storyboard, soundtrack: null });
      if (!upload.ok) return upload;
      const videoS = getMomentTime(storyboard, 'flight');
      return engines.background.call('renderStill', { ...MARKER_STILL, storyboard: upload.value, videoS });
    });
  }

  /** It loads only while the builder hosts the avatar engine. */
  function getPortraitPicture(portrait: AvatarPortrait): PictureSource {
    return createSource(JSON.stringify(portrait), portraitQueue, async () => {
      const upload = await uploadBadge(engines.avatar, portrait);
      return upload.ok
        ? engines.avatar.call('renderAvatarPicture', { portrait, sizePx: PORTRAIT_SIZE_PX })
        : upload;
    });
  }

  return { getMarkerPicture, getPortraitPicture };
}
