import type { Translation } from '../../translation';

export const sources: Translation<'sources'> = {
  remote: 'Productdatabase',
  cache: 'Opgeslagen product',
  pack: 'Offlinepakket',
  bundled: 'Meegeleverde producten',
  photo: 'Jouw foto',
  typed: 'Door jou getypt',
  none: 'Alleen barcode',
};
