import type { Translation } from '../../translation';

export const history: Translation<'history'> = {
  title: 'Historial',
  edit: 'Editar',
  search: 'Buscar en el historial',
  clearSearch: 'Borrar la búsqueda',
  filter: { label: 'Filtrar por resultado', starred: 'Favoritos' },
  checking: 'Revisando tus escaneos…',
  empty: { title: 'Aún no hay escaneos', message: 'Lo que escanees se guarda aquí, a un toque.', action: 'Escanear' },
  noMatch: {
    title: 'Ningún escaneo coincide',
    message: 'Prueba con otras palabras o muéstralo todo.',
    action: 'Mostrar todos',
  },
  count_one: '{{count, number}} escaneo',
  count_many: '{{count, number}} de escaneos',
  count_other: '{{count, number}} escaneos',
  worsened: 'El resultado empeoró',
  notSaved: 'Sin guardar',
  starScan: 'Marcar {{name}} como favorito',
  deleteScan: 'Eliminar {{name}}',
  deleted_one: '{{count, number}} escaneo eliminado',
  deleted_many: '{{count, number}} de escaneos eliminados',
  deleted_other: '{{count, number}} escaneos eliminados',
  undo: 'Deshacer',
  notices: {
    limit: {
      title: 'El historial está casi lleno',
      message:
        'A partir de {{limit, number}} escaneos se eliminan los más antiguos sin nombre. Se conservan los que tienen nombre, notas o estrella tuyos, y las etiquetas guardadas para un código.',
      dismiss: 'Entendido',
    },
    backup: {
      title: 'Guarda una copia de tus escaneos',
      message: 'Solo están en este dispositivo, y solo una copia permite recuperarlos.',
      dismiss: 'Ahora no',
    },
    backUp: 'Hacer copia o exportar',
  },
};
