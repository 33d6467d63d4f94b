import { textOf, type Fields, type Layout } from '../source-row';

const ATTRIBUTION = 'Open Food Facts contributors (openfoodfacts.org), ODbL';

const TRANSLATED_FIELD = /^(?:product_name|ingredients_text)(?:_[a-z]{2})?$/;
const PLAIN_FIELD =
  /^(?:code|brands|lang|lc|ingredients_lc|(?:allergens|traces|countries)(?:_tags)?|last_modified_(?:t|datetime))$/;
const TELLTALE_FIELDS = ['_id', 'lc', 'lang', 'last_modified_t'];

export function isOpenFoodFacts(fields: Fields): boolean {
  if (!('code' in fields) || 'barcode' in fields) return false;
  if ('product_name' in fields || 'ingredients_text' in fields) return true;
  return Object.keys(fields).some((name) => TELLTALE_FIELDS.includes(name) || TRANSLATED_FIELD.test(name));
}

/** A field in the product's main language or, where that is empty, in English or any other. */
function translated(fields: Fields, field: string, mainLanguage: string): { text: string; language: string } {
  const text = textOf(fields[field]);
  if (text) return { text, language: mainLanguage };

  const otherLanguages = Object.keys(fields)
    .filter((name) => name.startsWith(field) && TRANSLATED_FIELD.test(name))
    .map((name) => name.slice(field.length + 1));
  for (const language of [mainLanguage, 'en', ...otherLanguages]) {
    const translation = textOf(fields[`${field}_${language}`]);
    if (translation) return { text: translation, language };
  }
  return { text: '', language: mainLanguage };
}

/** The JSONL export, the full tab-separated export and the export of a search. */
export const openFoodFacts: Layout = {
  reads: (name) => PLAIN_FIELD.test(name) || TRANSLATED_FIELD.test(name),

  toProduct(fields) {
    const mainLanguage = textOf(fields.lang) || textOf(fields.lc);
    const ingredients = translated(fields, 'ingredients_text', textOf(fields.ingredients_lc) || mainLanguage);
    return {
      code: textOf(fields.code),
      productName: translated(fields, 'product_name', mainLanguage).text,
      brand: textOf(fields.brands),
      ingredientText: ingredients.text,
      allergens: textOf(fields.allergens_tags) || textOf(fields.allergens),
      traces: textOf(fields.traces_tags) || textOf(fields.traces),
      language: ingredients.language,
      countries: textOf(fields.countries_tags) || textOf(fields.countries),
      // Not last_updated_t: that moves whenever their server recomputes a score.
      date: textOf(fields.last_modified_t) || textOf(fields.last_modified_datetime),
      attribution: ATTRIBUTION,
    };
  },
};
