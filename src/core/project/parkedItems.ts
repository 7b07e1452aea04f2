import { containsTime } from '../basics/intervals';
import type { VideoS } from '../basics/units';
import type { Workout } from '../workout/Workout';
import { fitDecorations } from './fitDecorations';
import { getEditedWorkout } from './getEditedWorkout';
import type { Photo, Project, ProjectEdit } from './Project';

/** A photo that is excluded or outside the trim is parked: it stays in the project but not in the video. */
export function listUnparkedPhotos(project: Project, workout: Workout): Photo[] {
  const { range } = getEditedWorkout(project, workout);
  return project.photos.filter(({ isExcluded, workoutS }) => !isExcluded && containsTime(range, workoutS));
}

/** The project as the tier limits must count it. `durationS` is the length of its video. */
export function omitParkedItems(project: Project, workout: Workout, durationS: VideoS): Project {
  return {
    ...project,
    decorations: fitDecorations(project.decorations, durationS),
    photos: listUnparkedPhotos(project, workout),
  };
}

/** Parks the texts, emoji and photos in `itemIds`. */
export function excludeItems(itemIds: readonly string[]): ProjectEdit {
  const updateItem = <Item extends { readonly id: string }>(item: Item): Item =>
    itemIds.includes(item.id) ? { ...item, isExcluded: true } : item;
  return (project) => ({
    ...project,
    decorations: project.decorations.map(updateItem),
    photos: project.photos.map(updateItem),
  });
}
