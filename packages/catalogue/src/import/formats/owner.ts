import { itemsOf, RowProblem, textOf, type Layout, type SourceProduct } from '../source-row';

type Field = keyof SourceProduct;

/** Names are compared in lower case, with everything but letters and digits removed. */
const NAMES: Record<Field, readonly string[]> = {
  code: ['barcode', 'code', 'gtin', 'ean', 'ean13', 'upc'],
  productName: ['productname', 'name'],
  brand: ['brand', 'brands'],
  ingredientText: ['ingredienttext', 'ingredientstext', 'ingredients', 'ingredientlist'],
  allergens: ['allergens', 'allergen', 'allergenstags', 'contains'],
  traces: ['traces', 'trace', 'tracestags', 'maycontain'],
  language: ['language', 'lang'],
  countries: ['countries', 'country'],
  date: ['updatedat', 'updated', 'lastupdated'],
  attribution: ['attribution'],
};

/** Where two columns give one of these, both are kept: either may name a grain. */
const JOINED_FIELDS: readonly Field[] = ['ingredientText', 'allergens', 'traces', 'countries'];

const FIELD_BY_NAME = new Map(
  Object.entries(NAMES).flatMap(([field, names]) => names.map((name) => [name, field as Field])),
);

function plainName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\d]/gu, '');
}

export function ownerField(name: string): Field | undefined {
  return FIELD_BY_NAME.get(plainName(name));
}

function isText(item: unknown): boolean {
  return item === null || typeof item === 'string' || typeof item === 'number';
}

function isTextOrList(value: unknown): boolean {
  return Array.isArray(value) ? itemsOf(value).every(isText) : isText(value);
}

/** The owner's own CSV or JSON, with the API's field names. */
export const owner: Layout = {
  reads: (name) => ownerField(name) !== undefined,

  toProduct(fields) {
    const product: SourceProduct = {
      code: '',
      productName: '',
      brand: '',
      ingredientText: '',
      allergens: '',
      traces: '',
      language: '',
      countries: '',
      date: '',
      attribution: '',
    };
    for (const [name, value] of Object.entries(fields)) {
      const field = ownerField(name);
      if (!field) continue;
      if (!isTextOrList(value)) return new RowProblem('a field is not text', name);

      const text = textOf(value);
      if (!text) continue;
      if (!product[field] || plainName(name) === 'barcode') product[field] = text;
      else if (JOINED_FIELDS.includes(field)) product[field] += `\n${text}`;
    }
    return product;
  },
};
