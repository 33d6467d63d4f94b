import type { Translation } from '../../translation';

export const sources: Translation<'sources'> = {
  remote: 'Banca dati',
  cache: 'Prodotto salvato',
  pack: 'Pacchetto offline',
  bundled: 'Prodotti inclusi',
  photo: 'La tua foto',
  typed: 'Scritto da te',
  none: 'Solo codice',
};
