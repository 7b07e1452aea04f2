import type { Translation } from '../Catalogue';
import type { camera as english } from '../en/camera';

export const camera: Translation<typeof english> = {
  'camera.mode': 'Caméra',
  'camera.mode.follow': 'Suivi',
  'camera.mode.follow.hint': 'Vole derrière vous.',
  'camera.mode.orbit': 'Orbite',
  'camera.mode.orbit.hint': 'Tourne autour de vous.',
  'camera.mode.overview': 'Vue globale',
  'camera.mode.overview.hint': 'Garde tout le parcours à l’écran.',
  'camera.mapStyle': 'Carte',
  'camera.mapColoring': 'Couleurs de la carte',
  'camera.view': 'Vue',
  'camera.distance': 'Distance',
  'camera.distance.closer': '{percent} % plus près',
  'camera.distance.auto': 'Auto',
  'camera.distance.wider': '{percent} % plus loin',
  'camera.heading': 'Orientation',
  'camera.heading.auto': 'Auto',
  'camera.heading.free': 'Libre',
  'camera.heading.north': 'Nord en haut',
  'camera.heading.labelsHint':
    'Sur cette carte, Auto reste proche du nord pour que les noms soient lisibles.',
  'camera.highlights': 'Temps forts',
  'camera.emphasis': 'Ralenti et zoom',
  'camera.emphasis.value': '{percent} %',
  'camera.highlight.maxSpeed': 'Vitesse max.',
  'camera.highlight.peak': 'Point culminant',
  'camera.highlight.hrMax': 'FC max.',
  'camera.highlight.climb': 'Montées',
  'camera.highlight.km': 'Bornes de distance',
  'camera.highlight.none': 'Rien dans cette vidéo',
};
