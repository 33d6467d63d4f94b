import type { Translation } from '../../translation';

export const sources: Translation<'sources'> = {
  remote: 'Produktdatenbank',
  cache: 'Gespeichertes Produkt',
  pack: 'Offline-Paket',
  bundled: 'Mitgelieferte Produkte',
  photo: 'Dein Foto',
  typed: 'Von dir eingetippt',
  none: 'Nur Barcode',
};
