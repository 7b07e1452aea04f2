import type { Translation } from '../Catalogue';
import type { importing as english } from '../en/importing';

export const importing: Translation<typeof english> = {
  'import.title': 'Activiteit importeren',
  'import.defaultTitle': '{sport} op {date}',
  'import.unnamedWorkout': 'Activiteit',

  'import.source.health': 'Gezondheidsapp',
  'import.source.health.hint': 'Activiteiten in {source}',
  'import.source.watch': 'App van je horloge',
  'import.source.watch.hint': 'Wat je horloge in {source} heeft opgeslagen',
  'import.source.file': 'Bestand',
  'import.source.file.hint': 'GPX, TCX of FIT, ook gezipt',
  'import.source.sync': 'Account koppelen',
  'import.source.sync.hint': 'Activiteiten in je {source}-account',
  'import.source.sample': 'Voorbeeld',
  'import.source.sample.hint': 'Een bergloop in de Zwitserse Alpen',
  'import.staysOnPhone': 'Je activiteiten blijven op deze telefoon.',

  'import.progress': 'Activiteit lezen',
  'import.progress.several': 'Bestand {number} van {total} lezen',
  'import.summary': '{imported} van {total} geïmporteerd',
  'import.backToList': 'Terug naar de lijst',
  'import.cutShort': 'Deze opname is afgebroken',
  'import.cutShort.hint': 'De video toont wat het apparaat heeft opgeslagen.',

  'import.list.loading': 'Activiteiten zoeken',
  'import.list.more': 'Oudere tonen',
  'import.list.empty': 'Geen activiteiten buiten gevonden',
  'import.list.empty.health':
    'Heb je die wel, sta deze app dan in {source} toe activiteiten en routes te lezen.',
  'import.list.empty.watch':
    'Zet in de app van je horloge delen met {source} aan. Sta deze app daar dan toe activiteiten en routes te lezen.',
  'import.list.empty.sync':
    'Synchroniseer je apparaat eerst met de {source}-app. Activiteiten uit andere apps staan er niet bij.',
  'import.list.pickFile': 'Een bestand kiezen',

  'import.sync.intro': 'Log in om je recente activiteiten te zien. Deze app kan ze alleen lezen.',
  'import.sync.connect': 'Inloggen met {source}',
  'import.sync.disconnect': 'Ontkoppelen',
  'import.sync.connected': 'Gekoppeld',
  'import.sync.notConnected': 'Niet gekoppeld',

  'import.settings.title': 'Importbronnen',
  'import.settings.health.hint': 'Kies wat deze app mag lezen',

  'import.failure.unreadable': 'Kan dit bestand niet lezen',
  'import.failure.unreadable.hint':
    'Het is beschadigd of geen GPX-, TCX- of FIT-bestand. Exporteer de activiteit opnieuw.',
  'import.failure.noRoute': 'Deze activiteit heeft geen route',
  'import.failure.noRoute.hint': 'Kies er een die buiten met gps is opgenomen.',
  'import.failure.noRoute.health': 'Stond gps aan, sta deze app dan in {source} toe routes te lezen.',
  'import.failure.noRoute.watch':
    '{source} heeft de route niet doorgegeven. Exporteer de activiteit daar als GPX- of FIT-bestand en deel dat met deze app.',
  'import.failure.tooLarge': 'Dit bestand is te groot',
  'import.failure.tooLarge.hint': 'De limiet is {maxMegabytes} MB na uitpakken. Exporteer één activiteit.',
  'import.failure.tooManyPoints': 'Deze opname is te lang',
  'import.failure.tooManyPoints.hint': 'De limiet is {maxPoints} punten. Exporteer een korter deel.',
  'import.failure.severalWorkouts': 'Dit archief bevat meerdere activiteiten',
  'import.failure.severalWorkouts.hint': 'Pak het uit en kies de activiteiten die je wilt.',
  'import.failure.healthUnavailable': '{source} is niet beschikbaar',
  'import.failure.healthUnavailable.hint':
    'Installeer de app of werk hem bij, of importeer de activiteit als bestand.',
  'import.failure.healthDenied': 'Geef toegang tot je activiteiten',
  'import.failure.healthDenied.hint':
    'Om je route en cijfers te tonen, leest deze app activiteiten, routes en hartslag uit {source}. Alles blijft op deze telefoon.',
  'import.failure.routeDenied': 'De route is niet gedeeld',
  'import.failure.routeDenied.hint':
    'Tik opnieuw op de activiteit en sta de route toe als {source} erom vraagt.',
  'import.failure.offline': 'Ga online om te synchroniseren',
  'import.failure.offline.hint': '{source} is niet bereikbaar. Controleer je verbinding.',
  'import.failure.syncUnavailable': 'Koppelen kan niet in deze versie',
  'import.failure.syncUnavailable.hint': 'Deel de activiteit vanuit de {source}-app als FIT-bestand.',
  'import.failure.signedOut': 'Je sessie is verlopen',
  'import.failure.signedOut.hint': 'Log opnieuw in met {source}.',
  'import.failure.signInDenied': 'Toegang is geweigerd',
  'import.failure.signInDenied.hint': 'Log opnieuw in en sta deze app toe je activiteiten te lezen.',
  'import.failure.tooManySignIns': 'Te vaak ingelogd',
  'import.failure.tooManySignIns.hint':
    'Verwijder deze app in de {source}-app uit je geautoriseerde apps en log opnieuw in.',
  'import.failure.rateLimited': 'Het is druk bij {source}',
  'import.failure.rateLimited.hint':
    'Probeer het over een paar minuten opnieuw of deel de activiteit als FIT-bestand.',
  'import.failure.sourceFailed': '{source} reageert niet',
  'import.failure.sourceFailed.hint': 'Probeer het zo opnieuw.',
};
