import type { Translation } from '../../translation';

export const sources: Translation<'sources'> = {
  remote: 'Produktdatabas',
  cache: 'Sparad produkt',
  pack: 'Offlinepaket',
  bundled: 'Inbyggda produkter',
  photo: 'Ditt foto',
  typed: 'Skrivet av dig',
  none: 'Bara streckkod',
};
