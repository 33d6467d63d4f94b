import type { Translation } from '../../translation';

export const verdicts: Translation<'verdicts'> = {
  contains: 'Contiene glutine',
  caution: 'Attenzione',
  noGluten: 'Nessun ingrediente con glutine trovato',
  unknown: 'Non si sa',
  containsOats: 'Contiene avena',
  cautionOats: 'Attenzione: avena',
};
