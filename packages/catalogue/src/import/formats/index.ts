import type { Fields, Layout } from '../source-row';
import { isOpenFoodFacts, openFoodFacts } from './open-food-facts';
import { owner, ownerField } from './owner';
import { isUsda, usda } from './usda';

/** The layout that these field names belong to. */
export function layoutOf(fields: Fields): Layout {
  if (isOpenFoodFacts(fields)) return openFoodFacts;
  return isUsda(fields) ? usda : owner;
}

export function hasBarcodeField(fields: Fields): boolean {
  return layoutOf(fields) !== owner || Object.keys(fields).some((name) => ownerField(name) === 'code');
}

/** Whether these could be a table's column names: a title may say "barcode", but names no second column. */
export function isProductHeader(fields: Fields): boolean {
  if (layoutOf(fields) !== owner) return true;
  const found = Object.keys(fields).map(ownerField);
  return found.includes('code') && (found.includes('ingredientText') || found.includes('productName'));
}

/** Public exports have hundreds of other fields. In the owner's file, one may be a misspelt warning. */
export function unreadOwnerFields(fields: Fields): string[] {
  return layoutOf(fields) === owner ? Object.keys(fields).filter((name) => name && !owner.reads(name)) : [];
}
