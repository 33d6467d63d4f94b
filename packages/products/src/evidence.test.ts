import { expect, it } from 'vitest';
import { productEvidence } from './evidence';
import { mergeRecords } from './record';

const now = new Date('2027-01-06');
const record = { barcode: '09521234567899', productName: 'Puffs', brand: null, ingredientText: 'rice, sugar, salt' };
const doubtsAbout = (fields, fetchedAt?) =>
  productEvidence(record.barcode, { status: 'found', record: { ...record, ...fields }, fetchedAt }, { now }).doubts;

it('doubts a record that is old, undated or has no list', () => {
  expect(doubtsAbout({ updatedAt: '2025-02-01' })).toEqual([]);
  expect(doubtsAbout({ updatedAt: '2024-12-01' })).toEqual(['oldRecord']);
  expect(doubtsAbout({ attribution: 'A public export' })).toEqual(['undatedRecord']);
  expect(doubtsAbout({}, '2026-12-01')).toEqual([]);
  expect(doubtsAbout({}, '2024-12-01')).toEqual(['oldRecord']);
  expect(doubtsAbout({ ingredientText: '' })).toEqual(['noIngredients']);
});

it('names a weight label as such', () => {
  expect(productEvidence('02412345003994', { status: 'notFound' }, { now }).doubts).toEqual(['weightCode']);
});

it('takes the newer text in either order, and never drops a warning', () => {
  const older = { ...record, traces: 'en:gluten', updatedAt: '2025-01-01' };
  const newer = { ...record, ingredientText: 'maize', updatedAt: '2026-01-01' };
  for (const merged of [mergeRecords(older, newer), mergeRecords(newer, older)]) {
    expect(merged).toMatchObject({ ingredientText: 'maize', traces: 'en:gluten', updatedAt: '2026-01-01' });
  }
});

it('does not let a fresh name make an old recipe look fresh', () => {
  const renamed = { ...record, productName: 'New puffs', ingredientText: '', updatedAt: '2027-01-01' };
  expect(mergeRecords({ ...record, updatedAt: '2020-01-01' }, renamed)).toMatchObject({
    productName: 'New puffs',
    updatedAt: '2020-01-01',
  });
});
