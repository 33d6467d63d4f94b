import type { Translation } from '../../translation';

export const verdicts: Translation<'verdicts'> = {
  contains: 'Innehåller gluten',
  caution: 'Se upp',
  noGluten: 'Ingen ingrediens med gluten hittades',
  unknown: 'Okänt',
  containsOats: 'Innehåller havre',
  cautionOats: 'Se upp: havre',
};
