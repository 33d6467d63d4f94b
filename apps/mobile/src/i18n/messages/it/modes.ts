import type { Translation } from '../../translation';

export const modes: Translation<'modes'> = {
  title: 'Sensibilità',
  strict: {
    name: 'Rigorosa',
    description:
      'L’avena conta come glutine, se non è etichettata senza glutine. «Può contenere» è un avviso. Per la celiachia.',
  },
  standard: {
    name: 'Standard',
    description: 'Avena e «può contenere» danno Attenzione. Frumento, orzo e segale contano sempre come glutine.',
  },
};
