import type { Translation } from '../Catalogue';
import type { music as english } from '../en/music';

export const music: Translation<typeof english> = {
  'music.soundtrack': 'Soundtrack',
  'music.none': 'Geen muziek',
  'music.own': 'Eigen nummer',
  'music.track.stride': 'Opzwepend',
  'music.track.summit': 'Filmisch',
  'music.track.drift': 'Rustig',
  'music.track.pulse': 'Elektronisch',
  'music.track.hint': 'Past bij je video en eindigt tegelijk. Overal vrij te posten.',
  'music.volume': 'Volume',
  'music.volume.value': '{percent}%',
  'music.start': 'Beginnen bij',
  'music.change': 'Wijzigen',
  'music.song.details': '{duration} · {tempo} bpm',
  'music.analyzing': 'Beat zoeken…',
  'music.failure.unreadable': 'Kan dit nummer niet lezen',
  'music.failure.unreadable.hint':
    'Kies een MP3-, M4A- of WAV-bestand. Apple Lossless en nummers uit streamingapps openen niet.',
  'music.failure.silent': 'Dit nummer heeft geen geluid',
  'music.failure.silent.hint': 'Kies een ander bestand.',
  'music.failure.tooLarge': 'Dit nummer is te groot',
  'music.failure.tooLarge.hint': 'Kies een bestand van maximaal {maxMegabytes} MB.',
  'music.failure.tooLong': 'Dit nummer is te lang',
  'music.failure.tooLong.hint': 'Kies een nummer van maximaal {maxMinutes} minuten.',
  'music.failure.tooShort': 'Dit nummer is te kort',
  'music.failure.tooShort.hint': 'Kies een nummer van minstens {minSeconds} seconden.',
  'music.failure.engineLost': 'Kan dit nummer niet toevoegen',
  'music.failure.engineLost.hint': 'Sluit andere apps en probeer het opnieuw.',
};
