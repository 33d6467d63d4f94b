import type { Translation } from '../../translation';

export const verdicts: Translation<'verdicts'> = {
  contains: 'Contiene gluten',
  caution: 'Precaución',
  noGluten: 'No se halló ningún ingrediente con gluten',
  unknown: 'No se sabe',
  containsOats: 'Contiene avena',
  cautionOats: 'Precaución: avena',
};
