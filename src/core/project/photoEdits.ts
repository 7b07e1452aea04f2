import type { Photo, ProjectEdit } from './Project';

export type PhotoChanges = Partial<Pick<Photo, 'caption' | 'workoutS' | 'isExcluded'>>;

export const MAX_CAPTION_LENGTH = 80;

export function addPhotos(photos: readonly Photo[]): ProjectEdit {
  return (project) => ({ ...project, photos: [...project.photos, ...photos] });
}

export function changePhoto(photoId: string, changes: PhotoChanges): ProjectEdit {
  return (project) => ({
    ...project,
    photos: project.photos.map((photo) => (photo.id === photoId ? { ...photo, ...changes } : photo)),
  });
}

export function removePhoto(photoId: string): ProjectEdit {
  return (project) => ({ ...project, photos: project.photos.filter(({ id }) => id !== photoId) });
}
