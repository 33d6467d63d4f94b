import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';
import { canRunHermes, runOnHermes } from '../../../bench/hermes';
import { readExamples } from '../src/sources';

it.runIf(canRunHermes)('gets every example right on Hermes', async () => {
  const examples = readExamples();
  const output = await runOnHermes(fileURLToPath(new URL('examples-on-hermes.ts', import.meta.url)), examples);
  expect(JSON.parse(output)).toEqual({ ran: examples.length, wrong: [] });
});
