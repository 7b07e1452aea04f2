import type { Translation } from '../Catalogue';
import type { route as english } from '../en/route';

export const route: Translation<typeof english> = {
  'route.privacy': 'Privatzone',
  'route.privacy.radius': '{metres} m',
  'route.privacy.hint':
    'Verbirgt Start und Ziel. Diese Karte siehst nur du: Graue Abschnitte sind nicht im Video.',
  'route.privacy.offHint': 'Das Video zeigt genau, wo du startest und ankommst.',
  'route.privacy.passes.hint':
    'Verbirgt die Route auch überall dort, wo sie nahe an Start oder Ziel vorbeiführt.',
  'route.privacy.nothingVisible': 'Die Privatzone verbirgt die ganze Route',
  'route.privacy.nothingVisible.hint':
    'Die Vorschau zeigt sie vorerst trotzdem. Vor dem Erstellen wählst du, was zu sehen ist.',

  'route.map': 'Karte der Route, verborgene Abschnitte in Grau',
  'route.map.start': 'Start',
  'route.map.finish': 'Ziel',
  'route.map.startAndFinish': 'Start und Ziel',

  'route.choice': 'Was verbergen?',
  'route.choice.passes': 'Diese Route führt mehrmals an Start oder Ziel vorbei. Wähle, was das Video zeigt.',
  'route.choice.tooShort':
    'Die Privatzone würde die ganze Route verbergen. Zeige alles oder ändere Zone oder Zuschnitt im Tab „Route“.',
  'route.choice.hidePasses': 'Jedes Mal verbergen',
  'route.choice.hidePasses.hint': 'Am sichersten, wenn du zu Hause startest. Die Linie hat Lücken.',
  'route.choice.hideEnds': 'Nur Anfang und Ende verbergen',
  'route.choice.hideEnds.hint': 'Für Runden und Wettkämpfe. Dein Start kann unterwegs zu sehen sein.',
  'route.choice.showAll': 'Alles zeigen',
  'route.choice.showAll.hint': 'Alle können sehen, wo du startest und ankommst.',
  'route.choice.crewHint': 'Deine Wahl gilt auch für Start und Ziel deiner Crew.',
  'route.choice.continue': 'Weiter',

  'route.trim': 'Zuschnitt',
  'route.trim.start': 'Anfang des Zuschnitts',
  'route.trim.end': 'Ende des Zuschnitts',
  'route.trim.reset': 'Zurücksetzen',
  'route.driveHome': 'Die Aktivität endet wohl mit einer Autofahrt',
  'route.driveHome.hint': 'Die letzten {distance} sehen nach einer Autofahrt aus.',
  'route.driveHome.trim': 'Autofahrt abschneiden',

  'route.stops': 'Pausen',
  'route.stops.skip': 'Pausen überspringen',
  'route.stops.none': 'Diese Aktivität hat keine Pause über 2 Minuten.',
  'route.stops.skipped': {
    one: '{count} Pause von {duration} wird durch eine Einblendung ersetzt.',
    other: '{count} Pausen, zusammen {duration}, entfallen. Die längsten erhalten eine Einblendung.',
  },
  'route.stops.shown': 'Dein Marker wartet bei längeren Pausen kurz, während die Uhr weiterläuft.',

  'route.legs': 'Multisport',
  'route.legs.hint': 'Triathlon oder Koppeltraining am Stück aufgezeichnet? Teile es in Abschnitte.',
  'route.legs.add': 'Abschnitt hinzufügen',
  'route.leg': 'Abschnitt {number}',
  'route.leg.sport': 'Sportart',
  'route.leg.transition': 'Wechsel',
  'route.leg.name': 'Name',
  'route.leg.start': 'Beginnt bei',
  'route.leg.start.hint': 'Das Diagramm zeigt dein Tempo.',
  'route.leg.start.earlier': 'Früher beginnen',
  'route.leg.start.later': 'Später beginnen',
  'route.leg.joinPrevious': 'Mit vorherigem verbinden',
  'route.leg.joinNext': 'Mit nächstem verbinden',

  'route.crew': 'Crew',
  'route.crew.hint': 'Hol Freunde ins selbe Video oder tritt gegen eine frühere Aktivität von dir an.',
  'route.crew.me': 'Ich',
  'route.crew.defaultName': 'Freund {number}',
  'route.crew.addFiles': 'Aus Dateien',
  'route.crew.addFromLibrary': 'Aus Bibliothek',
  'route.crew.library': 'Crew ergänzen',
  'route.crew.library.empty':
    'Deine Bibliothek hat keine weitere Aktivität. Importiere eine oder füge eine Datei von Freunden hinzu.',
  'route.crew.reading': 'Dateien werden gelesen',
  'route.crew.notAdded': '{name} wurde nicht hinzugefügt',
  'route.crew.duplicate': 'Diese Aktivität ist schon im Video',
  'route.crew.full': 'In eine Crew passen {max} Freunde',
  'route.crew.byClock': 'Zur selben Zeit aufgezeichnet',
  'route.crew.fromZero': 'Tritt ab dem Start gegen dich an',
  'route.crew.notDrawn': 'Nicht zu sehen: zu weit weg oder verborgen',
  'route.crew.name': 'Name',
  'route.crew.ownerName': 'Dein Name im Video',
  'route.crew.color': 'Farbe',
  'route.crew.marker': 'Marker',
  'route.crew.remove': 'Aus der Crew entfernen',
  'route.crew.follow': 'Im Fokus der Kamera',
  'route.crew.follow.leader': 'Spitze',
};
