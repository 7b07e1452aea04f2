import type { Translation } from '../Catalogue';
import type { importing as english } from '../en/importing';

export const importing: Translation<typeof english> = {
  'import.title': 'Importar actividad',
  'import.defaultTitle': '{sport} del {date}',
  'import.unnamedWorkout': 'Actividad',

  'import.source.health': 'Datos de salud',
  'import.source.health.hint': 'Actividades de {source}',
  'import.source.watch': 'App del reloj',
  'import.source.watch.hint': 'Lo que tu reloj guardó en {source}',
  'import.source.file': 'Archivo',
  'import.source.file.hint': 'GPX, TCX o FIT, comprimido o no',
  'import.source.sync': 'Sincronizar cuenta',
  'import.source.sync.hint': 'Actividades de tu cuenta de {source}',
  'import.source.sample': 'Ejemplo',
  'import.source.sample.hint': 'Una carrera de montaña en los Alpes suizos',
  'import.staysOnPhone': 'Tus actividades se quedan en este teléfono.',

  'import.progress': 'Leyendo tu actividad',
  'import.progress.several': 'Leyendo el archivo {number} de {total}',
  'import.summary': 'Importados: {imported} de {total}',
  'import.backToList': 'Volver a la lista',
  'import.cutShort': 'La grabación está incompleta',
  'import.cutShort.hint': 'El vídeo muestra lo que el dispositivo llegó a guardar.',

  'import.list.loading': 'Buscando actividades',
  'import.list.more': 'Ver anteriores',
  'import.list.empty': 'No hay actividades al aire libre',
  'import.list.empty.health': 'Si tienes alguna, permite que esta app lea actividades y rutas en {source}.',
  'import.list.empty.watch':
    'En la app de tu reloj, activa el uso compartido con {source}. Luego permite allí que esta app lea actividades y rutas.',
  'import.list.empty.sync':
    'Sincroniza primero tu dispositivo con la app de {source}. Las actividades de otras apps no aparecen.',
  'import.list.pickFile': 'Elegir un archivo',

  'import.sync.intro': 'Inicia sesión para ver tus actividades recientes. Esta app solo puede leerlas.',
  'import.sync.connect': 'Entrar con {source}',
  'import.sync.disconnect': 'Desconectar',
  'import.sync.connected': 'Conectada',
  'import.sync.notConnected': 'Sin conectar',

  'import.settings.title': 'Fuentes de importación',
  'import.settings.health.hint': 'Elige qué puede leer esta app',

  'import.failure.unreadable': 'No se pudo leer el archivo',
  'import.failure.unreadable.hint': 'Está dañado o no es GPX, TCX ni FIT. Vuelve a exportar la actividad.',
  'import.failure.noRoute': 'Esta actividad no tiene ruta',
  'import.failure.noRoute.hint': 'Elige una grabada al aire libre con GPS.',
  'import.failure.noRoute.health': 'Si se grabó con GPS, permite que esta app lea rutas en {source}.',
  'import.failure.noRoute.watch':
    '{source} no compartió la ruta. Abre allí la actividad, expórtala como GPX o FIT y comparte el archivo con esta app.',
  'import.failure.tooLarge': 'El archivo es demasiado grande',
  'import.failure.tooLarge.hint':
    'El límite es de {maxMegabytes} MB sin comprimir. Exporta una sola actividad.',
  'import.failure.tooManyPoints': 'La grabación es demasiado larga',
  'import.failure.tooManyPoints.hint': 'El límite de puntos es {maxPoints}. Exporta un tramo más corto.',
  'import.failure.severalWorkouts': 'El archivo contiene varias actividades',
  'import.failure.severalWorkouts.hint': 'Descomprímelo y elige las que quieras.',
  'import.failure.healthUnavailable': '{source} no está disponible',
  'import.failure.healthUnavailable.hint':
    'Instala o actualiza esa app, o importa la actividad como archivo.',
  'import.failure.healthDenied': 'Permite el acceso a tus actividades',
  'import.failure.healthDenied.hint':
    'Para dibujar tu ruta y tus datos, esta app lee actividades, rutas y frecuencia cardiaca de {source}. Todo se queda en este teléfono.',
  'import.failure.routeDenied': 'No se compartió la ruta',
  'import.failure.routeDenied.hint': 'Toca otra vez la actividad y permite su ruta cuando {source} lo pida.',
  'import.failure.offline': 'Conéctate para sincronizar',
  'import.failure.offline.hint': 'No se puede contactar con {source}. Revisa tu conexión.',
  'import.failure.syncUnavailable': 'Esta versión no permite sincronizar',
  'import.failure.syncUnavailable.hint': 'Comparte la actividad desde la app de {source} como archivo FIT.',
  'import.failure.signedOut': 'Tu sesión ha caducado',
  'import.failure.signedOut.hint': 'Vuelve a iniciar sesión con {source}.',
  'import.failure.signInDenied': 'No se permitió el acceso',
  'import.failure.signInDenied.hint': 'Vuelve a iniciar sesión y permite que esta app lea tus actividades.',
  'import.failure.tooManySignIns': 'Demasiadas sesiones abiertas',
  'import.failure.tooManySignIns.hint':
    'En la app de {source}, quita esta app de las autorizadas y vuelve a iniciar sesión.',
  'import.failure.rateLimited': '{source} está saturado',
  'import.failure.rateLimited.hint': 'Inténtalo en unos minutos o comparte la actividad como archivo FIT.',
  'import.failure.sourceFailed': '{source} no respondió',
  'import.failure.sourceFailed.hint': 'Vuelve a intentarlo en un momento.',
};
