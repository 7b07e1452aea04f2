import type { Translation } from '../Catalogue';
import type { route as english } from '../en/route';

export const route: Translation<typeof english> = {
  'route.privacy': 'Zona privacy',
  'route.privacy.radius': '{metres} m',
  'route.privacy.hint':
    'Nasconde partenza e arrivo. Solo tu vedi questa mappa: il grigio non appare nel video.',
  'route.privacy.offHint': 'Il video mostra esattamente dove parti e dove arrivi.',
  'route.privacy.passes.hint':
    'Nasconde il percorso anche ogni volta che passa vicino a una partenza o a un arrivo.',
  'route.privacy.nothingVisible': 'La zona privacy nasconde tutto il percorso',
  'route.privacy.nothingVisible.hint':
    'Per ora l’anteprima lo mostra comunque. Sceglierai cosa mostrare prima di creare il video.',

  'route.map': 'Mappa del percorso, con i tratti nascosti in grigio',
  'route.map.start': 'Partenza',
  'route.map.finish': 'Arrivo',
  'route.map.startAndFinish': 'Partenza e arrivo',

  'route.choice': 'Cosa nascondere',
  'route.choice.passes':
    'Questo percorso passa più volte da una partenza o da un arrivo. Scegli cosa mostrare nel video.',
  'route.choice.tooShort':
    'La zona privacy nasconderebbe tutto il percorso. Mostralo per intero oppure cambia la zona o il taglio nella scheda Percorso.',
  'route.choice.hidePasses': 'Nascondi ogni passaggio',
  'route.choice.hidePasses.hint': 'La scelta più sicura se parti da casa. La linea avrà interruzioni.',
  'route.choice.hideEnds': 'Nascondi solo inizio e fine',
  'route.choice.hideEnds.hint': 'Per giri e gare. Gli altri passaggi possono rivelare dove parti.',
  'route.choice.showAll': 'Mostra tutto',
  'route.choice.showAll.hint': 'Chiunque può vedere dove parti e dove arrivi.',
  'route.choice.crewHint': 'La scelta vale anche per partenze e arrivi del gruppo.',
  'route.choice.continue': 'Continua',

  'route.trim': 'Taglio',
  'route.trim.start': 'Inizio del taglio',
  'route.trim.end': 'Fine del taglio',
  'route.trim.reset': 'Ripristina',
  'route.driveHome': 'L’attività sembra finire in auto',
  'route.driveHome.hint': 'Il tratto finale ({distance}) sembra un tragitto in auto.',
  'route.driveHome.trim': 'Taglia il tratto in auto',

  'route.stops': 'Soste',
  'route.stops.skip': 'Salta le soste',
  'route.stops.none': 'Questa attività non ha soste di oltre 2 minuti.',
  'route.stops.skipped': {
    one: '{count} sosta di {duration} viene sostituita da un riquadro Pausa.',
    other: '{count} soste, {duration} in tutto, vengono tagliate. Le più lunghe hanno un riquadro Pausa.',
  },
  'route.stops.shown': 'Il tuo indicatore attende un attimo a ogni sosta lunga mentre il tempo scorre.',

  'route.legs': 'Multisport',
  'route.legs.hint': 'Hai registrato un triathlon o un combinato come unica attività? Dividilo in frazioni.',
  'route.legs.add': 'Aggiungi frazione',
  'route.leg': 'Frazione {number}',
  'route.leg.sport': 'Sport',
  'route.leg.transition': 'Transizione',
  'route.leg.name': 'Nome',
  'route.leg.start': 'Inizia a',
  'route.leg.start.hint': 'Il grafico mostra la tua velocità.',
  'route.leg.start.earlier': 'Inizia prima',
  'route.leg.start.later': 'Inizia dopo',
  'route.leg.joinPrevious': 'Unisci alla precedente',
  'route.leg.joinNext': 'Unisci alla successiva',

  'route.crew': 'Gruppo',
  'route.crew.hint': 'Aggiungi gli amici allo stesso video o sfida una tua attività precedente.',
  'route.crew.me': 'Io',
  'route.crew.defaultName': 'Amico {number}',
  'route.crew.addFiles': 'Aggiungi file',
  'route.crew.addFromLibrary': 'Dalla libreria',
  'route.crew.library': 'Aggiungi al gruppo',
  'route.crew.library.empty':
    'Non ci sono altre attività nella libreria. Importane una o aggiungi il file di un amico.',
  'route.crew.reading': 'Lettura dei file',
  'route.crew.notAdded': 'Impossibile aggiungere {name}',
  'route.crew.duplicate': 'Questa attività è già nel video',
  'route.crew.full': 'Un gruppo può avere fino a {max} amici',
  'route.crew.byClock': 'Registrata nello stesso momento',
  'route.crew.fromZero': 'Ti sfida dalla partenza',
  'route.crew.notDrawn': 'Non visibile: lontano dal percorso o nascosto',
  'route.crew.name': 'Nome',
  'route.crew.ownerName': 'Il tuo nome nel video',
  'route.crew.color': 'Colore',
  'route.crew.marker': 'Indicatore',
  'route.crew.remove': 'Rimuovi dal gruppo',
  'route.crew.follow': 'Le riprese seguono',
  'route.crew.follow.leader': 'Chi è in testa',
};
