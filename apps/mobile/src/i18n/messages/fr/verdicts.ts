import type { Translation } from '../../translation';

export const verdicts: Translation<'verdicts'> = {
  contains: 'Contient du gluten',
  caution: 'Prudence',
  noGluten: 'Aucun ingrédient à gluten trouvé',
  unknown: 'Indéterminé',
  containsOats: 'Contient de l’avoine',
  cautionOats: 'Prudence : avoine',
};
