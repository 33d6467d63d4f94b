/** Where an ingredient text came from. */
export const sources = {
  remote: 'Product database',
  cache: 'Saved product',
  pack: 'Offline pack',
  bundled: 'Built-in products',
  photo: 'Your photo',
  typed: 'Typed by you',
  none: 'Barcode only',
} as const;
