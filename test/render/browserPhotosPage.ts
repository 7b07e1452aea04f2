import { createBrowserPhotos } from '../../dev/standIns/photos/createBrowserPhotos';

Object.assign(window, { photos: createBrowserPhotos() });
