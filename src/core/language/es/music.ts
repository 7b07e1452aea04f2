import type { Translation } from '../Catalogue';
import type { music as english } from '../en/music';

export const music: Translation<typeof english> = {
  'music.soundtrack': 'Banda sonora',
  'music.none': 'Sin música',
  'music.own': 'Tu canción',
  'music.track.stride': 'Animada',
  'music.track.summit': 'Épica',
  'music.track.drift': 'Tranquila',
  'music.track.pulse': 'Electrónica',
  'music.track.hint': 'Se ajusta a tu vídeo y termina con él. Publícala gratis donde quieras.',
  'music.volume': 'Volumen',
  'music.volume.value': '{percent} %',
  'music.start': 'Empezar en',
  'music.change': 'Cambiar',
  'music.song.details': '{duration} · {tempo} bpm',
  'music.analyzing': 'Buscando el ritmo…',
  'music.failure.unreadable': 'No se pudo leer la canción',
  'music.failure.unreadable.hint':
    'Elige un archivo MP3, M4A o WAV. No se admiten Apple Lossless ni canciones de apps de streaming.',
  'music.failure.silent': 'La canción no tiene sonido',
  'music.failure.silent.hint': 'Elige otro archivo.',
  'music.failure.tooLarge': 'La canción pesa demasiado',
  'music.failure.tooLarge.hint': 'Elige un archivo de hasta {maxMegabytes} MB.',
  'music.failure.tooLong': 'La canción es demasiado larga',
  'music.failure.tooLong.hint': 'Elige una de hasta {maxMinutes} minutos.',
  'music.failure.tooShort': 'La canción es demasiado corta',
  'music.failure.tooShort.hint': 'Elige una de al menos {minSeconds} segundos.',
  'music.failure.engineLost': 'No se pudo añadir la canción',
  'music.failure.engineLost.hint': 'Cierra otras apps y vuelve a intentarlo.',
};
