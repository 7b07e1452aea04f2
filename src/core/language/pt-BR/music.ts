import type { Translation } from '../Catalogue';
import type { music as english } from '../en/music';

export const music: Translation<typeof english> = {
  'music.soundtrack': 'Trilha sonora',
  'music.none': 'Sem música',
  'music.own': 'Sua música',
  'music.track.stride': 'Animada',
  'music.track.summit': 'Épica',
  'music.track.drift': 'Calma',
  'music.track.pulse': 'Eletrônica',
  'music.track.hint': 'Ajusta-se ao vídeo e termina com ele. Livre para postar em qualquer lugar.',
  'music.volume': 'Volume',
  'music.volume.value': '{percent}%',
  'music.start': 'Começar em',
  'music.change': 'Trocar',
  'music.song.details': '{duration} · {tempo} bpm',
  'music.analyzing': 'Procurando a batida…',
  'music.failure.unreadable': 'Não foi possível ler a música',
  'music.failure.unreadable.hint':
    'Escolha um arquivo MP3, M4A ou WAV. Apple Lossless e músicas de apps de streaming não abrem.',
  'music.failure.silent': 'A música não tem som',
  'music.failure.silent.hint': 'Escolha outro arquivo.',
  'music.failure.tooLarge': 'A música é grande demais',
  'music.failure.tooLarge.hint': 'Escolha um arquivo de até {maxMegabytes} MB.',
  'music.failure.tooLong': 'A música é longa demais',
  'music.failure.tooLong.hint': 'Escolha uma de até {maxMinutes} minutos.',
  'music.failure.tooShort': 'A música é curta demais',
  'music.failure.tooShort.hint': 'Escolha uma de pelo menos {minSeconds} segundos.',
  'music.failure.engineLost': 'Não foi possível adicionar a música',
  'music.failure.engineLost.hint': 'Feche outros apps e tente de novo.',
};
