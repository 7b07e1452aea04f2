import type { Translation } from '../Catalogue';
import type { route as english } from '../en/route';

export const route: Translation<typeof english> = {
  'route.privacy': 'Zone de confidentialité',
  'route.privacy.radius': '{metres} m',
  'route.privacy.hint':
    'Masque votre départ et votre arrivée. Cette carte n’est visible que par vous : le gris n’apparaît pas dans la vidéo.',
  'route.privacy.offHint': 'La vidéo montre précisément votre départ et votre arrivée.',
  'route.privacy.passes.hint': 'Masque aussi le parcours à chaque passage près d’un départ ou d’une arrivée.',
  'route.privacy.nothingVisible': 'La zone de confidentialité masque tout le parcours',
  'route.privacy.nothingVisible.hint':
    'Pour l’instant, l’aperçu le montre quand même. Vous choisirez quoi afficher avant de créer la vidéo.',

  'route.map': 'Carte du parcours, avec les parties masquées en gris',
  'route.map.start': 'Départ',
  'route.map.finish': 'Arrivée',
  'route.map.startAndFinish': 'Départ et arrivée',

  'route.choice': 'Que masquer ?',
  'route.choice.passes':
    'Ce parcours passe plusieurs fois par un départ ou une arrivée. Choisissez ce que montre la vidéo.',
  'route.choice.tooShort':
    'La zone de confidentialité masquerait tout le parcours. Affichez-le en entier, ou modifiez la zone ou la découpe dans l’onglet Tracé.',
  'route.choice.hidePasses': 'Masquer chaque passage',
  'route.choice.hidePasses.hint': 'Le plus sûr si vous partez de chez vous. Le tracé sera discontinu.',
  'route.choice.hideEnds': 'Masquer le début et la fin',
  'route.choice.hideEnds.hint':
    'Pour les boucles et les compétitions. Les autres passages peuvent révéler votre départ.',
  'route.choice.showAll': 'Tout afficher',
  'route.choice.showAll.hint': 'Tout le monde verra votre départ et votre arrivée.',
  'route.choice.crewHint': 'Ce choix s’applique aussi aux départs et arrivées du groupe.',
  'route.choice.continue': 'Continuer',

  'route.trim': 'Découpe',
  'route.trim.start': 'Début de la découpe',
  'route.trim.end': 'Fin de la découpe',
  'route.trim.reset': 'Réinitialiser',
  'route.driveHome': 'L’activité semble finir en voiture',
  'route.driveHome.hint': 'La fin ({distance}) ressemble à un trajet en voiture.',
  'route.driveHome.trim': 'Couper ce trajet',

  'route.stops': 'Arrêts',
  'route.stops.skip': 'Ignorer les arrêts',
  'route.stops.none': 'Cette activité n’a aucun arrêt de plus de 2 minutes.',
  'route.stops.skipped': {
    one: '{count} arrêt de {duration} est remplacé par un encart Pause.',
    other: '{count} arrêts, soit {duration} au total, sont coupés. Les plus longs ont un encart Pause.',
  },
  'route.stops.shown': 'Votre repère marque chaque long arrêt pendant que le chrono tourne.',

  'route.legs': 'Multisport',
  'route.legs.hint': 'Un triathlon ou un enchaînement enregistré d’un bloc ? Divisez-le en étapes.',
  'route.legs.add': 'Ajouter une étape',
  'route.leg': 'Étape {number}',
  'route.leg.sport': 'Sport',
  'route.leg.transition': 'Transition',
  'route.leg.name': 'Nom',
  'route.leg.start': 'Commence à',
  'route.leg.start.hint': 'Le graphique montre votre vitesse.',
  'route.leg.start.earlier': 'Commencer plus tôt',
  'route.leg.start.later': 'Commencer plus tard',
  'route.leg.joinPrevious': 'Fusionner avec la précédente',
  'route.leg.joinNext': 'Fusionner avec la suivante',

  'route.crew': 'Groupe',
  'route.crew.hint': 'Ajoutez vos amis à la vidéo, ou défiez l’une de vos anciennes activités.',
  'route.crew.me': 'Moi',
  'route.crew.defaultName': 'Ami {number}',
  'route.crew.addFiles': 'Fichiers',
  'route.crew.addFromLibrary': 'Bibliothèque',
  'route.crew.library': 'Ajouter au groupe',
  'route.crew.library.empty':
    'Votre bibliothèque n’a pas d’autre activité. Importez-en une ou ajoutez le fichier d’un ami.',
  'route.crew.reading': 'Lecture des fichiers',
  'route.crew.notAdded': 'Impossible d’ajouter {name}',
  'route.crew.duplicate': 'Cette activité est déjà dans la vidéo',
  'route.crew.full': 'Un groupe compte {max} amis au plus',
  'route.crew.byClock': 'Enregistrée au même moment',
  'route.crew.fromZero': 'Vous défie dès le départ',
  'route.crew.notDrawn': 'Non affiché : loin de votre parcours ou masqué',
  'route.crew.name': 'Nom',
  'route.crew.ownerName': 'Votre nom dans la vidéo',
  'route.crew.color': 'Couleur',
  'route.crew.marker': 'Repère',
  'route.crew.remove': 'Retirer du groupe',
  'route.crew.follow': 'La caméra suit',
  'route.crew.follow.leader': 'Leader',
};
