import type { Translation } from '../../translation';

export const modes: Translation<'modes'> = {
  title: 'Czułość',
  strict: {
    name: 'Ścisły',
    description:
      'Owies liczy się jako gluten, chyba że jest oznaczony jako bezglutenowy. „Może zawierać” to ostrzeżenie. Przy celiakii.',
  },
  standard: {
    name: 'Standardowy',
    description: 'Owies i „może zawierać” dają wynik „Uwaga”. Pszenica, jęczmień i żyto zawsze liczą się jako gluten.',
  },
};
