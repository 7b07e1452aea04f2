import type { Translation } from '../Catalogue';
import type { music as english } from '../en/music';

export const music: Translation<typeof english> = {
  'music.soundtrack': 'Colonna sonora',
  'music.none': 'Senza musica',
  'music.own': 'Il tuo brano',
  'music.track.stride': 'Energica',
  'music.track.summit': 'Epica',
  'music.track.drift': 'Calma',
  'music.track.pulse': 'Elettronica',
  'music.track.hint': 'Si adatta al video e finisce con lui. Puoi pubblicarla liberamente ovunque.',
  'music.volume': 'Volume',
  'music.volume.value': '{percent}%',
  'music.start': 'Inizia da',
  'music.change': 'Cambia',
  'music.song.details': '{duration} · {tempo} bpm',
  'music.analyzing': 'Ricerca del ritmo…',
  'music.failure.unreadable': 'Impossibile leggere il brano',
  'music.failure.unreadable.hint':
    'Scegli un file MP3, M4A o WAV. I file Apple Lossless e i brani delle app di streaming non si aprono.',
  'music.failure.silent': 'Il brano non ha audio',
  'music.failure.silent.hint': 'Scegli un altro file.',
  'music.failure.tooLarge': 'Il brano è troppo grande',
  'music.failure.tooLarge.hint': 'Scegli un file fino a {maxMegabytes} MB.',
  'music.failure.tooLong': 'Il brano è troppo lungo',
  'music.failure.tooLong.hint': 'Scegli un brano fino a {maxMinutes} minuti.',
  'music.failure.tooShort': 'Il brano è troppo breve',
  'music.failure.tooShort.hint': 'Scegli un brano di almeno {minSeconds} secondi.',
  'music.failure.engineLost': 'Impossibile aggiungere il brano',
  'music.failure.engineLost.hint': 'Chiudi le altre app, poi riprova.',
};
