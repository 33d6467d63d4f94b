import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { compileLexicon } from './compile';
import { readLanguages } from './language-file';

const lexicon = compileLexicon(readLanguages());
const target = new URL('../generated/lexicon.ts', import.meta.url);
const draft = new URL(`lexicon.${process.pid}.tmp`, target);

mkdirSync(new URL('.', target), { recursive: true });
writeFileSync(
  draft,
  `import type { Lexicon } from '@gluten/engine';\n\nexport const lexicon: Lexicon = ${JSON.stringify(lexicon)};\n`,
);
renameSync(draft, target);
console.log(`Lexicon ${lexicon.version}: ${lexicon.languages.length} language files`);
