import type { Translation } from '../../translation';

export const sources: Translation<'sources'> = {
  remote: 'Base de produits',
  cache: 'Produit enregistré',
  pack: 'Pack hors ligne',
  bundled: 'Produits intégrés',
  photo: 'Votre photo',
  typed: 'Saisi par vous',
  none: 'Code-barres seul',
};
