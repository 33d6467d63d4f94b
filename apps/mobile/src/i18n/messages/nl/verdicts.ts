import type { Translation } from '../../translation';

export const verdicts: Translation<'verdicts'> = {
  contains: 'Bevat gluten',
  caution: 'Let op',
  noGluten: 'Geen ingrediënt met gluten gevonden',
  unknown: 'Onbekend',
  containsOats: 'Bevat haver',
  cautionOats: 'Let op: haver',
};
