import type { Translation } from '../../translation';

export const verdicts: Translation<'verdicts'> = {
  contains: 'Enthält Gluten',
  caution: 'Vorsicht',
  noGluten: 'Keine Zutat mit Gluten gefunden',
  unknown: 'Unbekannt',
  containsOats: 'Enthält Hafer',
  cautionOats: 'Vorsicht: Hafer',
};
