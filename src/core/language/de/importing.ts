import type { Translation } from '../Catalogue';
import type { importing as english } from '../en/importing';

export const importing: Translation<typeof english> = {
  'import.title': 'Importieren',
  'import.defaultTitle': '{sport} am {date}',
  'import.unnamedWorkout': 'Aktivität',

  'import.source.health': 'Gesundheits-App',
  'import.source.health.hint': 'Aktivitäten in {source}',
  'import.source.watch': 'App deiner Uhr',
  'import.source.watch.hint': 'Was deine Uhr in {source} gespeichert hat',
  'import.source.file': 'Datei',
  'import.source.file.hint': 'GPX, TCX oder FIT, auch gezippt',
  'import.source.sync': 'Konto-Sync',
  'import.source.sync.hint': 'Aktivitäten in deinem {source}-Konto',
  'import.source.sample': 'Beispiel',
  'import.source.sample.hint': 'Ein Berglauf in den Schweizer Alpen',
  'import.staysOnPhone': 'Deine Aktivitäten bleiben auf diesem Handy.',

  'import.progress': 'Aktivität wird gelesen',
  'import.progress.several': 'Datei {number} von {total} wird gelesen',
  'import.summary': '{imported} von {total} importiert',
  'import.backToList': 'Zurück zur Liste',
  'import.cutShort': 'Die Aufzeichnung bricht vorzeitig ab',
  'import.cutShort.hint': 'Das Video zeigt alles, was das Gerät gespeichert hat.',

  'import.list.loading': 'Aktivitäten werden gesucht',
  'import.list.more': 'Ältere anzeigen',
  'import.list.empty': 'Keine Outdoor-Aktivitäten gefunden',
  'import.list.empty.health':
    'Falls du welche hast, erlaube dieser App in {source}, Trainings und Routen zu lesen.',
  'import.list.empty.watch':
    'Aktiviere in der App deiner Uhr das Teilen mit {source}. Erlaube dort dann dieser App, Trainings und Routen zu lesen.',
  'import.list.empty.sync':
    'Synchronisiere dein Gerät zuerst mit der {source}-App. Aktivitäten aus anderen Apps erscheinen nicht.',
  'import.list.pickFile': 'Datei auswählen',

  'import.sync.intro': 'Melde dich an, um deine letzten Aktivitäten zu sehen. Diese App kann sie nur lesen.',
  'import.sync.connect': 'Mit {source} anmelden',
  'import.sync.disconnect': 'Trennen',
  'import.sync.connected': 'Verbunden',
  'import.sync.notConnected': 'Nicht verbunden',

  'import.settings.title': 'Importquellen',
  'import.settings.health.hint': 'Wähle, was diese App lesen darf',

  'import.failure.unreadable': 'Die Datei ließ sich nicht lesen',
  'import.failure.unreadable.hint':
    'Sie ist beschädigt oder keine GPX-, TCX- oder FIT-Datei. Exportiere die Aktivität erneut.',
  'import.failure.noRoute': 'Diese Aktivität hat keine Route',
  'import.failure.noRoute.hint': 'Wähle eine, die draußen mit GPS aufgezeichnet wurde.',
  'import.failure.noRoute.health': 'Falls GPS aktiv war, erlaube dieser App in {source}, Routen zu lesen.',
  'import.failure.noRoute.watch':
    '{source} hat die Route nicht weitergegeben. Exportiere die Aktivität dort als GPX- oder FIT-Datei und teile sie mit dieser App.',
  'import.failure.tooLarge': 'Die Datei ist zu groß',
  'import.failure.tooLarge.hint':
    'Entpackt sind höchstens {maxMegabytes} MB möglich. Exportiere eine einzelne Aktivität.',
  'import.failure.tooManyPoints': 'Die Aufzeichnung ist zu lang',
  'import.failure.tooManyPoints.hint':
    'Höchstens {maxPoints} Punkte sind möglich. Exportiere einen kürzeren Teil.',
  'import.failure.severalWorkouts': 'Das Archiv enthält mehrere Aktivitäten',
  'import.failure.severalWorkouts.hint': 'Entpacke es und wähle die gewünschten aus.',
  'import.failure.healthUnavailable': '{source} ist nicht verfügbar',
  'import.failure.healthUnavailable.hint':
    'Installiere oder aktualisiere die App, oder importiere die Aktivität als Datei.',
  'import.failure.healthDenied': 'Erlaube den Zugriff auf deine Aktivitäten',
  'import.failure.healthDenied.hint':
    'Für Route und Daten liest diese App Trainings, Routen und Herzfrequenz aus {source}. Alles bleibt auf diesem Handy.',
  'import.failure.routeDenied': 'Die Route wurde nicht freigegeben',
  'import.failure.routeDenied.hint':
    'Tippe erneut auf die Aktivität und gib die Route frei, wenn {source} fragt.',
  'import.failure.offline': 'Der Sync braucht Internet',
  'import.failure.offline.hint': '{source} ist nicht erreichbar. Prüfe deine Verbindung.',
  'import.failure.syncUnavailable': 'Diese Version hat keinen Konto-Sync',
  'import.failure.syncUnavailable.hint': 'Teile die Aktivität aus der {source}-App als FIT-Datei.',
  'import.failure.signedOut': 'Deine Anmeldung ist abgelaufen',
  'import.failure.signedOut.hint': 'Melde dich erneut mit {source} an.',
  'import.failure.signInDenied': 'Der Zugriff wurde nicht erlaubt',
  'import.failure.signInDenied.hint':
    'Melde dich erneut an und erlaube dieser App, deine Aktivitäten zu lesen.',
  'import.failure.tooManySignIns': 'Zu viele Anmeldungen',
  'import.failure.tooManySignIns.hint':
    'Entferne diese App in der {source}-App aus den autorisierten Apps und melde dich erneut an.',
  'import.failure.rateLimited': '{source} ist ausgelastet',
  'import.failure.rateLimited.hint':
    'Versuche es in ein paar Minuten erneut oder teile die Aktivität als FIT-Datei.',
  'import.failure.sourceFailed': '{source} antwortet nicht',
  'import.failure.sourceFailed.hint': 'Versuche es gleich noch einmal.',
};
