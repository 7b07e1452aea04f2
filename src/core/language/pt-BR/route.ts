import type { Translation } from '../Catalogue';
import type { route as english } from '../en/route';

export const route: Translation<typeof english> = {
  'route.privacy': 'Zona de privacidade',
  'route.privacy.radius': '{metres} m',
  'route.privacy.hint':
    'Oculta onde você começa e termina. Só você vê este mapa: o cinza não aparece no vídeo.',
  'route.privacy.offHint': 'O vídeo mostra exatamente onde você começa e termina.',
  'route.privacy.passes.hint': 'Também oculta a rota sempre que ela passa perto de uma largada ou chegada.',
  'route.privacy.nothingVisible': 'A zona de privacidade oculta a rota inteira',
  'route.privacy.nothingVisible.hint':
    'Por enquanto, a prévia mostra a rota mesmo assim. Você escolhe o que mostrar antes de criar o vídeo.',

  'route.map': 'Mapa da rota, com os trechos ocultos em cinza',
  'route.map.start': 'Largada',
  'route.map.finish': 'Chegada',
  'route.map.startAndFinish': 'Largada e chegada',

  'route.choice': 'O que ocultar',
  'route.choice.passes':
    'Esta rota passa mais de uma vez por uma largada ou chegada. Escolha o que o vídeo mostra.',
  'route.choice.tooShort':
    'A zona de privacidade ocultaria a rota inteira. Mostre tudo ou volte e mude a zona ou o corte na aba Rota.',
  'route.choice.hidePasses': 'Ocultar toda passagem',
  'route.choice.hidePasses.hint': 'Mais seguro se você sai de casa. A linha fica com falhas.',
  'route.choice.hideEnds': 'Ocultar só as pontas',
  'route.choice.hideEnds.hint': 'Para voltas e provas. Outras passagens podem revelar onde você começa.',
  'route.choice.showAll': 'Mostrar tudo',
  'route.choice.showAll.hint': 'Qualquer pessoa pode ver onde você começa e termina.',
  'route.choice.crewHint': 'Sua escolha também vale para as largadas e chegadas do grupo.',
  'route.choice.continue': 'Continuar',

  'route.trim': 'Corte',
  'route.trim.start': 'Início do corte',
  'route.trim.end': 'Fim do corte',
  'route.trim.reset': 'Redefinir corte',
  'route.driveHome': 'Parece que a atividade termina de carro',
  'route.driveHome.hint': 'O trecho final ({distance}) parece um trajeto de carro.',
  'route.driveHome.trim': 'Cortar esse trecho',

  'route.stops': 'Paradas',
  'route.stops.skip': 'Pular paradas',
  'route.stops.none': 'Esta atividade não tem paradas de mais de 2 minutos.',
  'route.stops.skipped': {
    one: '{count} parada de {duration} é cortada e ganha um cartão de descanso.',
    other: '{count} paradas, {duration} no total, são cortadas. As mais longas ganham um cartão de descanso.',
  },
  'route.stops.shown': 'Seu marcador espera um instante em cada parada longa enquanto o relógio corre.',

  'route.legs': 'Multiesporte',
  'route.legs.hint': 'Gravou um triatlo ou treino de transição como uma só atividade? Divida em etapas.',
  'route.legs.add': 'Adicionar etapa',
  'route.leg': 'Etapa {number}',
  'route.leg.sport': 'Esporte',
  'route.leg.transition': 'Transição',
  'route.leg.name': 'Nome',
  'route.leg.start': 'Começa em',
  'route.leg.start.hint': 'O gráfico mostra sua velocidade.',
  'route.leg.start.earlier': 'Começar antes',
  'route.leg.start.later': 'Começar depois',
  'route.leg.joinPrevious': 'Juntar à etapa anterior',
  'route.leg.joinNext': 'Juntar à próxima etapa',

  'route.crew': 'Grupo',
  'route.crew.hint': 'Coloque amigos no mesmo vídeo ou dispute com uma atividade sua anterior.',
  'route.crew.me': 'Eu',
  'route.crew.defaultName': 'Amigo {number}',
  'route.crew.addFiles': 'De arquivos',
  'route.crew.addFromLibrary': 'Da biblioteca',
  'route.crew.library': 'Adicionar ao grupo',
  'route.crew.library.empty':
    'Não há outra atividade na biblioteca. Importe uma ou adicione o arquivo de um amigo.',
  'route.crew.reading': 'Lendo arquivos',
  'route.crew.notAdded': 'Não foi possível adicionar {name}',
  'route.crew.duplicate': 'Esta atividade já está no vídeo',
  'route.crew.full': 'Cabem {max} amigos no grupo',
  'route.crew.byClock': 'Gravada no mesmo horário',
  'route.crew.fromZero': 'Disputa com você desde a largada',
  'route.crew.notDrawn': 'Não aparece: longe da sua rota ou oculto',
  'route.crew.name': 'Nome',
  'route.crew.ownerName': 'Seu nome no vídeo',
  'route.crew.color': 'Cor',
  'route.crew.marker': 'Marcador',
  'route.crew.remove': 'Remover do grupo',
  'route.crew.follow': 'A câmera segue',
  'route.crew.follow.leader': 'Líder',
};
