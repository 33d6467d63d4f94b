import fc from 'fast-check';
import { expect, it } from 'vitest';
import { asPrinted, quoted } from './label-text';

it('quotes a term on one line, without markup', () => {
  expect(quoted('farine de\n_blé')).toBe('farine de blé');
});

it('keeps each span on its own words when the markup is taken out', () => {
  const piece = fc.string({ unit: fc.constantFrom('_', 'a', 'b', ' ', '麦') });
  const property = fc.property(fc.array(fc.tuple(piece, piece)), piece, (pairs, tail) => {
    let source = '';
    const spans = pairs.map(([before, marked]) => {
      source += before + marked;
      return { start: source.length - marked.length, end: source.length };
    });
    const printed = asPrinted(source + tail, spans);
    const plain = (text: string) => text.split('_').join('');
    expect(printed.text).toBe(plain(source + tail));
    expect(printed.spans.map(({ start, end }) => printed.text.slice(start, end))).toEqual(
      pairs.map(([, marked]) => plain(marked)),
    );
  });
  fc.assert(property, { seed: 1 });
});
