import type { Translation } from '../../translation';

export const modes: Translation<'modes'> = {
  title: 'Empfindlichkeit',
  strict: {
    name: 'Streng',
    description:
      'Hafer zählt als Gluten, außer er ist als glutenfrei gekennzeichnet. „Kann enthalten“ ist eine Warnung. Bei Zöliakie.',
  },
  standard: {
    name: 'Standard',
    description: 'Hafer und „kann enthalten“ ergeben Vorsicht. Weizen, Gerste und Roggen zählen immer als Gluten.',
  },
};
