/**
 * What a word on a label can mean, grouped by how sure it makes us. The group decides the severity, and
 * whether a named plain source ("rice flour") or a list of its own ("pasta (corn, water)") cancels the word.
 */
export const CONCEPT_KINDS = {
  wheat: 'grain',
  spelt: 'grain',
  /** Khorasan, einkorn, emmer, farro. */
  ancientWheat: 'grain',
  barley: 'grain',
  rye: 'grain',
  /** Triticale, tritordeum. */
  hybridGrain: 'grain',
  gluten: 'grain',
  oats: 'oats',
  malt: 'grainProduct',
  semolina: 'grainProduct',
  /** Bulgur, couscous, seitan, freekeh. */
  wheatProduct: 'grainProduct',
  brewersYeast: 'grainProduct',
  bread: 'food',
  pasta: 'food',
  /** Biscuits, wafers, cakes and pastry. */
  bakery: 'food',
  beer: 'food',
  flour: 'usuallyGluten',
  /** Cereals, bran or sourdough with no grain named. */
  cereal: 'usuallyGluten',
  soySauce: 'usuallyGluten',
  /** Words such as "lievito di birra", which mean baker's yeast as often as brewer's. */
  beerYeast: 'usuallyGluten',
  /** Pizza, wraps or croquettes with no recipe given. Its words are a language's `dishes`. */
  dish: 'usuallyGluten',
  starch: 'derivative',
  glucoseSyrup: 'derivative',
  dextrin: 'derivative',
  yeastExtract: 'derivative',
  notForCoeliacs: 'warning',
  veryLowGluten: 'warning',
  glutenFree: 'claim',
} as const;

export type Concept = keyof typeof CONCEPT_KINDS;
export type ConceptKind = (typeof CONCEPT_KINDS)[Concept];
