import type { Translation } from '../../translation';

export const modes: Translation<'modes'> = {
  title: 'Sensibilidad',
  strict: {
    name: 'Estricto',
    description:
      'La avena cuenta como gluten, salvo si está etiquetada sin gluten. «Puede contener» es un aviso. Para la celiaquía.',
  },
  standard: {
    name: 'Estándar',
    description:
      'La avena y «puede contener» dan Precaución. El trigo, la cebada y el centeno siempre cuentan como gluten.',
  },
};
