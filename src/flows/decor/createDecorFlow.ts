import { atom } from 'jotai/vanilla';
import { clamp } from '../../core/basics/interpolation';
import { getDurationS, getMidpointS } from '../../core/basics/intervals';
import type { Interval, VideoS, WorkoutS } from '../../core/basics/units';
import type { Decoration } from '../../core/overlay/Decoration';
import {
  changeDecoration,
  createDecoration,
  isDecorationBlank,
  putDecoration,
  removeDecoration,
  type DecorationChanges,
} from '../../core/project/decorationEdits';
import { getEditedWorkout } from '../../core/project/getEditedWorkout';
import { changePhoto, removePhoto, type PhotoChanges } from '../../core/project/photoEdits';
import type { ProjectEdit } from '../../core/project/Project';
import { toVideoTime, toWorkoutTime } from '../../core/timeline/Timeline';
import type { FlowContext } from '../FlowContext';
import { createDecorSelection } from './createDecorSelection';
import { createPhotoImport } from './createPhotoImport';
import type { DecorItem } from './listDecorItems';

/** Changes to the same fields of the same item, such as one drag, form one undo step. */
function getCoalesceKey(itemId: string, changes: DecorationChanges | PhotoChanges): string {
  return [itemId, ...Object.keys(changes)].join('/');
}

export function createDecorFlow(
  context: Pick<FlowContext, 'ports' | 'store' | 'notices' | 'purchases' | 'library' | 'editor'>,
) {
  const { ports, store, editor } = context;
  const selection = createDecorSelection(context);
  const photoImport = createPhotoImport(context, selection);

  function saveDecoration(decoration: Decoration, coalesceKey?: string): void {
    selection.selectItem(decoration.id);
    // The draft covers the moment in which the decoration enters or leaves the project, so its sheet stays mounted.
    selection.setDraft(decoration);
    editor.applyEdit(putDecoration(decoration), { coalesceKey });
    if (!isDecorationBlank(decoration)) selection.setDraft(null);
    selection.revealSelectedItem();
  }

  /** It starts at the playhead or, while that is still on the first frame, after the intro's title. */
  function addDecoration(type: Decoration['type']): void {
    const storyboard = store.get(editor.storyboardAtom);
    if (!storyboard) return;
    const { overlay, timeline } = storyboard;
    const videoS = store.get(editor.preview.timeAtom);
    const startS = videoS === 0 ? timeline.introS : videoS;
    const id = ports.system.createId();
    selection.openSheet(id);
    saveDecoration(createDecoration({ id, type, startS }, overlay.decorations, timeline.durationS));
  }

  function updateDecoration(decoration: Decoration, changes: DecorationChanges): void {
    const storyboard = store.get(editor.storyboardAtom);
    if (!storyboard) return;
    const changed = changeDecoration(decoration, changes, storyboard.timeline.durationS);
    saveDecoration(changed, getCoalesceKey(decoration.id, changes));
  }

  function updatePhoto(photoId: string, changes: PhotoChanges): void {
    selection.selectItem(photoId);
    editor.applyEdit(changePhoto(photoId, changes), { coalesceKey: getCoalesceKey(photoId, changes) });
    selection.revealSelectedItem();
  }

  function compileTimeline(edit: ProjectEdit) {
    const project = store.get(editor.projectAtom);
    const storyboard = project && editor.compileVariant(edit(project));
    if (!storyboard) throw new Error('compileTimeline was called while no project is open');
    return storyboard.timeline;
  }

  /** A photo slows the clock around itself, so the time read from the clock without it is corrected once. */
  function findPhotoTime(photoId: string, videoS: VideoS): WorkoutS {
    const withoutPhoto = compileTimeline(removePhoto(photoId));
    const workoutS = toWorkoutTime(withoutPhoto, videoS);
    const errorS = toVideoTime(compileTimeline(changePhoto(photoId, { workoutS })), workoutS) - videoS;
    return toWorkoutTime(withoutPhoto, videoS - errorS);
  }

  function setClip(item: DecorItem, clip: Interval<VideoS>): void {
    if (item.kind === 'photo') updatePhoto(item.id, { workoutS: findPhotoTime(item.id, getMidpointS(clip)) });
    else updateDecoration(item.decoration, { startS: clip.startS, durationS: getDurationS(clip) });
  }

  /** Returns a parked item to the video, at its own time if the video has that time. */
  function restoreItem(item: DecorItem): void {
    const loaded = store.get(editor.loadedProjectAtom);
    const timeline = store.get(editor.storyboardAtom)?.timeline;
    if (!loaded || !timeline) return;
    if (item.kind === 'photo') {
      const { range } = getEditedWorkout(loaded.project, loaded.workout);
      updatePhoto(item.id, {
        isExcluded: false,
        workoutS: clamp(item.photo.workoutS, range.startS, range.endS),
      });
    } else {
      const { startS, durationS } = item.decoration;
      const lastFlightStartS = timeline.durationS - timeline.outroS - durationS;
      updateDecoration(item.decoration, {
        isExcluded: false,
        startS: startS < timeline.durationS ? startS : lastFlightStartS,
      });
    }
  }

  function deleteItem({ id, kind }: DecorItem): void {
    selection.clearSelection();
    editor.applyEdit(kind === 'photo' ? removePhoto(id) : removeDecoration(id));
  }

  const projectIdAtom = atom((get) => get(editor.projectAtom)?.id);
  store.sub(projectIdAtom, () => {
    selection.clearSelection();
    photoImport.cancelImport();
  });

  return {
    ...selection,
    photoImport,
    addDecoration,
    updateDecoration,
    updatePhoto,
    setClip,
    restoreItem,
    deleteItem,
  };
}
