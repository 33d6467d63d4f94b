import type { Translation } from '../../translation';

export const verdicts: Translation<'verdicts'> = {
  contains: 'Zawiera gluten',
  caution: 'Uwaga',
  noGluten: 'Nie znaleziono składnika z glutenem',
  unknown: 'Nie wiadomo',
  containsOats: 'Zawiera owies',
  cautionOats: 'Uwaga: owies',
};
