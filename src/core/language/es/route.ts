import type { Translation } from '../Catalogue';
import type { route as english } from '../en/route';

export const route: Translation<typeof english> = {
  'route.privacy': 'Zona de privacidad',
  'route.privacy.radius': '{metres} m',
  'route.privacy.hint':
    'Oculta dónde empiezas y terminas. Solo tú ves este mapa: lo gris no sale en el vídeo.',
  'route.privacy.offHint': 'El vídeo muestra exactamente dónde empiezas y terminas.',
  'route.privacy.passes.hint': 'También oculta la ruta cada vez que pasa cerca de una salida o llegada.',
  'route.privacy.nothingVisible': 'La zona de privacidad oculta toda la ruta',
  'route.privacy.nothingVisible.hint':
    'Por ahora, la vista previa la muestra igualmente. Elegirás qué mostrar antes de crear el vídeo.',

  'route.map': 'Mapa de la ruta, con las partes ocultas en gris',
  'route.map.start': 'Salida',
  'route.map.finish': 'Llegada',
  'route.map.startAndFinish': 'Salida y llegada',

  'route.choice': 'Qué ocultar',
  'route.choice.passes':
    'Esta ruta pasa más de una vez por una salida o llegada. Elige qué muestra el vídeo.',
  'route.choice.tooShort':
    'La zona de privacidad ocultaría toda la ruta. Muéstrala entera o vuelve y cambia la zona o el recorte en la pestaña Ruta.',
  'route.choice.hidePasses': 'Ocultar cada paso',
  'route.choice.hidePasses.hint': 'Lo más seguro si sales de casa. La línea tendrá huecos.',
  'route.choice.hideEnds': 'Ocultar solo los extremos',
  'route.choice.hideEnds.hint': 'Para vueltas y carreras. Los demás pasos pueden revelar tu salida.',
  'route.choice.showAll': 'Mostrar todo',
  'route.choice.showAll.hint': 'Cualquiera podrá ver dónde empiezas y terminas.',
  'route.choice.crewHint': 'Tu elección también se aplica a las salidas y llegadas del grupo.',
  'route.choice.continue': 'Continuar',

  'route.trim': 'Recorte',
  'route.trim.start': 'Inicio del recorte',
  'route.trim.end': 'Fin del recorte',
  'route.trim.reset': 'Restablecer',
  'route.driveHome': 'Parece que la actividad termina en un vehículo',
  'route.driveHome.hint': 'El tramo final ({distance}) parece un trayecto a motor.',
  'route.driveHome.trim': 'Recortar ese tramo',

  'route.stops': 'Paradas',
  'route.stops.skip': 'Omitir paradas',
  'route.stops.none': 'Esta actividad no tiene paradas de más de 2 minutos.',
  'route.stops.skipped': {
    one: 'Se corta {count} parada de {duration} y aparece una tarjeta de descanso.',
    other: 'Se cortan {count} paradas, {duration} en total. Las más largas llevan una tarjeta de descanso.',
  },
  'route.stops.shown': 'Tu marcador espera un momento en cada parada larga mientras corre el reloj.',

  'route.legs': 'Multideporte',
  'route.legs.hint': '¿Grabaste un triatlón o un brick como una sola actividad? Divídelo en tramos.',
  'route.legs.add': 'Añadir tramo',
  'route.leg': 'Tramo {number}',
  'route.leg.sport': 'Deporte',
  'route.leg.transition': 'Transición',
  'route.leg.name': 'Nombre',
  'route.leg.start': 'Empieza en',
  'route.leg.start.hint': 'La gráfica muestra tu velocidad.',
  'route.leg.start.earlier': 'Empezar antes',
  'route.leg.start.later': 'Empezar después',
  'route.leg.joinPrevious': 'Unir al tramo anterior',
  'route.leg.joinNext': 'Unir al tramo siguiente',

  'route.crew': 'Grupo',
  'route.crew.hint': 'Suma a tus amigos al vídeo o compite contra una actividad tuya anterior.',
  'route.crew.me': 'Yo',
  'route.crew.defaultName': 'Amigo {number}',
  'route.crew.addFiles': 'Añadir archivos',
  'route.crew.addFromLibrary': 'De la biblioteca',
  'route.crew.library': 'Añadir al grupo',
  'route.crew.library.empty':
    'No hay más actividades en tu biblioteca. Importa una o añade el archivo de un amigo.',
  'route.crew.reading': 'Leyendo archivos',
  'route.crew.notAdded': 'No se añadió {name}',
  'route.crew.duplicate': 'Esta actividad ya está en el vídeo',
  'route.crew.full': 'En un grupo caben {max} amigos',
  'route.crew.byClock': 'Grabada a la misma hora',
  'route.crew.fromZero': 'Compite contigo desde la salida',
  'route.crew.notDrawn': 'No se ve: lejos de tu ruta u oculto',
  'route.crew.name': 'Nombre',
  'route.crew.ownerName': 'Tu nombre en el vídeo',
  'route.crew.color': 'Color',
  'route.crew.marker': 'Marcador',
  'route.crew.remove': 'Quitar del grupo',
  'route.crew.follow': 'La cámara sigue a',
  'route.crew.follow.leader': 'Líder',
};
