import type { Translation } from '../../translation';

export const history: Translation<'history'> = {
  title: 'Histórico',
  edit: 'Editar',
  search: 'Procurar no histórico',
  clearSearch: 'Limpar a pesquisa',
  filter: { label: 'Filtrar por resultado', starred: 'Favoritos' },
  checking: 'A verificar as suas leituras…',
  empty: { title: 'Ainda não há leituras', message: 'O que ler fica aqui, à distância de um toque.', action: 'Ler' },
  noMatch: {
    title: 'Nenhuma leitura corresponde',
    message: 'Tente outras palavras, ou mostre tudo.',
    action: 'Mostrar todas',
  },
  count_one: '{{count, number}} leitura',
  count_many: '{{count, number}} de leituras',
  count_other: '{{count, number}} leituras',
  worsened: 'O resultado piorou',
  notSaved: 'Não guardada',
  starScan: 'Marcar {{name}} como favorito',
  deleteScan: 'Eliminar {{name}}',
  deleted_one: '{{count, number}} leitura eliminada',
  deleted_many: '{{count, number}} de leituras eliminadas',
  deleted_other: '{{count, number}} leituras eliminadas',
  undo: 'Desfazer',
  notices: {
    limit: {
      title: 'O histórico está quase cheio',
      message:
        'Acima de {{limit, number}} leituras, as mais antigas sem nome são removidas. Ficam as que têm nome, notas ou estrela seus, e os rótulos guardados para um código.',
      dismiss: 'Entendido',
    },
    backup: {
      title: 'Guarde uma cópia das suas leituras',
      message: 'Estão só neste dispositivo, e só uma cópia permite recuperá-las.',
      dismiss: 'Agora não',
    },
    backUp: 'Copiar ou exportar',
  },
};
