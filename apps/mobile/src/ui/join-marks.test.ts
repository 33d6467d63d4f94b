import { expect, it } from 'vitest';
import { joinMarks, type PhotoMarking } from './join-marks';

const word = (left: number, right: number, top = 0, severity: PhotoMarking['severity'] = 'caution'): PhotoMarking => ({
  quad: [
    [left, top],
    [right, top],
    [right, top + 20],
    [left, top + 20],
  ],
  severity,
});

it('draws one box round the words of a phrase', () => {
  const words = [word(0, 40), word(46, 90), word(96, 120)];
  expect(joinMarks(words)).toEqual([word(0, 120)]);
  expect(words[0]).toEqual(word(0, 40));
});

it.each([
  ['further along the line', word(80, 120)],
  ['on the next line', word(44, 90, 22)],
  ['of another severity', word(46, 90, 0, 'gluten')],
])('keeps apart a word that is %s', (_, next) => {
  expect(joinMarks([word(0, 40), next])).toEqual([word(0, 40), next]);
});
