import type { Translation } from '../../translation';

export const sources: Translation<'sources'> = {
  remote: 'Baza produktów',
  cache: 'Zapisany produkt',
  pack: 'Pakiet offline',
  bundled: 'Wbudowane produkty',
  photo: 'Twoje zdjęcie',
  typed: 'Wpisane ręcznie',
  none: 'Tylko kod',
};
