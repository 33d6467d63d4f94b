import { expect, it } from 'vitest';
import { readScripts } from './read-scripts';

async function chosenFrom(texts, hint) {
  const page = await readScripts(async (script) => ({ script, lines: [{ text: texts[script] ?? '' }] }), hint);
  return page.script;
}

it('prefers the Chinese reader where the Japanese one finds as many letters but no kana', async () => {
  expect(await chosenFrom({ Japanese: '配料白砂糖食用塩麦夫植物油', Chinese: '配料白砂糖食用盐麦麸植物油' })).toBe(
    'Chinese',
  );
});

it('keeps the Japanese reader for a list with kana', async () => {
  expect(await chosenFrom({ Japanese: '原材料名砂糖でん粉バター食塩', Chinese: '原材料名砂糖飞人粉八夕一食塩' })).toBe(
    'Japanese',
  );
});

it('starts with the reader of the chosen language, and stays with Latin where no other finds print', async () => {
  expect(await chosenFrom({ Korean: '원재료명 설탕 소금 밀가루' }, 'ko')).toBe('Korean');
  expect(await chosenFrom({ Latin: 'Ingredients: rice', Chinese: '一口' })).toBe('Latin');
});
