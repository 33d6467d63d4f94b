import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fold, Gap, sourceSpan } from './fold';

describe('fold', () => {
  it.each([
    ['Farine de BLÉ', 'farinedeble'],
    ['Grieß, słód; œuf (smør)', 'griess,slod,oeuf(smor)'],
    ['ｗｈｅａｔ，ﬂour', 'wheat,flour'],
    ['_Weizen_mehl 12,5 %', 'weizenmehl125'],
    ['bl&eacute; &amp;quot;x&amp;quot; blÃ©', 'blexble'],
    ['<b>Wei</b>zen, <span class="allergen">Ei</span>', 'weizen,ei'],
    ['ライ麦', 'らい麦'],
    ['חִטָּה', 'חטה'],
  ])('folds %s', (text, letters) => {
    expect(fold(text).letters).toBe(letters);
  });

  it('keeps Thai marks, which tell rice from white', () => {
    expect(fold('ข้าว').letters).not.toBe(fold('ขาว').letters);
  });

  it('lets a hyphenated line break be a word edge or not', () => {
    const { letters, gaps } = fold('barley-\nmalt');
    expect([letters, gaps[6]]).toEqual(['barleymalt', Gap.Soft]);
  });

  it('maps letters back to the source, accents and entities included', () => {
    const text = fold('a, ble\u0301, bl&#233;');
    const slice = (start, end) => Object.values(sourceSpan(text, { start, end }));
    expect(text.source.slice(...slice(2, 5))).toBe('ble\u0301');
    expect(text.source.slice(...slice(6, 9))).toBe('bl&#233;');
  });

  it('gives ordered offsets inside any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 60 }), (source) => {
        const { codes, gaps, starts, ends } = fold(source);
        expect(gaps).toHaveLength(codes.length + 1);
        starts.forEach((start, at) => {
          expect(start >= (starts[at - 1] ?? 0) && start < ends[at] && ends[at] <= source.length).toBe(true);
        });
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
