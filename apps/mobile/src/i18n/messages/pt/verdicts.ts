import type { Translation } from '../../translation';

export const verdicts: Translation<'verdicts'> = {
  contains: 'Contém glúten',
  caution: 'Atenção',
  noGluten: 'Nenhum ingrediente com glúten encontrado',
  unknown: 'Não se sabe',
  containsOats: 'Contém aveia',
  cautionOats: 'Atenção: aveia',
};
