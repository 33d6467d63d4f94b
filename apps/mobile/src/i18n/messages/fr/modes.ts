import type { Translation } from '../../translation';

export const modes: Translation<'modes'> = {
  title: 'Sensibilité',
  strict: {
    name: 'Strict',
    description:
      'L’avoine compte comme du gluten, sauf si elle est étiquetée sans gluten. « Peut contenir » est un avertissement. Pour la maladie cœliaque.',
  },
  standard: {
    name: 'Standard',
    description:
      'L’avoine et « peut contenir » donnent Prudence. Le blé, l’orge et le seigle comptent toujours comme du gluten.',
  },
};
