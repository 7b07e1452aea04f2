import type { Translation } from '../Catalogue';
import type { music as english } from '../en/music';

export const music: Translation<typeof english> = {
  'music.soundtrack': 'Soundtrack',
  'music.none': 'Ohne Musik',
  'music.own': 'Dein Song',
  'music.track.stride': 'Flott',
  'music.track.summit': 'Episch',
  'music.track.drift': 'Ruhig',
  'music.track.pulse': 'Elektro',
  'music.track.hint': 'Passt sich deinem Video an und endet mit ihm. Überall frei verwendbar.',
  'music.volume': 'Lautstärke',
  'music.volume.value': '{percent} %',
  'music.start': 'Start bei',
  'music.change': 'Ändern',
  'music.song.details': '{duration} · {tempo} bpm',
  'music.analyzing': 'Takt wird erkannt …',
  'music.failure.unreadable': 'Der Song ließ sich nicht lesen',
  'music.failure.unreadable.hint':
    'Wähle eine MP3-, M4A- oder WAV-Datei. Apple Lossless und Songs aus Streaming-Apps lassen sich nicht öffnen.',
  'music.failure.silent': 'Der Song hat keinen Ton',
  'music.failure.silent.hint': 'Wähle eine andere Datei.',
  'music.failure.tooLarge': 'Der Song ist zu groß',
  'music.failure.tooLarge.hint': 'Wähle eine Datei bis {maxMegabytes} MB.',
  'music.failure.tooLong': 'Der Song ist zu lang',
  'music.failure.tooLong.hint': 'Wähle einen Song bis {maxMinutes} Minuten.',
  'music.failure.tooShort': 'Der Song ist zu kurz',
  'music.failure.tooShort.hint': 'Wähle einen Song ab {minSeconds} Sekunden.',
  'music.failure.engineLost': 'Der Song ließ sich nicht hinzufügen',
  'music.failure.engineLost.hint': 'Schließe andere Apps und versuche es erneut.',
};
