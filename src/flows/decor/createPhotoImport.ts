import { atom, type Atom } from 'jotai/vanilla';
import type { UserAssetId } from '../../core/basics/AssetId';
import { clamp, getAt } from '../../core/basics/interpolation';
import { fail, succeed, type Result } from '../../core/basics/Result';
import { TIER_LIMITS } from '../../core/entitlement/tiers';
import { addPhotos } from '../../core/project/photoEdits';
import { placePhotos } from '../../core/project/placePhotos';
import type { DiskFull } from '../../ports/FileStore';
import type { PickedPhoto, Photos } from '../../ports/Photos';
import { STORAGE_FULL_NOTICE } from '../createNotices';
import type { FlowContext } from '../FlowContext';
import type { DecorSelection } from './createDecorSelection';
import { describePhotoImport, PHOTO_LIMIT_NOTICE } from './describePhotoImport';

export interface PhotoImportProgress {
  readonly doneCount: number;
  readonly totalCount: number;
}

type PhotoPick = Awaited<ReturnType<Photos['pickPhotos']>>;

interface CopiedPhoto extends PickedPhoto {
  readonly assetId: UserAssetId;
}

const MAX_PHOTO_COUNT = TIER_LIMITS.pro.maxItemCounts.photo;
/** What a photo card covers in a 1080p frame. The engine holds every photo decoded, so more would only cost memory. */
const CARD_SIZE = { longSidePx: 720, shortSidePx: 480 };
const MAX_PANORAMA_SIDE_PX = 2048;

/** The card crops a narrow photo, so its short side must still fill the card. */
function getMaxSidePx({ widthPx, heightPx }: PickedPhoto): number {
  const elongation = Math.max(widthPx / heightPx, heightPx / widthPx);
  return clamp(Math.ceil(CARD_SIZE.shortSidePx * elongation), CARD_SIZE.longSidePx, MAX_PANORAMA_SIDE_PX);
}

export function createPhotoImport(
  {
    ports,
    store,
    notices,
    library,
    editor,
  }: Pick<FlowContext, 'ports' | 'store' | 'notices' | 'library' | 'editor'>,
  selection: DecorSelection,
) {
  const progressAtom = atom<PhotoImportProgress | null>(null);
  let controller = new AbortController();

  function cancelImport(): void {
    controller.abort();
    store.set(progressAtom, null);
  }

  /** One at a time, which bounds memory. A photo that cannot be decoded is left out of the result. */
  async function copyPhotos(
    photos: readonly PickedPhoto[],
    signal: AbortSignal,
  ): Promise<Result<CopiedPhoto[], DiskFull>> {
    const copies: CopiedPhoto[] = [];
    for (const [doneCount, photo] of photos.entries()) {
      if (signal.aborted) break;
      store.set(progressAtom, { doneCount, totalCount: photos.length });
      const jpeg = await ports.photos.encodeJpeg(photo, { maxSidePx: getMaxSidePx(photo) });
      if (!jpeg.ok) continue;
      const asset = await library.addAsset(jpeg.value, 'jpg');
      if (!asset.ok) return fail(asset.failure);
      copies.push({ ...photo, assetId: asset.value });
    }
    return succeed(copies);
  }

  /** Adds `copies` as one undo step. Their times and positions are used here and never stored. */
  function addCopies(copies: readonly CopiedPhoto[]) {
    const loaded = store.get(editor.loadedProjectAtom);
    const storyboard = store.get(editor.storyboardAtom);
    if (!loaded || !storyboard || copies.length === 0) return {};
    const placements = placePhotos(copies, loaded, storyboard.timeline);
    const photos = copies.map(({ assetId, widthPx, heightPx }, index) => ({
      id: ports.system.createId(),
      assetId,
      aspectRatio: widthPx / heightPx,
      caption: '',
      workoutS: getAt(placements, index).workoutS,
    }));
    editor.applyEdit(addPhotos(photos));
    if (!store.get(selection.sheetItemAtom)) {
      selection.selectItem(getAt(photos, 0).id);
      selection.revealSelectedItem();
    }
    const parkedItems = store
      .get(selection.itemsAtom)
      .filter((item) => item.kind === 'photo')
      .filter(({ clip, isExcluded }) => !clip && !isExcluded);
    return {
      hasSpread: placements.some(({ method }) => method === 'spread'),
      hasOutsideTrim: parkedItems.some(({ photo, isOutsideTrim }) => isOutsideTrim && photos.includes(photo)),
      isVideoTooShort: parkedItems.some(({ isOutsideTrim }) => !isOutsideTrim),
    };
  }

  async function importPhotos(picked: PhotoPick, maxCount: number, signal: AbortSignal): Promise<void> {
    // The document picker that older Android versions fall back to ignores `maxCount`.
    const accepted = picked.slice(0, maxCount);
    const copies = await copyPhotos(
      accepted.flatMap((photo) => (photo.ok ? photo.value : [])),
      signal,
    );
    if (signal.aborted) return;
    if (!copies.ok) return notices.showNotice(STORAGE_FULL_NOTICE);
    const notice = describePhotoImport({
      ...addCopies(copies.value),
      addedCount: copies.value.length,
      unreadableCount: accepted.length - copies.value.length,
      isOverLimit: picked.length > maxCount,
    });
    if (notice) notices.showNotice(notice);
  }

  async function pickPhotos(): Promise<void> {
    const project = store.get(editor.projectAtom);
    const maxCount = MAX_PHOTO_COUNT - (project?.photos.length ?? 0);
    if (maxCount <= 0) return notices.showNotice(PHOTO_LIMIT_NOTICE);
    editor.preview.pause();
    notices.dismissNotice();
    const picked = await ports.photos.pickPhotos(maxCount);
    // An empty pick, such as the second one of a double tap, must not cancel another.
    if (picked.length === 0 || store.get(editor.projectAtom)?.id !== project?.id) return;
    cancelImport();
    controller = new AbortController();
    const { signal } = controller;
    try {
      await importPhotos(picked, maxCount, signal);
    } finally {
      if (!signal.aborted) store.set(progressAtom, null);
    }
  }

  return {
    /** Null unless photos are being copied. */
    progressAtom: progressAtom as Atom<PhotoImportProgress | null>,
    pickPhotos,
    /** Adds none of the picked photos. */
    cancelImport,
  };
}
