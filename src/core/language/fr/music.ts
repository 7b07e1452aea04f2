import type { Translation } from '../Catalogue';
import type { music as english } from '../en/music';

export const music: Translation<typeof english> = {
  'music.soundtrack': 'Bande-son',
  'music.none': 'Sans musique',
  'music.own': 'Votre titre',
  'music.track.stride': 'Entraînant',
  'music.track.summit': 'Épique',
  'music.track.drift': 'Calme',
  'music.track.pulse': 'Électro',
  'music.track.hint': 'S’adapte à votre vidéo et finit avec elle. À publier librement partout.',
  'music.volume': 'Volume',
  'music.volume.value': '{percent} %',
  'music.start': 'Commencer à',
  'music.change': 'Changer',
  'music.song.details': '{duration} · {tempo} bpm',
  'music.analyzing': 'Recherche du rythme…',
  'music.failure.unreadable': 'Impossible de lire ce titre',
  'music.failure.unreadable.hint':
    'Choisissez un fichier MP3, M4A ou WAV. Les fichiers Apple Lossless et les titres des apps de streaming ne s’ouvrent pas.',
  'music.failure.silent': 'Ce titre est muet',
  'music.failure.silent.hint': 'Choisissez un autre fichier.',
  'music.failure.tooLarge': 'Ce titre est trop lourd',
  'music.failure.tooLarge.hint': 'Choisissez un fichier de {maxMegabytes} Mo au plus.',
  'music.failure.tooLong': 'Ce titre est trop long',
  'music.failure.tooLong.hint': 'Choisissez un titre de {maxMinutes} minutes au plus.',
  'music.failure.tooShort': 'Ce titre est trop court',
  'music.failure.tooShort.hint': 'Choisissez un titre d’au moins {minSeconds} secondes.',
  'music.failure.engineLost': 'Impossible d’ajouter ce titre',
  'music.failure.engineLost.hint': 'Fermez d’autres apps, puis réessayez.',
};
