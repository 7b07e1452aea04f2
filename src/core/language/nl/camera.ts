import type { Translation } from '../Catalogue';
import type { camera as english } from '../en/camera';

export const camera: Translation<typeof english> = {
  'camera.mode': 'Camera',
  'camera.mode.follow': 'Volgen',
  'camera.mode.follow.hint': 'Vliegt achter je aan.',
  'camera.mode.orbit': 'Cirkelen',
  'camera.mode.orbit.hint': 'Cirkelt om je heen.',
  'camera.mode.overview': 'Overzicht',
  'camera.mode.overview.hint': 'Houdt de hele route in beeld.',
  'camera.mapStyle': 'Kaart',
  'camera.mapColoring': 'Kaartkleuren',
  'camera.view': 'Beeld',
  'camera.distance': 'Afstand',
  'camera.distance.closer': '{percent}% dichterbij',
  'camera.distance.auto': 'Auto',
  'camera.distance.wider': '{percent}% verder',
  'camera.heading': 'Richting',
  'camera.heading.auto': 'Auto',
  'camera.heading.free': 'Vrij',
  'camera.heading.north': 'Noord boven',
  'camera.heading.labelsHint':
    'Op deze kaart blijft Auto bijna op het noorden gericht, zodat plaatsnamen leesbaar zijn.',
  'camera.highlights': 'Hoogtepunten',
  'camera.emphasis': 'Vertragen en inzoomen',
  'camera.emphasis.value': '{percent}%',
  'camera.highlight.maxSpeed': 'Topsnelheid',
  'camera.highlight.peak': 'Hoogste punt',
  'camera.highlight.hrMax': 'Max. hartslag',
  'camera.highlight.climb': 'Beklimmingen',
  'camera.highlight.km': 'Afstandspunten',
  'camera.highlight.none': 'Niet in deze video',
};
