import type { Translation } from '../../translation';

export const sources: Translation<'sources'> = {
  remote: 'Base de productos',
  cache: 'Producto guardado',
  pack: 'Paquete sin conexión',
  bundled: 'Productos incluidos',
  photo: 'Tu foto',
  typed: 'Escrito por ti',
  none: 'Solo el código',
};
