import type { Translation } from '../Catalogue';
import type { importing as english } from '../en/importing';

export const importing: Translation<typeof english> = {
  'import.title': 'Importer une activité',
  'import.defaultTitle': '{sport} du {date}',
  'import.unnamedWorkout': 'Activité',

  'import.source.health': 'Données de santé',
  'import.source.health.hint': 'Activités dans {source}',
  'import.source.watch': 'App de la montre',
  'import.source.watch.hint': 'Ce que votre montre a enregistré dans {source}',
  'import.source.file': 'Fichier',
  'import.source.file.hint': 'GPX, TCX ou FIT, compressé ou non',
  'import.source.sync': 'Compte connecté',
  'import.source.sync.hint': 'Activités de votre compte {source}',
  'import.source.sample': 'Exemple',
  'import.source.sample.hint': 'Un trail dans les Alpes suisses',
  'import.staysOnPhone': 'Vos activités restent sur ce téléphone.',

  'import.progress': 'Lecture de l’activité',
  'import.progress.several': 'Lecture du fichier {number} sur {total}',
  'import.summary': 'Importés : {imported} sur {total}',
  'import.backToList': 'Retour à la liste',
  'import.cutShort': 'L’enregistrement est incomplet',
  'import.cutShort.hint': 'La vidéo montre ce que l’appareil a pu enregistrer.',

  'import.list.loading': 'Recherche d’activités',
  'import.list.more': 'Voir les plus anciennes',
  'import.list.empty': 'Aucune activité en extérieur',
  'import.list.empty.health':
    'Si vous en avez, autorisez l’app à lire les activités et les parcours dans {source}.',
  'import.list.empty.watch':
    'Dans l’app de votre montre, activez le partage avec {source}. Autorisez-y ensuite cette app à lire les activités et les parcours.',
  'import.list.empty.sync':
    'Synchronisez d’abord votre appareil avec l’app {source}. Les activités d’autres apps n’apparaissent pas.',
  'import.list.pickFile': 'Choisir un fichier',

  'import.sync.intro': 'Connectez-vous pour voir vos activités récentes. L’app peut seulement les lire.',
  'import.sync.connect': 'Se connecter à {source}',
  'import.sync.disconnect': 'Déconnecter',
  'import.sync.connected': 'Connecté',
  'import.sync.notConnected': 'Non connecté',

  'import.settings.title': 'Sources d’import',
  'import.settings.health.hint': 'Choisissez ce que l’app peut lire',

  'import.failure.unreadable': 'Impossible de lire ce fichier',
  'import.failure.unreadable.hint':
    'Il est endommagé ou n’est pas au format GPX, TCX ou FIT. Exportez à nouveau l’activité.',
  'import.failure.noRoute': 'Cette activité n’a pas de parcours',
  'import.failure.noRoute.hint': 'Choisissez une activité enregistrée en extérieur avec le GPS.',
  'import.failure.noRoute.health':
    'Si le GPS était activé, autorisez l’app à lire les parcours dans {source}.',
  'import.failure.noRoute.watch':
    '{source} n’a pas transmis le parcours. Ouvrez-y l’activité, exportez-la en GPX ou FIT, puis partagez le fichier avec cette app.',
  'import.failure.tooLarge': 'Ce fichier est trop lourd',
  'import.failure.tooLarge.hint':
    'La limite est de {maxMegabytes} Mo après décompression. Exportez une seule activité.',
  'import.failure.tooManyPoints': 'Cette activité est trop longue',
  'import.failure.tooManyPoints.hint':
    'Le nombre de points est limité à {maxPoints}. Exportez une portion plus courte.',
  'import.failure.severalWorkouts': 'Cette archive contient plusieurs activités',
  'import.failure.severalWorkouts.hint': 'Décompressez-la, puis choisissez celles que vous voulez.',
  'import.failure.healthUnavailable': '{source} n’est pas disponible',
  'import.failure.healthUnavailable.hint': 'Installez cette app ou mettez-la à jour, ou importez un fichier.',
  'import.failure.healthDenied': 'Autorisez l’accès à vos activités',
  'import.failure.healthDenied.hint':
    'Pour tracer votre parcours et vos stats, l’app lit les activités, les parcours et la fréquence cardiaque dans {source}. Tout reste sur ce téléphone.',
  'import.failure.routeDenied': 'Le parcours n’a pas été partagé',
  'import.failure.routeDenied.hint':
    'Touchez à nouveau l’activité et autorisez son parcours quand {source} le demande.',
  'import.failure.offline': 'Connexion requise pour synchroniser',
  'import.failure.offline.hint': '{source} est injoignable. Vérifiez votre connexion Internet.',
  'import.failure.syncUnavailable': 'Cette version ne permet pas de connecter un compte',
  'import.failure.syncUnavailable.hint': 'Partagez l’activité depuis l’app {source} au format FIT.',
  'import.failure.signedOut': 'Votre session a expiré',
  'import.failure.signedOut.hint': 'Reconnectez-vous à {source}.',
  'import.failure.signInDenied': 'L’accès a été refusé',
  'import.failure.signInDenied.hint': 'Reconnectez-vous et autorisez l’app à lire vos activités.',
  'import.failure.tooManySignIns': 'Trop de sessions ouvertes',
  'import.failure.tooManySignIns.hint':
    'Dans l’app {source}, retirez cette app des apps autorisées, puis reconnectez-vous.',
  'import.failure.rateLimited': '{source} est surchargé',
  'import.failure.rateLimited.hint': 'Réessayez dans quelques minutes ou partagez l’activité au format FIT.',
  'import.failure.sourceFailed': '{source} n’a pas répondu',
  'import.failure.sourceFailed.hint': 'Réessayez dans un instant.',
};
