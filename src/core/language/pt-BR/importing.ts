import type { Translation } from '../Catalogue';
import type { importing as english } from '../en/importing';

export const importing: Translation<typeof english> = {
  'import.title': 'Importar atividade',
  'import.defaultTitle': '{sport} em {date}',
  'import.unnamedWorkout': 'Atividade',

  'import.source.health': 'Dados de saúde',
  'import.source.health.hint': 'Atividades no {source}',
  'import.source.watch': 'App do relógio',
  'import.source.watch.hint': 'O que seu relógio salvou no {source}',
  'import.source.file': 'Arquivo',
  'import.source.file.hint': 'GPX, TCX ou FIT, compactado ou não',
  'import.source.sync': 'Sincronizar conta',
  'import.source.sync.hint': 'Atividades da sua conta {source}',
  'import.source.sample': 'Exemplo',
  'import.source.sample.hint': 'Uma corrida de montanha nos Alpes suíços',
  'import.staysOnPhone': 'Suas atividades ficam neste celular.',

  'import.progress': 'Lendo sua atividade',
  'import.progress.several': 'Lendo o arquivo {number} de {total}',
  'import.summary': 'Importados: {imported} de {total}',
  'import.backToList': 'Voltar à lista',
  'import.cutShort': 'A gravação está incompleta',
  'import.cutShort.hint': 'O vídeo mostra o que o aparelho conseguiu salvar.',

  'import.list.loading': 'Procurando atividades',
  'import.list.more': 'Ver anteriores',
  'import.list.empty': 'Nenhuma atividade ao ar livre',
  'import.list.empty.health': 'Se você tem alguma, permita que este app leia atividades e rotas no {source}.',
  'import.list.empty.watch':
    'No app do relógio, ative o compartilhamento com o {source}. Depois, permita lá que este app leia atividades e rotas.',
  'import.list.empty.sync':
    'Sincronize primeiro seu aparelho com o app {source}. Atividades de outros apps não aparecem.',
  'import.list.pickFile': 'Escolher um arquivo',

  'import.sync.intro': 'Entre para ver suas atividades recentes. Este app só pode lê-las.',
  'import.sync.connect': 'Entrar com {source}',
  'import.sync.disconnect': 'Desconectar',
  'import.sync.connected': 'Conectada',
  'import.sync.notConnected': 'Não conectada',

  'import.settings.title': 'Fontes de importação',
  'import.settings.health.hint': 'Escolha o que este app pode ler',

  'import.failure.unreadable': 'Não foi possível ler o arquivo',
  'import.failure.unreadable.hint':
    'Ele está danificado ou não é GPX, TCX nem FIT. Exporte a atividade de novo.',
  'import.failure.noRoute': 'Esta atividade não tem rota',
  'import.failure.noRoute.hint': 'Escolha uma gravada ao ar livre com GPS.',
  'import.failure.noRoute.health': 'Se ela foi gravada com GPS, permita que este app leia rotas no {source}.',
  'import.failure.noRoute.watch':
    'O {source} não repassou a rota. Abra a atividade lá, exporte como GPX ou FIT e compartilhe o arquivo com este app.',
  'import.failure.tooLarge': 'O arquivo é grande demais',
  'import.failure.tooLarge.hint': 'O limite é de {maxMegabytes} MB descompactado. Exporte uma só atividade.',
  'import.failure.tooManyPoints': 'A gravação é longa demais',
  'import.failure.tooManyPoints.hint': 'O limite de pontos é {maxPoints}. Exporte um trecho menor.',
  'import.failure.severalWorkouts': 'O arquivo contém várias atividades',
  'import.failure.severalWorkouts.hint': 'Descompacte e escolha as que quiser.',
  'import.failure.healthUnavailable': 'O {source} não está disponível',
  'import.failure.healthUnavailable.hint': 'Instale ou atualize o app, ou importe a atividade como arquivo.',
  'import.failure.healthDenied': 'Permita o acesso às suas atividades',
  'import.failure.healthDenied.hint':
    'Para desenhar sua rota e seus dados, este app lê atividades, rotas e frequência cardíaca do {source}. Tudo fica neste celular.',
  'import.failure.routeDenied': 'A rota não foi compartilhada',
  'import.failure.routeDenied.hint': 'Toque de novo na atividade e permita a rota quando o {source} pedir.',
  'import.failure.offline': 'Conecte-se para sincronizar',
  'import.failure.offline.hint': 'Não foi possível acessar {source}. Verifique sua conexão.',
  'import.failure.syncUnavailable': 'Esta versão não permite sincronizar',
  'import.failure.syncUnavailable.hint': 'Compartilhe a atividade pelo app {source} como arquivo FIT.',
  'import.failure.signedOut': 'Sua sessão expirou',
  'import.failure.signedOut.hint': 'Entre de novo com {source}.',
  'import.failure.signInDenied': 'O acesso não foi permitido',
  'import.failure.signInDenied.hint': 'Entre de novo e permita que este app leia suas atividades.',
  'import.failure.tooManySignIns': 'Muitas sessões abertas',
  'import.failure.tooManySignIns.hint': 'No app {source}, remova este app dos autorizados e entre de novo.',
  'import.failure.rateLimited': '{source} está ocupado',
  'import.failure.rateLimited.hint': 'Tente em alguns minutos ou compartilhe a atividade como arquivo FIT.',
  'import.failure.sourceFailed': '{source} não respondeu',
  'import.failure.sourceFailed.hint': 'Tente de novo em instantes.',
};
