import { textOf, type Fields, type Layout } from '../source-row';

const ATTRIBUTION = 'USDA FoodData Central, CC0';

export function isUsda(fields: Fields): boolean {
  return 'gtin_upc' in fields && ('fdc_id' in fields || 'brand_owner' in fields);
}

/** FoodData Central's branded_food.csv. */
export const usda: Layout = {
  reads: () => true,

  toProduct(fields) {
    return {
      code: textOf(fields.gtin_upc),
      // Most rows have no description, and then the kind of food is the nearest thing to a name.
      productName:
        textOf(fields.description) || textOf(fields.short_description) || textOf(fields.branded_food_category),
      brand: textOf(fields.brand_name) || textOf(fields.brand_owner),
      ingredientText: textOf(fields.ingredients),
      allergens: '',
      traces: '',
      language: 'en',
      countries: textOf(fields.market_country),
      date: textOf(fields.modified_date) || textOf(fields.available_date),
      attribution: ATTRIBUTION,
    };
  },
};
