import type { Translation } from '../../translation';

export const modes: Translation<'modes'> = {
  title: 'Känslighet',
  strict: {
    name: 'Strikt',
    description: 'Havre räknas som gluten om den inte är märkt glutenfri. ”Kan innehålla” är en varning. Vid celiaki.',
  },
  standard: {
    name: 'Standard',
    description: 'Havre och ”kan innehålla” ger Se upp. Vete, korn och råg räknas alltid som gluten.',
  },
};
