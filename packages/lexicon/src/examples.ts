import { VERDICTS } from '@gluten/engine';
import * as v from 'valibot';
import { readFolder } from './language-file';
import type { Example } from './run-example';

const verdict = v.picklist(VERDICTS);
const examplesFile = v.array(
  v.strictObject({
    text: v.string(),
    verdict,
    strict: v.optional(verdict),
    marks: v.optional(v.array(v.string())),
    reason: v.optional(v.string()),
  }),
);

export function readExamples(): Example[] {
  return readFolder('examples', examplesFile).flatMap(([language, examples]) =>
    examples.map((example) => ({ language, ...example })),
  );
}
