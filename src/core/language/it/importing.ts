import type { Translation } from '../Catalogue';
import type { importing as english } from '../en/importing';

export const importing: Translation<typeof english> = {
  'import.title': 'Importa un’attività',
  'import.defaultTitle': '{sport}, {date}',
  'import.unnamedWorkout': 'Attività',

  'import.source.health': 'Dati sulla salute',
  'import.source.health.hint': 'Attività in {source}',
  'import.source.watch': 'App dell’orologio',
  'import.source.watch.hint': 'Ciò che l’orologio ha salvato in {source}',
  'import.source.file': 'File',
  'import.source.file.hint': 'GPX, TCX o FIT, anche compresso',
  'import.source.sync': 'Sincronizza account',
  'import.source.sync.hint': 'Attività del tuo account {source}',
  'import.source.sample': 'Esempio',
  'import.source.sample.hint': 'Una corsa in montagna sulle Alpi svizzere',
  'import.staysOnPhone': 'Le tue attività restano su questo telefono.',

  'import.progress': 'Lettura dell’attività',
  'import.progress.several': 'Lettura del file {number} di {total}',
  'import.summary': 'Importati: {imported} su {total}',
  'import.backToList': 'Torna all’elenco',
  'import.cutShort': 'La registrazione è incompleta',
  'import.cutShort.hint': 'Il video mostra ciò che il dispositivo ha salvato.',

  'import.list.loading': 'Ricerca delle attività',
  'import.list.more': 'Mostra le precedenti',
  'import.list.empty': 'Nessuna attività all’aperto',
  'import.list.empty.health': 'Se ne hai, consenti a questa app di leggere attività e percorsi in {source}.',
  'import.list.empty.watch':
    'Nell’app dell’orologio, attiva la condivisione con {source}. Poi consenti lì a questa app di leggere attività e percorsi.',
  'import.list.empty.sync':
    'Prima sincronizza il dispositivo con l’app {source}. Le attività di altre app non compaiono.',
  'import.list.pickFile': 'Scegli un file',

  'import.sync.intro': 'Accedi per vedere le attività recenti. Questa app può solo leggerle.',
  'import.sync.connect': 'Accedi con {source}',
  'import.sync.disconnect': 'Scollega',
  'import.sync.connected': 'Collegato',
  'import.sync.notConnected': 'Non collegato',

  'import.settings.title': 'Fonti di importazione',
  'import.settings.health.hint': 'Scegli cosa può leggere questa app',

  'import.failure.unreadable': 'Impossibile leggere il file',
  'import.failure.unreadable.hint':
    'È danneggiato o non è un file GPX, TCX o FIT. Esporta di nuovo l’attività.',
  'import.failure.noRoute': 'Questa attività non ha un percorso',
  'import.failure.noRoute.hint': 'Scegline una registrata all’aperto con il GPS.',
  'import.failure.noRoute.health':
    'Se è stata registrata con il GPS, consenti a questa app di leggere i percorsi in {source}.',
  'import.failure.noRoute.watch':
    '{source} non ha trasmesso il percorso. Apri lì l’attività, esportala come GPX o FIT e condividi il file con questa app.',
  'import.failure.tooLarge': 'Il file è troppo grande',
  'import.failure.tooLarge.hint':
    'Il limite è di {maxMegabytes} MB non compressi. Esporta una sola attività.',
  'import.failure.tooManyPoints': 'La registrazione è troppo lunga',
  'import.failure.tooManyPoints.hint': 'Il limite di punti è {maxPoints}. Esporta un tratto più breve.',
  'import.failure.severalWorkouts': 'L’archivio contiene più attività',
  'import.failure.severalWorkouts.hint': 'Estrailo, poi scegli quelle che vuoi.',
  'import.failure.healthUnavailable': '{source} non è disponibile',
  'import.failure.healthUnavailable.hint':
    'Installa o aggiorna quell’app, oppure importa l’attività come file.',
  'import.failure.healthDenied': 'Consenti l’accesso alle tue attività',
  'import.failure.healthDenied.hint':
    'Per disegnare percorso e dati, questa app legge attività, percorsi e frequenza cardiaca da {source}. Tutto resta su questo telefono.',
  'import.failure.routeDenied': 'Il percorso non è stato condiviso',
  'import.failure.routeDenied.hint':
    'Tocca di nuovo l’attività e consenti il percorso quando {source} lo chiede.',
  'import.failure.offline': 'Connettiti per sincronizzare',
  'import.failure.offline.hint': '{source} non è raggiungibile. Controlla la connessione.',
  'import.failure.syncUnavailable': 'Questa versione non può sincronizzare',
  'import.failure.syncUnavailable.hint': 'Condividi l’attività dall’app {source} come file FIT.',
  'import.failure.signedOut': 'La sessione è scaduta',
  'import.failure.signedOut.hint': 'Accedi di nuovo con {source}.',
  'import.failure.signInDenied': 'Accesso non consentito',
  'import.failure.signInDenied.hint': 'Accedi di nuovo e consenti a questa app di leggere le tue attività.',
  'import.failure.tooManySignIns': 'Troppi accessi',
  'import.failure.tooManySignIns.hint':
    'Nell’app {source}, rimuovi questa app da quelle autorizzate, poi accedi di nuovo.',
  'import.failure.rateLimited': '{source} è occupato',
  'import.failure.rateLimited.hint': 'Riprova tra qualche minuto o condividi l’attività come file FIT.',
  'import.failure.sourceFailed': '{source} non ha risposto',
  'import.failure.sourceFailed.hint': 'Riprova tra poco.',
};
