import type { Translation } from '../../translation';

export const modes: Translation<'modes'> = {
  title: 'Sensibilidade',
  strict: {
    name: 'Rigoroso',
    description:
      'A aveia conta como glúten, salvo se for rotulada sem glúten. «Pode conter» é um aviso. Para a doença celíaca.',
  },
  standard: {
    name: 'Normal',
    description: 'A aveia e «pode conter» dão Atenção. O trigo, a cevada e o centeio contam sempre como glúten.',
  },
};
