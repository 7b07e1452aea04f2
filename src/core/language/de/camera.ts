import type { Translation } from '../Catalogue';
import type { camera as english } from '../en/camera';

export const camera: Translation<typeof english> = {
  'camera.mode': 'Kamera',
  'camera.mode.follow': 'Folgen',
  'camera.mode.follow.hint': 'Fliegt hinter dir her.',
  'camera.mode.orbit': 'Umkreisen',
  'camera.mode.orbit.hint': 'Kreist um dich.',
  'camera.mode.overview': 'Überblick',
  'camera.mode.overview.hint': 'Behält die ganze Route im Bild.',
  'camera.mapStyle': 'Karte',
  'camera.mapColoring': 'Kartenfarben',
  'camera.view': 'Ansicht',
  'camera.distance': 'Abstand',
  'camera.distance.closer': '{percent} % näher',
  'camera.distance.auto': 'Auto',
  'camera.distance.wider': '{percent} % weiter',
  'camera.heading': 'Ausrichtung',
  'camera.heading.auto': 'Auto',
  'camera.heading.free': 'Frei',
  'camera.heading.north': 'Norden oben',
  'camera.heading.labelsHint':
    'Auf dieser Karte bleibt „Auto“ fast eingenordet, damit Ortsnamen gut lesbar sind.',
  'camera.highlights': 'Highlights',
  'camera.emphasis': 'Zeitlupe und Zoom',
  'camera.emphasis.value': '{percent} %',
  'camera.highlight.maxSpeed': 'Höchsttempo',
  'camera.highlight.peak': 'Höchster Punkt',
  'camera.highlight.hrMax': 'Höchster Puls',
  'camera.highlight.climb': 'Anstiege',
  'camera.highlight.km': 'Distanzmarken',
  'camera.highlight.none': 'Nicht in diesem Video',
};
