import type { Translation } from '../../translation';

export const modes: Translation<'modes'> = {
  title: 'Gevoeligheid',
  strict: {
    name: 'Streng',
    description:
      'Haver telt als gluten, tenzij er glutenvrij op staat. “Kan bevatten” is een waarschuwing. Bij coeliakie.',
  },
  standard: {
    name: 'Standaard',
    description: 'Haver en “kan bevatten” geven Let op. Tarwe, gerst en rogge tellen altijd als gluten.',
  },
};
