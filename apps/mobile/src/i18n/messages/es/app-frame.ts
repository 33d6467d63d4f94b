import type { Translation } from '../../translation';

export const appFrame: Translation<'appFrame'> = {
  tabs: {
    label: 'Menú principal',
    scan: 'Escanear',
    history: 'Historial',
    dining: 'Comer fuera',
    settings: 'Ajustes',
  },
  otherTab: {
    title: 'Abierta en otra pestaña',
    message:
      'La app funciona en una sola pestaña a la vez, para proteger tu historial. Cierra la otra y esta continuará.',
  },
  storage: {
    title: 'No se pudo abrir tu historial',
    cannotOpen: 'No se ha borrado nada. Libera espacio o sal de la navegación privada y vuelve a intentarlo.',
    newerRelease: 'Lo guardó una versión más reciente y no se ha modificado. Actualiza la app para abrirlo.',
    continue: 'Escanear sin guardar',
  },
  crash: {
    title: 'Algo ha fallado',
    message: 'Tus escaneos guardados están intactos. Revisa la conexión y vuelve a intentarlo.',
  },
  notFound: {
    title: 'Esta página no existe',
    message: 'El enlace puede ser antiguo o estar mal escrito.',
    action: 'Ir al escáner',
  },
};
