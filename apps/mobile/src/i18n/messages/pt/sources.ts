import type { Translation } from '../../translation';

export const sources: Translation<'sources'> = {
  remote: 'Base de produtos',
  cache: 'Produto guardado',
  pack: 'Pacote offline',
  bundled: 'Produtos incluídos',
  photo: 'A sua foto',
  typed: 'Escrito por si',
  none: 'Só o código',
};
